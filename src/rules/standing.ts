import {
  dayStatus,
  isEmpty,
  latestDay,
  reopened,
  type DayStatus,
} from './days';
import type { Run } from './model';
import { gracesInLatestWeek } from './weeks';

export type AttemptState =
  'active' | 'paused' | 'reset' | 'completed' | 'abandoned';

export interface Standing {
  state: AttemptState;
  currentDay: number;
  /** Complete days, the open one included. */
  streak: number;
  /** The days that count towards the length: complete and graced. */
  daysAchieved: number;
  daysGraced: number;
  daysMissed: number;
  graceUsedWeek: number;
}

/** Day logs are the facts; everything said about an attempt as a whole comes from here. */
export function standingOf(attempt: Run): Standing {
  const { lengthDays, onMiss } = attempt.rules;
  const count: Record<DayStatus, number> = {
    open: 0,
    complete: 0,
    missed: 0,
    graced: 0,
    stopped: 0,
  };
  let endsInMiss = false;
  for (const day of attempt.days) {
    const status = dayStatus(attempt.rules, day);
    count[status] += 1;
    if (status !== 'open') endsInMiss = status === 'missed';
  }

  const daysAchieved = count.complete + count.graced;
  let state: AttemptState = 'active';
  if (attempt.abandonedAt !== undefined) state = 'abandoned';
  else if (daysAchieved >= lengthDays) state = 'completed';
  else if (endsInMiss) state = onMiss === 'reset' ? 'reset' : 'paused';

  return {
    state,
    currentDay: Math.min(lengthDays, daysAchieved + 1),
    streak: count.complete,
    daysAchieved,
    daysGraced: count.graced,
    daysMissed: count.missed,
    graceUsedWeek: gracesInLatestWeek(attempt),
  };
}

export function isLive(attempt: Run): boolean {
  const { state } = standingOf(attempt);
  return state === 'active' || state === 'paused';
}

/** The run as it stood on the last date that holds something the user did. */
export function asLastUsed({ abandonedAt, ...run }: Run): Run {
  const last = Math.max(
    0,
    run.days.findLastIndex(day => !isEmpty(day)),
  );
  const days = run.days.slice(0, last + 1);
  return {
    ...run,
    days: [...days.slice(0, -1), reopened(latestDay({ days }))],
  };
}

/** Leaves out the graces that a phone gave while it lay unused. */
export function daysAchievedWhenLastUsed(run: Run): number {
  return standingOf(asLastUsed(run)).daysAchieved;
}
