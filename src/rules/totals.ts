import { waterOf } from './checklist';
import type { DayLog, Rules } from './model';
import { waterTaskOf, type TaskKey } from './modes';

export type Measure = 'workouts' | 'waterMl' | 'pages' | 'mornings' | 'offline';

/** What one tick of a task adds to. Water is counted by its amount instead. */
const TICKS: Partial<Record<TaskKey, { measure: Measure; worth: number }>> = {
  workout_1: { measure: 'workouts', worth: 1 },
  workout_2_outdoor: { measure: 'workouts', worth: 1 },
  workout: { measure: 'workouts', worth: 1 },
  training: { measure: 'workouts', worth: 1 },
  read_10_pages: { measure: 'pages', worth: 10 },
  early_wake: { measure: 'mornings', worth: 1 },
  no_scrolling: { measure: 'offline', worth: 1 },
};

export function waterOver(rules: Rules, days: readonly DayLog[]): number {
  return days.reduce((sum, day) => sum + waterOf(rules, day), 0);
}

/** What these days add up to, in each measure that the rules have, in the checklist's order. */
export function totalsOf(
  rules: Rules,
  days: readonly DayLog[],
): Map<Measure, number> {
  const totals = new Map<Measure, number>();
  for (const task of rules.tasks) {
    if (task === waterTaskOf(rules))
      totals.set('waterMl', waterOver(rules, days));
    const tick = TICKS[task];
    if (!tick) continue;
    const ticks = days.filter(day => day.done.includes(task)).length;
    totals.set(
      tick.measure,
      (totals.get(tick.measure) ?? 0) + ticks * tick.worth,
    );
  }
  return totals;
}
