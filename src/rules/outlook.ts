import { HOUR_MS, shiftDate, type DateKey } from './calendar';
import { latestDay } from './days';
import { closingOf } from './deadline';
import type { Attempt } from './model';
import { MODES, type Mode } from './modes';
import { challengeDate, endOfDate, type Moment } from './wallClock';
import { latestWeekIndex, weekStart } from './weeks';

const LATE_START_MS = 8 * HOUR_MS;

/** The date of the day numbered `dayNumber`, if none is missed from now on. */
export function projectedDateOf(
  attempt: Attempt,
  dayNumber: number,
  zone: string,
): DateKey {
  const day = latestDay(attempt);
  if (dayNumber <= day.dayNumber) return day.date;
  return shiftDate(
    closingOf(day, zone).nextDate,
    dayNumber - day.dayNumber - 1,
  );
}

export function projectedFinish(attempt: Attempt, zone: string): DateKey {
  return projectedDateOf(attempt, attempt.rules.lengthDays, zone);
}

export function graceReturnsOn(attempt: Attempt): DateKey {
  return weekStart(attempt, latestWeekIndex(attempt) + 1);
}

export interface StartOutlook {
  firstDate: DateKey;
  lastDate: DateKey;
  firstDayClosesAt: number;
  /** So little of Day 1 is left that the user should choose to start, or wait. */
  isLate: boolean;
}

export function startOutlook(mode: Mode, moment: Moment): StartOutlook {
  const firstDate = challengeDate(moment);
  const firstDayClosesAt = endOfDate(firstDate, moment.zone);
  return {
    firstDate,
    lastDate: shiftDate(firstDate, MODES[mode].lengthDays - 1),
    firstDayClosesAt,
    isLate: firstDayClosesAt - moment.now < LATE_START_MS,
  };
}

/** Winter is meant for October to January, though it can start in any month. */
export function isWinterSeason(date: DateKey): boolean {
  const month = Number(date.slice(5, 7));
  return month >= 10 || month === 1;
}
