import type { DateKey } from './calendar';
import type { Attempt, DayLog, Rules } from './model';
import type { TaskKey } from './modes';

export type DayStatus = 'open' | 'complete' | 'missed' | 'graced' | 'stopped';

export function latestDay(attempt: Pick<Attempt, 'days'>): DayLog {
  const day = attempt.days[attempt.days.length - 1];
  if (!day) throw new Error('An attempt always has a day.');
  return day;
}

/** The days of the mode's length that lie past the latest one. */
export function daysAhead(attempt: Attempt): number {
  return attempt.rules.lengthDays - latestDay(attempt).dayNumber;
}

export function isClosed(day: DayLog): boolean {
  return day.closedAt !== undefined;
}

export function openDay(attempt: Pick<Attempt, 'days'>): DayLog | undefined {
  const day = latestDay(attempt);
  return isClosed(day) ? undefined : day;
}

export function dayOn(
  attempt: Pick<Attempt, 'days'>,
  date: DateKey,
): DayLog | undefined {
  return attempt.days.find(day => day.date === date);
}

export function newDay(
  date: DateKey,
  dayNumber: number,
  deadline: number,
): DayLog {
  return { date, dayNumber, deadline, done: [] };
}

/** Holds nothing that the user did. */
export function isEmpty(day: DayLog): boolean {
  return day.done.length === 0 && !day.waterMl && !day.note;
}

/** The day as it was before it closed. */
export function reopened(day: DayLog): DayLog {
  const { closedAt, graced, stopped, unanswered, ...open } = day;
  return open;
}

export function tasksLeft(rules: Rules, day: DayLog): TaskKey[] {
  return rules.tasks.filter(task => !day.done.includes(task));
}

export function dayStatus(rules: Rules, day: DayLog): DayStatus {
  if (rules.tasks.every(task => day.done.includes(task))) {
    return 'complete';
  }
  if (!isClosed(day)) return 'open';
  if (day.stopped) return 'stopped';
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
