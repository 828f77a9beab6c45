import { ApiClient, newEmail, photoForm, signIn } from './support/apiClient';
import { eventually } from './support/eventually';
import { photoOfSize } from './support/photoFiles';
import type { RealServer } from './support/realServer';
import { beginUpload } from './support/slowUpload';
import { refusal, startScripted } from './support/suiteServer';

const KB = 1024;
let server: RealServer;

const from = (address: string) =>
  new ApiClient(server, { 'x-forwarded-for': address });

beforeAll(async () => {
  server = await startScripted({
    env: {
      QUOTA_MB: '1',
      QUOTA_PHOTOS: '6',
      CODES_PER_CLIENT_PER_HOUR: '12',
      TRUSTED_PROXIES: 'loopback',
      CORS_ORIGINS: 'https://app.example.com',
    },
  });
});
afterAll(() => server.close());

test('codes are limited per client, and an IPv6 network is one client', async () => {
  const ask = async (address: string) =>
    (await from(address).call('POST /auth/code', { email: newEmail() })).status;
  for (let host = 1; host <= 12; host++)
    expect(await ask(`2001:db8::${host}`)).toBe(204);
  expect(await ask('2001:db8::ffff')).toBe(429);
  expect(await ask('2001:db8:0:1::1')).toBe(204);
});

test.each(['203.0.113.7', '[2001:db8:0:2::1]'])(
  '%s is one client from any port',
  async address => {
    const ask = async (port: number) =>
      (
        await from(`${address}:${port}`).call('POST /auth/code', {
          email: newEmail(),
        })
      ).status;
    for (let port = 1; port <= 12; port++) expect(await ask(port)).toBe(204);
    expect(await ask(13)).toBe(429);
    await eventually(() =>
      server.output.includes('used up CODES_PER_CLIENT_PER_HOUR'),
    );
  },
);

test('only the listed sites may call the API from their pages', async () => {
  const allowed = async (origin: string) =>
    (
      await new ApiClient(server, { origin }).call('OPTIONS /account')
    ).headers.get('access-control-allow-origin');
  expect(await allowed('https://app.example.com')).toBe(
    'https://app.example.com',
  );
  expect(await allowed('https://other.example.com')).toBeNull();
});

test('the quota of bytes refuses a new photo, not a repeat, and a delete frees it', async () => {
  const me = await signIn(server);
  const [image, takenAt] = [
    await photoOfSize(600 * KB),
    '2027-03-01T08:00:00Z',
  ];
  const key = await me.upload(image, { takenAt });
  expect(await me.call('POST /photos', photoForm(image))).toMatchObject(
    refusal(413, 'quota_exceeded', '1 MB'),
  );
  expect(await me.upload(image, { takenAt })).toBe(key);
  await me.ok(`DELETE /photos/${key}`);
  await me.upload(image);
});

test('simultaneous uploads cannot pass the quota, and refused ones leave no file', async () => {
  const me = await signIn(server);
  const [image, before] = [await photoOfSize(KB), server.photoFiles().length];
  const replies = await Promise.all(
    Array.from({ length: 12 }, () => me.call('POST /photos', photoForm(image))),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([
    ...Array(6).fill(200),
    ...Array(6).fill(413),
  ]);
  expect(server.photoFiles()).toHaveLength(before + 6);
});

test.each([
  ['is no image', 415, async () => Buffer.alloc(64 * KB)],
  ['is too long', 413, () => photoOfSize(11 * KB * KB)],
])(
  'an upload that %s gets its %i before it has ended',
  async (_what, status, image) => {
    const upload = await beginUpload(await signIn(server), await image());
    expect(await upload.status).toBe(status);
    upload.connection.destroy();
  },
);

test('stalled uploads hold up no other account, and broken ones free their slots', async () => {
  const [slow, other] = [await signIn(server), await signIn(server)];
  const image = await photoOfSize(8 * KB);
  const stalled = await Promise.all(
    Array.from({ length: 60 }, () => beginUpload(slow, image)),
  );
  const before = server.photoFiles().length;
  await other.uploadPair();
  for (const { connection } of stalled) connection.destroy();
  await slow.uploadPair();
  expect(server.photoFiles()).toHaveLength(before + 4);
});

test('phones that go silent in every slot are cut off, and others then upload', async () => {
  await server.sql('delete from rate_limits');
  const image = await photoOfSize(8 * KB);
  const silent = [];
  for (let account = 0; account < 6; account++) {
    const phone = await signIn(server);
    for (let slot = 0; slot < 4; slot++)
      silent.push(await beginUpload(phone, image));
  }
  await (await signIn(server)).upload();
  // Cut off for their silence; the two-minute limit would have answered 408.
  expect(await Promise.all(silent.map(upload => upload.status))).toEqual(
    Array(24).fill(undefined),
  );
});

test('an account full of records refuses a new one, and can still change and delete', async () => {
  const me = await signIn(server);
  const save = { baseRevision: null, revision: 'one', record: {} };
  const full = refusal(413, 'quota_exceeded', '20000 attempts and 100 MB');
  await me.ok('PUT /attempts/big', save);
  await server.sql(`update attempts set size = 100 * 1024 * 1024`);
  expect(await me.call('PUT /attempts/new', save)).toMatchObject(full);
  await me.ok('DELETE /attempts/big');
  await me.ok('PUT /attempts/new', save);

  await server.sql(`insert into attempts (user_id, id, size)
    select '${me.session.user.id}', n, 0 from generate_series(3, 20000) n`);
  expect(await me.call('PUT /attempts/more', save)).toMatchObject(full);
  expect(await me.call('DELETE /attempts/more')).toMatchObject(full);
  await me.ok('PUT /attempts/new', {
    ...save,
    baseRevision: 'one',
    revision: 'two',
  });
  await me.ok('DELETE /attempts/new');
});

test('the log says what to set when a proxy is not trusted', async () => {
  const advice = 'a proxy that is not in TRUSTED_PROXIES';
  expect(server.output).not.toContain(advice);
  await server.stop();
  await server.start({ TRUSTED_PROXIES: '' });
  await from('203.0.113.9').call('POST /auth/code', { email: newEmail() });
  await eventually(() => server.output.includes(advice));
});
