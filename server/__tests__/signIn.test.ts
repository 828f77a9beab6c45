import fc from 'fast-check';
import * as z from 'zod/mini';
import { emailSchema } from '../../contract/auth';
import { ApiClient, bearer, newEmail, signIn } from './support/apiClient';
import { standInTokens } from '../standIn';
import { everyRow } from './support/leftovers';
import type { RealServer } from './support/realServer';
import { preloading } from './support/serverProcess';
import { refusal, startScripted } from './support/suiteServer';

let server: RealServer;
let guest: ApiClient;
const verify = (email: string, code: string) =>
  guest.call('POST /auth/verify', { email, code });
const refresh = (refreshToken: unknown) =>
  guest.call('POST /auth/refresh', { refreshToken });
const statuses = (replies: { status: number }[]) =>
  replies.map(reply => reply.status).sort();

beforeAll(async () => {
  server = await startScripted({ smtp: true });
  guest = new ApiClient(server);
});
afterAll(() => server.close());

describe('codes', () => {
  test('go by e-mail to that address alone, odd characters and all', async () => {
    const email = "o'brien+{x}%s$1@example.com";
    const { user } = (await signIn(server, email)).session;
    expect(user.email).toBe(email);
    expect(server.mailbox!.messages.at(-1)!.to).toEqual([email]);
    expect(await guest.ok('GET /health')).toMatchObject({
      codeDelivery: 'email',
    });
  });

  test('that the mail server refuses are reported, and logged without the address', async () => {
    const email = 'bounce@example.com';
    expect(await guest.call('POST /auth/code', { email })).toMatchObject(
      refusal(503, 'mail_unavailable'),
    );
    await server.sql('select 1');
    expect(server.output).toContain('No mailbox');
    expect(server.output).not.toContain(email);
  });

  test('that cannot be sent leave the earlier one good, and spend no allowance', async () => {
    const email = newEmail();
    const code = await guest.askForCode(email);
    server.mailbox!.isDown = true;
    const failed = [];
    for (let tries = 0; tries < 6; tries++)
      failed.push(await guest.call('POST /auth/code', { email }));
    server.mailbox!.isDown = false;
    expect(statuses(failed)).toEqual(Array(6).fill(503));
    expect((await verify(email, code)).status).toBe(200);
    for (let sent = 1; sent < 5; sent++) await guest.askForCode(email);
    expect((await guest.call('POST /auth/code', { email })).status).toBe(429);
  });

  test('need replacing only after the fifth typo, and say so only then', async () => {
    const email = newEmail();
    await guest.askForCode(email);
    for (let tries = 1; tries <= 5; tries++) {
      expect(await verify(email, '000000')).toMatchObject(
        refusal(
          400,
          'wrong_code',
          tries < 5 ? 'Check it' : 'Ask for a new one',
        ),
      );
    }
  });

  test('work once, even when sent five times at once', async () => {
    const email = newEmail();
    const code = await guest.askForCode(email);
    const replies = await Promise.all(
      Array.from({ length: 5 }, () => verify(email, code)),
    );
    expect(statuses(replies)).toEqual([200, 400, 400, 400, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries, the right one gets %i', async (tries, status) => {
    const email = newEmail();
    const code = await guest.askForCode(email);
    const wrong = await Promise.all(
      Array.from({ length: tries }, () => verify(email, '000000')),
    );
    expect(statuses(wrong)).toEqual(Array(tries).fill(400));
    expect((await verify(email, code)).status).toBe(status);
  });

  test('belong to their address, and are replaced by the next one', async () => {
    const email = newEmail();
    const old = await guest.askForCode(email);
    let latest = old;
    // The same digits can be drawn twice.
    while (latest === old) latest = await guest.askForCode(email);
    expect((await verify(newEmail(), latest)).status).toBe(400);
    expect((await verify(email, old)).status).toBe(400);
    expect((await verify(email, latest)).status).toBe(200);
  });

  test('expire after ten minutes', async () => {
    const age = (minutes: number) =>
      server.sql(
        `update sign_in_codes set expires_at = expires_at - interval '${minutes} minutes'`,
      );
    const [early, late] = [newEmail(), newEmail()];
    const codes = [await guest.askForCode(early), await guest.askForCode(late)];
    await age(5);
    expect((await verify(early, codes[0]!)).status).toBe(200);
    await age(5);
    expect(await verify(late, codes[1]!)).toMatchObject(
      refusal(400, 'wrong_code'),
    );
  });

  test('are limited per address across processes, and the last one stays good', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 5; sent++) await guest.askForCode(email);
    const reply = await guest.call('POST /auth/code', {
      email: email.toUpperCase(),
    });
    expect(reply).toMatchObject(refusal(429, 'rate_limited', 'min'));
    expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(server.codesFor(email)).toHaveLength(5);
    expect((await verify(email, server.codesFor(email)[4]!)).status).toBe(200);
  });

  test('work again when the same digits are drawn again', async () => {
    const repeating = await startScripted({
      smtp: true,
      env: preloading('repeatCodes.js'),
    });
    try {
      const email = newEmail();
      const { user } = (await signIn(repeating, email)).session;
      expect((await signIn(repeating, email)).session.user).toEqual(user);
      expect(repeating.codesFor(email)).toEqual(['000042', '000042']);
    } finally {
      await repeating.close();
    }
  });
});

