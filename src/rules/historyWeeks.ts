import { shiftDate } from './calendar';
import { daysAhead, dayStatus, isClosed, latestDay, tasksLeft } from './days';
import type { Attempt, DayLog, Rules } from './model';
import type { TaskKey } from './modes';
import { tallyDays } from './taskRates';
import { daysByWeek, weekSlots, type DateSlot } from './weeks';

/** One week, or a run of weeks without a photo or a note. */
export interface WeekSpan {
  firstWeek: number;
  lastWeek: number;
}

/** An attempt's weeks, newest first. The latest always stands alone, since it holds today. */
export function weekSpans(attempt: Attempt): WeekSpan[] {
  const weeks = daysByWeek(attempt);
  const isBare = (index: number): boolean =>
    index < weeks.length - 1 &&
    weeks[index]?.every(day => !day.photo && !day.note) === true;

  const spans: WeekSpan[] = [];
  for (let lastWeek = weeks.length - 1; lastWeek >= 0;) {
    let firstWeek = lastWeek;
    while (isBare(firstWeek) && isBare(firstWeek - 1)) firstWeek -= 1;
    spans.push({ firstWeek, lastWeek });
    lastWeek = firstWeek - 1;
  }
  return spans;
}

export interface Week {
  /** Its dates up to the attempt's end, or to its finish if it is still going. */
  slots: DateSlot[];
  days: DayLog[];
  complete: number;
  /** The days that were or can still be completed. A stopped day, or a date lost to a flight, is not one. */
  outOf: number;
}

export function weekOf(attempt: Attempt, weekIndex: number): Week {
  const last = latestDay(attempt);
  const end = isClosed(last)
    ? last.date
    : shiftDate(last.date, daysAhead(attempt));
  const slots = weekSlots(attempt, weekIndex).filter(({ date }) => date <= end);
  const days = slots.flatMap(({ day }) => day ?? []);
  const statuses = days.map(day => dayStatus(attempt.rules, day));
  return {
    slots,
    days,
    complete: statuses.filter(status => status === 'complete').length,
    outOf:
      statuses.filter(status => status !== 'stopped').length +
      slots.filter(({ date }) => date > last.date).length,
  };
}

/** The tasks that cost a day. One that is still open, or was stopped, has missed nothing. */
export function missedTasks(rules: Rules, day: DayLog): TaskKey[] {
  const status = dayStatus(rules, day);
  return status === 'missed' || status === 'graced'
    ? tasksLeft(rules, day)
    : [];
}

export interface WeekChange {
  /** How many days of each week were compared. */
  days: number;
  /** Complete days, this week's less the week before's. */
  complete: number;
  /** The same for each task's ticks. */
  tasks: Map<TaskKey, number>;
}

/**
 * A week against the one before it, like for like: only the days that have a
 * result, against as many from the start of that week.
 */
export function changeFromWeekBefore(
  attempt: Attempt,
  weekIndex: number,
): WeekChange | undefined {
  const [before = [], current = []] = [weekIndex - 1, weekIndex].map(index =>
    weekOf(attempt, index).days.filter(
      day => !['open', 'stopped'].includes(dayStatus(attempt.rules, day)),
    ),
  );
  const days = Math.min(before.length, current.length);
  if (days === 0) return undefined;

  const then = tallyDays(attempt, before.slice(0, days));
  const now = tallyDays(attempt, current.slice(0, days));
  return {
    days,
    complete: now.complete - then.complete,
    tasks: new Map(
      now.tasks.map(({ task, done }) => [
        task,
        done - (then.tasks.find(rate => rate.task === task)?.done ?? 0),
      ]),
    ),
  };
}
