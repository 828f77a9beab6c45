import { compareSilhouettes } from '../../src/scoring/compareSilhouettes';
import { between } from '../../src/scoring/geometry';
import { changesIn, unmeasuredIn } from './changesIn';
import { drawBody, type Drawing } from './drawnBody';

const dayOne = drawBody();
const score = (drawing: Drawing) =>
  compareSilhouettes(dayOne, drawBody(drawing)).figures!;

test.each<[string, Drawing, string, string]>([
  ['the same photo', {}, 'high', 'well_matched'],
  ['a darker top', { top: [35, 35, 35] }, 'low', 'clothes_differ'],
  ['a top of another hue', { top: [125, 80, 60] }, 'low', 'clothes_differ'],
  ['long sleeves', { sleeves: [90, 90, 90] }, 'low', 'clothes_differ'],
  ['other trousers', { trousers: [40, 70, 140] }, 'medium', 'clothes_differ'],
  [
    'other clothes in dimmer light',
    { top: [200, 200, 200], clothes: 0.7, wall: 0.7 },
    'low',
    'clothes_differ',
  ],
  [
    'a little more light on the body alone',
    { clothes: 1.2 },
    'high',
    'well_matched',
  ],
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
  ['a hazy outline', { edgeSoftness: 0.105 }, 'medium', 'body_unclear'],
])('an unchanged body with %s', (_, drawing, confidence, reason) => {
  expect(score(drawing)).toMatchObject({ low: 0, confidence, reason });
});

test.each([0.05, 0.07, 0.09])(
  'an outline with %d of haze is not read as narrower',
  edgeSoftness => {
    expect(changesIn(score({ edgeSoftness }))).toEqual([]);
  },
);

test('a forearm that points at the camera is another pose', () => {
  const { elbow, wrist } = dayOne.skeleton;
  const left = { ...wrist.left, ...between(elbow.left, wrist.left) };
  const skeleton = { ...dayOne.skeleton, wrist: { ...wrist, left } };
  expect(
    compareSilhouettes(dayOne, { ...dayOne, skeleton }).figures,
  ).toMatchObject({
    confidence: 'low',
    reason: 'pose_differs',
  });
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

test.each<[string, Drawing]>([
  ['a dark room', { clothes: 0.5, wall: 0.5 }],
  ['raised arms', { arms: 50 }],
  ['another top', { top: [200, 60, 60] }],
])('with %s even a huge difference is not named', (_, drawing) => {
  const figures = score({ ...drawing, widths: { waist: 1.5 } });
  expect(figures).toMatchObject({ low: 0, confidence: 'low' });
  expect(figures.high).toBeGreaterThan(score({}).high + 30);
  expect(unmeasuredIn(figures)).not.toContain('waist');
  expect(changesIn(figures)).toEqual([]);
});

test('other trousers widen the range and hide the legs, but not the waist', () => {
  const widths = { waist: 0.88, legs: 1.25 };
  const same = score({ widths });
  const other = score({ widths, trousers: [40, 70, 140] });
  expect(changesIn(same)).toEqual(['waist narrower', 'legs wider']);
  expect(changesIn(other)).toEqual(['waist narrower']);
  expect(other.high).toBeGreaterThan(same.high);
});

test('arms at the sides are the reason, and the trunk behind them is unmeasured', () => {
  const { figures } = compareSilhouettes(
    drawBody({ arms: 6 }),
    drawBody({ arms: 0 }),
  );
  expect(figures).toMatchObject({
    low: 0,
    confidence: 'medium',
    reason: 'arms_hide_body',
  });
  expect(unmeasuredIn(figures)).toEqual(
    expect.arrayContaining(['chest', 'waist', 'hips']),
  );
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
    expect(figures?.confidence).toBe(confidence);
  },
);
