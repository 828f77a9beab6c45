import type { Clock } from '../../services/clock';
import type { PhotoFiles } from '../../services/photos/photoFiles';
import type { Persistence } from '../storage/storedValue';
import {
  createChecklistActions,
  type ChecklistActions,
} from './checklistActions';
import { openLedger, type Ledger } from './ledger';
import { createPhotoActions, type PhotoActions } from './photoActions';
import { createRollover, type Rollover } from './rollover';

export interface ChallengeNeeds extends Persistence {
  userKey: string;
  photoFiles: PhotoFiles;
  clock: Clock;
  newId(): string;
}

export type ChallengeStore = Omit<Ledger, 'append' | 'remove'> &
  Omit<Rollover, 'hold'> &
  ChecklistActions &
  PhotoActions;

/** Opens one user's challenge, caught up to now. */
export async function openChallengeStore(
  needs: ChallengeNeeds,
): Promise<ChallengeStore> {
  const { userKey, photoFiles, clock, newId } = needs;
  const ledger = await openLedger(needs, userKey, clock());
  const rollover = createRollover(ledger, clock);
  rollover.catchUp();
  return {
    ...ledger,
    ...rollover,
    ...createChecklistActions(ledger, rollover, newId),
    ...createPhotoActions(ledger, rollover, photoFiles, newId),
  };
}
