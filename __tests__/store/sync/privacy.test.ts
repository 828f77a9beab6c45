import * as fc from 'fast-check';
import { retireAttempt } from '../../../src/rules/lifecycle';
import { daysWithPhotos, remoteKeyOf } from '../../../src/rules/photos';
import { retryScore } from '../../../src/rules/scoreTransitions';
import { attemptKey } from '../../../src/store/storage/keys';
import { evening, USER } from '../../support/challengeRig';
import {
  attemptWith,
  failWith,
  LONG_AFTER_MS,
  pass,
  photoOf,
  syncing,
  SyncRig,
  withFaceCheck,
} from '../../support/syncRig';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const isDay5 = (subject: string) => subject === 'Day 5';

function fillDisk(rig: SyncRig): () => void {
  rig.phone.beforeWrite = () => {
    throw new Error('The disk is full.');
  };
  return () => (rig.phone.beforeWrite = () => {});
}

describe('what leaves the phone', () => {
  test('the photos of other days are never sent, and Day 1 goes once', async () => {
    const rig = await syncing('c'.repeat(13));
    await pass(LONG_AFTER_MS);
    expect(
      rig.backend.uploads.map(upload => upload.image.toString()).sort(),
    ).toEqual([1, 5, 10].map(day => photoOf(rig.attempt, day).file));
  });

  test('before a score is queued, only the latest Day 1 photo goes', async () => {
    const rig = await syncing('pcccc');
    await pass(LONG_AFTER_MS);
    expect(rig.serverKeys).toEqual(rig.keysOf(1));
  });

  test('the Day 1 photo of an attempt that ended without a score stays', async () => {
    const ended = retireAttempt(attemptWith('ccc'), Date.parse(evening(2)));
    const rig = await new SyncRig(ended, attemptWith('-', 2)).start();
    await pass(LONG_AFTER_MS);
    expect(rig.calls).toEqual([]);
  });

  test.each([
    [1, 'unchecked'],
    [1, 'face'],
    [5, 'unchecked'],
    [5, 'face'],
  ] as const)(
    'no score’s photo goes while Day %i is marked %s',
    async (day, faceCheck) => {
      const rig = await new SyncRig(
        withFaceCheck(attemptWith('ccccc'), day, faceCheck),
      ).start();
      await pass();
      await rig.challenge.update(rig.attempt.id, attempt =>
        retryScore(attempt, 5),
      );
      await pass(LONG_AFTER_MS);
      expect(rig.serverKeys).toEqual(day === 1 ? [] : rig.keysOf(1));
      expect(rig.score).toMatchObject({
        state: 'failed',
        failure: 'photo_not_cleared',
      });
    },
  );

  test('a later clear check queues the score by itself', async () => {
    const rig = await new SyncRig(
      withFaceCheck(attemptWith('ccccc'), 5, 'unchecked'),
    ).start();
    await pass();
    await rig.challenge.update(rig.attempt.id, attempt =>
      withFaceCheck(attempt, 5, 'clear'),
    );
    await pass();
    expect(rig.score?.state).toBe('done');
  });

  test('no byte goes until it is stored that the upload has begun', async () => {
    const rig = await syncing();
    const freeDisk = fillDisk(rig);
    await pass(60_000);
    expect(rig.calls).toEqual([]);

    const storedAtUpload: boolean[] = [];
    rig.intercept.uploadPhoto = (reach, subject) => {
      const stored = JSON.parse(
        rig.phone.records.get(attemptKey(USER, 1))!,
      ).value;
      storedAtUpload.push(
        !!photoOf(stored, isDay5(subject) ? 5 : 1).uploadBegun,
      );
      return reach();
    };
    freeDisk();
    await pass(LONG_AFTER_MS);
    expect(storedAtUpload).toEqual([true, true]);
  });

  test.each([
    ['it is deleted', (rig: SyncRig) => void rig.deletePhoto(1)],
    ['the user signs out', (rig: SyncRig) => rig.signOut()],
  ])(
    'a photo stays if %s while its upload is being noted',
    async (_, interrupt) => {
      const rig = await syncing();
      rig.phone.beforeWrite = () => {
        rig.phone.beforeWrite = () => {};
        void Promise.resolve().then(() => interrupt(rig));
      };
      await pass(LONG_AFTER_MS);
      expect(rig.count('uploadPhoto')).toBe(0);
      expect(rig.openFiles).toBe(0);
    },
  );

  test('after a sign-out in mid-upload nothing more is sent or written', async () => {
    const rig = await syncing();
    const release = rig.hold('uploadPhoto', 'after');
    await pass();
    rig.signOut();
    const records = new Map(rig.phone.records);
    release();
    await pass(100);
    expect(jest.getTimerCount()).toBe(0);
    expect(rig.calls).toEqual(['uploadPhoto']);
    expect(rig.phone.records).toEqual(records);

    await rig.restart();
    await pass();
    expect(rig.score?.state).toBe('done');
  });
});

