import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { signIn } from './support/apiClient';
import { eventually } from './support/eventually';
import { scriptedPhoto } from './support/photoFiles';
import { RealServer } from './support/realServer';
import { preloading } from './support/serverProcess';
import { beginUpload } from './support/slowUpload';

let server: RealServer;

beforeAll(async () => {
  server = await RealServer.prepare({ embedded: true });
});
afterAll(() => server.close());

test('a kill during the first start does not spoil the next', async () => {
  server.spawn();
  await eventually(() => existsSync(join(server.dataDir, 'database.new/base')));
  await server.stop('SIGKILL');
  await server.start();
  expect(await (await signIn(server)).ok('GET /health')).toMatchObject({
    codeDelivery: 'console',
  });
  expect(server.output).toContain(`Data folder: ${server.dataDir}`);
});

test('a second server on the same folder is refused, and the first goes on', async () => {
  const me = await signIn(server);
  await expect(server.spawn().ready()).rejects.toThrow(
    'Another server is using',
  );
  expect(await me.ok('GET /account')).toEqual(me.session.user);
});

test('SIGTERM lets an upload finish, waits for no idle connection, and keeps tokens good', async () => {
  const me = await signIn(server);
  const upload = await beginUpload(me, await scriptedPhoto());
  const unused = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(
    unused.on('error', () => {}),
    'connect',
  );
  await me.ok('GET /account');
  const exitCode = server.processes[0]!.end('SIGTERM');
  await eventually(() =>
    me.call('GET /health').then(
      () => false,
      () => true,
    ),
  );
  expect(await upload.finish()).toBe(200);
  expect(await exitCode).toBe(0);
  expect(existsSync(join(server.dataDir, 'database.lock'))).toBe(false);
  await server.start();
  expect(await me.ok('GET /account')).toEqual(me.session.user);
  expect(statSync(join(server.dataDir, 'signing-secret')).mode & 0o077).toBe(0);
});

test('each commit is synced, and a photo and its folder are synced before its row', async () => {
  await server.stop();
  await server.start(preloading('reportSyncs.js'));
  const me = await signIn(server);

  async function syncsDuring(work: () => Promise<unknown>): Promise<string> {
    const marker = `marker-${server.output.length}@example.com`;
    await me.askForCode(`before-${marker}`);
    await work();
    await me.askForCode(`after-${marker}`);
    return server.output.split(marker)[1]!;
  }

  const changes = await syncsDuring(async () => {
    for (let hour = 0; hour < 20; hour++)
      await me.ok('PATCH /account', { reminderHour: hour });
  });
  expect(changes.match(/synced .*pg_wal/g)?.length).toBeGreaterThanOrEqual(20);
  expect(await syncsDuring(() => me.upload())).toMatch(
    /synced .*photos\/[\w-]{36}\nsynced .*photos\nsynced .*pg_wal/,
  );
});
