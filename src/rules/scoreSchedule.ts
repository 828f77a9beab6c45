import { dayOn, isClosed, latestDay } from './days';
import type { Attempt, DayLog, Score } from './model';

export const SCORE_EVERY_DAYS = 5;

/** The first Day 1 whose photo task is done. Its photo is the baseline, unless deleted since. */
export function baselineDay(attempt: Attempt): DayLog | undefined {
  return attempt.days.find(
    day => day.dayNumber === 1 && day.done.includes('photo'),
  );
}

function scoreFor(
  attempt: Attempt,
  dayNumber: number,
  hasBaseline: boolean,
): Score | undefined {
  const scoreDays = attempt.days.filter(day => day.dayNumber === dayNumber);
  if (!scoreDays.some(day => day.photo || isClosed(day))) return undefined;

  const picked = attempt.days.findLast(
    day =>
      day.photo &&
      day.dayNumber > Math.max(1, dayNumber - SCORE_EVERY_DAYS) &&
      day.dayNumber <= dayNumber,
  );
  const existing = attempt.scores.find(score => score.dayNumber === dayNumber);

  if (existing?.state === 'done' && existing.compared) {
    const source = dayOn(attempt, existing.compared.date);
    const withdrawn = !source || (!isClosed(source) && !source.photo);
    const replaced =
      hasBaseline &&
      picked !== undefined &&
      picked.date >= existing.compared.date &&
      picked.photo?.file !== existing.compared.file;
    if (!withdrawn && !replaced) return existing;
  }

  if (!hasBaseline) return undefined;
  if (!picked?.photo)
    return { dayNumber, state: 'failed', failure: 'no_photo' };
  if (existing?.compared?.file === picked.photo.file) return existing;
  return {
    dayNumber,
    compared: { date: picked.date, file: picked.photo.file },
    state: 'queued',
  };
}

/** Makes the attempt's scores agree with its days and photos. */
export function scheduleScores(attempt: Attempt): Attempt {
  const hasBaseline = baselineDay(attempt)?.photo !== undefined;
  const scores: Score[] = [];
  for (
    let dayNumber = SCORE_EVERY_DAYS;
    dayNumber <= latestDay(attempt).dayNumber;
    dayNumber += SCORE_EVERY_DAYS
  ) {
    const score = scoreFor(attempt, dayNumber, hasBaseline);
    if (score) scores.push(score);
  }
  return { ...attempt, scores };
}
