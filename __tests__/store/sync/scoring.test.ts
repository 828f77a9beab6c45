import { FIXED_SCORE } from '../../../server/standIn/fixedScore';
import { latestDay } from '../../../src/rules/days';
import { scoreOutlook } from '../../../src/rules/scoreOutlook';
import { canRetry, retryScore } from '../../../src/rules/scoreTransitions';
import {
  attemptWith,
  failWith,
  LONG_AFTER_MS,
  pass,
  photoOf,
  syncing,
  SyncRig,
  takenElsewhere,
} from '../../support/syncRig';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function retry(rig: SyncRig): Promise<void> {
  await rig.challenge.update(rig.attempt.id, attempt => retryScore(attempt, 5));
  await pass();
}

test('a queued score is sent, asked for and stored, and then the queue is idle', async () => {
  const rig = await syncing();
  await pass();
  expect(rig.calls).toEqual([
    'uploadPhoto',
    'checkBaseline',
    'checkBaseline',
    'uploadPhoto',
    'requestScore',
    'getScore',
  ]);
  expect(rig.openFiles).toBe(0);
  expect(jest.getTimerCount()).toBe(0);

  await rig.restart();
  await pass(LONG_AFTER_MS);
  expect(rig.score).toMatchObject({ state: 'done', figures: FIXED_SCORE });
  expect(rig.calls).toHaveLength(6);
});

test('the scores of earlier attempts are finished too', async () => {
  const rig = await new SyncRig(
    attemptWith('ccccc'),
    attemptWith('c', 2),
  ).start();
  await pass();
  expect(rig.challenge.state.getState().attempts[1]!.scores).toMatchObject([
    { state: 'done' },
  ]);
});

test('a checklist tap sends no photo and asks for no score', async () => {
  const rig = await syncing('c'.repeat(40));
  await pass();
  const before = [...rig.calls];
  expect(
    rig.challenge.toggle(latestDay(rig.attempt).date, 'workout'),
  ).toBeNull();
  await pass();
  expect(rig.calls).toEqual(before);
});

test('scoring waits for a subscription', async () => {
  const rig = await syncing();
  rig.entitlement.setState({ entitlement: { active: false } });
  await pass();
  expect(rig.calls).toEqual([]);
  rig.entitlement.setState({ entitlement: { active: true } });
  await pass();
  expect(rig.score?.state).toBe('done');
});

describe('without a connection', () => {
  test('nothing is tried until it returns', async () => {
    const rig = await syncing();
    rig.setConnected(false);
    await pass(LONG_AFTER_MS);
    expect(rig.calls).toEqual([]);
    expect(rig.waitingForConnection).toBe(true);

    rig.setConnected(true);
    await pass();
    expect(rig.score?.state).toBe('done');
    expect(rig.waitingForConnection).toBe(false);
  });

  test.each([
    'uploadPhoto',
    'checkBaseline',
    'requestScore',
    'getScore',
  ] as const)(
    'an unreachable %s spends no tries, and the foreground ends its pause',
    async name => {
      const rig = await syncing();
      rig.intercept[name] = failWith('unreachable');
      await pass(LONG_AFTER_MS);
      expect(rig.count(name)).toBeGreaterThan(LONG_AFTER_MS / 30_000);
      expect(rig.count(name)).toBeLessThan(LONG_AFTER_MS / 10_000);
      expect(rig.score?.state).toBe('queued');
      expect(rig.score).not.toHaveProperty('failedTries');
      expect(rig.waitingForConnection).toBe(true);

      delete rig.intercept[name];
      rig.foreground();
      await pass(2000);
      expect(rig.score?.state).toBe('done');
    },
  );

  test('a time-out during which the connection dropped spends no try', async () => {
    const rig = await syncing();
    rig.intercept.uploadPhoto = () => {
      rig.setConnected(false);
      return failWith('timeout')();
    };
    await pass();
    expect(rig.count('uploadPhoto')).toBe(1);
    expect(rig.score).not.toHaveProperty('failedTries');
  });

  test.each([
    ['on foreground', (rig: SyncRig) => rig.foreground()],
    ['by Try now', (rig: SyncRig) => rig.sync.tryNow()],
  ])('a connection that netinfo missed is found %s', async (_, prompt) => {
    const rig = await syncing();
    rig.setConnected(false);
    await pass();
    prompt(rig);
    await pass();
    expect(rig.score?.state).toBe('done');
    expect(rig.waitingForConnection).toBe(false);
  });
});

