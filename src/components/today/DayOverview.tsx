import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useChallenge } from '../../hooks/useChallenge';
import { useOpenDay } from '../../hooks/useOpenDay';
import type { Attempt } from '../../rules/model';
import { isLive } from '../../rules/standing';
import { Banner } from '../Banner';
import { GraceBanner } from './GraceBanner';
import { RunCard } from './RunCard';
import { statusCopy } from './statusCopy';
import { WeekRings } from './WeekRings';

const Overview = memo(function Overview({
  attempt,
}: {
  attempt: Attempt;
}): ReactElement {
  const moment = useChallenge(state => state.moment);
  const navigation = useNavigation();
  const seeFinish = {
    label: 'See it',
    onPress: () => navigation.navigate('Finish', { attemptId: attempt.id }),
  };
  return (
    <>
      <WeekRings attempt={attempt} />
      <RunCard attempt={attempt} zone={moment.zone} />
      <Banner
        {...statusCopy(attempt, moment)}
        action={isLive(attempt) ? undefined : seeFinish}
      />
      <GraceBanner attempt={attempt} />
    </>
  );
});

/** Everything above the checklist. It redraws after the tapped row has, so that the tap shows first. */
export function DayOverview(): ReactElement | null {
  const attempt = useDeferredValue(useOpenDay((_, open) => open));
  return attempt ? <Overview attempt={attempt} /> : null;
}
