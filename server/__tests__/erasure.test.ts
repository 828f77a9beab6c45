import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';
import { filesUnder } from '../../scripts/build/buildIfStale';
import { signIn, type SignedIn } from './support/apiClient';
import type { RealServer } from './support/realServer';
import { startScripted } from './support/suiteServer';

let server: RealServer;

beforeAll(async () => {
  server = await startScripted({ embedded: true });
});
afterAll(() => server.close());

function filesHolding(texts: string[]): string[] {
  // A page header in the log can cut a text in two, which leaves one of its ends whole.
  const ends = texts.flatMap(text => [text.slice(0, 16), text.slice(-16)]);
  return filesUnder(server.dataDir)
    .filter(path => {
      const content = readFileSync(path);
      return ends.some(end => content.includes(end));
    })
    .map(path => relative(server.dataDir, path));
}

/** An account, and texts that only its address, outline, record and settings hold. */
async function usedAccount(): Promise<{ me: SignedIn; traces: string[] }> {
  const me = await signIn(server);
  const { id, email } = me.session.user;
  const [outline, oldNote, note, setting] = [0, 1, 2, 3].map(() =>
    randomUUID(),
  );
  await me.upload();
  await server.sql(
    `update photos set analysis = '${outline}' where user_id = '${id}'; analyze`,
  );
  await me.ok('PATCH /account', { settings: { setting } });
  // Long enough to be stored apart from its row, and too random to compress.
  const padding = randomBytes(20_000).toString('base64');
  await me.ok('PUT /attempts/a', {
    baseRevision: null,
    revision: '1',
    record: { oldNote, padding },
  });
  await me.ok('PUT /attempts/a', {
    baseRevision: '1',
    revision: '2',
    record: { note },
  });
  const traces = [email, outline!, oldNote!, note!, setting!];
  for (const trace of traces) expect(filesHolding([trace])).not.toEqual([]);
  return { me, traces };
}

test('a deleted account leaves no byte in the data folder, and others lose nothing', async () => {
  const other = await usedAccount();
  const { me, traces } = await usedAccount();
  await me.ok('DELETE /account');
  await server.kill();
  expect(filesHolding(traces)).toEqual([]);
  await server.start();
  expect(await other.me.ok('GET /attempts/a')).toMatchObject({ revision: '2' });
  await other.me.ok('DELETE /account');
  await server.stop();
  expect(filesHolding([...traces, ...other.traces])).toEqual([]);
  expect(server.output).not.toContain(traces[3]);
  await server.start();
});

test('a start finishes an erasure, also in log segments that 1.0.0 kept for reuse', async () => {
  const { traces } = await usedAccount();
  await server.stop();
  await server.storage.sql(`
    select pg_switch_wal();
    update users set email = email || '.';
    select pg_switch_wal();
    update users set email = email || '.';
    select pg_switch_wal();
    delete from users;
    insert into pending_erasures default values`);
  expect(
    filesHolding(traces).filter(path => path.includes('pg_wal')).length,
  ).toBeGreaterThan(1);
  await server.start();
  await server.stop();
  expect(filesHolding(traces)).toEqual([]);
});
