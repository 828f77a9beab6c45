// Stores a sample of this release's data, which every later release must open:
//   scripts/withServices.sh npx tsx server/__tests__/support/recordRelease.ts
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { User } from '../../../contract/account';
import type { AttemptList, RecordReply } from '../../../contract/records';
import type { ScoreReply, ScoreRequest } from '../../../contract/scores';
import { version } from '../../../package.json';
import { signIn } from './apiClient';
import buildForTests from './buildForTests';
import { startScripted } from './suiteServer';

export interface StoredRelease {
  signingSecret: string;
  embeddedPostgresVersion: string;
  user: User;
  refreshToken: string;
  pair: ScoreRequest;
  doneScore: ScoreReply;
  queuedScoreId: string;
  /** These two are absent from 1.0.0, which kept no records. */
  attempts?: AttemptList['attempts'];
  saved?: RecordReply;
}

async function embeddedPostgresVersion(): Promise<string> {
  const server = await startScripted({ embedded: true });
  const text = readFileSync(
    join(server.dataDir, 'database/PG_VERSION'),
    'utf8',
  );
  await server.close();
  return text.trim();
}

async function record(folder: string): Promise<void> {
  await buildForTests();
  const signingSecret = 'only-for-this-sample-of-stored-data';
  const server = await startScripted({
    env: { SIGNING_SECRET: signingSecret },
  });
  const me = await signIn(server, 'sample@example.com');
  const user = await me.ok('PATCH /account', {
    reminderHour: 7,
    timezone: 'Asia/Tokyo',
    settings: { sample: true },
  });
  const saved = {
    revision: 'first',
    record: { version: 2, value: { note: 'Day 1 \u0000 😀' } },
  };
  await me.ok('PUT /attempts/attempt', { baseRevision: null, ...saved });
  await me.ok('DELETE /attempts/deleted');
  const pair = await me.uploadPair();
  await me.checkBaseline(pair);
  const doneScore = await me.score(pair);
  await server.processes.find(({ url }) => !url)!.end('SIGTERM');
  const comparedKey = await me.upload({}, { dayNumber: '10' });
  const queued = await me.askForScore({ ...pair, dayNumber: 10, comparedKey });
  await server.stop();
  await server.storage.sql(`
    update sessions set expires_at = '2999-01-01';
    update pgboss.job set keep_until = '2999-01-01'`);

  const flags = ['--inserts', '--no-owner', server.storage.env.DATABASE_URL!];
  const dump = execFileSync('pg_dump', flags, { encoding: 'utf8' });
  const statements = dump.split('\n').filter(line => !/^(--|\\|$)/.test(line));
  const release: StoredRelease = {
    signingSecret,
    embeddedPostgresVersion: await embeddedPostgresVersion(),
    user: user as User,
    refreshToken: me.session.refreshToken,
    pair,
    doneScore,
    queuedScoreId: queued.id,
    attempts: [
      { id: 'attempt', revision: saved.revision },
      { id: 'deleted', revision: null, deleted: true },
    ],
    saved,
  };
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'database.sql'), `${statements.join('\n')}\n`);
  writeFileSync(
    join(folder, 'expected.json'),
    JSON.stringify(release, null, 2),
  );
  cpSync(server.storage.photoFolder, join(folder, 'photos'), {
    recursive: true,
  });
  await server.close();
}

record(join(__dirname, '../releases', version));
