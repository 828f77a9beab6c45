import type { HttpOutcome } from '../../../src/services/api/transport';
import { SESSION_KEY } from '../../../src/store/account/accountKeys';
import { userPrefix } from '../../../src/store/storage/keys';
import {
  AccountRig,
  EMAIL,
  gate,
  refusal,
  settle,
} from '../../support/accountRig';
import { latestOf, PHOTO } from '../../support/challengeRig';

jest.useFakeTimers();

const TODAY = '2027-03-04';
const FULL = new Error('The disk is full.');
let rig: AccountRig;

beforeEach(async () => {
  rig = new AccountRig();
  await rig.startRun();
  await rig.user.photoFiles.save('photo', PHOTO);
});

const ticked = () => latestOf(rig.user.challenge).days[0]?.done;
const photoCount = () =>
  [...rig.photos.values()].reduce((sum, files) => sum + files.size, 0);

function loseAccount(): void {
  rig.accepted.clear();
  rig.scripts['POST /auth/refresh'] = () => refusal(401);
}

function expectNothingLeft(): void {
  expect(rig.shown).toEqual({ status: 'signedOut', notice: 'deleted' });
  expect([...rig.records.keys(), ...rig.secrets.keys()]).toEqual([]);
  expect(photoCount()).toBe(0);
}

describe('launch', () => {
  test('reaches the first frame with no request, keychain read or write', async () => {
    rig.requests = [];
    const touches = [
      jest.spyOn(rig.keychain, 'getItem'),
      jest.spyOn(rig.storage, 'setItem'),
    ];
    await rig.open();
    expect(rig.user.billing.state.getState().entitlement?.active).toBe(true);
    expect([
      ...rig.requests,
      ...touches.flatMap(spy => spy.mock.calls),
    ]).toEqual([]);
  });

  test('after an uninstall that the tokens outlived is signed out, and clears them', async () => {
    rig.records.clear();
    rig.requests = [];
    await rig.launch();
    expect(rig.shown.status).toBe('signedOut');
    expect([...rig.secrets, ...rig.requests]).toEqual([]);
  });

  test.each(['getItem', 'getAllKeys'] as const)(
    'whose %s fails signs nobody out, and can be tried again',
    async read => {
      jest
        .spyOn(rig.storage, read)
        .mockRejectedValueOnce(new Error('No access.'));
      await rig.launch();
      expect(rig.shown.status).toBe('loadFailed');
      await rig.session.reload();
      expect(latestOf(rig.user.challenge).mode).toBe('soft');
      expect(rig.secrets.size).toBe(1);
    },
  );

  test('with a damaged session record asks for a sign-in, which finds the history', async () => {
    rig.records.set(SESSION_KEY, '{');
    await rig.launch();
    await rig.signIn(` ${EMAIL.toUpperCase()}`);
    expect(latestOf(rig.user.challenge).mode).toBe('soft');
  });
});

