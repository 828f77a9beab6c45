import { latestDay } from '../../../src/rules/days';
import { daysWithPhotos } from '../../../src/rules/photos';
import { standingOf } from '../../../src/rules/standing';
import { ApiError } from '../../../src/services/api/api';
import { linkTo } from '../../../src/store/account/accountLink';
import {
  liveAttempts,
  missWaits,
} from '../../../src/store/challenge/challengeState';
import { attemptKey } from '../../../src/store/storage/keys';
import { MemoryBackend } from '../../../server/standIn/memoryBackend';
import { evening } from '../../support/challengeRig';
import { letters, quiet, World, type TestPhone } from '../../support/phones';

jest.useFakeTimers();
jest.setTimeout(60_000);

const HOUR = 3_600_000;
let world: World;
let old: TestPhone;

async function begin(mode: 'hard' | 'medium' | 'soft', days: number) {
  jest.clearAllTimers();
  world = new World();
  old = await world.newPhone();
  await old.play({ do: 'start', mode });
  await old.finishDays(0, days - 1);
}

/** The first phone goes in a drawer after Day 6, and a second does Days 7 to 18. */
async function drawer(mode: 'hard' | 'medium' | 'soft') {
  await begin(mode, 6);
  old.kill();
  const next = await world.newPhone();
  await next.finishDays(6, 17);
  old.online = false;
  await old.launch();
  return next;
}

const revisions = () =>
  [...world.account.attempts].map(([id, copy]) => [id, copy?.revision]);
const stateOf = (phone: TestPhone) => phone.challenge.state.getState();
afterEach(() => expect(old.reports).toEqual([]));

test('a new phone gets the days, notes, scores and settings, and only the scored photos', async () => {
  await begin('hard', 11);
  const { date } = latestDay(old.attempt);
  old.challenge.writeNote(date, 'Legs <b>sore</b> \u0000 🏋️');
  old.challenge.addWater(date, 473.2);
  old.challenge.setTargets(old.attempt.id, { diet: 'No sugar' });
  await old.user.profile.update({ reminderHour: 7, photoLock: true });
  await quiet();

  const next = await world.newPhone();
  expect(next.shared).toEqual(old.shared);
  expect(next.attempt.scores.map(score => score.state)).toEqual([
    'done',
    'done',
  ]);
  expect(
    daysWithPhotos(next.attempt)
      .filter(day => !day.photo.elsewhere)
      .map(day => day.dayNumber),
  ).toEqual([1, 5, 10]);
  expect(next.files).toHaveLength(3);
  expect(next.attempt.undo).toEqual([]);
  expect(next.user.profile.state.getState().reminderHour).toBe(7);
  expect(next.user.profile.state.getState().photoLock).toBeUndefined();
  expect(next.made.filter(name => /put|upload|delete/.test(name))).toEqual([]);
  expect(world.backend.uploads).toHaveLength(3);
});

test('a restore brings the newest photo first, shows its progress, and goes on after a kill', async () => {
  await begin('soft', 20);
  const next = await world.newPhone();
  next.records.forEach(
    (_, key) => key.includes('/attempt') && next.records.delete(key),
  );
  next.photos.clear();
  const asked: string[] = [];
  next.line = (name, subject, reach) =>
    name !== 'getPhoto' || asked.push(subject) <= 2
      ? reach()
      : new Promise(() => {});
  await next.launch();
  await quiet();
  expect(asked).toEqual([...asked].sort().reverse());
  expect(next.user.sync.state.getState().restoring).toEqual({
    done: 2,
    total: 5,
  });

  next.line = (_name, _subject, reach) => reach();
  await next.launch();
  await quiet();
  expect(next.files).toHaveLength(5);
  expect(next.user.sync.state.getState().restoring).toBeNull();
});

