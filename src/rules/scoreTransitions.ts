import type { BaselineReply } from '../../contract/baselines';
import type { ScoreReply } from '../../contract/scores';
import type { Attempt, Photo, Score, ScoreFailure } from './model';
import { amendPhoto, type DayWithPhoto } from './photos';
import {
  photosOfScore,
  scoresWaitingFor,
  sendablePair,
  type QueuedScore,
} from './scoreQueue';
import { scheduleScores, usesSamePhotos, withScores } from './scoreSchedule';

const MAX_TRIES = 5;

/** The same two photos would only give these again. */
const FINAL_FAILURES: readonly ScoreFailure[] = [
  'no_photo',
  'photo_not_cleared',
  'no_person_in_baseline',
  'no_person_in_photo',
  'nothing_measured',
];

/** Why a call came to nothing. One that is `passing` fails the score only on its last try. */
export interface Setback {
  failure: ScoreFailure;
  passing?: boolean;
}

/** A 404 costs a try, or a server that keeps nothing would be sent the same photos for ever. */
const FORGOTTEN: Setback = { failure: 'server_error', passing: true };

const subjectOf = ({
  dayNumber,
  baseline,
  compared,
}: Score): Pick<Score, 'dayNumber' | 'baseline' | 'compared'> => ({
  dayNumber,
  baseline,
  compared,
});

const queued = (score: Score): QueuedScore => ({
  ...subjectOf(score),
  state: 'queued',
});

const failed = (score: Score, failure: ScoreFailure): Score => ({
  ...subjectOf(score),
  state: 'failed',
  failure,
});

function setBack(score: QueuedScore, { failure, passing }: Setback): Score {
  const failedTries = (score.failedTries ?? 0) + 1;
  return passing && failedTries < MAX_TRIES
    ? { ...score, failedTries }
    : failed(score, failure);
}

function mapScores(attempt: Attempt, change: (score: Score) => Score): Attempt {
  return withScores(attempt, attempt.scores.map(change));
}

/** Drops what comes late for a score that has been replaced or withdrawn since it was `asked`. */
function ifStillQueued(
  attempt: Attempt,
  asked: Score,
  change: (score: QueuedScore) => Score,
): Attempt {
  return mapScores(attempt, score =>
    score.state === 'queued' && usesSamePhotos(score, asked)
      ? change(score)
      : score,
  );
}

/** A photo that is on another phone cannot be sent from here, so it is left as it is. */
function moveUpload(
  attempt: Attempt,
  days: (DayWithPhoto | undefined)[],
  from: Photo['uploadState'],
  to: Photo['uploadState'],
): Attempt {
  return days.reduce(
    (current, day) =>
      day?.photo.uploadState === from && !day.photo.elsewhere
        ? amendPhoto(current, day.photo.file, { uploadState: to })
        : current,
    attempt,
  );
}

function sendAgain(
  attempt: Attempt,
  score: Score,
  ifState: Photo['uploadState'],
): Attempt {
  const { baseline, compared } = photosOfScore(attempt, score);
  return moveUpload(attempt, [baseline, compared], ifState, 'pending');
}

/**
 * Fails the queued scores whose photos may not be sent, and queues again those that now may.
 * It schedules first, as a score queued by release 1.0.0 may name another baseline.
 */
export function reviewWaitingScores(stored: Attempt): Attempt {
  if (stored.scores.every(score => score.state === 'done' || !score.compared))
    return stored;
  const attempt = scheduleScores(stored);
  return mapScores(attempt, score => {
    if (score.state === 'queued' && !sendablePair(attempt, score))
      return failed(score, 'photo_not_cleared');
    const held =
      score.state === 'failed' && score.failure === 'photo_not_cleared';
    return held && sendablePair(attempt, score) ? queued(score) : score;
  });
}

export function setBackScores(
  attempt: Attempt,
  asked: readonly Score[],
  setback: Setback,
): Attempt {
  return asked.reduce(
    (current, each) =>
      ifStillQueued(current, each, score => setBack(score, setback)),
    attempt,
  );
}

/** A baseline that no score waits for has no tries to spend: it is given up only if it is refused. */
export function setBackUpload(
  attempt: Attempt,
  file: string,
  setback: Setback,
): Attempt {
  const waiting = scoresWaitingFor(attempt, 'upload', file);
  if (!waiting || (waiting.length === 0 && setback.passing)) return attempt;
  const after = setBackScores(attempt, waiting, setback);
  return scoresWaitingFor(after, 'upload', file)?.length
    ? after
    : amendPhoto(after, file, { uploadState: 'failed' });
}

function withVerdict(
  attempt: Attempt,
  file: string,
  asBaseline: Photo['asBaseline'],
): Attempt {
  return scheduleScores(amendPhoto(attempt, file, { asBaseline }));
}

export function acceptBaselineReply(
  attempt: Attempt,
  file: string,
  reply: BaselineReply,
): Attempt {
  if (reply.state === 'queued') return attempt;
  if (reply.state === 'usable') return withVerdict(attempt, file, 'usable');
  if (reply.reason !== 'scorer_error')
    return withVerdict(attempt, file, reply.reason);
  // The scorer's own fault says nothing about the photo, so the question stays owed.
  const waiting = scoresWaitingFor(attempt, 'check', file) ?? [];
  return setBackScores(attempt, waiting, { failure: reply.reason });
}

/** After a 404 on its check. The baseline is sent again when a score needs it. */
export function loseBaseline(attempt: Attempt, day: DayWithPhoto): Attempt {
  const waiting = scoresWaitingFor(attempt, 'check', day.photo.file) ?? [];
  const after = setBackScores(attempt, waiting, FORGOTTEN);
  return moveUpload(after, [day], 'uploaded', 'failed');
}

/** After a 404. A forgotten score is asked for again, and forgotten photos are sent again. */
export function startScoreOver(attempt: Attempt, asked: QueuedScore): Attempt {
  const after = ifStillQueued(attempt, asked, score =>
    setBack({ ...queued(score), failedTries: score.failedTries }, FORGOTTEN),
  );
  return after === attempt || asked.remoteId
    ? after
    : sendAgain(after, asked, 'uploaded');
}

export function acceptReply(
  attempt: Attempt,
  asked: Score,
  reply: ScoreReply,
): Attempt {
  if (
    reply.state === 'failed' &&
    reply.reason === 'no_person_in_baseline' &&
    asked.baseline?.file
  )
    return withVerdict(attempt, asked.baseline.file, reply.reason);

  return ifStillQueued(attempt, asked, score => {
    switch (reply.state) {
      case 'failed':
        return failed(score, reply.reason ?? 'scorer_error');
      case 'done': {
        const { low, high, confidence, reason, areas } = reply;
        const figures = { low, high, confidence, reason, areas };
        return { ...subjectOf(score), state: 'done', figures };
      }
      case 'queued':
        if (score.remoteId !== reply.id)
          return { ...score, remoteId: reply.id };
        // An answered poll forgives the unanswered ones before it.
        return score.failedTries
          ? { ...queued(score), remoteId: reply.id }
          : score;
    }
  });
}

export function canRetry(score: Score): boolean {
  return score.state === 'failed' && !FINAL_FAILURES.includes(score.failure);
}

export function retryScore(attempt: Attempt, dayNumber: number): Attempt {
  const retried = attempt.scores.find(score => score.dayNumber === dayNumber);
  if (!retried || !canRetry(retried)) return attempt;
  return mapScores(sendAgain(attempt, retried, 'failed'), score =>
    score === retried ? queued(score) : score,
  );
}
