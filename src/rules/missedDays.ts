import type { Attempt, DayLog } from './model';
import { standingOf } from './standing';

export interface MissReport {
  outcome: 'reset' | 'grace' | 'paused';
  /** Oldest first, never empty. */
  days: DayLog[];
}

export function hasUnansweredMiss(attempt: Attempt): boolean {
  return attempt.days.some(day => day.unanswered);
}

/** One report for all the misses that the user has not been told of. */
export function missReportOf(attempt: Attempt): MissReport | null {
  const days = attempt.days.filter(day => day.unanswered);
  if (days.length === 0) return null;
  if (days.every(day => day.graced)) return { outcome: 'grace', days };
  const wasReset = standingOf(attempt).state === 'reset';
  return { outcome: wasReset ? 'reset' : 'paused', days };
}

export function answerMisses(attempt: Attempt): Attempt {
  if (!hasUnansweredMiss(attempt)) return attempt;
  return {
    ...attempt,
    days: attempt.days.map(day => {
      const { unanswered, ...answered } = day;
      return unanswered ? answered : day;
    }),
  };
}