test('a launch fetches and sends only what changed, and a tick goes within five seconds', async () => {
  await begin('soft', 2);
  await old.play({ do: 'start', mode: 'hard' });
  old.made = [];
  await old.launch();
  await quiet();
  expect(old.made.sort()).toEqual(['getAccount', 'listAttempts']);

  old.made = [];
  for (const task of ['diet', 'workout_1'] as const)
    old.challenge.toggle(latestDay(old.attempt).date, task);
  expect(old.user.sync.state.getState().unsent).toBe(true);
  await quiet(4000);
  expect(old.made).toEqual(['putRecord']);
  expect(old.user.sync.state.getState().unsent).toBe(false);

  old.challenge.undo(latestDay(old.attempt).date);
  await old.background();
  expect(old.made).toEqual(['putRecord', 'putRecord']);
});

describe.each(['hard', 'medium', 'soft'] as const)(
  'a %s phone out of a drawer',
  mode => {
    test('loses its false miss, and leaves the account untouched', async () => {
      const next = await drawer(mode);
      expect(missWaits(stateOf(old))).toBe(true);
      const before = revisions();
      await old.setOnline(true);
      expect(letters(old.attempt)).toBe('c'.repeat(18));
      expect(missWaits(stateOf(old))).toBe(false);
      expect(revisions()).toEqual(before);
      expect(old.shared).toEqual(next.shared);
    });

    test('that started again has two live runs, of which the user picks one', async () => {
      const next = await drawer(mode);
      await old.play({ do: 'start', mode: 'winter' });
      await old.setOnline(true);
      await next.play({ do: 'open' });
      expect(liveAttempts(stateOf(old)).map(letters)).toEqual([
        'o',
        'c'.repeat(18),
      ]);
      expect(next.attempt.mode).toBe(mode);
      expect(!!old.user.link.state.getState().stayed).toBe(mode === 'soft');

      old.challenge.goOnWith(next.attempt.id);
      await quiet();
      await next.play({ do: 'open' });
      await old.launch();
      for (const phone of [old, next])
        expect(letters(phone.attempt)).toBe('c'.repeat(18));
      expect(next.attempts.map(attempt => standingOf(attempt).state)).toEqual([
        'abandoned',
        'active',
      ]);
    });

    test('that deleted the run is told that it stayed', async () => {
      const next = await drawer(mode);
      await old.challenge.deleteAttempt(old.attempt.id);
      await old.setOnline(true);
      expect(old.user.link.state.getState().stayed).toEqual({
        mode,
        startDate: '2027-01-11',
      });
      expect(old.shared).toEqual(next.shared);
      expect(world.account.photos.size).toBe(4);
    });
  },
);

test('a photo deleted before its attempt stays deleted when the attempt stays', async () => {
  const next = await drawer('hard');
  await old.play({ do: 'deletePhoto', on: '2027-01-15' });
  await old.challenge.deleteAttempt(old.attempt.id);
  await old.setOnline(true);
  await next.play({ do: 'open' });
  expect([...old.files, ...next.files].join()).not.toContain('2027-01-15');
  expect(world.account.photos.size).toBe(3);
});

test('two phones that each tick half of a day offline complete it after 03:00', async () => {
  await begin('hard', 2);
  const next = await world.newPhone();
  world.setTime(evening(2));
  for (const phone of [old, next]) await phone.setOnline(false);
  await old.play({ do: 'photo' });
  await old.play({ do: 'toggle', task: 'diet' });
  await next.foreground();
  for (const task of [
    'workout_1',
    'workout_2_outdoor',
    'water_3785ml',
    'read_10_pages',
  ] as const)
    next.challenge.toggle('2027-01-13', task);
  old.challenge.writeNote('2027-01-13', 'The longer note');
  next.challenge.writeNote('2027-01-13', 'Short');
  old.challenge.addWater('2027-01-13', 500);
  next.challenge.addWater('2027-01-13', 750);

  world.setTime(evening(3));
  for (const phone of [old, next]) await phone.foreground();
  expect([old, next].map(phone => letters(phone.attempt))).toEqual([
    'ccm',
    'ccm',
  ]);
  for (const phone of [old, next]) await phone.setOnline(true);
  await old.play({ do: 'open' });
  for (const phone of [old, next]) {
    expect(letters(phone.attempt)).toBe('ccco');
    expect(phone.attempt.days[2]).toMatchObject({
      note: 'The longer note',
      waterMl: 750,
    });
    expect(missWaits(stateOf(phone))).toBe(false);
  }
});

