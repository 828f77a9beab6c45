import { compareSilhouettes } from '../../src/scoring/compareSilhouettes';
import { changesIn } from './changesIn';
import { drawBody, type Drawing } from './drawnBody';

const stripes = [0.05, 0.45, 0.9, 1.3];
const scoreOf = (drawing: Drawing) =>
  compareSilhouettes(drawBody({ stripes }), drawBody({ stripes, ...drawing }))
    .figures!;

test.each([0.08, -0.08, 0.16, -0.16])(
  'a lean of %d is no change, with medium confidence',
  lean => {
    expect(scoreOf({ lean })).toMatchObject({
      low: 0,
      confidence: 'medium',
      reason: 'framing_differs',
    });
  },
);

test.each([0.09, -0.09])(
  'a narrower waist is found through a lean of %d',
  lean => {
    expect(changesIn(scoreOf({ lean, widths: { waist: 0.88 } }))).toEqual([
      'waist narrower',
    ]);
  },
);

test.each([0.24, -0.24])('a lean as steep as %d gives low confidence', lean => {
  expect(scoreOf({ lean })).toMatchObject({ low: 0, confidence: 'low' });
});

test('allowing for a lean widens the range of the areas that it moved', () => {
  const legsOf = (drawing: Drawing) =>
    scoreOf(drawing).areas.find(({ area }) => area === 'legs')!;
  expect(legsOf({ lean: 0.08 }).high).toBeGreaterThan(legsOf({}).high + 5);
});

test('changes at both ends of the trunk are not taken for a lean', () => {
  expect(changesIn(scoreOf({ widths: { chest: 1.1, hips: 0.88 } }))).toEqual([
    'chest wider',
    'hips narrower',
  ]);
});
