import { userSchema } from '../../contract/account';
import { tokensSchema, verifyReplySchema } from '../../contract/auth';
import { healthSchema } from '../../contract/health';
import { attemptListSchema } from '../../contract/records';
import { remoteKeyFor } from '../../contract/remoteKey';
import { FIXED_SCORE, startStandIn } from '../standIn';
import {
  ApiClient,
  bearer,
  newEmail,
  photoForm,
  signIn,
  type SignedIn,
  type Target,
} from './support/apiClient';
import { blankWall, photoOfSize, scriptedPhoto } from './support/photoFiles';
import { refusal, standInTarget, startScripted } from './support/suiteServer';

const MB = 2 ** 20;
const takenAt = '2027-03-01T08:30:00.000Z';

const record = { version: 2, value: { note: 'A private note' } };
const first = { baseRevision: null, revision: 'one', record };

async function standIn() {
  const server = await startStandIn();
  return { ...standInTarget(server), close: server.close };
}

describe.each([
  ['the stand-in', standIn],
  ['the real server', startScripted],
])('%s', (_name, start) => {
  let server: Target & { close(): Promise<void> };
  let guest: ApiClient;
  let me: SignedIn;

  beforeAll(async () => {
    server = await start();
    guest = new ApiClient(server);
  });
  beforeEach(async () => {
    me = await signIn(server);
  });
  afterAll(() => server.close());

  test('health gives the time and where codes go', async () => {
    const before = Date.now();
    const health = healthSchema.parse(await guest.ok('GET /health'));
    expect(Date.parse(health.time)).toBeGreaterThanOrEqual(before);
    expect(Date.parse(health.time)).toBeLessThanOrEqual(Date.now());
    expect(health.codeDelivery).toBeDefined();
  });

  test.each(['GET /health', 'GET /account', 'GET /scores/none', 'GET /none'])(
    '%s is never cached',
    async route => {
      expect((await me.call(route)).headers.get('cache-control')).toBe(
        'no-store',
      );
    },
  );

  describe('signing in', () => {
    test('asking for a code tells nothing about the account', async () => {
      for (const email of [me.session.user.email, newEmail()]) {
        const { status, body } = await guest.call('POST /auth/code', { email });
        expect([status, body]).toEqual([204, {}]);
      }
    });

    test('case and spaces in the address or the code do not matter', async () => {
      const email = newEmail();
      const { user } = (await signIn(server, email)).session;
      const code = await guest.askForCode(email);
      const reply = await guest.ok('POST /auth/verify', {
        email: `  ${email.toUpperCase()} `,
        code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
      });
      expect(verifyReplySchema.parse(reply).user).toEqual(user);
    });

    test('a wrong code is refused, and the right one still works', async () => {
      const email = newEmail();
      const code = await guest.askForCode(email);
      const wrong = code === '111111' ? '222222' : '111111';
      expect(
        await guest.call('POST /auth/verify', { email, code: wrong }),
      ).toMatchObject(refusal(400, 'wrong_code'));
      expect(
        (await guest.call('POST /auth/verify', { email, code })).status,
      ).toBe(200);
    });

    test('a refresh gives working tokens, also when it is repeated', async () => {
      const first = tokensSchema.parse(
        await guest.ok('POST /auth/refresh', me.session),
      );
      const again = tokensSchema.parse(
        await guest.ok('POST /auth/refresh', me.session),
      );
      expect(again.refreshToken).toBe(first.refreshToken);
      const renewed = new ApiClient(server, bearer(again.accessToken));
      expect(await renewed.ok('GET /account')).toEqual(me.session.user);
    });

    test('signing out revokes both tokens, and can be repeated', async () => {
      expect((await guest.call('POST /auth/sign-out', me.session)).status).toBe(
        204,
      );
      expect((await guest.call('POST /auth/sign-out', me.session)).status).toBe(
        204,
      );
      expect(await guest.call('POST /auth/refresh', me.session)).toMatchObject(
        refusal(401, 'unauthorized'),
      );
      expect((await me.call('GET /account')).status).toBe(401);
    });

    test.each([
      'GET /account',
      'PATCH /account',
      'DELETE /account',
      'POST /photos',
      'DELETE /photos/key',
      'GET /photos/key',
      'GET /attempts',
      'GET /attempts/id',
      'PUT /attempts/id',
      'DELETE /attempts/id',
      'POST /baselines',
      'POST /scores',
      'GET /scores/id',
    ])('%s needs an access token', async route => {
      for (const headers of [
        {},
        bearer('junk'),
        bearer(me.session.refreshToken),
      ]) {
        expect(await new ApiClient(server, headers).call(route)).toMatchObject(
          refusal(401, 'unauthorized'),
        );
      }
    });
  });

  describe('the account', () => {
    test('changes only what is sent, and never the address', async () => {
      await me.ok('PATCH /account', { reminderHour: 0 });
      await me.ok('PATCH /account', {
        timezone: 'Asia/Kolkata',
        email: newEmail(),
      });
      const expected = {
        ...me.session.user,
        reminderHour: 0,
        timezone: 'Asia/Kolkata',
      };
      expect(await me.ok('PATCH /account', {})).toEqual(expected);
      expect(userSchema.parse(await me.ok('GET /account'))).toEqual(expected);
    });

    test('settings are absent at first, then replaced whole', async () => {
      expect(await me.ok('GET /account')).not.toHaveProperty('settings');
      await me.ok('PATCH /account', { settings: { units: 'metric' } });
      const settings = { name: 'a\u0000\ud83d' };
      await me.ok('PATCH /account', { settings });
      await me.ok('PATCH /account', { reminderHour: 6 });
      const { user } = (await signIn(server, me.session.user.email)).session;
      expect(user.settings).toEqual(settings);
    });

    test('once deleted, its tokens are dead and its address starts empty', async () => {
      const pair = await me.uploadPair();
      const { id } = await me.score(pair);
      await me.ok('PUT /attempts/a', first);
      expect((await me.call('DELETE /account')).status).toBe(204);
      expect((await me.call('GET /account')).status).toBe(401);
      expect((await guest.call('POST /auth/refresh', me.session)).status).toBe(
        401,
      );
      const reborn = await signIn(server, me.session.user.email);
      expect(reborn.session.user.id).not.toBe(me.session.user.id);
      expect((await me.call('GET /account')).status).toBe(401);
      expect(await reborn.ok('GET /attempts')).toEqual({ attempts: [] });
      expect((await reborn.call(`GET /scores/${id}`)).status).toBe(404);
      expect((await reborn.call('POST /scores', pair)).status).toBe(404);
    });
  });

  describe('photos', () => {
    test('a repeated upload is one photo, under the key that the phone derives', async () => {
      const key = remoteKeyFor('attempt', new Date(takenAt));
      expect(await me.upload({}, { takenAt })).toBe(key);
      expect(
        await me.upload({}, { takenAt: '2027-03-01T10:30:00+02:00' }),
      ).toBe(key);
      expect((await me.call(`DELETE /photos/${key}`)).status).toBe(204);
      expect(await me.call(`DELETE /photos/${key}`)).toMatchObject(
        refusal(404, 'photo_not_found'),
      );
    });

    test('takes a PNG, exactly 10 MB, 25 megapixels, and the file first', async () => {
      const fileFirst = new FormData();
      for (const [name, value] of [
        ...photoForm(await scriptedPhoto()),
      ].reverse()) {
        fileFirst.append(name, value);
      }
      for (const form of [
        photoForm(await blankWall().png().toBuffer()),
        photoForm(await photoOfSize(10 * MB)),
        photoForm(await blankWall(5000, 5000).jpeg().toBuffer()),
        fileFirst,
      ]) {
        expect((await me.call('POST /photos', form)).status).toBe(200);
      }
    });

    test.each(['jpeg', 'png'] as const)(
      'a %s comes back as it was sent, uncached, until it is deleted',
      async format => {
        const image = await blankWall().toFormat(format).toBuffer();
        const key = await me.upload(image);
        const reply = await me.download(key);
        expect(reply.headers.get('content-type')).toBe(`image/${format}`);
        expect(reply.headers.get('cache-control')).toBe('no-store');
        expect(Buffer.from(await reply.arrayBuffer())).toEqual(image);
        await me.ok(`DELETE /photos/${key}`);
        expect(await me.call(`GET /photos/${key}`)).toMatchObject(
          refusal(404, 'photo_not_found'),
        );
      },
    );

    test('a new phone can fetch 150 photos at once', async () => {
      const image = await scriptedPhoto();
      const key = await me.upload(image);
      const sizes = await Promise.all(
        Array.from(
          { length: 150 },
          async () => (await (await me.download(key)).arrayBuffer()).byteLength,
        ),
      );
      expect(sizes).toEqual(Array(150).fill(image.length));
    });

    test.each([
      ['photo', `/photos/${remoteKeyFor('attempt', new Date(takenAt))}`],
      ['attempt', '/attempts/attempt'],
    ])(
      'an upload that arrives after its %s was deleted is refused',
      async (_what, path) => {
        await me.call(`DELETE ${path}`);
        const late = photoForm(await scriptedPhoto(), { takenAt });
        expect(await me.call('POST /photos', late)).toMatchObject(
          refusal(410, 'photo_deleted'),
        );
      },
    );

    test('deleting an attempt takes its photos and scores, and no other', async () => {
      const [doomed, kept] = [
        await me.uploadPair({}, {}, 'a'),
        await me.uploadPair({}, {}, 'a_b'),
      ];
      const { id } = await me.score(doomed);
      expect((await me.call('DELETE /attempts/a')).status).toBe(204);
      expect((await me.call(`GET /scores/${id}`)).status).toBe(404);
      expect(
        (await me.call(`DELETE /photos/${doomed.baselineKey}`)).status,
      ).toBe(404);
      expect((await me.score(kept)).state).toBe('done');
    });
  });

  describe('records', () => {
    const conflict = refusal(409, 'revision_conflict');
    const deleted = refusal(410, 'attempt_deleted');
    const list = async () =>
      attemptListSchema
        .parse(await me.ok('GET /attempts'))
        .attempts.sort((a, b) => a.id.localeCompare(b.id));

    test('the list has records and deletions, and no attempt with only photos', async () => {
      await me.upload({}, { attemptId: 'photos-only' });
      await me.ok('PUT /attempts/a', first);
      await me.ok('DELETE /attempts/never-sent');
      expect(await list()).toEqual([
        { id: 'a', revision: 'one' },
        { id: 'never-sent', revision: null, deleted: true },
      ]);
      expect(await me.call('GET /attempts/photos-only')).toMatchObject(
        refusal(404, 'attempt_not_found'),
      );
      expect(await me.call('PUT /attempts/never-sent', first)).toMatchObject(
        deleted,
      );
    });

    test('a record comes back exactly, whatever its notes hold', async () => {
      const value = {
        z: 'a\u0000b \ud83d \udc00 \\u0000 😀 \u2028',
        a: [null, 0.1, '__proto__'],
      };
      await me.ok('PUT /attempts/a', { ...first, record: value });
      expect(JSON.stringify(await me.ok('GET /attempts/a'))).toBe(
        JSON.stringify({ revision: 'one', record: value }),
      );
    });

    test('a save must build on the stored revision, and can be repeated', async () => {
      const second = { baseRevision: 'one', revision: 'two', record: {} };
      expect(await me.call('PUT /attempts/a', second)).toMatchObject(conflict);
      for (const save of [first, first, second, second]) {
        expect((await me.call('PUT /attempts/a', save)).status).toBe(204);
      }
      for (const stale of [first, { ...second, revision: 'three' }]) {
        expect(await me.call('PUT /attempts/a', stale)).toMatchObject(conflict);
      }
      expect(await me.ok('GET /attempts/a')).toEqual({
        revision: 'two',
        record: {},
      });
    });

    test('of eight phones that save at once, one wins', async () => {
      const replies = await Promise.all(
        [...'01234567'].map(revision =>
          me.call('PUT /attempts/a', { ...first, revision }),
        ),
      );
      const statuses = replies.map(reply => reply.status);
      expect([...statuses].sort()).toEqual([204, ...Array(7).fill(409)]);
      expect(await list()).toEqual([
        { id: 'a', revision: String(statuses.indexOf(204)) },
      ]);
    });

    test.each(['older', ''])(
      'a delete from revision "%s" leaves the record and its photos',
      async base => {
        const key = await me.upload({}, { attemptId: 'a' });
        await me.ok('PUT /attempts/a', first);
        expect(
          await me.call(`DELETE /attempts/a?baseRevision=${base}`),
        ).toMatchObject(conflict);
        expect(await list()).toEqual([{ id: 'a', revision: 'one' }]);
        expect((await me.download(key)).status).toBe(200);
      },
    );

    test.each(['?baseRevision=one', ''])(
      'DELETE /attempts/a%s is final, and can be repeated',
      async query => {
        await me.ok('PUT /attempts/a', first);
        await me.ok(`DELETE /attempts/a${query}`);
        await me.ok(`DELETE /attempts/a${query}`);
        expect(await me.call('GET /attempts/a')).toMatchObject(deleted);
        expect(await me.call('PUT /attempts/a', first)).toMatchObject(deleted);
        expect(await list()).toEqual([
          { id: 'a', revision: null, deleted: true },
        ]);
      },
    );

    test('a record of 4 MB is kept, and one over 5 MB is refused', async () => {
      const save = (megabytes: number) =>
        me.call('PUT /attempts/a', {
          ...first,
          record: { note: 'a'.repeat(megabytes * MB) },
        });
      expect(await save(5)).toMatchObject(refusal(413, 'too_large'));
      expect((await save(4)).status).toBe(204);
      expect(await me.ok('GET /attempts/a')).toHaveProperty(
        'record.note.length',
        4 * MB,
      );
    });
  });

  describe('baselines', () => {
    test('a check is queued, then usable, and scoring goes on from it', async () => {
      const pair = await me.uploadPair();
      expect(await me.ok('POST /baselines', pair)).toEqual({ state: 'queued' });
      expect(await me.checkBaseline(pair)).toEqual({ state: 'usable' });
      expect((await me.score(pair)).state).toBe('done');
      expect(await me.ok('POST /baselines', pair)).toEqual({ state: 'usable' });
    });

    test('the photo must still exist, in the named attempt', async () => {
      const pair = await me.uploadPair();
      await me.checkBaseline(pair);
      const unknown = refusal(404, 'photo_not_found');
      expect(
        await me.call('POST /baselines', { ...pair, attemptId: 'other' }),
      ).toMatchObject(unknown);
      await me.ok(`DELETE /photos/${pair.baselineKey}`);
      expect(await me.call('POST /baselines', pair)).toMatchObject(unknown);
    });
  });

  describe('scores', () => {
    test('a score is queued, then done, and asking again gives the same one', async () => {
      const pair = await me.uploadPair();
      const { id, ...queued } = await me.askForScore(pair);
      expect(queued).toEqual({ state: 'queued' });
      const done = { id, state: 'done', ...FIXED_SCORE };
      expect(await me.finished(id)).toEqual(done);
      expect(await me.askForScore(pair)).toEqual(done);
    });

    test('a retake of the same day number is a new score', async () => {
      const pair = await me.uploadPair();
      const comparedKey = await me.upload({}, { dayNumber: '5' });
      const [first, retake] = [
        await me.score(pair),
        await me.score({ ...pair, comparedKey }),
      ];
      expect(retake.id).not.toBe(first.id);
    });

    test.each(['baselineKey', 'comparedKey'] as const)(
      'deleting the photo of its %s deletes the score',
      async which => {
        const pair = await me.uploadPair();
        const { id } = await me.score(pair);
        await me.ok(`DELETE /photos/${pair[which]}`);
        expect(await me.call(`GET /scores/${id}`)).toMatchObject(
          refusal(404, 'score_not_found'),
        );
        expect(await me.call('POST /scores', pair)).toMatchObject(
          refusal(404, 'photo_not_found'),
        );
      },
    );

    test('both photos must belong to the named attempt', async () => {
      const pair = await me.uploadPair();
      const comparedKey = await me.upload({}, { attemptId: 'other' });
      expect(
        (await me.call('POST /scores', { ...pair, comparedKey })).status,
      ).toBe(404);
    });
  });

  describe('another user', () => {
    test('can neither read, score nor delete my data', async () => {
      const pair = await me.uploadPair();
      const mine = await me.score(pair);
      await me.ok('PUT /attempts/attempt', first);
      const other = await signIn(server);
      const theirs = await other.uploadPair();
      expect(await other.ok('GET /attempts')).toEqual({ attempts: [] });
      for (const reply of [
        await other.call('GET /attempts/attempt'),
        await other.call(`GET /photos/${pair.baselineKey}`),
        await other.call('POST /baselines', pair),
        await other.call(`GET /scores/${mine.id}`),
        await other.call('POST /scores', pair),
        await other.call('POST /scores', {
          ...theirs,
          baselineKey: pair.baselineKey,
        }),
        await other.call(`DELETE /photos/${pair.comparedKey}`),
      ]) {
        expect(reply.status).toBe(404);
      }
      await other.ok('PUT /attempts/attempt', { ...first, record: {} });
      await other.ok('DELETE /attempts/attempt');
      await me.upload();
      await other.ok('DELETE /account');
      expect(await me.askForScore(pair)).toEqual(mine);
      expect(await me.ok('GET /attempts/attempt')).toEqual({
        revision: 'one',
        record,
      });
    });

    test('can use my photo key without touching my photo', async () => {
      const other = await signIn(server);
      const key = await me.upload({}, { takenAt });
      expect(await other.upload({}, { takenAt })).toBe(key);
      await other.ok(`DELETE /photos/${key}`);
      expect((await me.call(`DELETE /photos/${key}`)).status).toBe(204);
    });
  });

  describe('bad input', () => {
    test.each<[string, object | undefined, string]>([
      ['POST /auth/code', undefined, 'body'],
      ['POST /auth/code', [], 'body'],
      ['POST /auth/code', { email: 7 }, 'email'],
      ['POST /auth/code', { email: 'no-at-sign' }, 'email'],
      [
        'POST /auth/code',
        { email: 'a@example.com\r\nBcc: b@example.com' },
        'email',
      ],
      ['POST /auth/code', { email: 'a@example.com,b@example.com' }, 'email'],
      [
        'POST /auth/code',
        { email: `${'a'.repeat(250)}@example.com` },
        'too long',
      ],
      ['POST /auth/verify', { email: 'a@example.com', code: '12345' }, 'code'],
      ['POST /auth/refresh', {}, 'refreshToken'],
      ['POST /auth/sign-out', { refreshToken: null }, 'refreshToken'],
      ['PATCH /account', { reminderHour: 24 }, 'reminderHour'],
      ['PATCH /account', { reminderHour: 1.5 }, 'reminderHour'],
      ['PATCH /account', { timezone: 'Mars/Olympus' }, 'timezone'],
      ['PATCH /account', { timezone: 'UTC\u0000' }, 'timezone'],
      [
        'POST /scores',
        { attemptId: 'a', dayNumber: 5, baselineKey: 'b' },
        'comparedKey',
      ],
      ['DELETE /photos/..%2F..%2Fsigning-secret', undefined, 'remoteKey'],
      ['PATCH /account', { settings: [] }, 'settings'],
      ['PUT /attempts/a', { ...first, record: null }, 'record'],
      ['PUT /attempts/a', { ...first, revision: 'a\u0000' }, 'revision'],
      ['PUT /attempts/a', { revision: 'one', record }, 'baseRevision'],
      ['POST /baselines', { attemptId: 'a' }, 'baselineKey'],
      ['DELETE /attempts/a?baseRevision=%00', undefined, 'baseRevision'],
      ['DELETE /attempts/%25', undefined, 'id'],
      ['GET /scores/%E0%A4%A', undefined, 'url'],
    ])('%s with %j names %s', async (route, body, cause) => {
      expect(await me.call(route, body)).toMatchObject(
        refusal(400, 'invalid_request', cause),
      );
    });

    test.each([
      [
        'application/json',
        '{"email":',
        refusal(400, 'invalid_request', 'JSON'),
      ],
      ['application/json', '{"__proto__":{}}', refusal(400, 'invalid_request')],
      [
        'application/json',
        JSON.stringify('a'.repeat(MB)),
        refusal(413, 'too_large'),
      ],
      [
        'text/plain',
        '{"email":"a@example.com"}',
        refusal(415, 'unsupported_type'),
      ],
    ])('a faulty %s body is refused (%#)', async (type, body, expected) => {
      const client = new ApiClient(server, { 'content-type': type });
      expect(await client.call('POST /auth/code', body)).toMatchObject(
        expected,
      );
    });

    test('oversized headers get an error in the usual form', async () => {
      const client = new ApiClient(server, bearer('a'.repeat(17_000)));
      expect(await client.call('GET /account')).toMatchObject(
        refusal(400, 'invalid_request', 'HEADER'),
      );
    });

    test.each([
      { attemptId: '../up' },
      { attemptId: 'a'.repeat(500) },
      { dayNumber: '0' },
      { dayNumber: 'five' },
      { takenAt: 'yesterday' },
      { takenAt: '0000-01-01T00:00:00Z' },
    ])('an upload with a faulty field names it (%#)', async fields => {
      const form = photoForm(await scriptedPhoto(), fields);
      expect(await me.call('POST /photos', form)).toMatchObject(
        refusal(400, 'invalid_request', Object.keys(fields)[0]),
      );
    });

    test.each<[string, () => Buffer | Promise<Buffer>, object]>([
      ['empty', () => Buffer.alloc(0), refusal(415, 'unsupported_type')],
      [
        'an SVG',
        () => Buffer.from('<svg width="9" height="9"/>'),
        refusal(415, 'unsupported_type', 'JPEG or PNG'),
      ],
      [
        'a WebP',
        () => blankWall().webp().toBuffer(),
        refusal(415, 'unsupported_type'),
      ],
      [
        '9 MB of zeros',
        () => Buffer.alloc(9 * MB),
        refusal(415, 'unsupported_type'),
      ],
      [
        'a JPEG with a broken header',
        () => Buffer.from('ffd8ffe00000000000', 'hex'),
        refusal(400, 'unreadable_image'),
      ],
      [
        'one byte too long',
        () => photoOfSize(10 * MB + 1),
        refusal(413, 'too_large', '10 MB'),
      ],
      ['30 MB', () => photoOfSize(30 * MB), refusal(413, 'too_large', '10 MB')],
      [
        'over 25 megapixels',
        () => blankWall(5001, 5000).png().toBuffer(),
        refusal(413, 'too_many_pixels', '25 megapixels'),
      ],
    ])('a file that is %s is refused', async (_what, file, expected) => {
      expect(
        await me.call('POST /photos', photoForm(await file())),
      ).toMatchObject(expected);
    });

    test('an upload needs a whole form with exactly one file', async () => {
      const [none, two] = [
        photoForm(Buffer.alloc(0)),
        photoForm(await scriptedPhoto()),
      ];
      none.delete('file');
      two.append('file', two.get('file')!);
      expect(await me.call('POST /photos', none)).toMatchObject(
        refusal(400, 'invalid_request', 'file'),
      );
      expect(await me.call('POST /photos', two)).toMatchObject(
        refusal(400, 'invalid_request', 'files'),
      );
      expect(await me.call('POST /photos', {})).toMatchObject(
        refusal(415, 'unsupported_type', 'multipart'),
      );
      const cutShort =
        '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab';
      for (const type of [
        'multipart/form-data',
        'multipart/form-data; boundary=b',
      ]) {
        const client = new ApiClient(server, {
          ...me.headers,
          'content-type': type,
        });
        expect(await client.call('POST /photos', cutShort)).toMatchObject(
          refusal(400, 'invalid_request'),
        );
      }
    });
  });
});
