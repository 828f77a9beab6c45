import type { Attempt } from '../../rules/model';
import type { ChallengeState } from '../challenge/challengeState';
import { deleteAttemptJob, deletePhotoJob } from './deleteJobs';
import type { Job, JobNeeds } from './job';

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
