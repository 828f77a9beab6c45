import { DAY_MS, shiftDate } from './calendar';
import { openDay } from './days';
import type { Attempt } from './model';
import { endOfDate, type Moment } from './wallClock';

/** Logging every date up to a clock further ahead would outgrow what Android can read back. */
export const LONGEST_ATTEMPT_YEARS = 25;

/** One date behind is ordinary travel west; two or more is a wrong clock, now or before. */
export function clockTrouble(
  attempt: Attempt,
  { now, zone }: Moment,
): 'behind' | 'far_ahead' | null {
  const day = openDay(attempt);
  if (!day) return null;
  if (now < endOfDate(shiftDate(day.date, -2), zone)) return 'behind';
  const daysSinceStart = (now - Date.parse(attempt.startDate)) / DAY_MS;
  return daysSinceStart > LONGEST_ATTEMPT_YEARS * 365 ? 'far_ahead' : null;
}
