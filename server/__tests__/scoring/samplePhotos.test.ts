import type { Scorer } from '../../src/scoring';
import { AREA_ROWS } from '../../src/scoring/widths';
import {
  mirror,
  reframe,
  relight,
  reshape,
  sidewaysWithTag,
  tilt,
  type Edit,
} from './photoEdits';
import { changesIn } from './changesIn';
import { orderedPairs, POSES, RETAKES, SamplePhotos } from './samplePhotos';
import { temporaryScorer } from './temporaryScorer';

const folder = process.env.SAMPLE_PHOTOS;
if (!folder) {
  process.stderr.write(
    "Skipped the scorer's photo tests: SAMPLE_PHOTOS is not set.\n",
  );
}

const STANDING = 'codait_tada_photo';
const PEOPLE = [STANDING, 'intel_A_milk', 'intel_B_again', 'intel_C_book'];

const NO_CHANGE = {
  low: 0,
  confidence: expect.stringMatching(/^(medium|high)$/),
};

(folder ? describe : describe.skip)('on real photos', () => {
  let scorer: Scorer;
  let photos: SamplePhotos;
  beforeAll(async () => {
    scorer = await temporaryScorer();
    photos = new SamplePhotos(folder!, scorer);
  });

  const scorePair = async (first: string, second: string) =>
    scorer.compare(await photos.original(first), await photos.original(second));
  const scoreEdit = async (name: string, ...edits: Edit[]) =>
    scorer.compare(
      await photos.original(name),
      await photos.edited(name, edits),
    );

  test.each(RETAKES.flatMap(orderedPairs))(
    '%s and its retake %s show no change',
    async (first, second) => {
      expect(await scorePair(first, second)).toMatchObject(NO_CHANGE);
    },
  );

  test.each(orderedPairs(POSES))(
    '%s and %s differ in pose',
    async (first, second) => {
      expect(await scorePair(first, second)).toMatchObject({
        low: 0,
        confidence: 'low',
        reason: 'pose_differs',
      });
    },
  );

  describe.each(PEOPLE)('%s', name => {
    test('reframed, re-lit and mirrored shows no change', async () => {
      const framing = reframe({ zoom: 0.88, degrees: 3, right: 0.03 });
      expect(
        await scoreEdit(name, relight(0.8), framing, mirror),
      ).toMatchObject(NO_CHANGE);
    });

    test.each([
      ['narrower', -0.1],
      ['wider', 0.1],
    ])('with a waist 10%% %s', async (direction, change) => {
      const score = await scoreEdit(
        name,
        reshape({ rows: AREA_ROWS.waist, change }),
      );
      expect(changesIn(score)).toEqual([`waist ${direction}`]);
      expect(score.low).toBeGreaterThan(0);
    });
  });

  test('a copy rotated by its tag shows no change', async () => {
    const tagged = await photos.analyse(
      await sidewaysWithTag(await photos.read(STANDING)),
    );
    expect(
      scorer.compare(await photos.original(STANDING), tagged),
    ).toMatchObject(NO_CHANGE);
  });

  test.each([
    [STANDING, 0.4],
    ['intel_A_milk', 2],
  ])('%s at %d times the light has low confidence', async (name, gain) => {
    expect(await scoreEdit(name, relight(gain))).toMatchObject({
      low: 0,
      confidence: 'low',
      reason: 'light_differs',
    });
  });

  test('a body that fills the photo is badly framed, not missing', async () => {
    const close = reframe({ size: [1080, 1440], zoom: 1.6 });
    const filled = await photos.edited('intel_B_again', [close]);
    expect(scorer.compare(filled, filled)).toMatchObject({
      low: 0,
      confidence: 'low',
      reason: 'framing_differs',
    });
  });

  test.each([6, 8, -11])(
    'a phone tilted by %d° is no change, and lowers the confidence',
    async degrees => {
      expect(await scoreEdit(STANDING, tilt(degrees))).toMatchObject({
        low: 0,
        confidence: 'medium',
        reason: 'framing_differs',
      });
    },
  );

  test('a much narrower waist does not pull the fit to one side', async () => {
    const narrow = reshape({
      rows: AREA_ROWS.waist,
      change: -0.25,
      fade: 0.14,
    });
    const changes = changesIn(
      scorer.compare(
        await photos.original('intel_C_school'),
        await photos.edited('intel_C_walk', [narrow]),
      ),
    );
    expect(changes).toContain('waist narrower');
    expect(changes).not.toContain('shoulders wider');
  });

  test('a waist is found when its gap to the arms closes', async () => {
    const score = await scoreEdit(
      'intel_A_milk',
      reshape({ rows: AREA_ROWS.waist, change: -0.2 }),
    );
    expect(changesIn(score)).toEqual(['waist narrower']);
  });

  test('a slimmer trunk is not read as wider shoulders', async () => {
    const score = await scoreEdit(
      'intel_B_again',
      reshape({ rows: [0.34, 1.12], change: -0.1 }),
    );
    expect(changesIn(score)).toEqual([
      'chest narrower',
      'waist narrower',
      'hips narrower',
    ]);
  });

  test('the same photo always gives the same analysis', async () => {
    expect(await photos.analyse(await photos.read(STANDING))).toEqual(
      await photos.original(STANDING),
    );
  });
});