describe('signing out', () => {
  test('revokes the refresh token, and stops all work and writing', async () => {
    const { challenge, profile } = rig.user;
    await rig.session.signOut();
    expect(rig.calls('POST /auth/sign-out')[0]?.body).toEqual({
      refreshToken: `refresh 1 ${EMAIL}`,
    });

    const before = new Map(rig.records);
    rig.requests = [];
    challenge.toggle(TODAY, 'workout');
    await profile.update({ reminderHour: 7 });
    await rig.foreground();
    expect(rig.records).toEqual(before);
    expect(rig.requests).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('does not wait for the server', async () => {
    rig.scripts['POST /auth/sign-out'] = () => gate<HttpOutcome>().passed;
    await rig.session.signOut();
    expect(rig.shown.status).toBe('signedOut');
  });

  test('and straight in again waits for a slow write', async () => {
    const disk = gate<void>();
    jest
      .spyOn(rig.storage, 'setItem')
      .mockImplementationOnce(async (key, value) => {
        await disk.passed;
        rig.records.set(key, value);
      });
    rig.user.challenge.toggle(TODAY, 'workout');
    const both = Promise.all([
      rig.session.signOut(),
      rig.session.signIn(EMAIL, '000000'),
    ]);
    await settle();
    disk.open();
    await both;
    expect(ticked()).toEqual(['workout']);
  });

  test('with a failing disk keeps the unsaved tick, and opens no older copy', async () => {
    const writes = jest.spyOn(rig.storage, 'setItem').mockRejectedValue(FULL);
    rig.user.challenge.toggle(TODAY, 'workout');
    await rig.session.signOut();
    await rig.signIn();
    expect(rig.shown.status).toBe('loadFailed');

    writes.mockRestore();
    await rig.session.reload();
    expect(ticked()).toEqual(['workout']);
  });
});

describe('deleting the account', () => {
  test('leaves nothing, not even a change that was waiting to be written', async () => {
    const prefix = userPrefix(rig.user.userKey);
    const writes = jest
      .spyOn(rig.storage, 'setItem')
      .mockImplementation(async (key, value) => {
        if (key.startsWith(prefix)) throw FULL;
        rig.records.set(key, value);
      });
    rig.user.challenge.toggle(TODAY, 'workout');
    await rig.session.deleteAccount();
    writes.mockRestore();
    await jest.advanceTimersByTimeAsync(60_000);
    expectNothingLeft();
  });

  test('is finished at the next launch, wherever the wipe was cut short', async () => {
    const cuts: Map<string, string>[] = [];
    const { removeItem } = rig.storage;
    rig.storage.removeItem = key => {
      if (rig.records.has(SESSION_KEY)) cuts.push(new Map(rig.records));
      return removeItem(key);
    };
    const { userKey } = rig.user;
    await rig.session.deleteAccount();
    expect(cuts.length).toBeGreaterThan(3);

    for (const cut of [...cuts]) {
      rig = new AccountRig();
      cut.forEach((value, key) => rig.records.set(key, value));
      await rig.services.photoFilesOf(userKey).save('photo', PHOTO);
      await rig.launch();
      expectNothingLeft();
    }
  });

  test('says so when the wipe fails, and finishes on Try again', async () => {
    jest
      .spyOn(rig.storage, 'removeItem')
      .mockRejectedValueOnce(new Error('No access.'));
    await rig.session.deleteAccount();
    expect(rig.shown.status).toBe('eraseFailed');
    await rig.session.reload();
    expectNothingLeft();
  });

  test('wipes nothing when the sign-in had already expired, as the account may still exist', async () => {
    loseAccount();
    await expect(rig.session.deleteAccount()).rejects.toMatchObject({
      failure: 'signed_out',
    });
    await settle();
    expect(rig.shown).toEqual({ status: 'signedOut', notice: 'expired' });
    expect(photoCount()).toBe(1);
  });

  test('that timed out wipes the phone once the account proves to be gone', async () => {
    rig.scripts['DELETE /account'] = () => 'timeout';
    await expect(rig.session.deleteAccount()).rejects.toMatchObject({
      failure: 'timeout',
    });
    expect(photoCount()).toBe(1);
    loseAccount();
    await rig.foreground();
    expectNothingLeft();
  });

  test('whose reply was lost is finished by signing out', async () => {
    rig.scripts['DELETE /account'] = () => 'timeout';
    await expect(rig.session.deleteAccount()).rejects.toMatchObject({
      failure: 'timeout',
    });
    loseAccount();
    await rig.session.settleDeletion();
    await settle();
    expectNothingLeft();
  });

  test('whose reply was lost is finished by signing out offline too, with no claim about the server', async () => {
    rig.scripts['DELETE /account'] = () => 'timeout';
    await expect(rig.session.deleteAccount()).rejects.toMatchObject({
      failure: 'timeout',
    });
    rig.scripts['GET /account'] = () => 'unreachable';
    await rig.session.settleDeletion();
    expect(rig.session.isDeletionUnconfirmed()).toBe(true);
    await rig.session.signOut();
    expect(rig.shown).toEqual({ status: 'signedOut', notice: 'erased' });
    expect([rig.records.size, photoCount()]).toEqual([0, 0]);
  });

  test('that never happened does not turn a later expiry into a wipe', async () => {
    rig.scripts['DELETE /account'] = () => 'timeout';
    await expect(rig.session.deleteAccount()).rejects.toMatchObject({
      failure: 'timeout',
    });
    await rig.foreground();
    loseAccount();
    await rig.launch();
    expect(rig.shown).toEqual({ status: 'signedOut', notice: 'expired' });
    expect(photoCount()).toBe(1);
  });
});

test('a tab that is taken over stops its work, and leaves the session to the other', async () => {
  rig.takeOver();
  rig.requests = [];
  await rig.foreground();
  await rig.session.signOut();
  expect(rig.shown.status).toBe('takenOver');
  expect(rig.requests).toEqual([]);
  expect(rig.records.has(SESSION_KEY)).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});

describe('in the background', () => {
  const sent = () => rig.calls('PATCH /account').map(request => request.body);

  test('the server’s time is read at launch, on foreground and on reconnecting', async () => {
    rig.scripts['GET /health'] = () => ({
      status: 200,
      body: { time: '2027-03-04T15:00:00Z' },
    });
    await rig.foreground();
    await rig.reconnect();
    expect(rig.calls('GET /health')).toHaveLength(3);
    expect(rig.user.challenge.state.getState().clockSkewMs).toBe(2 * 3_600_000);
  });

  test('the settings and zone are sent when they change, and not on a tap', async () => {
    rig.requests = [];
    rig.user.challenge.toggle(TODAY, 'workout');
    await jest.advanceTimersByTimeAsync(5000);
    expect(sent()).toEqual([]);
    await rig.user.profile.update({ reminderHour: 7 });
    rig.zone = 'America/Chicago';
    rig.user.challenge.catchUp();
    await jest.advanceTimersByTimeAsync(5000);
    expect(sent()).toMatchObject([
      { reminderHour: 7 },
      { timezone: 'America/Chicago' },
    ]);
  });

  test('an hour changed offline is sent on reconnecting', async () => {
    rig.scripts['PATCH /account'] = () => 'unreachable';
    await rig.user.profile.update({ reminderHour: 7 });
    await jest.advanceTimersByTimeAsync(5000);
    rig.scripts = {};
    rig.requests = [];
    await rig.reconnect();
    expect(sent()).toContainEqual(expect.objectContaining({ reminderHour: 7 }));
  });
});
