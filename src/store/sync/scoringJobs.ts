import { nextUpload, waitingScores } from '../../rules/scoreQueue';
import type { Job, JobNeeds } from './job';
import { scoreJob } from './scoreJob';
import { uploadJob } from './uploadJob';

/** The next step of each queued score, newest first. Scores that share an upload share its key. */
export function owedScoring(needs: JobNeeds): Job[] {
  return needs.challenge.state.getState().attempts.flatMap(attempt =>
    waitingScores(attempt)
      .reverse()
      .map(waiting => {
        const day = nextUpload(waiting);
        return day
          ? uploadJob(needs, attempt.id, day)
          : scoreJob(needs, attempt, waiting);
      }),
  );
}