describe('no stray copy stays on the server', () => {
  test('after a lost reply', async () => {
    const rig = await syncing();
    rig.intercept.uploadPhoto = (reach, subject) =>
      isDay5(subject) ? reach().then(failWith('unreachable')) : reach();
    await pass();
    expect(rig.serverKeys).toEqual(rig.keysOf(1, 5));
    expect(photoOf(rig.attempt, 5).uploadState).toBe('pending');
    await rig.deletePhoto(5);
    await pass();
    expect(rig.serverKeys).toEqual(rig.keysOf(1));
  });

  describe.each(['before', 'after'] as const)(
    'with the upload held %s it lands',
    when => {
      async function midUpload() {
        const rig = await syncing();
        const release = rig.hold('uploadPhoto', when, isDay5);
        await pass();
        expect(rig.count('uploadPhoto')).toBe(2);
        const land = async () => {
          await pass();
          release();
          await pass(LONG_AFTER_MS);
        };
        return { rig, land };
      }

      test('after a retake', async () => {
        const { rig, land } = await midUpload();
        await rig.retake();
        await land();
        expect(rig.serverKeys).toEqual(rig.keysOf(1, 5));
        expect(rig.score).toMatchObject({
          state: 'done',
          compared: { file: photoOf(rig.attempt, 5).file },
        });
      });

      test('after a delete', async () => {
        const { rig, land } = await midUpload();
        await rig.deletePhoto(5);
        await land();
        expect(rig.serverKeys).toEqual(rig.keysOf(1));
        expect(rig.attempt).toMatchObject({
          scores: [],
          remoteKeysToDelete: [],
        });
      });

      test('after the attempt is deleted', async () => {
        const { rig, land } = await midUpload();
        await rig.challenge.deleteAttempt(rig.attempt.id);
        await land();
        expect(rig.serverKeys).toEqual([]);
        expect(rig.challenge.state.getState()).toMatchObject({
          attempts: [],
          deleted: [{ serverDeleteOwed: false, filesToDelete: [] }],
        });
      });

      test('after a kill and then a delete', async () => {
        const { rig, land } = await midUpload();
        rig.setConnected(false);
        await rig.restart();
        await rig.deletePhoto(5);
        await rig.restart();
        rig.setConnected(true);
        await land();
        expect(rig.serverKeys).toEqual(rig.keysOf(1));
      });
    },
  );

  test('when an upload that timed out lands after its delete', async () => {
    const rig = await syncing();
    let land = (): Promise<unknown> => Promise.resolve();
    rig.intercept.uploadPhoto = (reach, subject) => {
      if (!isDay5(subject)) return reach();
      land = reach;
      return failWith('timeout')();
    };
    await pass(1500);
    await rig.deletePhoto(5);
    await pass();
    expect(rig.attempt.remoteKeysToDelete).toEqual([]);
    await expect(land()).rejects.toMatchObject({ status: 410 });
    expect(rig.serverKeys).toEqual(rig.keysOf(1));
  });

  test('whatever the order of faults, retakes, deletes and kills', async () => {
    const faults = {
      lose: (reach: () => Promise<unknown>) =>
        reach().then(failWith('unreachable')),
      fail: failWith('server'),
      slow: (reach: () => Promise<unknown>) =>
        new Promise(resolve => setTimeout(resolve, 3000)).then(reach),
      mend: undefined,
    };
    const names = [
      'uploadPhoto',
      'checkBaseline',
      'requestScore',
      'getScore',
      'deletePhoto',
    ] as const;
    const step = fc.oneof(
      fc.constantFrom('retake', 'restart', 'offline', 'online', 1, 4, 5, 10),
      fc.tuple(
        fc.constantFrom(...names),
        fc.constantFrom('lose', 'fail', 'slow', 'mend'),
      ),
    );
    const steps = fc.array(fc.tuple(step, fc.constantFrom(0, 1, 600, 4000)), {
      minLength: 5,
      maxLength: 25,
    });

    await fc.assert(
      fc.asyncProperty(steps, async plan => {
        const rig = await syncing('c'.repeat(10));
        for (const [action, ms] of plan) {
          if (typeof action === 'object')
            rig.intercept[action[0]] = faults[action[1]];
          else if (typeof action === 'number') await rig.deletePhoto(action);
          else if (action === 'retake') await rig.retake();
          else if (action === 'restart') await rig.restart();
          else rig.setConnected(action === 'online');
          await pass(ms);
        }
        names.forEach(name => delete rig.intercept[name]);
        rig.setConnected(true);
        await pass(LONG_AFTER_MS);

        const kept = daysWithPhotos(rig.attempt).map(day =>
          remoteKeyOf(rig.attempt, day.photo),
        );
        expect(kept).toEqual(expect.arrayContaining(rig.serverKeys));
        expect(rig.attempt.remoteKeysToDelete).toEqual([]);
        expect(rig.attempt.scores.map(score => score.state)).not.toContain(
          'queued',
        );
        expect(rig.reportError).not.toHaveBeenCalled();
        expect(jest.getTimerCount()).toBe(0);
      }),
      { seed: 75, numRuns: 200 },
    );
  }, 120_000);
});

describe('a server delete', () => {
  test('waits until the record that owes it is stored', async () => {
    const rig = await syncing();
    await pass();
    const freeDisk = fillDisk(rig);
    await rig.deletePhoto(5);
    await pass(60_000);
    expect(rig.count('deletePhoto')).toBe(0);
    freeDisk();
    await pass(LONG_AFTER_MS);
    expect(rig.serverKeys).toEqual(rig.keysOf(1));
  });

  test('is never given up, needs no subscription, and holds up no other', async () => {
    const rig = await syncing('c'.repeat(16));
    await pass();
    rig.entitlement.setState({ entitlement: { active: false } });
    const stuck = rig.keysOf(5, 10);
    rig.intercept.deletePhoto = (reach, key) =>
      stuck.includes(key) ? failWith('server')() : reach();
    for (const day of [5, 10, 15]) await rig.deletePhoto(day);
    await pass(LONG_AFTER_MS);
    expect(rig.attempt.remoteKeysToDelete).toEqual(stuck);

    delete rig.intercept.deletePhoto;
    await pass(LONG_AFTER_MS);
    expect(rig.serverKeys).toEqual(rig.keysOf(1));
  });

  test('is not made for a photo that never left', async () => {
    const rig = await syncing('cccc');
    await rig.deletePhoto(3);
    await pass();
    expect(rig.count('deletePhoto')).toBe(0);
  });
});
