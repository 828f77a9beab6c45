import { DAY_MS } from './calendar';
import { dayStatus, isEmpty, reopened, withTask } from './days';
import { closingOf } from './deadline';
import type { Attempt, DayLog, Rules } from './model';
import type { Moment } from './wallClock';

/** No change of zone moves a deadline this far, so older days need no look-up. */
const ZONE_REACH_MS = 3 * DAY_MS;

function closedFalsely(
  rules: Rules,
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
    dayStatus(rules, day) !== 'complete' &&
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

  const lastUsed = attempt.days.findLastIndex(day => !isEmpty(day));
  const index = attempt.days.findIndex(
    (day, at) =>
      at >= lastUsed && closedFalsely(attempt.rules, day, moment, serverNow),
  );
  const closed = attempt.days[index];
  if (!closed) return attempt;

  // A photo deleted while the day was closed has to be taken again.
  const day = reopened(
    closed.photo ? closed : withTask(closed, 'photo', false),
  );
  return {
    ...attempt,
    days: [...attempt.days.slice(0, index), day],
    undo: [],
  };
}
