import { scoringSteps } from '../../rules/scoreQueue';
import type { Job, JobNeeds } from './job';
import { baselineJob, scoreJob } from './scoreJob';
import { uploadJob } from './uploadJob';

/** The next call for each baseline and each queued score, newest first. */
export function owedScoring(needs: JobNeeds): Job[] {
  return needs.challenge.state.getState().attempts.flatMap(attempt =>
    scoringSteps(attempt).map(step => {
      switch (step.call) {
        case 'upload':
          return uploadJob(needs, attempt.id, step.day);
        case 'check':
          return baselineJob(needs, attempt, step.day, step.scores);
        case 'score':
          return scoreJob(needs, attempt, step.pair, step.score);
      }
    }),
  );
}
