import { dayStatus, latestDay } from '../../../src/rules/days';
import { MODES } from '../../../src/rules/modes';
import { standingOf } from '../../../src/rules/standing';
import { latestAttempt } from '../../../src/store/challenge/challengeState';
import { keepTime } from '../../../src/store/challenge/keepTime';
import type { Shot } from '../../../src/store/challenge/photoActions';
import { attemptIndexKey, attemptKey } from '../../../src/store/storage/keys';
import {
  ChallengeRig,
  evening,
  latestOf,
  PHOTO,
  USER,
} from '../../support/challengeRig';

const DAY_ONE = '2027-01-11';
let rig: ChallengeRig;

const failWrites = (failing: string) => {
  rig.beforeWrite = kind => {
    if (kind === failing) throw new Error('Disk full');
  };
};

beforeEach(async () => {
  jest.useFakeTimers();
  rig = new ChallengeRig();
  await rig.play({ do: 'start', mode: 'hard' });
});
afterEach(() => jest.useRealTimers());

describe('a tap', () => {
  test('shows, and begins its write, before it returns', async () => {
    const store = await rig.open();
    store.toggle(DAY_ONE, 'diet');
    expect(latestDay(latestOf(store)).done).toEqual(['diet']);
    expect(rig.records.get(attemptKey(USER, 1))).toContain('"done":["diet"]');
  });

  test('on a screen left open past the deadline is refused', async () => {
    const store = await rig.play({ do: 'start', mode: 'soft' });
    rig.at = '2027-01-12T03:00:00-05:00';
    expect(store.toggle(DAY_ONE, 'workout')).toBe('day_closed');
    expect(latestOf(store).days.map(day => day.done)).toEqual([[], []]);
  });

  test('past the promised deadline is judged in the zone of that moment', async () => {
    const store = await rig.play({ do: 'toggle', task: 'diet' });
    rig.at = '2027-01-12T04:00:00-05:00';
    rig.zone = 'America/Los_Angeles';
    expect(store.toggle(DAY_ONE, 'read_10_pages')).toBeNull();
    rig.zone = 'America/New_York';
    expect(store.toggle(DAY_ONE, 'workout_1')).toBe('day_closed');
    expect(standingOf(latestOf(store)).state).toBe('reset');
  });

  test('on an empty day first withdraws a rollover that a late zone update made false', async () => {
    await rig.play({ do: 'start', mode: 'soft' });
    const store = await rig.play({
      do: 'open',
      at: '2027-01-12T04:00:00-05:00',
    });
    rig.zone = 'America/Los_Angeles';
    expect(store.toggle('2027-01-12', 'workout')).toBe('day_closed');
    expect(latestOf(store).days.map(day => day.date)).toEqual([DAY_ONE]);
  });

  test('on Start, doubled, starts one attempt', async () => {
    const store = await rig.open();
    const seen = latestOf(store).id;
    expect(store.start('soft', seen)).toBeDefined();
    expect(store.start('soft', seen)).toBeUndefined();
    await store.flush();
    expect((await rig.open()).nextSequence()).toBe(3);
  });
});

test('left open, the day turns over at 03:00 and on returning to the foreground', async () => {
  const store = await rig.play({
    do: 'start',
    mode: 'soft',
    at: '2027-01-12T02:59:30-05:00',
  });
  let foreground = () => {};
  const stop = keepTime(store, {
    onForeground: listener => ((foreground = listener), () => {}),
  });
  rig.at = '2027-01-12T03:00:00-05:00';
  jest.advanceTimersByTime(30_000);
  expect(latestDay(latestOf(store)).date).toBe('2027-01-12');
  rig.at = evening(4);
  foreground();
  expect(latestDay(latestOf(store)).date).toBe('2027-01-15');
  stop();
});

