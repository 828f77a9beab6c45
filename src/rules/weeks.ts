import { daysBetween, shiftDate, type DateKey } from './calendar';
import { latestDay } from './days';
import type { Attempt, DayLog } from './model';

type Dated = Pick<Attempt, 'startDate' | 'days'>;

export const WEEK_DAYS = 7;

/** A date of the attempt. It has no log if it is still ahead, or was lost to a flight. */
export interface DateSlot {
  date: DateKey;
  day?: DayLog;
}

/** Weeks are blocks of seven dates from the start date, counted from 0. */
export function weekIndexOf(attempt: Dated, date: DateKey): number {
  return Math.floor(daysBetween(attempt.startDate, date) / WEEK_DAYS);
}

export function weekStart(attempt: Dated, weekIndex: number): DateKey {
  return shiftDate(attempt.startDate, weekIndex * WEEK_DAYS);
}

export function latestWeekIndex(attempt: Dated): number {
  return weekIndexOf(attempt, latestDay(attempt).date);
}

export function weekSlots(attempt: Dated, weekIndex: number): DateSlot[] {
  const first = weekStart(attempt, weekIndex);
  return Array.from({ length: WEEK_DAYS }, (_, offset) => {
    const date = shiftDate(first, offset);
    return { date, day: attempt.days.find(day => day.date === date) };
  });
}

/** The logs of each week, from the first week to that of the latest day. */
export function daysByWeek(attempt: Dated): DayLog[][] {
  const weeks: DayLog[][] = [];
  let nextWeekStart = attempt.startDate;
  for (const day of attempt.days) {
    while (day.date >= nextWeekStart) {
      weeks.push([]);
      nextWeekStart = shiftDate(nextWeekStart, WEEK_DAYS);
    }
    weeks[weeks.length - 1]?.push(day);
  }
  return weeks;
}

export function gracesInLatestWeek(attempt: Dated): number {
  const graced = attempt.days.slice(-WEEK_DAYS).filter(day => day.graced);
  if (graced.length === 0) return 0;
  const first = weekStart(attempt, latestWeekIndex(attempt));
  return graced.filter(day => day.date >= first).length;
}
