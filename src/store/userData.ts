import type { Unsubscribe } from '../services/foreground';
import type { PhotoFiles } from '../services/photos/photoFiles';
import type { Services } from '../services/services';
import {
  openChallengeStore,
  type ChallengeStore,
} from './challenge/challengeStore';
import { keepTime } from './challenge/keepTime';
import { openProfile, type Profile } from './profile';
import type { RecordWriter } from './storage/recordWriter';
import type { StoredValue } from './storage/storedValue';

/** Everything that belongs to one user on this phone. */
export interface UserData {
  userKey: string;
  writer: RecordWriter;
  challenge: ChallengeStore;
  profile: StoredValue<Profile>;
  photoFiles: PhotoFiles;
}

/** Reads only what the first screen needs. */
export async function openUserData(
  services: Services,
  writer: RecordWriter,
  userKey: string,
): Promise<UserData> {
  const persistence = { storage: services.storage, writer };
  const photoFiles = services.photoFilesOf(userKey);
  const [challenge, profile] = await Promise.all([
    openChallengeStore({ ...services, writer, userKey, photoFiles }),
    openProfile(persistence, userKey),
  ]);
  return { userKey, writer, challenge, profile, photoFiles };
}

/** The work that can wait until the first screen is up. */
export function startBackgroundWork(
  user: UserData,
  services: Services,
): Unsubscribe {
  void user.challenge.loadHistory().then(user.challenge.deleteOwedFiles);
  return keepTime(user.challenge, services);
}