test('of two photos of one day, the one with no place shows under Recovered and leaves the server', async () => {
  await begin('soft', 4);
  const next = await world.newPhone();
  await next.setOnline(false);
  await old.finishDays(4, 4);
  world.setTime(world.now + HOUR);
  await next.play({ do: 'photo' });
  await next.setOnline(true);
  await old.play({ do: 'open' });
  expect(next.shared).toEqual(old.shared);
  expect(await next.challenge.listRecovered()).toHaveLength(1);
  expect(world.account.photos.size).toBe(2);
});

test('a lost reply makes no duplicate, and does not bring back what was unticked since', async () => {
  await begin('soft', 1);
  world.setTime(evening(1));
  old.line = async (name, _subject, reach) => {
    const reply = await reach();
    if (name === 'putRecord') throw new ApiError('unreachable', 'Lost.');
    return reply;
  };
  await old.play({ do: 'toggle', task: 'workout' });
  await old.setOnline(false);
  await old.play({ do: 'toggle', task: 'workout' });
  old.line = (_name, _subject, reach) => reach();
  old.online = true;
  await old.launch();
  await quiet();
  const next = await world.newPhone();
  expect(next.attempts.map(attempt => latestDay(attempt).done)).toEqual([[]]);
});

test('a server rolled back a week erases nothing, and is filled again', async () => {
  await begin('soft', 2);
  await old.user.profile.update({ reminderHour: 6 });
  await old.play({ do: 'start', mode: 'hard' });
  const rollBack = world.backUp();
  await old.finishDays(1, 8);
  await old.challenge.deleteAttempt(old.attempts[1]!.id);
  await old.user.profile.update({ reminderHour: 7 });
  await quiet();

  rollBack();
  await old.play({ do: 'open' });
  const next = await world.newPhone();
  for (const phone of [old, next]) {
    expect(phone.attempts.map(letters)).toEqual(['c'.repeat(8)]);
    expect(phone.user.profile.state.getState().reminderHour).toBe(7);
  }
  expect(next.user.sync.state.getState().restoring).toBeNull();
});

describe('a sign-in that gives another account', () => {
  beforeEach(async () => {
    await begin('soft', 2);
    await old.session.signOut();
    const { user } = world.account;
    await world.backend.deleteAccount(user);
    old.made = [];
    await old.signIn();
    await quiet();
  });

  test('sends nothing until the user keeps the history, also after a restart', async () => {
    await old.launch();
    await quiet();
    expect(old.made).toEqual([]);
    await linkTo(old.user.link, old.user.link.state.getState().newAccountId!);
    await quiet();
    expect((await world.newPhone()).attempts.map(letters)).toEqual(['cc']);
  });

  test('can erase it, and keeps the subscription', async () => {
    await old.session.eraseHistory();
    old.session.beginBackgroundWork();
    await quiet();
    expect([old.attempts, old.files, [...world.account.attempts]]).toEqual([
      [],
      [],
      [],
    ]);
    expect(old.user.link.state.getState().newAccountId).toBeUndefined();
    expect(old.user.billing.state.getState().entitlement?.active).toBe(true);
  });
});

test('a phone from format 1 takes the account of its working session', async () => {
  await begin('soft', 2);
  const { userKey } = old.user;
  old.records.delete(`daykeep/user/${userKey}/account`);
  old.records.set(
    'daykeep/session',
    JSON.stringify({
      version: 1,
      value: { userKey, email: world.account.user.email },
    }),
  );
  await old.launch();
  await quiet();
  expect(old.user.link.state.getState()).toMatchObject({
    accountId: world.account.user.id,
  });
});