describe('a photo shot before the deadline', () => {
  async function shootAtTheLastSecond() {
    const store = await rig.play({ do: 'finish' });
    await store.deletePhoto(latestOf(store).id, DAY_ONE);
    rig.at = '2027-01-12T02:59:59-05:00';
    const shot = store.fireShutter(DAY_ONE) as Shot;
    rig.at = '2027-01-12T03:02:00-05:00';
    store.catchUp();
    return { store, shot };
  }

  test('completes its day though it is saved after, once however often Save is tapped', async () => {
    const { store, shot } = await shootAtTheLastSecond();
    expect(store.toggle(DAY_ONE, 'diet')).toBe('day_closed');
    await Promise.all([shot.save(PHOTO, 'clear'), shot.save(PHOTO, 'clear')]);
    expect(standingOf(latestOf(store))).toMatchObject({
      state: 'active',
      streak: 1,
    });
    expect(latestDay(latestOf(store)).dayNumber).toBe(2);
    expect(rig.files.size).toBe(1);
  });

  test('lets the day close when it is discarded', async () => {
    const { store, shot } = await shootAtTheLastSecond();
    shot.discard();
    expect(standingOf(latestOf(store)).state).toBe('reset');
  });

  test('can be saved again after a full disk', async () => {
    const { store, shot } = await shootAtTheLastSecond();
    failWrites('file');
    expect(await shot.save(PHOTO, 'clear')).toBe('file_not_written');
    failWrites('nothing');
    expect(await shot.save(PHOTO, 'clear')).toBe('saved');
    expect(standingOf(latestOf(store)).streak).toBe(1);
  });
});

describe('a full disk', () => {
  test('is shown, and the write is tried again until it holds', async () => {
    const store = await rig.open();
    failWrites('record');
    store.toggle(DAY_ONE, 'diet');
    expect(await store.flush()).toBe(false);
    expect(rig.writer.status.getState().failing).toBe(true);

    failWrites('nothing');
    await jest.advanceTimersByTimeAsync(5000);
    expect(rig.writer.status.getState().failing).toBe(false);
    expect(latestDay(latestOf(await rig.open())).done).toEqual(['diet']);
  });

  test('keeps the old photo until the retake’s record is stored', async () => {
    const old = latestDay(latestOf(await rig.play({ do: 'photo' }))).photo!
      .file;
    failWrites('record');
    await rig.play({ do: 'photo' });

    const reopened = await rig.snapshot().open();
    expect(latestDay(latestOf(reopened)).photo!.file).toBe(old);
    expect(rig.files.has(old)).toBe(true);
    expect(await reopened.listRecovered()).toHaveLength(1);
  });
});

describe.each([
  ['damaged', 'cut short', (text: string) => text.slice(0, -20)],
  [
    'damaged',
    'of another shape',
    (text: string) => text.replace('"hard"', '"extreme"'),
  ],
  [
    'damaged',
    'without days',
    (text: string) =>
      text.replace(/"days":\[.*\],"scores"/, '"days":[],"scores"'),
  ],
  ['damaged', 'null', () => 'null'],
  [
    'newer',
    'from a later release',
    (text: string) => text.replace('"version":2', '"version":3'),
  ],
])('a %s record (%s)', (cause, _, spoil) => {
  test('is reported and left alone, while the others open and a new attempt starts', async () => {
    await rig.play({ do: 'start', mode: 'hard' });
    await rig.play({ do: 'photo' });
    const key = attemptKey(USER, 2);
    const spoilt = spoil(rig.records.get(key)!);
    rig.records.set(key, spoilt);

    const store = await rig.open();
    expect(await store.listRecovered()).toEqual([...rig.files.keys()]);
    expect(store.state.getState()).toMatchObject({
      unreadable: [{ sequence: 2, cause }],
      attempts: [{ sequence: 1 }],
    });
    expect(latestAttempt(store.state.getState())).toBeUndefined();

    expect(store.start('soft', undefined)?.sequence).toBe(3);
    await store.deleteOwedFiles();
    expect(rig.records.get(key)).toBe(spoilt);
    expect(rig.files.size).toBe(1);
  });
});

test('an attempt that opens again behind a newer one is kept, and Today stays on the newer', async () => {
  const key = attemptKey(USER, 1);
  const whole = rig.records.get(key)!;
  rig.records.set(key, '?');
  await rig.play({ do: 'start', mode: 'soft' });
  rig.records.set(key, whole);

  const store = await rig.open();
  await store.loadHistory();
  expect(store.state.getState().attempts).toHaveLength(2);
  expect(latestAttempt(store.state.getState())?.mode).toBe('soft');
});

