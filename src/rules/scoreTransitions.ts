import type { ScoreReply } from '../../contract/scores';
import type { Attempt, Photo, Score, ScoreFailure } from './model';
import { amendPhoto } from './photos';
import {
  photosOfScore,
  scoresAwaitingUpload,
  sendablePair,
  type QueuedScore,
} from './scoreQueue';

export const MAX_TRIES = 5;

/** The same two photos would only give these again. */
const FINAL_FAILURES: readonly ScoreFailure[] = [
  'no_photo',
  'photo_not_cleared',
  'no_person_in_baseline',
  'no_person_in_photo',
];

/** Why a call came to nothing. One that is `passing` fails the score only on its last try. */
export interface Setback {
  failure: ScoreFailure;
  passing?: boolean;
}

const subjectOf = ({
  dayNumber,
  compared,
}: Score): Pick<Score, 'dayNumber' | 'compared'> => ({
  dayNumber,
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

/** Returns the same attempt when no score changed, so that nothing is written. */
function mapScores(attempt: Attempt, change: (score: Score) => Score): Attempt {
  const scores = attempt.scores.map(change);
  return scores.every((score, index) => score === attempt.scores[index])
    ? attempt
    : { ...attempt, scores };
}

/** Drops what comes late for a score that has been replaced or withdrawn since it was `asked`. */
function ifStillQueued(
  attempt: Attempt,
  asked: Score,
  change: (score: QueuedScore) => Score,
): Attempt {
  return mapScores(attempt, score =>
    score.state === 'queued' &&
    score.dayNumber === asked.dayNumber &&
    score.compared?.file === asked.compared?.file
      ? change(score)
      : score,
  );
}

function sendAgain(
  attempt: Attempt,
  score: Score,
  ifState: Photo['uploadState'],
): Attempt {
  const { baseline, compared } = photosOfScore(attempt, score);
  return [baseline, compared].reduce(
    (current, day) =>
      day?.photo.uploadState === ifState
        ? amendPhoto(current, day.photo.file, { uploadState: 'pending' })
        : current,
    attempt,
  );
}

/** Fails the queued scores whose photos may not be sent, and queues again those that now may. */
export function applyFaceChecks(attempt: Attempt): Attempt {
  return mapScores(attempt, score => {
    if (score.state === 'queued' && !sendablePair(attempt, score))
      return failed(score, 'photo_not_cleared');
    const held =
      score.state === 'failed' && score.failure === 'photo_not_cleared';
    return held && sendablePair(attempt, score) ? queued(score) : score;
  });
}

export function setBackUpload(
  attempt: Attempt,
  file: string,
  setback: Setback,
): Attempt {
  const awaiting: Score[] = scoresAwaitingUpload(attempt, file);
  const after = mapScores(attempt, score =>
    score.state === 'queued' && awaiting.includes(score)
      ? setBack(score, setback)
      : score,
  );
  return after !== attempt && scoresAwaitingUpload(after, file).length === 0
    ? amendPhoto(after, file, { uploadState: 'failed' })
    : after;
}

export function setBackScore(
  attempt: Attempt,
  asked: Score,
  setback: Setback,
): Attempt {
  return ifStillQueued(attempt, asked, score => setBack(score, setback));
}

/**
 * After a 404. A forgotten score is asked for again, and forgotten photos are
 * sent again. It costs a try, or a server that keeps nothing would be sent them for ever.
 */
export function startScoreOver(attempt: Attempt, asked: QueuedScore): Attempt {
  const after = ifStillQueued(attempt, asked, score =>
    setBack(
      { ...queued(score), failedTries: score.failedTries },
      { failure: 'server_error', passing: true },
    ),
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
