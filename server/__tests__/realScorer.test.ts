import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { signIn, type SignedIn } from './support/apiClient';
import { blankWall } from './support/photoFiles';
import { startRealServer, type RealServer } from './support/realServer';

const SAMPLE_PHOTOS = process.env.SAMPLE_PHOTOS;
let server: RealServer;
let me: SignedIn;

beforeAll(async () => {
  server = await startRealServer({ env: { SCORE_TIMEOUT_SECONDS: '600' } });
  me = await signIn(server);
});
afterAll(() => server.close());

test('the built scorer finds no person on an empty wall', async () => {
  const wall = await blankWall(480, 640).jpeg().toBuffer();
  expect(await me.score(await me.uploadPair(wall, wall))).toMatchObject({
    state: 'failed',
    reason: 'no_person_in_baseline',
  });
});

(SAMPLE_PHOTOS ? test : test.skip)(
  'a retake scores from 0, and the same from the stored analysis of Day 1',
  async () => {
    const read = (name: string) =>
      readFileSync(join(SAMPLE_PHOTOS!, 'neck-down', name));
    const retake = read('intel_A_sorry.jpg');
    const pair = await me.uploadPair(read('intel_A_milk.jpg'), retake);
    const first = await me.score(pair);
    expect(first).toMatchObject({ state: 'done', low: 0 });
    const second = await me.score({
      ...pair,
      comparedKey: await me.upload(retake),
    });
    expect({ ...second, id: first.id }).toEqual(first);
  },
);
