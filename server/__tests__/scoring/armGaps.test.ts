import { openArmGaps } from '../../src/scoring/armGaps';
import type { Point } from '../../src/scoring/geometry';
import type { Colour } from '../../src/scoring/light';
import { bodyAt, type Silhouette } from '../../src/scoring/silhouette';
import { measureWidths } from '../../src/scoring/widths';
import { drawBody, placed, type Drawing } from './drawnBody';

const WALL: Colour = [200, 205, 195];
const DARK: Colour = [50, 50, 60];

/** The photo shows the true outline, while the mask has filled the gaps. */
function opened(
  drawing: Drawing,
  clothAt: (at: Point) => Colour = () => DARK,
): Silhouette {
  const { mask } = drawBody(drawing);
  const filled = drawBody({ ...drawing, gapHaze: 1 });
  const colourAt = (at: Point): Colour =>
    bodyAt(mask, at) > 0.5 ? clothAt(at) : WALL;
  return { ...filled, mask: openArmGaps(colourAt, filled) };
}

const waistChange = (before: Silhouette, compared: Silhouette) =>
  measureWidths(before, { compared, toCompared: placed(1) }).changes.waist
    ?.change;

test('the waist is measured through gaps that only the photo shows', () => {
  const slimmer = opened({ arms: 6, widths: { waist: 0.9 } });
  expect(waistChange(opened({ arms: 8 }), slimmer)).toBeCloseTo(-0.1, 2);
});

test('an opened gap gives the same edge as one that the mask saw', () => {
  const change = waistChange(drawBody({ arms: 8 }), opened({ arms: 8 }));
  expect(Math.abs(change!)).toBeLessThan(0.015);
});

test.each<[string, (at: Point) => Colour]>([
  ['dark cloth', () => DARK],
  ["cloth of the wall's colour", () => WALL],
  [
    "a thin fold of the wall's colour in pale cloth",
    ({ x }) => (Math.abs(Math.abs(x) - 0.25) < 0.012 ? WALL : [240, 240, 240]),
  ],
  [
    "a small print of the wall's colour",
    ({ x, y }) =>
      Math.hypot(Math.abs(x) - 0.24, y - 0.65) < 0.025 ? WALL : DARK,
  ],
])('no gap is cut into %s', (_, clothAt) => {
  const { mask } = drawBody({ arms: 0, gapHaze: 1 });
  const { data } = opened({ arms: 0 }, clothAt).mask;
  expect(data.filter((level, at) => mask.data[at]! - level > 127)).toHaveLength(
    0,
  );
});
