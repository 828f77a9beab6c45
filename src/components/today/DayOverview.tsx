import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { hues } from '../../constants/theme';
import { useChallenge } from '../../hooks/useChallenge';
import { useOpenDay } from '../../hooks/useOpenDay';
import { latestDay } from '../../rules/days';
import type { Attempt } from '../../rules/model';
import { isLive } from '../../rules/standing';
import { wallClock } from '../../rules/wallClock';
import { formatDate } from '../../rules/wording';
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
  const { date } = latestDay(attempt);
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
      {wallClock(moment).date > date && (
        <Banner
          hue={hues.purple}
          icon="weather-night"
          title={`Still logging ${formatDate(date, 'long')}`}
        />
      )}
      <GraceBanner attempt={attempt} />
    </>
  );
});

/** Everything above the checklist. It redraws after the tapped row has, so that the tap shows first. */
export function DayOverview(): ReactElement | null {
  const attempt = useDeferredValue(useOpenDay((_, open) => open));
  return attempt ? <Overview attempt={attempt} /> : null;
}
