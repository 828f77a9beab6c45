import type { Attempt } from '../../rules/model';
import { nextUpload, waitingScores } from '../../rules/scoreQueue';
import type { ChallengeState } from '../challenge/challengeState';
import { deleteAttemptJob, deletePhotoJob } from './deleteJobs';
import type { Job, JobNeeds } from './job';
import { scoreJob } from './scoreJob';
import { uploadJob } from './uploadJob';

export function owedDeletes(needs: JobNeeds): Job[] {
  const { attempts, deleted } = needs.challenge.state.getState();
  return [
    ...deleted
      .filter(marker => marker.serverDeleteOwed)
      .map(({ id }) => deleteAttemptJob(needs, id)),
    ...attempts.flatMap(({ id, remoteKeysToDelete }) =>
      remoteKeysToDelete.map(key => deletePhotoJob(needs, id, key)),
    ),
  ];
}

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

function owesTheSame(attempt: Attempt, before: Attempt | undefined): boolean {
  return (
    attempt === before ||
    (attempt.scores === before?.scores &&
      attempt.remoteKeysToDelete === before.remoteKeysToDelete &&
      attempt.days.every(
        (day, index) => day.photo === before.days[index]?.photo,
      ))
  );
}

/** Runs on every checklist tap, so it compares references only. */
export function mayOweOtherJobs(
  state: ChallengeState,
  before: ChallengeState,
): boolean {
  return (
    state.deleted !== before.deleted ||
    !state.attempts.every((attempt, index) =>
      owesTheSame(attempt, before.attempts[index]),
    )
  );
}
