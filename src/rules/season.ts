import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { daysBetween, noonOf, shiftDate, type DateKey } from './calendar';
import { dayStatus, latestDay } from './days';
import type { Attempt } from './model';
import { projectedDateOf, projectedFinish } from './outlook';
import { isLive } from './standing';

const MARKED_DAYS = [30, 60];

/** `added` is a date still ahead that lies past the first finish, so a pause put it there. */
export type SeasonDateKind =
  'done' | 'paused' | 'open' | 'ahead' | 'added' | 'outside';

export interface SeasonMonth {
  /** The month's first date. */
  first: DateKey;
  dates: { date: DateKey; kind: SeasonDateKind }[];
  /** Whole months of pause that follow this one, and get no row of their own. */
  pausedMonthsAfter: number;
}

export interface SeasonMark {
  dayNumber: number;
  date: DateKey;
  isFinish: boolean;
  reached: boolean;
}

/** A run laid over the calendar. */
export interface Season {
  months: SeasonMonth[];
  /** Days 30 and 60 and the finish. A run that was stopped has only those that it reached. */
  marks: SeasonMark[];
  daysDone: number;
  daysPaused: number;
  /** The finish as it stood on Day 1. */
  firstFinish: DateKey;
  /** Absent for a run that was stopped. */
  finish?: DateKey;
}

const monthOf = (date: DateKey): DateKey => `${date.slice(0, 7)}-01`;

/** Winter is meant for October to January, though it can start in any month. */
export function isWinterSeason(date: DateKey): boolean {
  const month = Number(date.slice(5, 7));
  return month >= 10 || month === 1;
}

/** The whole of October to January if the run lies inside it, else the run's own months. */
function monthsAround(from: DateKey, to: DateKey): [DateKey, DateKey] {
  const year = Number(shiftDate(from, -31).slice(0, 4));
  const [october, january] = [`${year}-10-01`, `${year + 1}-01-01`];
  return from >= october && monthOf(to) <= january
    ? [october, january]
    : [monthOf(from), monthOf(to)];
}

const isAllPaused = ({ dates }: SeasonMonth): boolean =>
  dates.every(({ kind }) => kind === 'paused');

function monthsOf(
  from: DateKey,
  to: DateKey,
  kindOf: (date: DateKey) => SeasonDateKind,
): SeasonMonth[] {
  const months: SeasonMonth[] = [];
  const [firstMonth, lastMonth] = monthsAround(from, to);
  for (let first = firstMonth; first <= lastMonth;) {
    const prefix = first.slice(0, 8);
    const length = getDaysInMonth(noonOf(first));
    const dates = Array.from({ length }, (_, index) => {
      const date = `${prefix}${String(index + 1).padStart(2, '0')}`;
      return {
        date,
        kind: date < from || date > to ? 'outside' : kindOf(date),
      };
    });
    const month = { first, dates, pausedMonthsAfter: 0 };
    const previous = months[months.length - 1];
    if (previous && isAllPaused(previous) && isAllPaused(month))
      previous.pausedMonthsAfter += 1;
    else months.push(month);
    first = shiftDate(first, length);
  }
  return months;
}

export function seasonOf(attempt: Attempt, zone: string): Season {
  const { lengthDays } = attempt.rules;
  const latest = latestDay(attempt);
  const kinds = new Map<DateKey, SeasonDateKind>();
  const reachedOn = new Map<number, DateKey>();
  let daysPaused = 0;
  for (const day of attempt.days) {
    const status = dayStatus(attempt.rules, day);
    if (status === 'open') kinds.set(day.date, 'open');
    if (status === 'missed') {
      kinds.set(day.date, 'paused');
      daysPaused += 1;
    }
    if (status === 'complete' || status === 'graced') {
      kinds.set(day.date, 'done');
      reachedOn.set(day.dayNumber, day.date);
    }
  }

  const finish = isLive(attempt)
    ? projectedFinish(attempt, zone)
    : reachedOn.get(lengthDays);
  const firstFinish = shiftDate(attempt.startDate, lengthDays - 1);
  const unlogged = (date: DateKey): SeasonDateKind => {
    if (date <= latest.date) return 'outside';
    return date > firstFinish ? 'added' : 'ahead';
  };
  return {
    months: monthsOf(
      attempt.startDate,
      finish ?? latest.date,
      date => kinds.get(date) ?? unlogged(date),
    ),
    marks: [...MARKED_DAYS, lengthDays]
      .filter(dayNumber => finish || reachedOn.has(dayNumber))
      .map(dayNumber => ({
        dayNumber,
        date:
          reachedOn.get(dayNumber) ?? projectedDateOf(attempt, dayNumber, zone),
        isFinish: dayNumber === lengthDays,
        reached: reachedOn.has(dayNumber),
      })),
    daysDone: reachedOn.size,
    daysPaused,
    firstFinish,
    finish,
  };
}

/** How many dates later the run finishes than it would have on Day 1. */
export function finishMovedBy({ firstFinish, finish }: Season): number {
  return finish ? daysBetween(firstFinish, finish) : 0;
}
