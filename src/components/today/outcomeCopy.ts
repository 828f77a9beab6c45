import { modeCopy } from '../../constants/modeCopy';
import { hues } from '../../constants/theme';
import { latestDay } from '../../rules/days';
import type { Attempt } from '../../rules/model';
import { standingOf } from '../../rules/standing';
import { formatDateRange } from '../../constants/wording';
import type { ExplainerProps } from '../Explainer';

/** How an attempt that is over ended. */
export function outcomeCopy(attempt: Attempt): ExplainerProps {
  const last = latestDay(attempt);
  const run = `${modeCopy[attempt.mode].name} mode · ${formatDateRange(attempt.startDate, last.date)}`;
  switch (standingOf(attempt).state) {
    case 'completed':
      return {
        icon: 'trophy',
        hue: hues.lime,
        title:
          attempt.mode === 'winter'
            ? 'You saw winter through'
            : `You finished all ${attempt.rules.lengthDays} days`,
        lines: [run],
      };
    case 'reset':
      return {
        icon: 'restart',
        hue: hues.red,
        title: `Reset on Day ${last.dayNumber}`,
        lines: [run],
      };
    default:
      return {
        icon: 'flag-outline',
        hue: hues.grey,
        title: `Stopped on Day ${last.dayNumber}`,
        lines: [run],
      };
  }
}
