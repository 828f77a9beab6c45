import { amendPhoto, type DayWithPhoto } from '../../rules/photos';
import { scoresWaitingFor } from '../../rules/scoreQueue';
import { setBackUpload, type Setback } from '../../rules/scoreTransitions';
import { ApiError } from '../../services/api/api';
import { attemptById } from '../challenge/challengeState';
import {
  outcomeOf,
  settle,
  type Job,
  type JobNeeds,
  type Outcome,
} from './job';

const PASSING: Setback = { failure: 'upload_failed', passing: true };
const CONTENT_TOO_LARGE = 413;

function setbackOf({ failure, status }: ApiError): Setback | undefined {
  switch (failure) {
    case 'unreachable':
    case 'rate_limited':
    case 'signed_out':
      return undefined;
    case 'refused':
      // The app's photos are far below the size limit, so a 413 is the account's quota.
      return {
        failure: status === CONTENT_TOO_LARGE ? 'no_room' : 'upload_failed',
      };
    default:
      return PASSING;
  }
}

export function uploadJob(
  needs: JobNeeds,
  attemptId: string,
  { dayNumber, photo: { file, takenAt } }: DayWithPhoto,
): Job {
  const { api, challenge, photoFiles } = needs;

  function isStillWanted(): boolean {
    const attempt = attemptById(challenge.state.getState(), attemptId);
    return (
      needs.isRunning() &&
      !!attempt &&
      scoresWaitingFor(attempt, 'upload', file) !== undefined
    );
  }

  async function setBack(setback: Setback | undefined): Promise<void> {
    if (setback)
      await challenge.update(attemptId, attempt =>
        setBackUpload(attempt, file, setback),
      );
  }

  async function send(uri: string): Promise<Outcome> {
    if (!isStillWanted()) return 'trouble';
    const noted = await challenge.update(attemptId, attempt =>
      amendPhoto(attempt, file, { uploadBegun: true }),
    );
    // Asked again with nothing awaited before the call: a retake, delete or sign-out may have come meanwhile.
    if (!noted || !isStillWanted()) return 'trouble';
    const result = await settle(needs, () =>
      api.uploadPhoto({ attemptId, dayNumber, takenAt, uri }),
    );
    if (result instanceof ApiError) await setBack(setbackOf(result));
    else
      await challenge.update(attemptId, attempt =>
        amendPhoto(attempt, file, { uploadState: 'uploaded' }),
      );
    return outcomeOf(result);
  }

  return {
    key: `upload/${file}`,
    lane: 'upload',
    async run() {
      // Looked for first, as a phone reports sending a missing file as being offline.
      const opened = await photoFiles.open(file, 'full').catch(() => undefined);
      if (opened) return send(opened.uri).finally(() => opened.release());
      await setBack({ failure: 'photo_missing', passing: opened !== null });
      return 'trouble';
    },
  };
}
