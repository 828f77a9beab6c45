import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

/** A calendar date as `YYYY-MM-DD`, so dates compare and sort as text. */
export type DateKey = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Noon keeps date-fns clear of the clock changes of whatever zone it runs in. */
export function noonOf(date: DateKey): Date {
  return new Date(`${date}T12:00:00`);
}

const ANSWERS_KEPT = 64;

/** Keeps a pure function's recent answers. Every tap asks about the same few dates, and dates are slow to work out. */
export function cached<Detail extends string | number, Answer>(
  workOut: (date: string, detail: Detail) => Answer,
): (date: string, detail: Detail) => Answer {
  const answers = new Map<string, Answer>();
  return (date, detail) => {
    const key = `${date} ${detail}`;
    const answer = answers.get(key) ?? workOut(date, detail);
    if (answers.size >= ANSWERS_KEPT) answers.clear();
    answers.set(key, answer);
    return answer;
  };
}

export const shiftDate = cached((date: DateKey, days: number): DateKey =>
  formatISO(addDays(noonOf(date), days), { representation: 'date' }),
);

export function daysBetween(from: DateKey, to: DateKey): number {
  return differenceInCalendarDays(noonOf(to), noonOf(from));
}
