import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUser } from '../../contexts/UserContext';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { openDay } from '../../rules/days';
import { isLive } from '../../rules/standing';
import { latestAttempt } from '../../store/challenge/challengeState';
import { Banner } from '../Banner';
import { GraceBanner } from './GraceBanner';
import { RunCard } from './RunCard';
import { statusCopy } from './statusCopy';
import { WeekRings } from './WeekRings';

/** Everything above the checklist. */
export function DayOverview(): ReactElement | null {
  const state = useAfterPaint(useUser().challenge.state);
  const navigation = useNavigation();
  const attempt = latestAttempt(state);
  if (!attempt || !openDay(attempt)) return null;

  const seeFinish = {
    label: 'See it',
    onPress: () => navigation.navigate('Finish', { attemptId: attempt.id }),
  };
  return (
    <>
      <WeekRings attempt={attempt} />
      <RunCard attempt={attempt} zone={state.moment.zone} />
      <Banner
        {...statusCopy(attempt, state.moment)}
        action={isLive(attempt) ? undefined : seeFinish}
      />
      <GraceBanner attempt={attempt} />
    </>
  );
}
