import { MINUTE_MS, shiftDate, type DateKey } from './calendar';
import { openDay, tasksLeft } from './days';
import { closingOf } from './deadline';
import type { Attempt } from './model';
import type { Mode, TaskKey } from './modes';
import { isLateHour } from './outlook';
import { isLive } from './standing';
import {
  endOfDate,
  firstInstantAt,
  ROLLOVER_HOUR,
  type Moment,
} from './wallClock';
import { gracesInLatestWeek, weekIndexOf } from './weeks';

/** iOS keeps 64 pending notifications. */
const DATES_AHEAD = 60;

/** When the reminder to start comes, if the chosen hour would itself be too late for a full day. */
const MORNING_HOUR = 9;

/** However late the system delivers it, a reminder leaves this long before the day closes. */
const LEAST_NOTICE_MS = 30 * MINUTE_MS;

export interface Reminder {
  date: DateKey;
  at: number;
}

export type PlannedReminder = Reminder &
  ({ about: 'open_day' | 'later_day' } | { about: 'start'; mode: Mode });

/** The dates of a live run that want a reminder. */
export interface RunDates {
  today: DateKey;
  /** Two dates on, when the one between was lost to a flight and belongs to today. */
  nextDate: DateKey;
  /** The first date on which the run would be over, if nothing more were done. */
  overOn?: DateKey;
}

/** What the reminders are for. */
export interface ReminderSpan {
  run?: RunDates;
  /** The open day's. */
  tasksLeft: readonly TaskKey[];
  waitingStart?: { mode: Mode; hour: number; date: DateKey };
  /** The end of a cancelled subscription. */
  until?: number;
}

function dateOverOn(
  attempt: Attempt,
  { today, nextDate }: RunDates,
  dayNumber: number,
  todayComplete: boolean,
): DateKey | undefined {
  const { onMiss, gracesPerWeek, lengthDays } = attempt.rules;
  if (onMiss === 'pause') return undefined;

  let week = weekIndexOf(attempt, today);
  let graces = gracesInLatestWeek(attempt);
  let date = todayComplete ? nextDate : today;
  for (let number = dayNumber + (todayComplete ? 1 : 0); ; number += 1) {
    const following = date === today ? nextDate : shiftDate(date, 1);
    const weekOfDate = weekIndexOf(attempt, date);
    if (weekOfDate !== week) [week, graces] = [weekOfDate, 0];
    if (graces >= gracesPerWeek || number >= lengthDays) return following;
    graces += 1;
    date = following;
  }
}

/** The run's part of the span, which is empty unless it is live. */
export function runReminders(
  attempt: Attempt | undefined,
  zone: string,
): Pick<ReminderSpan, 'run' | 'tasksLeft'> {
  const day = attempt && openDay(attempt);
  if (!day) return { tasksLeft: [] };
  const left = tasksLeft(attempt.rules, day);
  const complete = left.length === 0;
  // An open day that is not complete proves the attempt live, without counting its days on every tap.
  if (complete && !isLive(attempt)) return { tasksLeft: [] };
  const dates = { today: day.date, nextDate: closingOf(day, zone).nextDate };
  const overOn = dateOverOn(attempt, dates, day.dayNumber, complete);
  return { run: { ...dates, overOn }, tasksLeft: left };
}

function reminderInstant(
  date: DateKey,
  hour: number,
  zone: string,
  lateByMs: number,
): number {
  // The small hours belong to the day that is ending.
  const isSmallHour = hour < ROLLOVER_HOUR;
  const hourOfDate = isSmallHour ? hour + 24 : hour;
  const { instant, exists } = firstInstantAt(date, hourOfDate, zone);
  const at = exists
    ? instant
    : firstInstantAt(date, hourOfDate - 1, zone).instant;
  return isSmallHour
    ? Math.min(at, endOfDate(date, zone) - lateByMs - LEAST_NOTICE_MS)
    : at;
}

/**
 * The reminders still to come, one a date. `delivered` are the dates that have
 * had theirs, and `lateByMs` is how late the system may show one.
 */
export function planReminders(
  hour: number,
  { run, tasksLeft: left, waitingStart, until = Infinity }: ReminderSpan,
  { now, zone }: Moment,
  delivered: readonly DateKey[],
  lateByMs: number,
): PlannedReminder[] {
  const plan: PlannedReminder[] = [];
  for (let days = 0; run && days < DATES_AHEAD; days += 1) {
    const date = shiftDate(run.today, days);
    if (run.overOn && date >= run.overOn) break;
    const about = date < run.nextDate ? 'open_day' : 'later_day';
    if (about === 'open_day' && left.length === 0) continue;
    plan.push({ date, about, at: reminderInstant(date, hour, zone, lateByMs) });
  }

  if (waitingStart) {
    const { mode, hour: chosen } = waitingStart;
    const date = shiftDate(waitingStart.date, 1);
    const startHour = isLateHour(chosen) ? MORNING_HOUR : chosen;
    const at = reminderInstant(date, startHour, zone, lateByMs);
    if (!plan.some(reminder => reminder.date === date))
      plan.push({ date, at, about: 'start', mode });
  }

  return plan.filter(
    ({ date, at }) => now < at && at < until && !delivered.includes(date),
  );
}
