import { useState } from 'react';
import type { Attempt } from '../rules/model';
import { attemptsWithProgress } from '../rules/scoreOutlook';
import { useChallengeInView } from './useChallengeInView';

export interface Progress {
  choices: Attempt[];
  shown: Attempt | undefined;
  zone: string;
  choose(attemptId: string): void;
}

export function useProgress(): Progress {
  const { attempts, moment } = useChallengeInView();
  const [choice, setChoice] = useState<{ id: string; latestId?: string }>();
  const choices = attemptsWithProgress(attempts);
  const [latest] = choices;
  // A choice lapses when a new attempt starts, which is then the one to show.
  const chosenId = choice?.latestId === latest?.id ? choice?.id : undefined;
  return {
    choices,
    shown: choices.find(({ id }) => id === chosenId) ?? latest,
    zone: moment.zone,
    choose: id => setChoice({ id, latestId: latest?.id }),
  };
}