describe('addresses', () => {
  /** The mailbox reports domains in their readable form, so the code is read directly. */
  async function signInAs(email: string): Promise<unknown> {
    await guest.ok('POST /auth/code', { email });
    const [, code] = /code is (\d{6})/.exec(
      server.mailbox!.messages.at(-1)!.source,
    )!;
    return (await guest.ok('POST /auth/verify', { email, code })).user;
  }

  test.each([
    ['ann@xn--mller-kva.de', 'Ann@MÜLLER.de'],
    ['josé@example.com', 'jose\u0301@example.com'],
    ["o'neil@example.com", 'o’neil@example.com'],
    ['pasted@example.com', '\u202a\u200b pas\u00adted@example.com\u200e\u202c'],
  ])('%s is also reached as %j', async (email, typed) => {
    const user = await signInAs(email);
    expect(user).toMatchObject({ email });
    expect(await signInAs(typed)).toEqual(user);
  });

  test.each([
    ['ann..b@example.com', 'dot'],
    ['.ann@example.com', 'dot'],
    ['ann.@example.com', 'dot'],
    ['ann@gmail', '.com'],
  ])('%s is refused as a typo', async (email, hint) => {
    expect(await guest.call('POST /auth/code', { email })).toMatchObject(
      refusal(400, 'invalid_address', hint),
    );
  });

  test('an account that 1.0.0 made for such an address still opens', async () => {
    const email = 'bob@intranet';
    const [stored] = await server.sql(
      `insert into users (email, reminder_hour, timezone) values ('${email}', 19, 'UTC') returning id`,
    );
    expect(await signInAs(email)).toMatchObject({ id: stored!.id });
  });

  test('every address that 1.0.0 accepted keeps its spelling', () => {
    fc.assert(
      fc.property(fc.stringMatching(z.regexes.html5Email), address => {
        fc.pre(address.length <= 254);
        expect(emailSchema.parse(address)).toBe(address.toLowerCase());
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('tokens', () => {
  test('a refresh token works until its successor has been used', async () => {
    const first = (await signIn(server)).session.refreshToken;
    const second = (await refresh(first)).body.refreshToken;
    expect(second).not.toBe(first);
    expect((await refresh(first)).status).toBe(200);
    const third = (await refresh(second)).body.refreshToken;
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(200);
  });

  test('signing out after a lost reply ends that phone’s session, and no other', async () => {
    const email = newEmail();
    const [phone, tablet] = [
      await signIn(server, email),
      await signIn(server, email),
    ];
    const unseen = (await refresh(phone.session.refreshToken)).body
      .refreshToken;
    await guest.ok('POST /auth/sign-out', phone.session);
    expect((await refresh(unseen)).status).toBe(401);
    expect((await tablet.call('GET /account')).status).toBe(200);
  });

  test('an access token lasts 15 minutes, and cannot be altered', async () => {
    const [header, payload, signature] = (
      await signIn(server)
    ).session.accessToken.split('.');
    const claims = JSON.parse(Buffer.from(payload!, 'base64url').toString());
    expect(Math.round((claims.exp - claims.iat) / 60)).toBe(15);
    const encode = (value: object) =>
      Buffer.from(JSON.stringify(value)).toString('base64url');
    for (const token of [
      `${header}.${encode({ ...claims, exp: claims.exp + 1 })}.${signature}`,
      `${encode({ alg: 'none' })}.${payload}.`,
    ]) {
      expect(
        (await new ApiClient(server, bearer(token)).call('GET /account'))
          .status,
      ).toBe(401);
    }
  });

  test("the stand-in's tokens are refused", async () => {
    const { accessToken, refreshToken } = standInTokens(
      (await signIn(server)).session.user.email,
    );
    expect(
      (await new ApiClient(server, bearer(accessToken)).call('GET /account'))
        .status,
    ).toBe(401);
    expect((await refresh(refreshToken)).status).toBe(401);
  });
});

test('no code, token or stranger’s address is stored or logged', async () => {
  const { accessToken, refreshToken, user } = (await signIn(server)).session;
  const stranger = newEmail();
  const code = await guest.askForCode(stranger);
  const stored = (await everyRow(server)).join('\n');
  expect(stored).toContain(user.email);
  for (const secret of [accessToken, refreshToken, stranger, `,${code},`]) {
    expect(stored + server.output).not.toContain(secret);
  }
  expect(server.output).not.toContain('@example.com');
});
