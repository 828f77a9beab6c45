import { scoreFiguresSchema } from '../../../contract/scores';
import { compareSilhouettes } from '../../src/scoring/compareSilhouettes';
import { drawBody, type Drawing } from './drawnBody';

const dayOne = drawBody();
const score = (drawing: Drawing) =>
  compareSilhouettes(dayOne, drawBody(drawing)).figures;

test.each<[string, Drawing, string, string]>([
  ['the same photo', {}, 'high', 'well_matched'],
  ['darker clothes', { clothes: 0.3 }, 'high', 'well_matched'],
  ['a darker wall', { wall: 0.3 }, 'high', 'well_matched'],
  ['dimmer light', { clothes: 0.7, wall: 0.7 }, 'medium', 'light_differs'],
  ['a dark room', { clothes: 0.4, wall: 0.4 }, 'low', 'light_differs'],
  ['a blown-out photo', { clothes: 5, wall: 5 }, 'low', 'light_differs'],
  [
    'a dark room and other arms',
    { clothes: 0.5, wall: 0.5, arms: 80 },
    'low',
    'light_differs',
  ],
  ['raised arms', { arms: 60 }, 'low', 'pose_differs'],
  ['one raised arm', { arms: { left: 30, right: 70 } }, 'low', 'pose_differs'],
  [
    'hips out of the photo',
    { frame: { bottom: 0.9 } },
    'medium',
    'framing_differs',
  ],
  [
    'a far camera',
    { frame: { top: -2, bottom: 4, side: 3 } },
    'low',
    'framing_differs',
  ],
  ['unsure joints', { jointScore: 0.25 }, 'low', 'body_unclear'],
  ['a hazy outline', { edgeSoftness: 0.16 }, 'low', 'body_unclear'],
])('an unchanged body with %s', (_, drawing, confidence, reason) => {
  expect(score(drawing)).toMatchObject({ low: 0, confidence, reason });
});

test('one arm a little higher gives medium confidence', () => {
  expect(score({ arms: { left: 30, right: 40 } })).toMatchObject({
    confidence: 'medium',
    reason: 'pose_differs',
  });
});

test('a real change is found without costing confidence', () => {
  const { low, confidence, areas } = score({
    widths: { waist: 0.9, legs: 1.1 },
  });
  expect(low).toBeGreaterThan(0);
  expect(confidence).toBe('high');
  expect(areas.filter(({ change }) => change !== 'unclear')).toMatchObject([
    { area: 'waist', change: 'narrower' },
    { area: 'legs', change: 'wider' },
  ]);
});

test('lower confidence widens the range at both ends', () => {
  const widths = { waist: 0.8 };
  const clear = score({ widths });
  const dim = score({ widths, clothes: 0.62, wall: 0.62 });
  expect(dim.low).toBeLessThan(clear.low);
  expect(dim.high).toBeGreaterThan(clear.high);
});

test('photos that share no part of the body give a valid score that says nothing', () => {
  const { figures } = compareSilhouettes(
    drawBody({ frame: { bottom: 0.1 } }),
    drawBody({ frame: { top: 1.6 } }),
  );
  expect(scoreFiguresSchema.parse(figures)).toMatchObject({
    low: 0,
    high: 100,
    confidence: 'low',
  });
});

test.each([
  [2, 'low'],
  [1, 'high'],
])(
  'before a wall that is white in both photos, a body %d times as bright gives %s confidence',
  (clothes, confidence) => {
    const { figures } = compareSilhouettes(
      drawBody({ wall: 5 }),
      drawBody({ wall: 5, clothes }),
    );
    expect(figures.confidence).toBe(confidence);
  },
);
