import type { DateKey } from './calendar';
import { openDay } from './days';
import type { Attempt, Score } from './model';
import { projectedDateOf } from './outlook';
import { baselineDay, SCORE_EVERY_DAYS } from './scoreSchedule';
import { isLive } from './standing';

export type DoneScore = Extract<Score, { state: 'done' }>;

export const isDone = (score: Score): score is DoneScore =>
  score.state === 'done';

/** What an attempt's next score waits for, or why there will be none. */
export type ScoreOutlook =
  | { next: 'score'; dayNumber: number; date: DateKey; isToday: boolean }
  | { next: 'baseline'; date: DateKey }
  | {
      next: 'nothing';
      because: 'baseline_deleted' | 'baseline_missed' | 'ended';
    };

export function scoreOutlook(attempt: Attempt, zone: string): ScoreOutlook {
  const baseline = baselineDay(attempt);
  const today = isLive(attempt) ? openDay(attempt) : undefined;
  if (!baseline) {
    return today?.dayNumber === 1
      ? { next: 'baseline', date: today.date }
      : { next: 'nothing', because: 'baseline_missed' };
  }
  if (!baseline.photo) return { next: 'nothing', because: 'baseline_deleted' };

  const from = today ? today.dayNumber + (today.photo ? 1 : 0) : Infinity;
  const dayNumber = Math.ceil(from / SCORE_EVERY_DAYS) * SCORE_EVERY_DAYS;
  if (dayNumber > attempt.rules.lengthDays)
    return { next: 'nothing', because: 'ended' };
  const date = projectedDateOf(attempt, dayNumber, zone);
  return { next: 'score', dayNumber, date, isToday: date === today?.date };
}

/** The date to retake, when no body was found in a photo whose day is still open. */
export function dateToRetake(
  attempt: Attempt,
  score: Score,
): DateKey | undefined {
  const date = openDay(attempt)?.date;
  const foundNobody =
    score.state === 'failed' && score.failure === 'no_person_in_photo';
  return foundNobody && score.compared?.date === date ? date : undefined;
}

/** The latest attempt, and the earlier ones that have something to show. */
export function attemptsWithProgress(attempts: readonly Attempt[]): Attempt[] {
  return attempts.filter(
    (attempt, index) => index === 0 || attempt.scores.length > 0,
  );
}
