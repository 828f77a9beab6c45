import { clockTrouble } from './clockTrouble';
import { dayStatus, newDay, openDay } from './days';
import { closingOf, promisedDeadline } from './deadline';
import { costOfMiss } from './missCost';
import type { Attempt, DayLog } from './model';
import { scheduleScores } from './scoreSchedule';
import type { Moment } from './wallClock';
import { withdrawFalseRollover } from './withdrawal';

function closeDueDays(attempt: Attempt, moment: Moment): Attempt {
  let day = openDay(attempt);
  if (!day || closingOf(day, moment.zone).closesAt > moment.now) return attempt;
  if (clockTrouble(attempt, moment) === 'far_ahead') return attempt;

  const days = [...attempt.days];
  while (day) {
    const closing = closingOf(day, moment.zone);
    if (closing.closesAt > moment.now) break;

    const closed: DayLog = { ...day, closedAt: closing.closesAt };
    const complete = dayStatus(attempt.rules, day) === 'complete';
    const cost = complete ? null : costOfMiss({ ...attempt, days });
    if (cost) closed.unanswered = true;
    if (cost === 'grace') closed.graced = true;
    days[days.length - 1] = closed;

    const dayNumber: number = day.dayNumber + (cost === 'pause' ? 0 : 1);
    if (cost === 'reset' || dayNumber > attempt.rules.lengthDays) break;
    day = newDay(
      closing.nextDate,
      dayNumber,
      promisedDeadline(closing, moment),
    );
    days.push(day);
  }
  return { ...attempt, days, undo: [] };
}

/**
 * Brings the latest attempt up to `moment`, and returns the same object when
 * nothing was due. The server's time only ever withdraws a rollover.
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