describe('an upload', () => {
  test.each(['server', 'timeout'] as const)(
    'stays pending on %s, fails on the fifth try, and Retry finishes it',
    async failure => {
      const rig = await syncing();
      const times: number[] = [];
      rig.intercept.uploadPhoto = () => {
        times.push(Date.now());
        return failWith(failure)();
      };
      await pass(30_000);
      expect(rig.score).toMatchObject({ state: 'queued', failedTries: 4 });
      expect(photoOf(rig.attempt, 1).uploadState).toBe('pending');

      await pass(LONG_AFTER_MS);
      expect(
        times
          .slice(1)
          .map((at, index) => Math.round((at - times[index]!) / 1000)),
      ).toEqual([2, 6, 18, 54]);
      expect(rig.score).toMatchObject({
        state: 'failed',
        failure: 'upload_failed',
      });
      expect(photoOf(rig.attempt, 1).uploadState).toBe('failed');

      delete rig.intercept.uploadPhoto;
      await retry(rig);
      expect(rig.score?.state).toBe('done');
    },
  );

  test('keeps its count of tries across a restart', async () => {
    const rig = await syncing();
    rig.intercept.uploadPhoto = failWith('server');
    await pass();
    await rig.restart();
    await pass(LONG_AFTER_MS);
    expect(rig.count('uploadPhoto')).toBe(5);
  });

  test('that is rate-limited waits, and spends no tries', async () => {
    const rig = await syncing();
    rig.intercept.uploadPhoto = failWith('rate_limited', 429);
    await pass(LONG_AFTER_MS);
    delete rig.intercept.uploadPhoto;
    await pass(LONG_AFTER_MS);
    expect(rig.score?.state).toBe('done');
  });

  test.each([
    [413, 'no_room'],
    [415, 'upload_failed'],
  ])('refused with %i fails at once as %s', async (status, failure) => {
    const rig = await syncing();
    rig.intercept.uploadPhoto = failWith('refused', status);
    await pass(LONG_AFTER_MS);
    expect(rig.calls).toEqual(['uploadPhoto']);
    expect(rig.score).toMatchObject({ state: 'failed', failure });
  });

  test('of a missing file fails its own score only', async () => {
    const rig = await syncing('c'.repeat(10));
    rig.phone.files.delete(photoOf(rig.attempt, 10).file);
    await pass();
    expect(rig.attempt.scores).toMatchObject([
      { state: 'done' },
      { state: 'failed', failure: 'photo_missing' },
    ]);
  });

  test('outlasts a file that cannot be opened for a moment', async () => {
    const rig = await syncing();
    jest.spyOn(rig.photoFiles, 'open').mockRejectedValueOnce(new Error('Busy'));
    await pass();
    expect(rig.score?.state).toBe('done');
  });

  test('that hangs holds up no other score and no delete', async () => {
    const rig = await syncing('c'.repeat(15));
    rig.hold('uploadPhoto', 'before', subject => subject === 'Day 15');
    await pass();
    expect(rig.attempt.scores.map(score => score.state)).toEqual([
      'done',
      'done',
      'queued',
    ]);
    await rig.deletePhoto(5);
    await pass();
    expect(rig.serverKeys).toEqual(rig.keysOf(1, 10));
  });

  test('that throws is reported, and tried again', async () => {
    const rig = await syncing();
    const fault = new TypeError('A fault of ours');
    rig.intercept.uploadPhoto = jest.fn().mockRejectedValueOnce(fault);
    await pass();
    expect(rig.reportError.mock.calls).toEqual([[fault]]);
    expect(rig.score?.state).toBe('done');
  });
});

