import { HOUR_MS, shiftDate, type DateKey } from './calendar';
import { dayToReopen, isClockOff } from './clockTrouble';
import { latestDay } from './days';
import { closingOf } from './deadline';
import type { Attempt, DayLog } from './model';
import { MODES, type Mode } from './modes';
import { isLive } from './standing';
import {
  challengeDate,
  endOfDate,
  ROLLOVER_HOUR,
  type Moment,
} from './wallClock';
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

/** Whether a run started just after this hour would have too little of Day 1 left. */
export function isLateHour(hour: number): boolean {
  const hoursLeft = 24 - ((hour - ROLLOVER_HOUR + 24) % 24);
  return hoursLeft * HOUR_MS <= LATE_START_MS;
}

export type StartWarning =
  | { kind: 'ends_run'; attempt: Attempt }
  | { kind: 'day_can_reopen'; day: DayLog }
  | { kind: 'clock_off'; skewMs: number };

/** What the user must confirm before a run starts, the gravest first. */
export function startWarnings(
  latest: Attempt | undefined,
  moment: Moment,
  clockSkewMs: number | null,
): StartWarning[] {
  const warnings: StartWarning[] = [];
  if (latest && isLive(latest)) {
    warnings.push({ kind: 'ends_run', attempt: latest });
  } else if (latest) {
    const day = dayToReopen(latest, moment, clockSkewMs);
    if (day) warnings.push({ kind: 'day_can_reopen', day });
  }
  if (clockSkewMs !== null && isClockOff(clockSkewMs)) {
    warnings.push({ kind: 'clock_off', skewMs: clockSkewMs });
  }
  return warnings;
}
