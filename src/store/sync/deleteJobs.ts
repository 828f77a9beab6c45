import { ApiError } from '../../services/api/api';
import { outcomeOf, settle, type Job, type JobNeeds } from './job';

/**
 * A delete does not wait for an upload in flight: the server remembers what
 * was deleted, even on a 404, and refuses a copy that lands afterwards.
 */
function deleteJob(
  needs: JobNeeds,
  key: string,
  call: () => Promise<void>,
  noteDone: () => Promise<boolean>,
): Job {
  return {
    key,
    lane: 'delete',
    async run() {
      // Or a restart could bring back a record whose server copy is gone for good.
      if (!(await needs.challenge.flush())) return 'trouble';
      const result = await settle(needs, call);
      if (result instanceof ApiError && result.failure !== 'not_found')
        return outcomeOf(result);
      await noteDone();
      return 'answered';
    },
  };
}

export function deletePhotoJob(
  needs: JobNeeds,
  attemptId: string,
  remoteKey: string,
): Job {
  return deleteJob(
    needs,
    `delete-photo/${remoteKey}`,
    () => needs.api.deletePhoto(remoteKey),
    () =>
      needs.challenge.update(attemptId, attempt => ({
        ...attempt,
        remoteKeysToDelete: attempt.remoteKeysToDelete.filter(
          key => key !== remoteKey,
        ),
      })),
  );
}

export function deleteAttemptJob(needs: JobNeeds, attemptId: string): Job {
  return deleteJob(
    needs,
    `delete-attempt/${attemptId}`,
    () => needs.api.deleteAttempt(attemptId),
    () => needs.challenge.settleDeleted(attemptId, { serverDeleteOwed: false }),
  );
}
