import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { remembering } from './remembering';

/** A calendar date as `YYYY-MM-DD`, so dates compare and sort as text. */
export type DateKey = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Noon keeps date-fns clear of the clock changes of whatever zone it runs in. */
export function noonOf(date: DateKey): Date {
  return new Date(`${date}T12:00:00`);
}

export const shiftDate = remembering((date: DateKey, days: number): DateKey =>
  formatISO(addDays(noonOf(date), days), { representation: 'date' }),
);

export function daysBetween(from: DateKey, to: DateKey): number {
  return differenceInCalendarDays(noonOf(to), noonOf(from));
}
