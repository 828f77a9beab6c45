import { DAY_MS } from './calendar';
import { dayStatus, withTask } from './days';
import { closingOf } from './deadline';
import type { Attempt, DayLog } from './model';
import type { Mode } from './modes';
import type { Moment } from './wallClock';

/** No change of zone moves a deadline this far, so older days need no look-up. */
const ZONE_REACH_MS = 3 * DAY_MS;

function closedFalsely(
  mode: Mode,
  day: DayLog,
  { now, zone }: Moment,
  serverNow: number | undefined,
): boolean {
  if (day.closedAt === undefined) return false;
  // The phone's word alone would let a clock wound back reopen any day.
  if (now < day.closedAt) {
    return serverNow !== undefined && serverNow < day.closedAt;
  }
  return (
    now - day.closedAt < ZONE_REACH_MS &&
    dayStatus(mode, day) !== 'complete' &&
    closingOf(day, zone).closesAt > now
  );
}

/** Reopens a day that was closed by a late zone update, or by a clock set ahead. */
export function withdrawFalseRollover(
  attempt: Attempt,
  moment: Moment,
  serverNow?: number,
): Attempt {
  if (attempt.abandonedAt !== undefined) return attempt;

  const lastUsed = attempt.days.findLastIndex(day => day.done.length > 0);
  const index = attempt.days.findIndex(
    (day, at) =>
      at >= lastUsed && closedFalsely(attempt.mode, day, moment, serverNow),
  );
  const closed = attempt.days[index];
  if (!closed) return attempt;

  const { date, dayNumber, deadline, done, photo } = closed;
  const day: DayLog = { date, dayNumber, deadline, done };
  const reopened = photo ? { ...day, photo } : withTask(day, 'photo', false);
  return {
    ...attempt,
    days: [...attempt.days.slice(0, index), reopened],
    undo: [],
  };
}
