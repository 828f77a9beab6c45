import { dayOn } from './days';
import type { Attempt, DayLog, Score } from './model';
import type { DayWithPhoto } from './photos';
import { baselineDay } from './scoreSchedule';

export type QueuedScore = Extract<Score, { state: 'queued' }>;

export interface ScorePair {
  baseline: DayWithPhoto;
  compared: DayWithPhoto;
}

export interface WaitingScore extends ScorePair {
  score: QueuedScore;
}

const hasPhoto = (day: DayLog | undefined): day is DayWithPhoto => !!day?.photo;

/** Those of a score's two photos that the attempt still holds. */
export function photosOfScore(
  attempt: Attempt,
  score: Score,
): Partial<ScorePair> {
  const baseline = baselineDay(attempt);
  const compared = score.compared && dayOn(attempt, score.compared.date);
  return {
    baseline: hasPhoto(baseline) ? baseline : undefined,
    compared:
      hasPhoto(compared) && compared.photo.file === score.compared?.file
        ? compared
        : undefined,
  };
}

/** Both photos, if both may leave the phone. One alone is of no use to the server, so it stays too. */
export function sendablePair(
  attempt: Attempt,
  score: Score,
): ScorePair | undefined {
  const { baseline, compared } = photosOfScore(attempt, score);
  return baseline?.photo.faceCheck === 'clear' &&
    compared?.photo.faceCheck === 'clear'
    ? { baseline, compared }
    : undefined;
}

/** The only source of photos to send. */
export function waitingScores(attempt: Attempt): WaitingScore[] {
  return attempt.scores.flatMap(score => {
    if (score.state !== 'queued') return [];
    const pair = sendablePair(attempt, score);
    return pair ? [{ score, ...pair }] : [];
  });
}

/** Day 1 goes first, and alone, so that a round of trouble costs a score one try. */
export function nextUpload({
  baseline,
  compared,
}: ScorePair): DayWithPhoto | undefined {
  return [baseline, compared].find(day => day.photo.uploadState !== 'uploaded');
}

export function scoresAwaitingUpload(
  attempt: Attempt,
  file: string,
): QueuedScore[] {
  return waitingScores(attempt)
    .filter(waiting => nextUpload(waiting)?.photo.file === file)
    .map(waiting => waiting.score);
}

export function hasQueuedScore(attempt: Attempt): boolean {
  return attempt.scores.some(score => score.state === 'queued');
}
