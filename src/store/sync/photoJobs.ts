import type { Attempt, Photo } from '../../rules/model';
import { amendPhoto, daysWithPhotos, remoteKeyOf } from '../../rules/photos';
import { scoringSteps } from '../../rules/scoreQueue';
import { scheduleScores } from '../../rules/scoreSchedule';
import { ApiError } from '../../services/api/api';
import { attemptById } from '../challenge/challengeState';
import { outcomeOf, settle, type Job, type JobNeeds } from './job';
import { baselineJob, scoreJob } from './scoreJob';
import { uploadJob } from './uploadJob';

/**
 * A delete does not wait for an upload in flight: the server remembers what
 * was deleted, even on a 404, and refuses a copy that lands afterwards.
 */
function deleteJob(needs: JobNeeds, attemptId: string, remoteKey: string): Job {
  return {
    key: `delete/${remoteKey}`,
    lane: 'delete',
    async run() {
      // Or a restart could bring back a record whose server copy is gone for good.
      if (!(await needs.challenge.flush())) return 'trouble';
      const result = await settle(needs, () =>
        needs.api.deletePhoto(remoteKey),
      );
      if (result instanceof ApiError && result.failure !== 'not_found')
        return outcomeOf(result);
      await needs.challenge.updateLocally(attemptId, attempt => ({
        ...attempt,
        remoteKeysToDelete: attempt.remoteKeysToDelete.filter(
          key => key !== remoteKey,
        ),
      }));
      return 'answered';
    },
  };
}

export function owedDeletes(needs: JobNeeds): Job[] {
  return needs.challenge.state
    .getState()
    .attempts.flatMap(({ id, remoteKeysToDelete }) =>
      remoteKeysToDelete.map(key => deleteJob(needs, id, key)),
    );
}

function restoreJob(needs: JobNeeds, attempt: Attempt, photo: Photo): Job {
  const { api, challenge, photoFiles } = needs;
  const { file } = photo;

  function isStillWanted(): boolean {
    const current = attemptById(challenge.state.getState(), attempt.id);
    return (
      needs.isRunning() && !!current?.days.some(day => day.photo?.file === file)
    );
  }

  function note(
    changes: Pick<Partial<Photo>, 'elsewhere' | 'uploadState'>,
  ): Promise<boolean> {
    return challenge.updateLocally(attempt.id, current =>
      scheduleScores(amendPhoto(current, file, changes)),
    );
  }

  return {
    key: `restore/${file}`,
    lane: 'restore',
    async run() {
      const bytes = await settle(needs, () =>
        api.getPhoto(remoteKeyOf(attempt, photo)),
      );
      if (bytes instanceof ApiError) {
        if (bytes.failure === 'not_found')
          await note({ uploadState: 'pending' });
        return outcomeOf(bytes);
      }
      if (!isStillWanted()) return 'answered';
      await photoFiles.restore(file, bytes);
      // The photo, or the whole account, may have been deleted while it was written.
      if (isStillWanted()) await note({ elsewhere: undefined });
      else await photoFiles.remove([file]);
      return 'answered';
    },
  };
}

/** The photos that the account holds and this phone does not, newest first. */
export function owedRestores(needs: JobNeeds): Job[] {
  return needs.challenge.state.getState().attempts.flatMap(attempt =>
    daysWithPhotos(attempt)
      .filter(
        ({ photo }) => photo.elsewhere && photo.uploadState === 'uploaded',
      )
      .reverse()
      .map(({ photo }) => restoreJob(needs, attempt, photo)),
  );
}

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
