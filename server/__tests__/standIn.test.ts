import { scoreReplySchema } from '../../contract/scores';
import { startStandIn, type StandIn } from '../standIn';
import { signIn, type SignedIn } from './support/apiClient';
import { eventually } from './support/eventually';
import { standInTarget } from './support/suiteServer';

let standIn: StandIn;
let me: SignedIn;

beforeEach(async () => {
  standIn = await startStandIn();
  me = await signIn(standInTarget(standIn));
});
afterEach(() => standIn.close());

test('a route fails as often as asked, with its work not done', async () => {
  standIn.fail('POST /photos', 'error', 2);
  await expect(me.upload()).rejects.toThrow('500');
  await expect(me.upload()).rejects.toThrow('500');
  const remoteKey = await me.upload();
  expect(standIn.photos()).toMatchObject([
    { remoteKey, email: me.session.user.email },
  ]);
  expect(standIn.requests('POST /photos').map(seen => seen.status)).toEqual([
    500, 500, 200,
  ]);
});

test('a dropped reply has done its work', async () => {
  standIn.fail('POST /photos', 'dropReply');
  await expect(me.upload()).rejects.toThrow();
  const [photo] = standIn.photos();
  await me.ok(`DELETE /photos/${photo!.remoteKey}`);
  expect(standIn.photos()).toEqual([]);
  expect(standIn.uploads()).toHaveLength(1);
});

test('a hung request goes on when its route recovers', async () => {
  standIn.fail('DELETE /account', 'hang');
  const deleting = me.call('DELETE /account');
  await eventually(() => standIn.requests('DELETE /account').length);
  expect(standIn.accounts()).toEqual([me.session.user]);
  standIn.recover();
  expect((await deleting).status).toBe(204);
});

test('expired tokens need a refresh, which can be refused', async () => {
  standIn.expireAccessTokens();
  standIn.fail('POST /auth/refresh', 'refuse', 1);
  expect((await me.call('POST /auth/refresh', me.session)).status).toBe(401);
  expect((await me.call('GET /account')).status).toBe(401);
  await me.ok('POST /auth/refresh', me.session);
  expect((await me.call('GET /account')).status).toBe(200);
});

test('a failed or invalid score is done when asked for after recovery', async () => {
  const pair = await me.uploadPair();
  standIn.setScoreMode('no_person_in_photo');
  expect(await me.score(pair)).toMatchObject({
    state: 'failed',
    reason: 'no_person_in_photo',
  });
  standIn.setScoreMode('invalid');
  const { id } = await me.askForScore(pair);
  expect(
    scoreReplySchema.safeParse(await me.ok(`GET /scores/${id}`)).success,
  ).toBe(false);
  standIn.setScoreMode('done');
  expect(await me.score(pair)).toMatchObject({
    low: 42,
    high: 55,
    confidence: 'medium',
  });
});

test('a baseline can be made unusable', async () => {
  standIn.setBaselineMode('no_person_in_baseline');
  expect(await me.checkBaseline(await me.uploadPair())).toEqual({
    state: 'unusable',
    reason: 'no_person_in_baseline',
  });
});

test('it can answer as a proxy does while the server is away', async () => {
  standIn.fail('DELETE /account', 'badGateway');
  const reply = await fetch(`${standIn.url}/account`, {
    method: 'DELETE',
    headers: me.headers,
  });
  expect([reply.status, await reply.text()]).toEqual([
    502,
    '<h1>Bad Gateway</h1>',
  ]);
  expect(standIn.accounts()).toHaveLength(1);
});

test('it can be rolled back', async () => {
  const save = { baseRevision: null, revision: 'one', record: {} };
  await me.ok('PUT /attempts/early', save);
  const key = await me.upload();
  const rollBack = standIn.backUp();
  await me.ok('PUT /attempts/late', save);
  await me.ok(`DELETE /photos/${key}`);
  rollBack();
  expect(standIn.records()).toMatchObject([{ id: 'early' }]);
  expect((await me.download(key)).status).toBe(200);
});

test('its clock can be set', async () => {
  standIn.setClock('2030-05-01T03:00:00.000Z');
  expect(await me.ok('GET /health')).toEqual({
    time: '2030-05-01T03:00:00.000Z',
    codeDelivery: 'fixed',
  });
});