describe('the baseline', () => {
  const outlookOf = (rig: SyncRig) => scoreOutlook(rig.attempt, rig.phone.zone);

  test('is sent and checked on Day 1, once', async () => {
    const rig = await syncing('p');
    await pass();
    expect(photoOf(rig.attempt, 1).asBaseline).toBe('usable');
    await rig.restart();
    await pass(LONG_AFTER_MS);
    expect(rig.calls).toEqual([
      'uploadPhoto',
      'checkBaseline',
      'checkBaseline',
    ]);
  });

  test('with no body in it asks for a retake that day, which is checked in turn', async () => {
    const rig = await syncing('p');
    rig.backend.baselineMode = 'no_person_in_baseline';
    await pass();
    expect(outlookOf(rig)).toMatchObject({
      next: 'retake',
      because: 'no_body',
    });

    rig.backend.baselineMode = 'usable';
    await rig.retake();
    await pass();
    expect(outlookOf(rig)).toMatchObject({ next: 'score', dayNumber: 5 });
    expect(rig.serverKeys).toEqual(rig.keysOf(1));
  });

  test('that is unusable lets no other photo go, and no score is promised', async () => {
    const rig = await syncing('c'.repeat(11));
    rig.backend.baselineMode = 'no_person_in_baseline';
    await pass(LONG_AFTER_MS);
    expect(rig.count('uploadPhoto')).toBe(1);
    expect(rig.attempt.scores).toEqual([]);
    expect(outlookOf(rig)).toEqual({ next: 'nothing', because: 'no_body' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('is unusable too once a score finds nobody in it', async () => {
    const rig = await syncing();
    rig.backend.scoreMode = 'no_person_in_baseline';
    await pass();
    expect(outlookOf(rig)).toEqual({ next: 'nothing', because: 'no_body' });
  });

  test('is not blamed for a fault of the scorer', async () => {
    const rig = await syncing();
    rig.backend.baselineMode = 'scorer_error';
    await pass();
    expect(rig.score).toMatchObject({ failure: 'scorer_error' });
    expect(outlookOf(rig)).toMatchObject({ next: 'score' });
    rig.backend.baselineMode = 'usable';
    await retry(rig);
    expect(rig.score?.state).toBe('done');
  });

  test('outlasts a server in trouble while no score waits for it', async () => {
    const rig = await syncing('p');
    rig.intercept.uploadPhoto = failWith('server');
    await pass(LONG_AFTER_MS);
    expect(rig.count('uploadPhoto')).toBeLessThan(20);
    delete rig.intercept.uploadPhoto;
    await pass(LONG_AFTER_MS);
    expect(photoOf(rig.attempt, 1).asBaseline).toBe('usable');
  });

  test.each([
    ['p', 1],
    ['ccccc', 5],
  ])(
    'after %s is sent %i times to a server that keeps nothing',
    async (days, times) => {
      const rig = await syncing(days);
      rig.intercept.checkBaseline = failWith('not_found', 404);
      await pass(LONG_AFTER_MS);
      expect(rig.count('uploadPhoto')).toBe(times);
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  test('of a score that release 1.0.0 queued becomes the later Day 1 photo', async () => {
    const attempt = attemptWith('pccccc');
    const { date, photo } = attempt.days[0]!;
    const scores = attempt.scores.map(score => ({
      ...score,
      baseline: { date, file: photo!.file },
    }));
    const rig = await new SyncRig({ ...attempt, scores }).start();
    await pass();
    expect(rig.score).toMatchObject({
      state: 'done',
      baseline: { date: '2027-01-12' },
    });
    expect(rig.serverKeys).toEqual(rig.keysOf(1, 5));
  });

  test('that another phone sent is used from the server', async () => {
    const rig = await syncing('cccc-');
    await pass();
    await rig.challenge.update(rig.attempt.id, attempt =>
      takenElsewhere(attempt, 1, 'uploaded'),
    );
    rig.phone.files.clear();
    await rig.retake();
    await pass();
    expect(rig.score?.state).toBe('done');
    expect(rig.count('uploadPhoto')).toBe(2);
  });
});

describe('a score', () => {
  test.each([
    ['invalid', 'invalid_result'],
    ['scorer_error', 'scorer_error'],
  ] as const)(
    'that comes back %s is stored as failed, and Retry finishes it',
    async (mode, failure) => {
      const rig = await syncing();
      rig.backend.scoreMode = mode;
      await pass();
      await rig.restart();
      await pass(LONG_AFTER_MS);
      expect(rig.score).toMatchObject({ state: 'failed', failure });
      expect(rig.count('getScore')).toBe(1);

      rig.backend.scoreMode = 'done';
      await retry(rig);
      expect(rig.score?.state).toBe('done');
      expect(rig.count('uploadPhoto')).toBe(2);
    },
  );

  test.each(['no_person_in_photo', 'nothing_measured'] as const)(
    'that fails as %s has no Retry, and a retake replaces it',
    async failure => {
      const rig = await syncing();
      rig.backend.scoreMode = failure;
      await pass();
      expect(rig.score).toMatchObject({
        state: 'failed',
        failure,
      });
      expect(canRetry(rig.score!)).toBe(false);
      rig.backend.scoreMode = 'done';
      await rig.retake();
      await pass();
      expect(rig.score?.state).toBe('done');
    },
  );

  test.each([
    ['server', 1],
    ['timeout', 5],
  ] as const)(
    'asked for with a %s error fails on try %i',
    async (failure, tries) => {
      const rig = await syncing();
      rig.intercept.requestScore = failWith(failure);
      await pass(LONG_AFTER_MS);
      expect(rig.count('requestScore')).toBe(tries);
      expect(rig.score).toMatchObject({
        state: 'failed',
        failure: 'server_error',
      });
    },
  );

  test('that is slow is polled ever more rarely, through odd time-outs and a restart', async () => {
    const rig = await syncing();
    rig.backend.scoreMode = 'queued';
    rig.intercept.getScore = reach =>
      rig.count('getScore') % 10 === 0 ? failWith('timeout')() : reach();
    await pass(600_000);
    expect(rig.count('getScore')).toBeGreaterThan(50);
    delete rig.intercept.getScore;
    await pass(600_000);
    const before = rig.count('getScore');
    await pass(600_000);
    expect(rig.count('getScore') - before).toBeLessThanOrEqual(10);

    await rig.restart();
    rig.backend.scoreMode = 'done';
    await pass();
    expect(rig.score?.state).toBe('done');
    expect(rig.count('requestScore')).toBe(1);
  });

  test('that the server has forgotten is asked for again, with no new upload', async () => {
    const rig = await syncing();
    const release = rig.hold('getScore', 'before');
    await pass();
    rig.account.scores = [];
    release();
    await pass(LONG_AFTER_MS);
    expect(rig.score?.state).toBe('done');
    expect([rig.count('uploadPhoto'), rig.count('requestScore')]).toEqual([
      2, 2,
    ]);
  });

  test('whose photos the server has forgotten sends them again', async () => {
    const rig = await syncing();
    const release = rig.hold('requestScore', 'before');
    await pass();
    rig.account.photos.clear();
    release();
    await pass();
    expect(rig.score?.state).toBe('done');
    expect(rig.serverKeys).toEqual(rig.keysOf(1, 5));
  });

  test('gives up on a server that keeps nothing', async () => {
    const rig = await syncing();
    rig.intercept.requestScore = failWith('not_found', 404);
    await pass(LONG_AFTER_MS);
    expect(rig.count('requestScore')).toBe(5);
    expect(rig.score).toMatchObject({
      state: 'failed',
      failure: 'server_error',
    });
  });

  test('that is replaced drops its late reply', async () => {
    const rig = await syncing();
    const release = rig.hold('getScore', 'after');
    await pass();
    rig.backend.scoreMode = 'queued';
    await rig.retake();
    await pass();
    release();
    await pass();
    expect(rig.score).toMatchObject({
      state: 'queued',
      compared: { file: photoOf(rig.attempt, 5).file },
    });
  });
});
