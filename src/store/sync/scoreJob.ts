import type { ScoreReply } from '../../../contract/scores';
import type { Attempt } from '../../rules/model';
import { remoteKeyOf } from '../../rules/photos';
import type { QueuedScore, WaitingScore } from '../../rules/scoreQueue';
import {
  acceptReply,
  setBackScore,
  startScoreOver,
} from '../../rules/scoreTransitions';
import { ApiError } from '../../services/api/api';
import { outcomeOf, settle, type Job, type JobNeeds } from './job';

function applyResult(
  attempt: Attempt,
  asked: QueuedScore,
  result: ScoreReply | ApiError,
): Attempt {
  if (!(result instanceof ApiError)) return acceptReply(attempt, asked, result);
  switch (result.failure) {
    case 'unreachable':
    case 'rate_limited':
    case 'signed_out':
      return attempt;
    case 'not_found':
      return startScoreOver(attempt, asked);
    case 'invalid_reply':
      return setBackScore(attempt, asked, { failure: 'invalid_result' });
    case 'timeout':
      return setBackScore(attempt, asked, {
        failure: 'server_error',
        passing: true,
      });
    case 'server':
    case 'refused':
      return setBackScore(attempt, asked, { failure: 'server_error' });
  }
}

/** Asks for a score whose photos are on the server, and from then on asks after it. */
export function scoreJob(
  needs: JobNeeds,
  attempt: Attempt,
  { score, baseline, compared }: WaitingScore,
): Job {
  const { api, challenge } = needs;
  const ask = (): Promise<ScoreReply> =>
    score.remoteId
      ? api.getScore(score.remoteId)
      : api.requestScore({
          attemptId: attempt.id,
          dayNumber: score.dayNumber,
          baselineKey: remoteKeyOf(attempt, baseline.photo),
          comparedKey: remoteKeyOf(attempt, compared.photo),
        });

  return {
    key: `score/${compared.photo.file}`,
    lane: 'score',
    async run() {
      const result = await settle(needs, ask);
      await challenge.update(attempt.id, current =>
        applyResult(current, score, result),
      );
      return outcomeOf(result);
    },
  };
}
