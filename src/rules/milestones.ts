import { daysBetween } from './calendar';
import { dayStatus, latestDay } from './days';
import type { Attempt } from './model';
import { WEEK_DAYS } from './weeks';

export type Milestone =
  | { kind: 'lastDay' | 'halfway' | 'month' | 'comeback' }
  | { kind: 'week'; count: number };

const MONTH_DAYS = 30;

/** The index of the week whose last date is the latest day's, if it is one. */
export function weekFinishedToday(attempt: Attempt): number | undefined {
  const dates = daysBetween(attempt.startDate, latestDay(attempt).date) + 1;
  return dates % WEEK_DAYS === 0 ? dates / WEEK_DAYS - 1 : undefined;
}

/**
 * What is worth marking about the latest day: that it is the last, or else what
 * completing it has reached. Where two fall on one day, the rarer is given.
 */
export function milestoneOf(attempt: Attempt): Milestone | undefined {
  const { lengthDays } = attempt.rules;
  const day = latestDay(attempt);
  if (day.dayNumber === lengthDays) return { kind: 'lastDay' };
  if (dayStatus(attempt.rules, day) !== 'complete') return undefined;

  if (day.dayNumber === Math.ceil(lengthDays / 2)) return { kind: 'halfway' };
  // Only a run of whole months, such as Winter, is counted in them.
  if (lengthDays % MONTH_DAYS === 0 && day.dayNumber % MONTH_DAYS === 0)
    return { kind: 'month' };
  // A day's number repeats only after a pause.
  if (attempt.days[attempt.days.length - 2]?.dayNumber === day.dayNumber)
    return { kind: 'comeback' };
  const week = weekFinishedToday(attempt);
  return week === undefined ? undefined : { kind: 'week', count: week + 1 };
}