test.each([
  ['is not JSON', () => '{'],
  [
    'has lost a detail',
    (text: string) => text.replace('"widthPx":1080', '"widthPx":null'),
  ],
])(
  'a record that %s is mended by the account, and its text is kept aside',
  async (_, spoil) => {
    await begin('hard', 6);
    const [key, days, files] = [
      attemptKey(old.user.userKey, 1),
      old.shared[0].days,
      old.files,
    ];
    const spoilt = spoil(old.records.get(key)!);
    old.records.set(key, spoilt);
    await old.launch();
    await quiet();
    expect(old.shared.map((run: { days: unknown }) => run.days)).toEqual([
      days,
    ]);
    expect(stateOf(old).unreadable).toEqual([]);
    expect(
      daysWithPhotos(old.attempt).filter(day => day.photo.elsewhere),
    ).toEqual([]);
    expect(old.files).toEqual(files);
    expect(JSON.parse(old.records.get(`${key}/damaged`)!).value.text).toBe(
      spoilt,
    );
  },
);

test('a deleted photo or attempt goes from every phone, and never comes back', async () => {
  await begin('soft', 6);
  const next = await world.newPhone();
  await old.setOnline(false);
  await old.play({ do: 'toggle', task: 'workout' });
  await next.play({ do: 'deletePhoto', on: '2027-01-12' });
  await next.play({ do: 'deletePhoto', on: '2027-01-15' });
  await old.setOnline(true);
  expect([
    old.files.length,
    next.files.length,
    world.account.photos.size,
  ]).toEqual([4, 1, 1]);

  await old.setOnline(false);
  await next.play({ do: 'open' });
  await next.challenge.deleteAttempt(next.attempt.id);
  await quiet();
  await old.finishDays(6, 6);
  await old.setOnline(true);
  expect([old.attempts, next.attempts, next.files]).toEqual([[], [], []]);
  // The phone that deleted it never saw the last photo.
  expect(await old.challenge.listRecovered()).toEqual([
    expect.stringContaining('2027-01-17'),
  ]);
  expect(old.files).toHaveLength(1);
});

test('a phone whose clock is ahead sends nothing until it is corrected', async () => {
  await begin('soft', 1);
  const before = revisions();
  old.clockOffMs = 2 * HOUR;
  await old.play({ do: 'toggle', task: 'workout' });
  expect(revisions()).toEqual(before);
  expect(old.user.sync.state.getState()).toMatchObject({
    unsent: true,
    heldBackBy: 'clock',
  });
  old.clockOffMs = 0;
  await old.play({ do: 'open' });
  expect(revisions()).not.toEqual(before);
});

test('a copy from a later release is neither merged nor overwritten', async () => {
  await begin('soft', 1);
  const later = { revision: 'later', record: { version: 3, value: {} } };
  world.account.attempts.set(old.attempt.id, later);
  world.account.user.settings = later.record;
  await old.user.profile.update({ reminderHour: 7 });
  await old.play({ do: 'toggle', task: 'workout' });
  await old.challenge.deleteAttempt(old.attempt.id);
  await quiet();
  expect([...world.account.attempts.values()]).toEqual([later]);
  expect(world.account.user.settings).toEqual(later.record);
  expect(old.user.sync.state.getState().heldBackBy).toBe('newer_release');
});

test('one record that the server refuses holds up no other', async () => {
  await begin('soft', 1);
  const refused = old.attempt.id;
  old.line = (name, subject, reach) =>
    name === 'putRecord' && subject === refused
      ? Promise.reject(new ApiError('refused', 'Too large.', 413))
      : reach();
  await old.play({ do: 'start', mode: 'hard' });
  expect(world.account.attempts.size).toBe(2);
  expect(old.user.sync.state.getState().unsent).toBe(true);
});

test('a rebuilt server with the same id gets the records back, and no photo that no score needs', async () => {
  await begin('soft', 6);
  const rebuilt = new MemoryBackend();
  await rebuilt.verifyCode(world.account.user.email, '000000');
  world.backend = rebuilt;
  world.setTime(world.now);
  await old.launch();
  await quiet();
  expect((await world.newPhone()).shared).toEqual(old.shared);
  expect(rebuilt.uploads.map(upload => upload.dayNumber)).not.toContain(5);
});
