import type { ScoreOutlook } from '../../rules/scoreOutlook';
import { SCORE_EVERY_DAYS } from '../../rules/scoreSchedule';
import { formatDate } from '../../constants/wording';
import type { SubjectIconName } from '../Icon';

interface OutlookCopy {
  icon: SubjectIconName;
  title: string;
  detail: string;
}

export const HOW_SCORING_WORKS = `Every ${SCORE_EVERY_DAYS} days, your photo is compared with your own Day 1, and with nobody else. Only those two photos leave this phone.`;

const ENDINGS = {
  baseline_deleted: {
    icon: 'image-off-outline',
    title: 'Scoring is off for this attempt',
    detail:
      'Its Day 1 photo was deleted, so there is nothing to compare with. Your days count as usual.',
  },
  baseline_missed: {
    icon: 'image-off-outline',
    title: 'Scoring is off for this attempt',
    detail:
      'Day 1 closed without a photo, so there is nothing to compare with. A new attempt gets a new Day 1.',
  },
  ended: {
    icon: 'flag-checkered',
    title: 'No more scores in this attempt',
    detail: 'A new attempt is scored against its own Day 1.',
  },
} satisfies Record<string, OutlookCopy>;

export function outlookCopy(
  outlook: ScoreOutlook,
  isFirst: boolean,
): OutlookCopy {
  switch (outlook.next) {
    case 'baseline':
      return {
        icon: 'camera',
        title: 'Start with your Day 1 photo',
        detail: `Your first score follows on Day ${SCORE_EVERY_DAYS}.`,
      };
    case 'score':
      return {
        icon: 'calendar-clock',
        title: `${isFirst ? 'First' : 'Next'} score on Day ${outlook.dayNumber}`,
        detail: outlook.isToday
          ? 'Today, once you have taken your photo.'
          : `${formatDate(outlook.date, 'long')}, if you keep going.`,
      };
    case 'nothing':
      return isFirst && outlook.because === 'ended'
        ? {
            ...ENDINGS.ended,
            title: 'This attempt ended before its first score',
          }
        : ENDINGS[outlook.because];
  }
}
