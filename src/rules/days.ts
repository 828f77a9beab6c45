import type { DateKey } from './calendar';
import type { Attempt, DayLog } from './model';
import { MODES, type Mode, type TaskKey } from './modes';

export type DayStatus = 'open' | 'complete' | 'missed' | 'graced';

export function latestDay(attempt: Pick<Attempt, 'days'>): DayLog {
  const day = attempt.days[attempt.days.length - 1];
  if (!day) throw new Error('An attempt always has a day.');
  return day;
}

/** The days of the mode's length that lie past the latest one. */
export function daysAhead(attempt: Attempt): number {
  return MODES[attempt.mode].lengthDays - latestDay(attempt).dayNumber;
}

export function isClosed(day: DayLog): boolean {
  return day.closedAt !== undefined;
}

export function openDay(attempt: Attempt): DayLog | undefined {
  const day = latestDay(attempt);
  return isClosed(day) ? undefined : day;
}

export function dayOn(attempt: Attempt, date: DateKey): DayLog | undefined {
  return attempt.days.find(day => day.date === date);
}

export function tasksLeft(mode: Mode, day: DayLog): TaskKey[] {
  return MODES[mode].tasks.filter(task => !day.done.includes(task));
}

export function dayStatus(mode: Mode, day: DayLog): DayStatus {
  if (MODES[mode].tasks.every(task => day.done.includes(task))) {
    return 'complete';
  }
  if (!isClosed(day)) return 'open';
  return day.graced ? 'graced' : 'missed';
}

export function withTask(day: DayLog, task: TaskKey, done: boolean): DayLog {
  const others = day.done.filter(key => key !== task);
  return { ...day, done: done ? [...others, task] : others };
}

/** Swaps in `day` for the log of the same date. */
export function withDay(attempt: Attempt, day: DayLog): Attempt {
  return {
    ...attempt,
    days: attempt.days.map(old => (old.date === day.date ? day : old)),
  };
}
