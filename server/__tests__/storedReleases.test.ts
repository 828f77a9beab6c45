import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tokensSchema } from '../../contract/auth';
import { ApiClient, SignedIn, signIn } from './support/apiClient';
import { leftovers } from './support/leftovers';
import { RealServer } from './support/realServer';
import type { StoredRelease } from './support/recordRelease';
import { SCRIPTED_SERVER } from './support/serverProcess';
import { HAS_SERVICES } from './support/storage';

const RELEASES = join(__dirname, 'releases');
let server: RealServer;

afterEach(() => server.close());

test.each(readdirSync(RELEASES))(
  'opens the data of release %s',
  async version => {
    const read = (name: string) =>
      readFileSync(join(RELEASES, version, name), 'utf8');
    const stored: StoredRelease = JSON.parse(read('expected.json'));
    server = await RealServer.prepare({
      script: SCRIPTED_SERVER,
      env: { SIGNING_SECRET: stored.signingSecret },
    });
    await server.storage.sql(read('database.sql'));
    cpSync(join(RELEASES, version, 'photos'), server.storage.photoFolder, {
      recursive: true,
    });
    await server.start();

    if (!HAS_SERVICES) {
      // A dump loads into any version, but a user's folder opens only in its own.
      const embedded = readFileSync(
        join(server.dataDir, 'database/PG_VERSION'),
        'utf8',
      );
      expect(embedded.trim()).toBe(stored.embeddedPostgresVersion);
    }
    const { refreshToken, user } = stored;
    const tokens = await new ApiClient(server).ok('POST /auth/refresh', {
      refreshToken,
    });
    const me = new SignedIn(server, { ...tokensSchema.parse(tokens), user });
    expect((await signIn(server, user.email)).session.user).toEqual(user);
    expect(await me.askForScore(stored.pair)).toEqual(stored.doneScore);
    expect((await me.finished(stored.queuedScoreId)).state).toBe('done');
    expect(await me.checkBaseline(stored.pair)).toEqual({ state: 'usable' });
    expect((await me.download(stored.pair.baselineKey)).status).toBe(200);
    expect(await me.ok('GET /attempts')).toEqual({
      attempts: stored.attempts ?? [],
    });
    if (stored.saved) {
      expect(await me.ok(`GET /attempts/${stored.pair.attemptId}`)).toEqual(
        stored.saved,
      );
    }
    await me.ok('DELETE /account');
    expect(await leftovers(server)).toEqual([]);
  },
);