test('launch reads only the latest attempt, past the ninth too', async () => {
  for (let count = 0; count < 11; count++)
    await rig.play({ do: 'start', mode: 'soft' });
  rig.reads = [];
  await rig.open();
  expect(rig.reads).toEqual([attemptIndexKey(USER), attemptKey(USER, 12)]);
});

test('a deleted attempt stays as a marker, which owes its files until they are gone', async () => {
  const store = await rig.play({ do: 'photo' });
  failWrites('file');
  await store.deleteAttempt(latestOf(store).id);
  expect(rig.files.size).toBe(1);

  failWrites('nothing');
  const reopened = await rig.open();
  expect(reopened.state.getState().attempts).toEqual([]);
  expect(await reopened.listRecovered()).toEqual([]);
  await reopened.deleteOwedFiles();
  expect(rig.files.size).toBe(0);
  expect((await rig.open()).state.getState().deleted).toMatchObject([
    { filesToDelete: [] },
  ]);
});

test('a photo whose file was saved, but not its record, counts for its day', async () => {
  await rig.play({ do: 'finish' });
  const store = await rig.play({ do: 'deletePhoto', on: DAY_ONE });
  failWrites('record');
  await (store.fireShutter(DAY_ONE) as Shot).save(PHOTO, 'clear');

  const left = Object.assign(rig.snapshot(), { at: evening(1) });
  const reopened = await left.open();
  expect(standingOf(latestOf(reopened))).toMatchObject({
    state: 'active',
    streak: 1,
  });
  expect(latestOf(reopened).days[0]?.photo?.faceCheck).toBe('unchecked');
  expect(await reopened.listRecovered()).toEqual([]);
});

test('a damaged detail is left out, the run opens, and its text is kept aside until the run is deleted', async () => {
  for (const offset of [0, 1, 2])
    await rig.play({ do: 'finish', at: evening(offset) });
  const key = attemptKey(USER, 1);
  const spoilt = rig.records
    .get(key)!
    .replace('"widthPx":1080', '"widthPx":null')
    .replace('"scores":[]', '"scores":[7]');
  rig.records.set(key, spoilt);

  const store = await rig.play({ do: 'finish', at: evening(3) });
  expect(standingOf(latestOf(store)).streak).toBe(4);
  expect(latestOf(store).days[0]?.photo).toMatchObject({
    widthPx: undefined,
    heightPx: 1440,
  });
  expect(JSON.parse(rig.records.get(`${key}/damaged`)!).value.text).toBe(
    spoilt,
  );
  await store.deleteAttempt(latestOf(store).id);
  expect(rig.records.has(`${key}/damaged`)).toBe(false);
});

test('a record that cannot be read can be deleted, and its photos stay', async () => {
  await rig.play({ do: 'photo' });
  rig.records.set(attemptKey(USER, 1), '{');
  await (await rig.open()).deleteUnreadable(1);
  const store = await rig.open();
  expect(store.state.getState().unreadable).toEqual([]);
  expect([...rig.records.keys()]).toEqual([attemptIndexKey(USER)]);
  expect(await store.listRecovered()).toHaveLength(1);
});

test('a run keeps the rules that it began with', async () => {
  for (const offset of [0, 1])
    await rig.play({ do: 'finish', at: evening(offset) });
  const today = jest.replaceProperty(MODES, 'hard', {
    ...MODES.hard,
    tasks: [...MODES.hard.tasks, 'early_wake'],
  });
  const store = await rig.play({ do: 'finish', at: evening(2) });
  today.restore();
  expect(standingOf(latestOf(store))).toMatchObject({
    state: 'active',
    streak: 3,
  });
});

test('switching mode stops the day, which is no miss', async () => {
  const store = await rig.play({ do: 'start', mode: 'soft' });
  const stopped = store.state.getState().attempts[1]!;
  expect(dayStatus(stopped.rules, latestDay(stopped))).toBe('stopped');
  expect(standingOf(stopped)).toMatchObject({
    state: 'abandoned',
    daysMissed: 0,
  });
});
