import { isClosed, isEmpty, latestDay, tasksLeft } from './days';
import type { Attempt, DayLog } from './model';
import type { TaskKey } from './modes';
import { standingOf } from './standing';
import { daysByWeek } from './weeks';

export interface TaskRate {
  task: TaskKey;
  done: number;
  missed: number;
}

/** An unfinished day that is still open, or was stopped, is in none of the three counts of days. */
export interface DayTally {
  complete: number;
  /** Closed with something logged and something left. Only these days blame a task. */
  partial: number;
  /** Closed with nothing logged. */
  empty: number;
  /** In the order of the checklist. */
  tasks: TaskRate[];
}

export function tallyDays(
  attempt: Attempt,
  days: readonly DayLog[] = attempt.days,
): DayTally {
  const tasks = attempt.rules.tasks.map(task => ({ task, done: 0, missed: 0 }));
  const tally: DayTally = { complete: 0, partial: 0, empty: 0, tasks };
  for (const day of days) {
    const left = tasksLeft(attempt.rules, day);
    const fellShort = left.length > 0 && isClosed(day) && !day.stopped;
    const blames = fellShort && !isEmpty(day);
    if (left.length === 0) tally.complete += 1;
    else if (blames) tally.partial += 1;
    else if (fellShort) tally.empty += 1;

    for (const rate of tasks) {
      if (!left.includes(rate.task)) rate.done += 1;
      else if (blames) rate.missed += 1;
    }
  }
  return tally;
}

/** From the first week to that of the latest day. */
export function weekTallies(attempt: Attempt): DayTally[] {
  return daysByWeek(attempt).map(days => tallyDays(attempt, days));
}

/** The task missed most often, with any that tie. Empty when none was missed. */
export function mostMissed({ tasks }: DayTally): TaskRate[] {
  const most = Math.max(1, ...tasks.map(rate => rate.missed));
  return tasks.filter(rate => rate.missed === most);
}

export interface Ending {
  day: DayLog;
  /** Empty when nothing was logged that day. */
  tasks: TaskKey[];
}

/** The day on which the attempt was reset, and the tasks that did it. */
export function endedBy(attempt: Attempt): Ending | undefined {
  if (standingOf(attempt).state !== 'reset') return undefined;
  const day = latestDay(attempt);
  return { day, tasks: isEmpty(day) ? [] : tasksLeft(attempt.rules, day) };
}
