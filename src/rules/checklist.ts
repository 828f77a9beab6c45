import type { DateKey } from './calendar';
import { clockTrouble } from './clockTrouble';
import { latestDay, openDay, withDay, withTask } from './days';
import { closingOf } from './deadline';
import type { Attempt } from './model';
import { MODES, type ToggleKey } from './modes';
import type { Moment } from './wallClock';

export const UNDO_DEPTH = 10;

export type Refusal = 'day_closed' | 'clock_wrong';

/** Why a tap, undo or photo aimed at `date` cannot be taken now, if it cannot. */
export function refusalFor(
  attempt: Attempt,
  date: DateKey,
  moment: Moment,
): Refusal | null {
  const day = openDay(attempt);
  if (day?.date !== date) return 'day_closed';
  const trouble = clockTrouble(attempt, moment);
  // An empty day ahead of the clock stays empty, so that it can still be withdrawn.
  if (trouble === 'far_ahead' || (trouble && day.done.length === 0)) {
    return 'clock_wrong';
  }
  return closingOf(day, moment.zone).closesAt <= moment.now
    ? 'day_closed'
    : null;
}

export function toggleTask(
  attempt: Attempt,
  task: ToggleKey,
  at: number,
): Attempt {
  if (!MODES[attempt.mode].tasks.includes(task)) return attempt;
  const day = latestDay(attempt);
  const previousDone = day.done.includes(task);
  return {
    ...withDay(attempt, withTask(day, task, !previousDone)),
    undo: [...attempt.undo, { task, previousDone, at }].slice(-UNDO_DEPTH),
  };
}

export function undoToggle(attempt: Attempt): Attempt {
  const entry = attempt.undo[attempt.undo.length - 1];
  if (!entry) return attempt;
  const day = withTask(latestDay(attempt), entry.task, entry.previousDone);
  return { ...withDay(attempt, day), undo: attempt.undo.slice(0, -1) };
}
