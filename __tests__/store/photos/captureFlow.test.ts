import {
  CACHE,
  captureOf,
  disk,
  mlKit,
  photoPrivacy,
} from '../../support/fakePhone';
import { createCaptureFlow } from '../../../src/store/photos/captureFlow';
import { latestOf } from '../../support/challengeRig';
import {
  DAY_ONE,
  DAY_TWO,
  phonePhotoServices,
  photosOf,
  PhotoRig,
  settle,
} from '../../support/photoRig';

const PAST_THE_DEADLINE = `${DAY_TWO}T03:00:01-05:00`;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openCamera() {
  const rig = new PhotoRig();
  const { challenge } = await rig.open();
  const flow = createCaptureFlow(
    () => challenge.fireShutter(DAY_ONE),
    phonePhotoServices(),
  );
  return {
    rig,
    challenge,
    flow,
    step: flow.step.getState,
    async shoot(shows = 'a body') {
      flow.shoot(() => captureOf(shows), 0);
      await settle();
    },
    expectNothingHeld() {
      expect(disk.under(CACHE)).toEqual([]);
      rig.at = PAST_THE_DEADLINE;
      challenge.catchUp();
      expect(latestOf(challenge).days).toHaveLength(2);
    },
  };
}

test('a clear photo is saved once, however often the buttons are pressed', async () => {
  const { rig, challenge, flow, shoot, expectNothingHeld } = await openCamera();
  await Promise.all([shoot('a body'), shoot('a second body')]);
  await Promise.all([flow.save(), flow.save()]);

  expect(await rig.shown(challenge)).toEqual(['a body']);
  expect(disk.under(disk.documents)).toHaveLength(2);
  expectNothingHeld();
});

test.each([
  ['a face', 'face'],
  ['darkness', 'darkness'],
])('%s destroys the capture, and cannot be saved', async (shows, by) => {
  const { challenge, flow, step, shoot, expectNothingHeld } =
    await openCamera();
  await shoot(shows);
  await flow.save();

  expect(step()).toEqual({ name: 'blocked', by });
  expect(photosOf(challenge)).toEqual([]);
  expectNothingHeld();
});

test('a photo whose light cannot be measured can still be saved', async () => {
  const { step, shoot } = await openCamera();
  photoPrivacy.meanBrightness.mockRejectedValue(new Error('Failed.'));
  await shoot();
  expect(step().name).toBe('review');
});

test('nothing is saved before the check has answered', async () => {
  const { challenge, flow, step, shoot } = await openCamera();
  mlKit.detectFaces.mockReturnValue(new Promise(() => {}));
  await shoot();
  await flow.save();
  expect([step().name, photosOf(challenge)]).toEqual(['checking', []]);
});

test('without a detector the photo is saved as unchecked', async () => {
  const { challenge, flow, shoot } = await openCamera();
  mlKit.detectFaces.mockResolvedValue(undefined);
  await shoot();
  await flow.save();
  expect(photosOf(challenge)).toMatchObject([{ faceCheck: 'unchecked' }]);
});

test.each(['counting', 'capturing', 'checking', 'review'])(
  'leaving at "%s" keeps no picture and frees the day',
  async name => {
    const { flow, step, expectNothingHeld } = await openCamera();
    const left = jest.fn(flow.abandon);
    flow.step.subscribe(
      now => now.name === name && void Promise.resolve().then(left),
    );
    flow.shoot(() => captureOf('a body'), 3);
    await settle();
    await jest.advanceTimersByTimeAsync(3000);
    await settle();

    expect(left).toHaveBeenCalledTimes(1);
    expect(step()).toEqual({ name: 'framing' });
    expectNothingHeld();
  },
);

test('leaving during a save lets it finish', async () => {
  const { rig, challenge, flow, shoot, expectNothingHeld } = await openCamera();
  await shoot();
  const saving = flow.save();
  rig.at = PAST_THE_DEADLINE;
  flow.abandon();
  await saving;

  expect(await rig.shown(challenge)).toEqual(['a body']);
  expectNothingHeld();
});

test('the shutter fires when the countdown ends, so one that ends past the deadline is refused', async () => {
  const { rig, flow, step } = await openCamera();
  const takePicture = jest.fn();
  flow.shoot(takePicture, 10);
  await jest.advanceTimersByTimeAsync(9000);
  expect(step()).toEqual({ name: 'counting', secondsLeft: 1 });
  rig.at = PAST_THE_DEADLINE;
  await jest.advanceTimersByTimeAsync(1000);

  expect(step()).toEqual({ name: 'refused', refusal: 'day_closed' });
  expect(takePicture).not.toHaveBeenCalled();
});

test.each([
  [2 ** 30, 'capture_failed'],
  [1024, 'disk_full'],
])(
  'a camera that fails with %i bytes free reports %s',
  async (freeBytes, failure) => {
    const { flow, step, expectNothingHeld } = await openCamera();
    disk.freeBytes = freeBytes;
    flow.shoot(() => Promise.reject(new Error('Failed.')), 0);
    await settle();

    expect(step()).toEqual({ name: 'framing', failure });
    expectNothingHeld();
  },
);

test('a save that fails keeps the photo and its day for another try', async () => {
  const { rig, challenge, flow, step, shoot } = await openCamera();
  await shoot();
  photoPrivacy.excludeFromBackup.mockRejectedValueOnce(new Error('No space.'));
  await flow.save();
  expect(step().name).toBe('not_saved');

  rig.at = PAST_THE_DEADLINE;
  challenge.catchUp();
  await flow.save();
  expect(latestOf(challenge).days[0]).toHaveProperty('photo');
});
