import { openDay } from '../../rules/days';
import type { Clock } from '../../services/clock';
import type { PhotoFiles } from '../../services/photos/photoFiles';
import {
  openAttemptRecords,
  type AttemptRecords,
  type RecordsNeeds,
} from './attemptRecords';
import { latestAttempt } from './challengeState';
import {
  createChecklistActions,
  type ChecklistActions,
} from './checklistActions';
import { createPhotoActions, type PhotoActions } from './photoActions';
import { createRollover, type Rollover } from './rollover';

export interface ChallengeNeeds extends RecordsNeeds {
  photoFiles: PhotoFiles;
  clock: Clock;
}

export type ChallengeStore = AttemptRecords &
  Omit<Rollover, 'hold'> &
  ChecklistActions &
  PhotoActions;

/** Opens one user's challenge, caught up to now. */
export async function openChallengeStore(
  needs: ChallengeNeeds,
): Promise<ChallengeStore> {
  const { photoFiles, clock, newId } = needs;
  const moment = clock();
  const records = await openAttemptRecords(needs, moment);
  const rollover = createRollover(records, clock);
  const photoActions = createPhotoActions(records, rollover, photoFiles, newId);

  // Launch waits for the photo folder only when a day is about to be judged.
  const latest = latestAttempt(records.state.getState());
  const day = latest && openDay(latest);
  if (day && day.deadline <= moment.now) await photoActions.placeSavedPhoto();
  rollover.catchUp();
  return {
    ...records,
    ...rollover,
    ...photoActions,
    ...createChecklistActions(records, rollover, newId),
  };
}
