import { randomUUID } from 'node:crypto';
import { sampleAttempt } from '../../samples/sampleAttempt';
import { daysWithPhotos } from '../../src/rules/photos';
import { createMemoryStorage } from '../../src/services/local/memoryStorage';
import { deviceCaptures } from '../../src/services/photos/deviceCaptures';
import { openPhotoFiles } from '../../src/services/photos/devicePhotoFiles';
import { createFaceCheck } from '../../src/services/photos/faceCheck';
import { loadFaceDetector } from '../../src/services/photos/faceDetector';
import {
  openChallengeStore,
  type ChallengeStore,
} from '../../src/store/challenge/challengeStore';
import { openProfile } from '../../src/store/profile';
import { attemptKey } from '../../src/store/storage/keys';
import { encodeRecord } from '../../src/store/storage/records';
import { createRecordWriter } from '../../src/store/storage/recordWriter';
import { USER } from './challengeRig';
import { later } from './fakeFileSystem';
import { disk, pictureAt, preparedOf } from './fakePhone';

export const DAY_ONE = '2027-01-11';
export const DAY_TWO = '2027-01-12';
const zone = 'America/New_York';

/** The phone's own versions, over the fake native modules. */
export const phonePhotoServices = () => ({
  captures: deviceCaptures,
  faceCheck: createFaceCheck(loadFaceDetector),
});

/** The real challenge store over the phone's photo store, on Day 1 of a soft attempt. */
export class PhotoRig {
  at = `${DAY_ONE}T19:00:00-05:00`;
  photoFiles = openPhotoFiles(USER);
  records = new Map([
    [
      attemptKey(USER, 1),
      encodeRecord(
        sampleAttempt({ mode: 'soft', startDate: DAY_ONE, days: 't', zone }),
      ),
    ],
  ]);

  async open() {
    const { photoFiles } = this;
    const memory = createMemoryStorage(this.records);
    const storage = {
      ...memory,
      async setItem(key: string, value: string) {
        await later();
        disk.beforeChange(`record ${key}`);
        await memory.setItem(key, value);
      },
    };
    const persistence = { storage, writer: createRecordWriter(storage) };
    const challenge = await openChallengeStore({
      ...persistence,
      photoFiles,
      userKey: USER,
      clock: () => ({ now: Date.parse(this.at), zone }),
      newId: randomUUID,
    });
    return {
      challenge,
      photoFiles,
      profile: await openProfile(persistence, USER),
    };
  }

  /** What each recorded photo's file shows, oldest first. */
  async shown(challenge: ChallengeStore): Promise<string[]> {
    return Promise.all(
      photosOf(challenge).map(async ({ file }) => {
        const opened = await this.photoFiles.open(file, 'full');
        return opened ? pictureAt(opened.uri).shows : 'a missing file';
      }),
    );
  }
}

export const photosOf = (challenge: ChallengeStore) =>
  challenge.state
    .getState()
    .attempts.flatMap(daysWithPhotos)
    .map(day => day.photo);

export async function savePhoto(
  challenge: ChallengeStore,
  date: string,
  shows: string,
  faceCheck: 'clear' | 'unchecked' = 'clear',
) {
  const shot = challenge.fireShutter(date);
  if (typeof shot === 'string') throw new Error(shot);
  return shot.save(preparedOf(shows), faceCheck);
}

/** Lets everything that waits on no timer finish. */
export const settle = () =>
  new Promise(jest.requireActual('node:timers').setImmediate);
