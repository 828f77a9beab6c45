import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiClient, signIn, type SignedIn } from './support/apiClient';
import { eventually } from './support/eventually';
import { scriptedPhoto } from './support/photoFiles';
import type { RealServer } from './support/realServer';
import { startScripted } from './support/suiteServer';

const KILLS = 20;
const CLIENTS = 4;
let server: RealServer;

beforeAll(async () => {
  server = await startScripted();
});
afterAll(() => server.close());

test(`${KILLS} kills under load lose no acknowledged account or photo, and leave no stray file`, async () => {
  const accounts: SignedIn[] = [];
  const photos = new Map<string, Buffer>();
  const jpeg = await scriptedPhoto();
  let isUp = true;

  // A killed server never prints the code that a client is waiting for.
  const target = {
    get url() {
      return server.url;
    },
    async codeSentBy(email: string, ask: () => Promise<unknown>) {
      await ask();
      await eventually(() => server.codesFor(email)[0] ?? !isUp);
      return server.codesFor(email)[0] ?? '';
    },
  };

  async function load(): Promise<void> {
    try {
      while (isUp) {
        const me = await signIn(target);
        accounts.push(me);
        for (let day = 0; day < 3; day++) {
          const image = Buffer.concat([jpeg, randomBytes(50_000)]);
          photos.set(await me.upload(image), image);
        }
        await me.ok(
          `DELETE /photos/${await me.upload(jpeg, { attemptId: 'deleted' })}`,
        );
      }
    } catch (error) {
      if (isUp) throw error;
    }
  }

  for (let kill = 0; kill < KILLS; kill++) {
    isUp = true;
    const enough = photos.size + 4 + kill;
    const clients = Promise.all(Array.from({ length: CLIENTS }, load));
    await Promise.race([clients, eventually(() => photos.size >= enough)]);
    await sleep(kill * 3);
    isUp = false;
    await server.kill();
    await clients;
    await server.start();
  }

  const guest = new ApiClient(server);
  for (const me of accounts) {
    expect(await me.ok('GET /account')).toEqual(me.session.user);
    await guest.ok('POST /auth/refresh', me.session);
  }

  // As if the grace period of the interrupted uploads had passed.
  await server.stop();
  const rows = await server.storage.sql(
    'update loose_files set keep_until = now(); select id, remote_key from photos',
  );
  await server.start();
  const fileOf = new Map(rows.map(row => [row.remote_key, String(row.id)]));
  const lost = [...photos].filter(([key, image]) => {
    const name = fileOf.get(key);
    return (
      !name ||
      !image.equals(readFileSync(join(server.storage.photoFolder, name)))
    );
  });
  expect(lost.map(([key]) => key)).toEqual([]);
  await eventually(() => server.photoFiles().length <= rows.length);
  expect(server.photoFiles().sort()).toEqual([...fileOf.values()].sort());
}, 900_000);
