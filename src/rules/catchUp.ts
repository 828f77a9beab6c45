import { clockTrouble } from './clockTrouble';
import { dayStatus, latestDay, newDay, openDay } from './days';
import { closingOf, promisedDeadline, type Closing } from './deadline';
import { costOfMiss } from './missCost';
import type { Attempt, DayLog, Run } from './model';
import { scheduleScores } from './scoreSchedule';
import type { Moment } from './wallClock';
import { withdrawFalseRollover } from './withdrawal';

/** The run's open day with its verdict, and then the day that opens, unless the run is over. */
export function rollOver(
  run: Run,
  { closesAt, nextDate }: Closing,
  nextDeadline: number,
): DayLog[] {
  const day = latestDay(run);
  const closed: DayLog = { ...day, closedAt: closesAt };
  const cost =
    dayStatus(run.rules, day) === 'complete' ? null : costOfMiss(run);
  if (cost) closed.unanswered = true;
  if (cost === 'grace') closed.graced = true;

  const dayNumber = day.dayNumber + (cost === 'pause' ? 0 : 1);
  return cost === 'reset' || dayNumber > run.rules.lengthDays
    ? [closed]
    : [closed, newDay(nextDate, dayNumber, nextDeadline)];
}

function closeDueDays(attempt: Attempt, moment: Moment): Attempt {
  const first = openDay(attempt);
  if (!first || closingOf(first, moment.zone).closesAt > moment.now)
    return attempt;
  if (clockTrouble(attempt, moment) === 'far_ahead') return attempt;

  const result = { ...attempt, days: [...attempt.days], undo: [] };
  for (let day = openDay(result); day; day = openDay(result)) {
    const closing = closingOf(day, moment.zone);
    if (closing.closesAt > moment.now) break;
    result.days.splice(
      -1,
      1,
      ...rollOver(result, closing, promisedDeadline(closing, moment)),
    );
  }
  return result;
}

/**
 * Brings an attempt up to `moment`, and returns the same object when nothing
 * was due. The server's time only ever withdraws a rollover.
 */
export function catchUp(
  attempt: Attempt,
  moment: Moment,
  serverNow?: number,
): Attempt {
  const reopened = withdrawFalseRollover(attempt, moment, serverNow);
  const current = closeDueDays(reopened, moment);
  return current === attempt ? attempt : scheduleScores(current);
}
