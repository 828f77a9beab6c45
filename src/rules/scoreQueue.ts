import { dayOn } from './days';
import type { Attempt, Score } from './model';
import type { DayWithPhoto } from './photos';
import { hasPhoto, workingBaseline } from './scoreSchedule';
import { isLive } from './standing';

export type QueuedScore = Extract<Score, { state: 'queued' }>;

export interface ScorePair {
  baseline: DayWithPhoto;
  compared: DayWithPhoto;
}

/** One call to the server. `scores` are those that wait for it, and bear its failure. */
export type ScoringStep =
  | { call: 'upload' | 'check'; day: DayWithPhoto; scores: QueuedScore[] }
  | { call: 'score'; pair: ScorePair; score: QueuedScore };

/** Those of a score's two photos that the attempt still holds. */
export function photosOfScore(
  attempt: Attempt,
  score: Score,
): Partial<ScorePair> {
  const find = (used: Score['baseline']): DayWithPhoto | undefined => {
    const day = used && dayOn(attempt, used.date);
    return hasPhoto(day) && day.photo.file === used?.file ? day : undefined;
  };
  return { baseline: find(score.baseline), compared: find(score.compared) };
}

/** Both photos, if both may leave the phone. */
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

/**
 * What the attempt owes the scorer now, and the only source of photos to send.
 * The baseline goes first, and no other photo follows until it is known to be usable.
 */
export function scoringSteps(attempt: Attempt): ScoringStep[] {
  const day = workingBaseline(attempt);
  if (day?.photo.faceCheck !== 'clear') return [];

  const waiting = attempt.scores.flatMap(score => {
    if (score.state !== 'queued') return [];
    const pair = sendablePair(attempt, score);
    return pair ? [{ score, pair }] : [];
  });

  const { uploadState, asBaseline } = day.photo;
  if (uploadState !== 'uploaded' || !asBaseline) {
    const isWanted =
      waiting.length > 0 || (uploadState !== 'failed' && isLive(attempt));
    const call = uploadState === 'uploaded' ? 'check' : 'upload';
    const scores = waiting.map(({ score }) => score);
    return isWanted ? [{ call, day, scores }] : [];
  }
  return waiting
    .reverse()
    .map(({ score, pair }) =>
      pair.compared.photo.uploadState === 'uploaded'
        ? { call: 'score', pair, score }
        : { call: 'upload', day: pair.compared, scores: [score] },
    );
}

/** The scores that wait for this call on this photo. Undefined when the call is no longer owed. */
export function scoresWaitingFor(
  attempt: Attempt,
  call: 'upload' | 'check',
  file: string,
): QueuedScore[] | undefined {
  for (const step of scoringSteps(attempt)) {
    if (step.call === call && step.day.photo.file === file) return step.scores;
  }
  return undefined;
}

export function hasQueuedScore(attempt: Attempt): boolean {
  return attempt.scores.some(score => score.state === 'queued');
}
