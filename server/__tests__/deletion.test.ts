import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { photoForm, signIn } from './support/apiClient';
import { eventually } from './support/eventually';
import { leftovers } from './support/leftovers';
import { scriptedPhoto } from './support/photoFiles';
import type { RealServer } from './support/realServer';
import { beginUpload } from './support/slowUpload';
import { HAS_SERVICES } from './support/storage';
import { refusal, startScripted } from './support/suiteServer';

let server: RealServer;

beforeAll(async () => {
  server = await startScripted();
});
afterAll(() => server.close());

test('deleting the account leaves no file or row, even in the middle of a score', async () => {
  const me = await signIn(server);
  await signIn(server, me.session.user.email);
  await me.askForCode(me.session.user.email);
  await me.ok('DELETE /attempts/earlier');
  await me.ok('PUT /attempts/attempt', {
    baseRevision: null,
    revision: 'one',
    record: {},
  });
  const pair = await me.uploadPair();
  await me.checkBaseline(pair);
  await me.score(pair);
  await me.score(await me.uploadPair({ fault: 'no_person' }));
  expect((await leftovers(server)).length).toBeGreaterThan(10);

  const release = join(server.dataDir, 'release');
  await me.askForScore(
    await me.uploadPair({}, { label: 'held', waitFor: release }),
  );
  await eventually(() => server.output.includes('analysing held.'));
  await me.askForScore({ ...pair, comparedKey: await me.upload() });
  await me.ok('DELETE /account');
  expect(server.photoFiles()).toEqual([]);
  writeFileSync(release, '');
  expect(await leftovers(server)).toEqual([]);
});

test.each([
  ['/account', 401],
  ['/attempts/attempt', 410],
  ['/photos/attempt_0', 410],
])('an upload overtaken by DELETE %s leaves no file', async (path, status) => {
  const me = await signIn(server);
  const upload = await beginUpload(me, await scriptedPhoto(), {
    takenAt: '1970-01-01T00:00:00Z',
  });
  await me.ok('GET /account');
  await me.call(`DELETE ${path}`);
  expect(await upload.finish()).toBe(status);
  expect(server.photoFiles()).toEqual([]);
  await me.call('DELETE /account');
});

test('uploads, scores and deletes that race each other leave nothing', async () => {
  const image = await scriptedPhoto();
  for (let round = 0; round < 12; round++) {
    const me = await signIn(server);
    const pair = await me.uploadPair();
    const calls = [
      () => me.call('POST /scores', pair),
      () => me.call('POST /photos', photoForm(image)),
      () => me.call('POST /photos', photoForm(image, { attemptId: 'other' })),
      () => me.call(`DELETE /photos/${pair.baselineKey}`),
      () => me.call('DELETE /attempts/attempt'),
      () => me.call('POST /photos', photoForm(image, { attemptId: 'other' })),
    ];
    calls.splice(round % 7, 0, () => me.call('DELETE /account'));
    const replies = await Promise.all(calls.map(call => call()));
    expect(replies.filter(reply => reply.status >= 500)).toEqual([]);
  }
  expect(await leftovers(server)).toEqual([]);
});

test('the same photo sent eight times at once is one file', async () => {
  const me = await signIn(server);
  const takenAt = '2027-03-01T08:00:00Z';
  await Promise.all(
    Array.from({ length: 8 }, () => me.upload({}, { takenAt })),
  );
  expect(server.photoFiles()).toHaveLength(1);
  await me.ok('DELETE /account');
});

test('a start removes the files that a crash left, and expired rows', async () => {
  const me = await signIn(server);
  await me.upload();
  await me.ok(`DELETE /photos/${await me.upload()}`);
  const kept = server.photoFiles();
  const [deleted, uploading] = [randomUUID(), randomUUID()];
  for (const id of [deleted, uploading])
    writeFileSync(join(server.storage.photoFolder, id), 'x');
  await server.stop();
  await server.storage.sql(`
    update tombstones set expires_at = now();
    insert into loose_files values ('${deleted}', '${deleted}', null), ('${uploading}', '${uploading}', now())`);
  await server.start();
  await eventually(() => server.photoFiles().length === 1);
  expect(server.photoFiles()).toEqual(kept);
  expect(await server.sql('select name from tombstones')).toEqual([]);
  await me.ok('DELETE /account');
});

// Only a folder on disk can be made to fail from here.
if (!HAS_SERVICES) {
  test('while a file cannot be removed, deleting the account fails and can be repeated', async () => {
    const me = await signIn(server);
    await me.upload();
    const path = join(server.storage.photoFolder, server.photoFiles()[0]!);
    rmSync(path);
    mkdirSync(path);
    expect(await me.call('DELETE /account')).toMatchObject(
      refusal(500, 'server_error'),
    );
    rmSync(path, { recursive: true });
    writeFileSync(path, 'x');
    await me.ok('DELETE /account');
    expect(await leftovers(server)).toEqual([]);
  });
}
