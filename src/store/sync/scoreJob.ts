import type { BaselineReply } from '../../../contract/baselines';
import type { ScoreReply } from '../../../contract/scores';
import type { Attempt } from '../../rules/model';
import { remoteKeyOf, type DayWithPhoto } from '../../rules/photos';
import type { QueuedScore, ScorePair } from '../../rules/scoreQueue';
import {
  acceptBaselineReply,
  acceptReply,
  loseBaseline,
  setBackScores,
  startScoreOver,
} from '../../rules/scoreTransitions';
import { ApiError } from '../../services/api/api';
import { outcomeOf, settle, type Job, type JobNeeds } from './job';

/** A question to the scorer, which is put again for as long as it stays owed. */
interface Question<Reply> {
  key: string;
  waiting: QueuedScore[];
  ask(): Promise<Reply>;
  onReply(attempt: Attempt, reply: Reply): Attempt;
  onNotFound(attempt: Attempt): Attempt;
}

function applyResult<Reply>(
  attempt: Attempt,
  { waiting, onReply, onNotFound }: Question<Reply>,
  result: Reply | ApiError,
): Attempt {
  if (!(result instanceof ApiError)) return onReply(attempt, result);
  switch (result.failure) {
    case 'unreachable':
    case 'rate_limited':
    case 'signed_out':
      return attempt;
    case 'not_found':
      return onNotFound(attempt);
    case 'invalid_reply':
      return setBackScores(attempt, waiting, { failure: 'invalid_result' });
    default:
      return setBackScores(attempt, waiting, {
        failure: 'server_error',
        passing: result.failure === 'timeout',
      });
  }
}

function questionJob<Reply>(
  needs: JobNeeds,
  attemptId: string,
  question: Question<Reply>,
): Job {
  return {
    key: question.key,
    lane: 'score',
    async run() {
      const result = await settle(needs, question.ask);
      await needs.challenge.update(attemptId, attempt =>
        applyResult(attempt, question, result),
      );
      return outcomeOf(result);
    },
  };
}

/** Asks whether a body can be measured in a Day 1 photo that is on the server. */
export function baselineJob(
  needs: JobNeeds,
  attempt: Attempt,
  day: DayWithPhoto,
  waiting: QueuedScore[],
): Job {
  return questionJob<BaselineReply>(needs, attempt.id, {
    key: `baseline/${day.photo.file}`,
    waiting,
    ask: () =>
      needs.api.checkBaseline({
        attemptId: attempt.id,
        baselineKey: remoteKeyOf(attempt, day.photo),
      }),
    onReply: (current, reply) =>
      acceptBaselineReply(current, day.photo.file, reply),
    onNotFound: current => loseBaseline(current, day),
  });
}

/** Asks for a score whose photos are on the server, and from then on asks after it. */
export function scoreJob(
  needs: JobNeeds,
  attempt: Attempt,
  { baseline, compared }: ScorePair,
  score: QueuedScore,
): Job {
  return questionJob<ScoreReply>(needs, attempt.id, {
    key: `score/${compared.photo.file}`,
    waiting: [score],
    ask: () =>
      score.remoteId
        ? needs.api.getScore(score.remoteId)
        : needs.api.requestScore({
            attemptId: attempt.id,
            dayNumber: score.dayNumber,
            baselineKey: remoteKeyOf(attempt, baseline.photo),
            comparedKey: remoteKeyOf(attempt, compared.photo),
          }),
    onReply: (current, reply) => acceptReply(current, score, reply),
    onNotFound: current => startScoreOver(current, score),
  });
}
