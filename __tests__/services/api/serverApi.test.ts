import { checkedServerAddress } from '../../../src/services/api/serverAddress';
import type { HttpOutcome } from '../../../src/services/api/transport';
import { AccountRig, gate, refusal, settle } from '../../support/accountRig';

jest.useFakeTimers();

async function connected() {
  const rig = new AccountRig();
  const onRefused = jest.fn();
  await rig.services.tokens.write('first', rig.issueTokens('first'));
  const api = rig.services.server.connect({
    userKey: 'first',
    onRefused,
    onKeychainError: rig.services.reportError,
  });
  return { rig, api, onRefused };
}

describe('a 401', () => {
  test('is met by one refresh, shared by concurrent and late calls alike', async () => {
    const { rig, api } = await connected();
    const late = gate<HttpOutcome>();
    rig.accepted.clear();
    rig.scripts['DELETE /photos/late'] = () => late.passed;
    const slow = api.deletePhoto('late');
    await Promise.all([
      api.deletePhoto('a'),
      api.deletePhoto('b'),
      api.getAccount(),
    ]);
    rig.scripts = {};
    late.open(refusal(401));
    await slow;

    expect(rig.calls('POST /auth/refresh')).toHaveLength(1);
    expect(await rig.services.tokens.read('first')).toEqual({
      accessToken: 'access 2 first',
      refreshToken: 'refresh 2 first',
    });
  });

  test('signs out when the server refuses the refresh', async () => {
    const { rig, api, onRefused } = await connected();
    rig.accepted.clear();
    rig.scripts['POST /auth/refresh'] = () => refusal(401);
    await expect(api.getAccount()).rejects.toMatchObject({
      failure: 'signed_out',
    });
    expect(onRefused).toHaveBeenCalledTimes(1);
  });

  test.each<[string, HttpOutcome]>([
    ['no connection', 'unreachable'],
    ['a time-out', 'timeout'],
    ['a 5xx', refusal(503)],
    ['a rate limit', refusal(429)],
    ['a proxy’s own 401', { status: 401, body: '<html>' }],
    ['a Wi-Fi sign-in page', { status: 200, body: '<html>' }],
  ])('does not sign out when the refresh meets %s', async (_, outcome) => {
    const { rig, api, onRefused } = await connected();
    rig.accepted.clear();
    rig.scripts['POST /auth/refresh'] = () => outcome;
    await expect(api.getAccount()).rejects.not.toMatchObject({
      failure: 'signed_out',
    });
    rig.scripts = {};
    await api.getAccount();
    expect(onRefused).not.toHaveBeenCalled();
  });

  test('that follows a refresh is not refreshed again', async () => {
    const { rig, api } = await connected();
    rig.scripts['GET /account'] = () => refusal(401);
    await expect(api.getAccount()).rejects.toMatchObject({ status: 401 });
    expect(rig.calls('POST /auth/refresh')).toHaveLength(1);
  });
});

describe('the keychain', () => {
  test('failing to read is reported, and is no sign-out', async () => {
    const { rig, api, onRefused } = await connected();
    jest
      .spyOn(rig.keychain, 'getItem')
      .mockRejectedValueOnce(new Error('Locked.'));
    await expect(api.getAccount()).rejects.toMatchObject({
      failure: 'unreachable',
    });
    expect(rig.reports).toEqual([new Error('Locked.')]);
    await api.getAccount();
    expect(onRefused).not.toHaveBeenCalled();
  });

  test('failing to store refreshed tokens is tried again at the next call', async () => {
    const { rig, api } = await connected();
    rig.accepted.clear();
    jest
      .spyOn(rig.keychain, 'setItem')
      .mockRejectedValueOnce(new Error('Locked.'));
    await api.getAccount();
    await api.getAccount();
    expect(await rig.services.tokens.read('first')).toMatchObject({
      refreshToken: 'refresh 2 first',
    });
  });

  test('never lends another user’s tokens', async () => {
    const { rig, api, onRefused } = await connected();
    await rig.services.tokens.write('second', rig.issueTokens('second'));
    await expect(api.getAccount()).rejects.toMatchObject({
      failure: 'signed_out',
    });
    expect(rig.requests).toEqual([]);
    expect(onRefused).toHaveBeenCalled();
  });

  test('is not overwritten by a refresh that lands after its user has left', async () => {
    const { rig, api } = await connected();
    const refresh = gate<HttpOutcome>();
    rig.accepted.clear();
    rig.scripts['POST /auth/refresh'] = () => refresh.passed;
    const inFlight = api.deletePhoto('a');
    await settle();
    await api.close();
    const second = rig.issueTokens('second');
    await rig.services.tokens.write('second', second);
    refresh.open({ status: 200, body: rig.issueTokens('first') });
    await inFlight;

    expect(await rig.services.tokens.read('second')).toEqual(second);
    expect(rig.requests.map(request => request.accessToken)).not.toContain(
      second.accessToken,
    );
    await expect(api.deletePhoto('b')).rejects.toMatchObject({
      failure: 'signed_out',
    });
  });
});

