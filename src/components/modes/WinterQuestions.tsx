import type { ReactElement } from 'react';
import { formatHour } from '../../constants/wording';
import type { Targets } from '../../rules/model';
import { TASKS } from '../../rules/modes';
import { ChoiceWheel } from '../ChoiceWheel';

const upBy = (minutes: number): string =>
  `Up by ${formatHour(Math.floor(minutes / 60), minutes % 60)}`;

const SCREEN_RULES = [
  'No feeds all day',
  'No feeds before noon',
  'No phone in bed',
  '30 minutes at most',
] as const;

/** Winter's two habits mean little until they are given a time and a rule. */
const QUESTIONS = {
  early_wake: {
    title: 'Your wake time',
    // Each quarter of an hour from 04:00 to 09:00.
    choices: (): readonly string[] =>
      Array.from({ length: 21 }, (_, quarters) => upBy(240 + 15 * quarters)),
  },
  no_scrolling: {
    title: 'Your screen rule',
    choices: (): readonly string[] => SCREEN_RULES,
  },
};

export function withWinterAnswers(targets: Targets): Targets {
  return {
    early_wake: upBy(6 * 60),
    no_scrolling: SCREEN_RULES[0],
    ...targets,
  };
}

interface WinterQuestionProps {
  task: keyof typeof QUESTIONS;
  targets: Targets;
  onChange(targets: Targets): void;
}

export function WinterQuestion({
  task,
  targets,
  onChange,
}: WinterQuestionProps): ReactElement {
  const { title } = QUESTIONS[task];
  const offered = QUESTIONS[task].choices();
  const answer = targets[task] ?? TASKS[task].target;
  const choices = offered.includes(answer) ? offered : [answer, ...offered];
  return (
    <ChoiceWheel
      title={title}
      label={title}
      choices={choices}
      chosen={choices.indexOf(answer)}
      onChoose={index => onChange({ ...targets, [task]: choices[index] })}
    />
  );
}
