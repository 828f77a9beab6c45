import { shiftDate, type DateKey } from './calendar';
import { dayStatus, openDay } from './days';
import { closingOf } from './deadline';
import type { Attempt } from './model';
import { isLive } from './standing';
import { lapsesAt, type Entitlement } from './subscription';
import { firstInstantAt, ROLLOVER_HOUR, type Moment } from './wallClock';

/** iOS keeps 64 pending notifications. */
export const DATES_AHEAD = 60;

export interface Reminder {
  date: DateKey;
  at: number;
}

/** The dates that want a reminder. */
export interface ReminderSpan {
  today: DateKey;
  todayComplete: boolean;
  /** Two dates on, when the one between was lost to a flight and belongs to today. */
  nextDate: DateKey;
  /** The end of a cancelled subscription. */
  until?: number;
}

/** Null when there should be no reminders at all. */
export function reminderSpan(
  attempt: Attempt | undefined,
  entitlement: Entitlement | null,
  zone: string,
): ReminderSpan | null {
  const day = attempt && openDay(attempt);
  if (!day || !entitlement?.active) return null;
  const todayComplete = dayStatus(attempt.rules, day) === 'complete';
  // An open day that is not complete proves the attempt live, without counting its days on every tap.
  if (todayComplete && !isLive(attempt)) return null;
  return {
    today: day.date,
    todayComplete,
    nextDate: closingOf(day, zone).nextDate,
    until: lapsesAt(entitlement),
  };
}

function reminderInstant(date: DateKey, hour: number, zone: string): number {
  // The small hours belong to the day that is ending.
  const hourOfDate = hour < ROLLOVER_HOUR ? hour + 24 : hour;
  const { instant, exists } = firstInstantAt(date, hourOfDate, zone);
  return exists ? instant : firstInstantAt(date, hourOfDate - 1, zone).instant;
}

/** The reminders still to come, one a date. `delivered` are the dates that have had theirs. */
export function planReminders(
  hour: number,
  { today, todayComplete, nextDate, until = Infinity }: ReminderSpan,
  { now, zone }: Moment,
  delivered: readonly DateKey[],
): Reminder[] {
  return Array.from({ length: DATES_AHEAD }, (_, days) =>
    shiftDate(today, days),
  )
    .filter(date => !delivered.includes(date))
    .filter(date => !todayComplete || date >= nextDate)
    .map(date => ({ date, at: reminderInstant(date, hour, zone) }))
    .filter(({ at }) => now < at && at < until);
}
