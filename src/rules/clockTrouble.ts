import { DAY_MS, HOUR_MS, shiftDate } from './calendar';
import { latestDay, openDay } from './days';
import type { Attempt, DayLog } from './model';
import { endOfDate, type Moment } from './wallClock';
import { withdrawFalseRollover } from './withdrawal';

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

/** The phone's clock and the server's were over an hour apart when last compared. */
export function isClockOff(clockSkewMs: number | null): boolean {
  return clockSkewMs !== null && Math.abs(clockSkewMs) > HOUR_MS;
}

/** A day that was closed while the clock ran ahead, and that the server's time would reopen. */
export function dayToReopen(
  attempt: Attempt,
  moment: Moment,
  clockSkewMs: number | null,
): DayLog | undefined {
  // A clock that is known to be slow has not been corrected, but wound back.
  const slowByMs = Math.max(0, -(clockSkewMs ?? 0));
  const online = withdrawFalseRollover(attempt, moment, moment.now + slowByMs);
  return online === attempt ? undefined : latestDay(online);
}