describe('a reply', () => {
  test.each<[HttpOutcome, string]>([
    ['unreachable', 'unreachable'],
    ['timeout', 'timeout'],
    [refusal(500), 'server'],
    [{ status: 502, body: '<html>' }, 'unreachable'],
    [refusal(503), 'unreachable'],
    [{ status: 504, body: '' }, 'unreachable'],
    [refusal(429), 'rate_limited'],
    [refusal(404), 'not_found'],
    [refusal(400), 'refused'],
    [{ status: 404, body: '<html>' }, 'server'],
    [{ status: 200, body: '<html>' }, 'invalid_reply'],
  ])('of %j fails a delete as %s', async (outcome, failure) => {
    const { rig, api } = await connected();
    rig.scripts['DELETE /attempts/a'] = () => outcome;
    await expect(api.deleteAttempt('a')).rejects.toMatchObject({
      name: 'ApiError',
      failure,
    });
  });

  test('that fails its schema is refused', async () => {
    const { rig, api } = await connected();
    rig.scripts['GET /scores/a'] = () => ({
      status: 200,
      body: { id: 'a', state: 'done', low: 55, high: 42 },
    });
    await expect(api.getScore('a')).rejects.toMatchObject({
      failure: 'invalid_reply',
    });
  });

  test('that is a fault is reported once, by its route pattern; a wrong code or a 404 is not', async () => {
    const { rig, api } = await connected();
    rig.scripts = {
      'DELETE /photos/a': () => refusal(500),
      'DELETE /photos/b': () => refusal(500),
      'DELETE /photos/c': () => refusal(404),
      'POST /auth/verify': () => refusal(400),
    };
    await Promise.allSettled([
      ...['a', 'b', 'c'].map(api.deletePhoto),
      rig.services.server.verifyCode('a@example.com', '111111'),
    ]);
    expect(rig.reports.map(String)).toEqual([
      'FailedCall: DELETE /photos/:remoteKey failed: server 500',
    ]);
  });
});

test('an id cannot leave its path', async () => {
  const { rig, api } = await connected();
  await api.deletePhoto('../account?$&');
  expect(rig.requests[0]?.call).toBe('DELETE /photos/..%2Faccount%3F%24%26');
});

test('an upload sends its fields before its file, which has a type', async () => {
  const { rig, api } = await connected();
  const append = jest
    .spyOn(FormData.prototype, 'append')
    .mockImplementation(() => {});
  rig.scripts['POST /photos'] = () => ({
    status: 200,
    body: { remoteKey: 'key' },
  });
  await api.uploadPhoto({
    attemptId: 'a',
    dayNumber: 5,
    takenAt: 0,
    uri: 'file:///a.jpg',
  });
  expect(append.mock.calls).toEqual([
    ['attemptId', 'a'],
    ['dayNumber', '5'],
    ['takenAt', '1970-01-01T00:00:00.000Z'],
    ['file', { uri: 'file:///a.jpg', name: 'photo.jpg', type: 'image/jpeg' }],
  ]);
});

describe('the server’s address', () => {
  test.each([
    [' HTTPS://Daykeep.example/api/ ', 'https://daykeep.example/api'],
    ['http://localhost:3000', 'http://localhost:3000'],
    ['http://127.0.0.1:3000/', 'http://127.0.0.1:3000'],
    ['http://[::1]:3000', 'http://[::1]:3000'],
  ])('%s is good in a release', (given, used) => {
    expect(checkedServerAddress(given, true)).toBe(used);
  });

  test.each([
    'http://daykeep.example',
    'http://localhost.example',
    'http://127.0.0.1.example',
    'http://localhost@daykeep.example',
  ])('%s is for development only', given => {
    expect(() => checkedServerAddress(given, true)).toThrow('https');
    expect(checkedServerAddress(given, false)).toMatch(/^http:/);
  });

  test.each([undefined, '', 'daykeep.example', 'daykeep.example:3000'])(
    '%j names the setting to mend',
    given => {
      expect(() => checkedServerAddress(given, false)).toThrow(
        'EXPO_PUBLIC_API_URL',
      );
    },
  );
});
