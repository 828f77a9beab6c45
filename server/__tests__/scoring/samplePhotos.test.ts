import type { Scorer } from '../../src/scoring';
import {
  lampOverhead,
  mirror,
  reframe,
  relight,
  reshape,
  sidewaysWithTag,
  tilt,
  type Edit,
} from './photoEdits';
import { changesIn, unmeasuredIn } from './changesIn';
import {
  pairsOf,
  personIn,
  photosIn,
  SamplePhotos,
  WAISTLINES,
} from './samplePhotos';
import { temporaryScorer } from './temporaryScorer';

const folder = process.env.SAMPLE_PHOTOS;
if (!folder) {
  process.stderr.write(
    "Skipped the scorer's photo tests: SAMPLE_PHOTOS is not set.\n",
  );
}

const STANDING = 'codait_tada_photo';
const PEOPLE = [STANDING, 'intel_A_milk', 'intel_B_again', 'intel_C_book'];

const NAMES = folder ? [...photosIn(folder).keys()] : PEOPLE;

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

  describe.each(NAMES)('with %s as Day 1', dayOne => {
    test('no photo of the same person shows a change', async () => {
      for (const later of NAMES) {
        if (personIn(later) !== personIn(dayOne)) continue;
        expect({ later, ...(await scorePair(dayOne, later)) }).toMatchObject({
          later,
          low: 0,
        });
      }
    });
  });

  test.each(
    pairsOf(NAMES).filter(([one, other]) => personIn(one) !== personIn(other)),
  )(
    '%s and %s are not well matched, and name no change',
    async (first, second) => {
      const score = await scorePair(first, second);
      expect(score?.confidence).not.toBe('high');
      expect(changesIn(score)).toEqual([]);
    },
  );

  test('other clothes are given as the reason', async () => {
    expect(
      await scorePair('intel_A_milk_first', 'intel_C_learn_first'),
    ).toMatchObject({ confidence: 'low', reason: 'clothes_differ' });
  });

  test.each([
    ['intel_B_again_first', 'intel_B_yes_last'],
    ['intel_B_no_last', 'intel_B_student_first'],
    ['intel_C_learn_last', 'intel_C_walk_first'],
  ])('the arms hide the waist in %s or %s', async (first, second) => {
    const score = await scorePair(first, second);
    expect(score).toMatchObject({
      confidence: 'medium',
      reason: 'arms_hide_body',
    });
    expect(unmeasuredIn(score)).toEqual(
      expect.arrayContaining(['chest', 'waist', 'hips']),
    );
  });

  test.each([
    [STANDING, 'codait_t5'],
    [STANDING, 'codait_test_y'],
    ['intel_C_school_last', 'intel_C_walk_first'],
  ])('%s and %s differ in pose', async (first, second) => {
    expect(await scorePair(first, second)).toMatchObject({
      confidence: 'low',
      reason: 'pose_differs',
    });
  });

  test.each(PEOPLE)(
    '%s reframed, re-lit and mirrored shows no change',
    async name => {
      const framing = reframe({ zoom: 0.88, degrees: 3, right: 0.03 });
      expect(
        await scoreEdit(name, relight(0.8), framing, mirror),
      ).toMatchObject(NO_CHANGE);
    },
  );

  test('a lamp overhead is not taken for other clothes', async () => {
    expect(await scoreEdit(STANDING, lampOverhead(0.65))).toMatchObject(
      NO_CHANGE,
    );
  });

  describe.each([
    ['narrower', -0.1],
    ['wider', 0.1],
  ])('a waist 10%% %s', (direction, change) => {
    test('is found with the arms well out', async () => {
      const score = await scoreEdit(
        STANDING,
        reshape(WAISTLINES[STANDING], change),
      );
      expect(changesIn(score)).toEqual([`waist ${direction}`]);
      expect(score?.confidence).toBe('high');
    });

    test('is found against a real retake, through a gap that the mask fills', async () => {
      const score = scorer.compare(
        await photos.original('intel_A_milk'),
        await photos.edited('intel_A_sorry', [
          reshape(WAISTLINES.intel_A_sorry, change),
        ]),
      );
      expect(changesIn(score)).toEqual([`waist ${direction}`]);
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

  test('a body that fills the photo is found, but has nothing to measure', async () => {
    const close = reframe({ size: [1080, 1440], zoom: 1.6 });
    const filled = await photos.edited('intel_B_again', [close]);
    expect(scorer.compare(filled, filled)).toBeUndefined();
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

  test.each([5.5, 7])(
    'a tilt of %d° that a narrower waist hides is not read as wider legs',
    async degrees => {
      const slimmer = reshape(WAISTLINES[STANDING], -0.1);
      expect(
        changesIn(await scoreEdit(STANDING, slimmer, tilt(degrees))),
      ).toEqual(['waist narrower']);
    },
  );

  test('a much narrower waist does not pull the fit to one side', async () => {
    const changes = changesIn(
      await scoreEdit(STANDING, reshape(WAISTLINES[STANDING], -0.25)),
    );
    expect(changes).toContain('waist narrower');
    expect(changes).not.toContain('shoulders wider');
  });

  test('a slimmer trunk is not read as wider shoulders', async () => {
    const score = await scoreEdit(
      STANDING,
      reshape(WAISTLINES[STANDING], -0.1, 0.9),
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
