import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { hues } from '../../constants/theme';
import { formatDate } from '../../constants/wording';
import type { Attempt } from '../../rules/model';
import {
  dateToRetake,
  scoreOutlook,
  type ScoreOutlook,
} from '../../rules/scoreOutlook';
import { SCORE_EVERY_DAYS } from '../../rules/scoreSchedule';
import { Banner } from '../Banner';
import { RetakeBanner } from './RetakeBanner';

type Obstacle = Extract<ScoreOutlook, { next: 'nothing' }>['because'];

const OBSTACLES: Record<Exclude<Obstacle, 'ended'>, string> = {
  deleted: 'The Day 1 photo was deleted.',
  missed: 'Day 1 closed without a photo.',
  no_body: 'No body could be measured in the Day 1 photo.',
  face: 'A face was found in the Day 1 photo, so it is never sent.',
  elsewhere: 'The Day 1 photo is on your other phone.',
};

/** When the next score comes, or what stands in its way. */
export function OutlookBanner({
  attempt,
  zone,
}: {
  attempt: Attempt;
  zone: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const outlook = scoreOutlook(attempt, zone);
  const latest = attempt.scores.at(-1);
  // One score at a time: the next can wait until the latest is settled.
  const isLatestUnsettled =
    latest && (latest.state === 'queued' || dateToRetake(attempt, latest));

  switch (outlook.next) {
    case 'baseline':
      return (
        <Banner
          hue={hues.purple}
          icon="camera"
          title="Start with your Day 1 photo"
          detail={`It is compared with a new one every ${SCORE_EVERY_DAYS} days.`}
          action={{
            label: 'Take it',
            onPress: () =>
              navigation.navigate('Camera', { date: outlook.date }),
          }}
        />
      );
    case 'retake':
      return (
        <RetakeBanner date={outlook.date} why={OBSTACLES[outlook.because]} />
      );
    case 'score':
      return isLatestUnsettled ? null : (
        <Banner
          hue={hues.grey}
          icon="calendar-clock"
          title={`${attempt.scores.length === 0 ? 'First' : 'Next'} score on Day ${outlook.dayNumber}`}
          detail={
            outlook.isToday
              ? 'Today, once you have taken your photo.'
              : formatDate(outlook.date, 'long')
          }
        />
      );
    case 'nothing':
      return outlook.because === 'ended' ? null : (
        <Banner
          hue={hues.grey}
          icon="image-off-outline"
          title={
            outlook.because === 'elsewhere'
              ? 'This phone cannot score this attempt'
              : 'Scoring is off for this attempt'
          }
          detail={`${OBSTACLES[outlook.because]} Your days count as usual.`}
        />
      );
  }
}
