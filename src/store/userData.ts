import type { AccountApi } from '../services/api/api';
import type { PhotoFiles } from '../services/photos/photoFiles';
import type { Services } from '../services/services';
import {
  noteSignIn,
  openAccountLink,
  type AccountLink,
} from './account/accountLink';
import type { SessionRecord } from './account/sessionRecord';
import { openBilling, type Billing } from './account/billing';
import { createReminders, type Reminders } from './account/reminders';
import {
  openChallengeStore,
  type ChallengeStore,
} from './challenge/challengeStore';
import { createPhotoLock, type PhotoLock } from './photos/photoLock';
import { openProfile, type Profile } from './profile';
import type { RecordWriter } from './storage/recordWriter';
import type { StoredValue } from './storage/storedValue';
import { createSyncStatus, type SyncStatus } from './sync/syncStatus';

/** Everything that belongs to one user on this phone. */
export interface UserData {
  userKey: string;
  writer: RecordWriter;
  api: AccountApi;
  challenge: ChallengeStore;
  profile: StoredValue<Profile>;
  link: StoredValue<AccountLink>;
  billing: Billing;
  reminders: Reminders;
  photoFiles: PhotoFiles;
  lock: PhotoLock;
  sync: SyncStatus;
}

/** Reads only what the first screen needs. */
export async function openUserData(
  services: Services,
  writer: RecordWriter,
  { userKey, accountId }: SessionRecord,
  api: AccountApi,
): Promise<UserData> {
  const persistence = { storage: services.storage, writer };
  const photoFiles = services.photoFilesOf(userKey);
  const [challenge, profile, link, billing] = await Promise.all([
    openChallengeStore({ ...services, writer, userKey, photoFiles }),
    openProfile(persistence, userKey),
    openAccountLink(persistence, userKey),
    openBilling(persistence, userKey, services),
  ]);
  const { attempts, unreadable } = challenge.state.getState();
  if (accountId)
    noteSignIn(link, accountId, attempts.length + unreadable.length > 0);
  const reminders = createReminders(services);
  return {
    userKey,
    writer,
    api,
    challenge,
    profile,
    link,
    billing,
    reminders,
    photoFiles,
    lock: createPhotoLock(profile, services),
    sync: createSyncStatus(),
  };
}
