import { daysBetween } from './calendar';
import { openDay } from './days';
import type { Attempt } from './model';
import { challengeDate, type Moment } from './wallClock';

/** Logging every date up to a clock further ahead would outgrow what Android can read back. */
export const LONGEST_ATTEMPT_YEARS = 25;

/** One date behind is ordinary travel west; two or more is a wrong clock, now or before. */
export function clockTrouble(
  attempt: Attempt,
  moment: Moment,
): 'behind' | 'far_ahead' | null {
  const day = openDay(attempt);
  if (!day) return null;
  const today = challengeDate(moment);
  if (today === day.date) return null;
  if (daysBetween(today, day.date) >= 2) return 'behind';
  return daysBetween(attempt.startDate, today) > LONGEST_ATTEMPT_YEARS * 365
    ? 'far_ahead'
    : null;
}
