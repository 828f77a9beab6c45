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

test('its clock can be set', async () => {
  standIn.setClock('2030-05-01T03:00:00.000Z');
  expect(await me.ok('GET /health')).toEqual({
    time: '2030-05-01T03:00:00.000Z',
    codeDelivery: 'fixed',
  });
});
