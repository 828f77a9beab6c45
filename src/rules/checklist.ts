import type { DateKey } from './calendar';
import { clockTrouble } from './clockTrouble';
import { isEmpty, latestDay, openDay, withDay, withTask } from './days';
import { closingOf } from './deadline';
import type { Attempt, DayLog, Rules, UndoEntry } from './model';
import { WATER_TARGETS_ML, waterTaskOf, type ToggleKey } from './modes';
import type { Moment } from './wallClock';

export const UNDO_DEPTH = 10;
export const LONGEST_NOTE = 500;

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
  if (trouble === 'far_ahead' || (trouble && isEmpty(day))) {
    return 'clock_wrong';
  }
  return closingOf(day, moment.zone).closesAt <= moment.now
    ? 'day_closed'
    : null;
}

function withUndo(attempt: Attempt, day: DayLog, entry: UndoEntry): Attempt {
  return {
    ...withDay(attempt, day),
    undo: [...attempt.undo, entry].slice(-UNDO_DEPTH),
  };
}

export function toggleTask(
  attempt: Attempt,
  task: ToggleKey,
  at: number,
): Attempt {
  if (!attempt.rules.tasks.includes(task)) return attempt;
  const day = latestDay(attempt);
  const previousDone = day.done.includes(task);
  return withUndo(attempt, withTask(day, task, !previousDone), {
    task,
    previousDone,
    at,
  });
}

/** The day's water in millilitres: what was counted, and at least the target once it is ticked. */
export function waterOf(rules: Rules, day: DayLog): number {
  const task = waterTaskOf(rules);
  const ticked = task && day.done.includes(task) ? WATER_TARGETS_ML[task] : 0;
  return Math.max(day.waterMl ?? 0, ticked);
}

function withWater(day: DayLog, ml: number): DayLog {
  const { waterMl, ...dry } = day;
  return ml > 0 ? { ...dry, waterMl: ml } : dry;
}

/** The serving that reaches the target ticks the task. */
export function addWater(attempt: Attempt, ml: number, at: number): Attempt {
  const task = waterTaskOf(attempt.rules);
  if (!task) return attempt;
  const day = latestDay(attempt);
  const previousDone = day.done.includes(task);
  const previousWaterMl = day.waterMl ?? 0;
  // Kept to a tenth, so that eight servings of 16 oz make the gallon.
  const total = Math.round((previousWaterMl + ml) * 10) / 10;
  const done = previousDone || total >= WATER_TARGETS_ML[task];
  return withUndo(attempt, withTask(withWater(day, total), task, done), {
    task,
    previousDone,
    previousWaterMl,
    at,
  });
}

export function undoLast(attempt: Attempt): Attempt {
  const entry = attempt.undo[attempt.undo.length - 1];
  if (!entry) return attempt;
  const ticked = withTask(latestDay(attempt), entry.task, entry.previousDone);
  const day = withWater(ticked, entry.previousWaterMl ?? ticked.waterMl ?? 0);
  return { ...withDay(attempt, day), undo: attempt.undo.slice(0, -1) };
}

export function writeNote(attempt: Attempt, text: string): Attempt {
  const { note = '', ...day } = latestDay(attempt);
  const kept = text.trim() ? [...text].slice(0, LONGEST_NOTE).join('') : '';
  if (kept === note) return attempt;
  return withDay(attempt, kept ? { ...day, note: kept } : day);
}
