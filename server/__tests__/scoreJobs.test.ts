import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { signIn, type SignedIn } from './support/apiClient';
import { eventually } from './support/eventually';
import type { PhotoScript } from './support/photoFiles';
import type { RealServer } from './support/realServer';
import { refusal, startScripted } from './support/suiteServer';

let server: RealServer;
let me: SignedIn;

const flag = (name: string) => join(server.dataDir, name);
const raise = (name: string) => writeFileSync(flag(name), '');
const timesAnalysed = (label: string) =>
  server.output.split(`analysing ${label}.`).length - 1;

beforeAll(async () => {
  server = await startScripted();
});
beforeEach(async () => {
  me = await signIn(server);
});
afterAll(() => server.close());

test('Day 1 is analysed once, and that analysis goes with its photo', async () => {
  const analyses = () =>
    server.sql('select id from photos where analysis is not null');
  const pair = await me.uploadPair({ label: 'day 1' });
  await me.score(pair);
  expect(await analyses()).toHaveLength(1);
  const later = await me.score({ ...pair, comparedKey: await me.upload() });
  expect(later.state).toBe('done');
  await me.ok(`DELETE /photos/${pair.baselineKey}`);
  expect(await analyses()).toEqual([]);
  expect(timesAnalysed('day 1')).toBe(1);
});

test('a stored analysis that the scorer cannot read is made again', async () => {
  const pair = await me.uploadPair();
  await server.sql(`update photos set analysis = 'unknown format'`);
  expect((await me.score(pair)).state).toBe('done');
});

test.each<[string, PhotoScript, PhotoScript]>([
  ['no_person_in_baseline', { fault: 'no_person' }, {}],
  ['no_person_in_photo', {}, { fault: 'no_person' }],
  ['unreadable_photo', { fault: 'unreadable' }, {}],
  ['scorer_error', {}, { invalid: true }],
])(
  'a score fails with %s, and has no figures',
  async (reason, baseline, compared) => {
    expect(await me.score(await me.uploadPair(baseline, compared))).toEqual({
      id: expect.any(String),
      state: 'failed',
      reason,
    });
  },
);

test('a Day 1 that was checked is not analysed again for its scores', async () => {
  const pair = await me.uploadPair({ label: 'checked' });
  await me.checkBaseline(pair);
  await me.score(pair);
  await eventually(() => timesAnalysed('checked'));
  expect(timesAnalysed('checked')).toBe(1);
});

test.each([
  ['no_person', 'no_person_in_baseline'],
  ['unreadable', 'unreadable_photo'],
] as const)(
  'a Day 1 with the fault %s stays unusable',
  async (fault, reason) => {
    const pair = await me.uploadPair({ fault });
    const unusable = { state: 'unusable', reason };
    expect(await me.checkBaseline(pair)).toEqual(unusable);
    expect(await me.ok('POST /baselines', pair)).toEqual(unusable);
  },
);

test('a Day 1 is checked again after a fault of the scorer', async () => {
  const pair = await me.uploadPair({ crashUntil: flag('repaired') });
  expect(await me.checkBaseline(pair)).toEqual({
    state: 'unusable',
    reason: 'scorer_error',
  });
  raise('repaired');
  expect(await me.checkBaseline(pair)).toEqual({ state: 'usable' });
});

test("one account's backlog does not hold up another's score", async () => {
  const pair = await me.uploadPair({ waitFor: flag('begin') });
  await me.askForScore(pair);
  const comparedKey = await me.upload({ label: 'backlog' });
  const backlog = await me.askForScore({ ...pair, comparedKey });
  const other = await signIn(server);
  await other.askForScore(await other.uploadPair({}, { label: 'newcomer' }));
  raise('begin');
  await me.finished(backlog.id);
  await eventually(() => timesAnalysed('backlog'));
  expect(server.output).toMatch(/analysing newcomer[^]*analysing backlog/);
});

test('a queue that cannot be read is logged', async () => {
  await server.sql('alter table pgboss.job rename column priority to gone');
  await eventually(() => server.output.includes('Fetching a score job'));
  await server.sql('alter table pgboss.job rename column gone to priority');
  expect(server.output).toContain('"priority" does not exist');
});

test('a thread that keeps dying fails the score, and asking again queues it anew', async () => {
  const pair = await me.uploadPair({}, { crashUntil: flag('mended') });
  const failed = await me.score(pair);
  expect(failed).toMatchObject({ state: 'failed', reason: 'scorer_error' });
  raise('mended');
  expect(await me.askForScore(pair)).toEqual({
    id: failed.id,
    state: 'queued',
  });
  expect((await me.finished(failed.id)).state).toBe('done');
});

test('simultaneous requests make one job, and the API answers while it runs', async () => {
  const pair = await me.uploadPair({}, { label: 'once', waitFor: flag('go') });
  const replies = await Promise.all(
    Array.from({ length: 6 }, () => me.askForScore(pair)),
  );
  const { id } = replies[0]!;
  expect(replies).toEqual(Array(6).fill({ id, state: 'queued' }));
  await eventually(() => timesAnalysed('once'));
  expect(await me.ok(`GET /scores/${id}`)).toEqual({ id, state: 'queued' });
  raise('go');
  await me.finished(id);
  expect(await server.sql('select id from pgboss.job')).toEqual([]);
  expect(timesAnalysed('once')).toBe(1);
});

test('one account cannot queue more than 100 scores', async () => {
  const pair = await me.uploadPair({ waitFor: flag('drain') });
  const keys = await Promise.all(
    Array.from({ length: 100 }, () => me.upload()),
  );
  await Promise.all(
    keys.map(comparedKey => me.askForScore({ ...pair, comparedKey })),
  );
  expect(await me.call('POST /scores', pair)).toMatchObject(
    refusal(429, 'rate_limited'),
  );
  await me.ok('DELETE /account');
  raise('drain');
});

test("a killed worker's job finishes once", async () => {
  const pair = await me.uploadPair(
    {},
    { label: 'killed', waitFor: flag('revived') },
  );
  const { id } = await me.askForScore(pair);
  await eventually(() => timesAnalysed('killed'));
  await server.kill();
  raise('revived');
  // As if its time-out had passed.
  await server.storage.sql(
    `update pgboss.job set started_on = started_on - interval '1 hour'`,
  );
  await server.start();
  expect((await me.finished(id)).state).toBe('done');
  expect(await server.sql('select id from pgboss.job')).toEqual([]);
  expect(timesAnalysed('killed')).toBe(2);
});

test('a scorer that never answers is stopped, and its score fails', async () => {
  await server.stop();
  await server.start({ SCORE_TIMEOUT_SECONDS: '1' });
  const stuck = await me.score(await me.uploadPair({ waitFor: flag('never') }));
  expect(stuck).toMatchObject({ state: 'failed', reason: 'scorer_error' });
});
