import { CACHE, disk, mlKit } from '../../support/fakePhone';
import { startPhotoUpkeep } from '../../../src/store/photos/photoUpkeep';
import { daysWithPhotos } from '../../../src/rules/photos';
import { attemptKey } from '../../../src/store/storage/keys';
import { encodeRecord } from '../../../src/store/storage/records';
import { sampleAttempt } from '../../../samples/sampleAttempt';
import { latestOf, USER } from '../../support/challengeRig';
import {
  DAY_ONE,
  DAY_TWO,
  phonePhotoServices,
  photosOf,
  PhotoRig,
  savePhoto,
  settle,
} from '../../support/photoRig';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launch(rig: PhotoRig) {
  const user = await rig.open();
  const watch = jest.fn().mockReturnValue(() => {});
  const onForeground = jest.fn().mockReturnValue(() => {});
  const stop = startPhotoUpkeep(user, {
    ...phonePhotoServices(),
    network: { watch },
    onForeground,
  });
  await settle();
  return {
    ...user,
    stop,
    verdicts: () => photosOf(user.challenge).map(({ faceCheck }) => faceCheck),
    reconnecting: () => [false, true].forEach(watch.mock.calls[0][0]),
    returning: onForeground.mock.calls[0][0] as () => void,
  };
}

async function rigWithUnchecked(shows: string) {
  const rig = new PhotoRig();
  await savePhoto((await rig.open()).challenge, DAY_ONE, shows, 'unchecked');
  return rig;
}

test('launch sweeps captures, and marks a face in an older attempt but keeps its photo', async () => {
  const rig = await rigWithUnchecked('a face');
  const next = sampleAttempt({
    mode: 'hard',
    startDate: DAY_TWO,
    days: '-',
    zone: 'America/New_York',
    sequence: 2,
  });
  rig.records.set(attemptKey(USER, 2), encodeRecord(next));
  rig.at = `${DAY_TWO}T20:00:00-05:00`;
  const { challenge, verdicts } = await launch(rig);

  expect(verdicts()).toEqual(['face']);
  expect(await rig.shown(challenge)).toEqual(['a face']);
  expect(disk.under(CACHE)).toEqual([]);
});

test.each(['reconnecting', 'returning'] as const)(
  'a check that fails at launch is made again on %s',
  async event => {
    mlKit.detectFaces
      .mockResolvedValueOnce(undefined)
      .mockResolvedValueOnce(undefined);
    const app = await launch(await rigWithUnchecked('a body'));
    expect(app.verdicts()).toEqual(['unchecked']);

    app[event]();
    await settle();
    expect(app.verdicts()).toEqual(['clear']);
  },
);

test('a photo saved unchecked is tried again at once, and a clear one never', async () => {
  const { challenge, verdicts } = await launch(new PhotoRig());
  await savePhoto(challenge, DAY_ONE, 'a body');
  await settle();
  expect(mlKit.detectFaces).not.toHaveBeenCalled();

  await savePhoto(challenge, DAY_ONE, 'a face', 'unchecked');
  await settle();
  expect(verdicts()).toEqual(['face']);
});

test('a missing file stays unchecked', async () => {
  const rig = await rigWithUnchecked('a body');
  await rig.photoFiles.removeAll();
  expect((await launch(rig)).verdicts()).toEqual(['unchecked']);
});

test('an answer that comes after sign-out changes nothing', async () => {
  let answer = (_: object) => {};
  mlKit.detectFaces.mockReturnValue(new Promise(resolve => (answer = resolve)));
  const { stop, verdicts } = await launch(await rigWithUnchecked('a body'));
  stop();
  answer({ faces: [] });
  await settle();
  expect(verdicts()).toEqual(['unchecked']);
});

test('a detector that recovers is noticed with nothing done, and is then left alone', async () => {
  const working = mlKit.detectFaces.getMockImplementation();
  mlKit.detectFaces.mockResolvedValue(undefined);
  const { verdicts } = await launch(await rigWithUnchecked('a body'));
  await jest.advanceTimersByTimeAsync(90_000);
  expect(verdicts()).toEqual(['unchecked']);

  mlKit.detectFaces.mockImplementation(working);
  await jest.advanceTimersByTimeAsync(30_000);
  await settle();
  expect(verdicts()).toEqual(['clear']);
  expect(jest.getTimerCount()).toBe(0);
});

test('a photo that is on another phone is not looked for', async () => {
  const rig = await rigWithUnchecked('a body');
  const { challenge } = await rig.open();
  await challenge.update(latestOf(challenge).id, attempt => ({
    ...attempt,
    days: daysWithPhotos(attempt).map(day => ({
      ...day,
      photo: { ...day.photo, elsewhere: true },
    })),
  }));
  const open = jest.spyOn(rig.photoFiles, 'open');
  await launch(rig);
  expect(open).not.toHaveBeenCalled();
});
