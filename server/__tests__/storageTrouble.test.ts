import { once } from 'node:events';
import { existsSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { photoForm, signIn } from './support/apiClient';
import { eventually } from './support/eventually';
import { scriptedPhoto } from './support/photoFiles';
import { RealServer } from './support/realServer';
import { preloading } from './support/serverProcess';
import { refusal, startScripted } from './support/suiteServer';

let server: RealServer;

afterEach(() => server.close());

test('a filling disk refuses uploads, lets deletes through, and is named when it stops the server', async () => {
  server = await RealServer.prepare({
    embedded: true,
    env: preloading('smallDisk.js'),
  });
  const inDataDir = (name: string) => join(server.dataDir, name);
  const leaveFree = (megabytes: number) => {
    writeFileSync(inDataDir('draft'), String(megabytes));
    renameSync(inDataDir('draft'), inDataDir('free-mb'));
  };
  const namesTheDisk = `The disk that holds ${server.dataDir} has 0 MB free.`;
  leaveFree(1000);
  await server.start();
  const [me, leaving] = [await signIn(server), await signIn(server)];
  const key = await me.upload();
  await eventually(() => existsSync(inDataDir('reserve')));

  leaveFree(100);
  const full = refusal(507, 'disk_full');
  expect(
    await me.call('POST /photos', photoForm(await scriptedPhoto())),
  ).toMatchObject(full);
  expect(
    await me.call('PUT /attempts/a', {
      baseRevision: null,
      revision: '1',
      record: {},
    }),
  ).toMatchObject(full);

  leaveFree(0);
  await me.ok(`DELETE /photos/${key}`);
  await leaving.ok('DELETE /account');

  leaveFree(-64);
  await expect(
    me.call('PATCH /account', { reminderHour: 1 }),
  ).rejects.toThrow();
  expect(await server.processes[0]!.exitCode()).toBe(1);
  expect(server.output).toContain(`${namesTheDisk}\nDaykeep has stopped`);
  await expect(server.start()).rejects.toThrow(namesTheDisk);

  leaveFree(1000);
  await server.start();
  await me.upload();
  expect(await server.sql('select * from pending_erasures')).toEqual([]);
});

test('a download from S3 that stalls in mid-body is given up and tried again', async () => {
  const image = await scriptedPhoto();
  let downloads = 0;
  const s3 = createServer(async (request, response) => {
    await once(request.resume(), 'end');
    if (request.method !== 'GET') return response.end();
    response.setHeader('content-length', image.length);
    downloads += 1;
    return downloads === 1
      ? response.write(image.subarray(0, 10))
      : response.end(image);
  }).listen(0, '127.0.0.1');
  await once(s3, 'listening');
  try {
    server = await startScripted({
      embedded: true,
      env: {
        S3_ENDPOINT: `http://127.0.0.1:${(s3.address() as AddressInfo).port}`,
        S3_BUCKET: 'photos',
        S3_ACCESS_KEY_ID: 'test',
        S3_SECRET_ACCESS_KEY: 'test',
        SCORE_TIMEOUT_SECONDS: '5',
      },
    });
    const me = await signIn(server);
    expect((await me.score(await me.uploadPair())).state).toBe('done');
  } finally {
    s3.close().closeAllConnections();
  }
});
