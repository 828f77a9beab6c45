import { align } from '../../src/scoring/alignment';
import { distance, scaleOf, transform } from '../../src/scoring/geometry';
import { mirrorSilhouette } from '../../src/scoring/silhouette';
import { drawBody, placed } from './drawnBody';

const dayOne = drawBody();

test.each([
  ['a shift', placed(1, 0, 0.04, -0.03)],
  ['a turn', placed(1, 3)],
  ['a scale', placed(1.06)],
  ['all three', placed(0.95, -2, -0.03, 0.04)],
])('undoes %s that the joints got wrong', (_, placement) => {
  const moved = { ...drawBody({ placement }), skeleton: dayOne.skeleton };
  const { toCompared, error } = align(dayOne, moved);
  for (const corner of [
    { x: -0.4, y: 0 },
    { x: 0.3, y: 1.5 },
  ]) {
    expect(
      distance(transform(toCompared, corner), transform(placement, corner)),
    ).toBeLessThan(0.005);
  }
  expect(error).toBeLessThan(0.002);
});

test('takes a narrower trunk for neither a smaller scale nor an error', () => {
  const slimmer = drawBody({ widths: { chest: 0.9, waist: 0.85, hips: 0.9 } });
  const { toCompared, error } = align(dayOne, slimmer);
  expect(scaleOf(toCompared)).toBeCloseTo(1, 2);
  expect(error).toBeLessThan(0.002);
});

test('takes the scale from the markings when the outline cannot give it', () => {
  const torsoOnly = { arms: 0, frame: { top: 0, bottom: 1.15 } };
  const stripes = [0.1, 0.35, 0.5, 0.85, 1];
  const before = drawBody({ ...torsoOnly, stripes });
  // The shape of a body 8% farther away, with its stripes where they were.
  const after = drawBody({ ...torsoOnly, placement: placed(0.92) });
  const slimmer = {
    ...after,
    skeleton: before.skeleton,
    markings: before.markings,
  };
  const farther = {
    ...slimmer,
    markings: drawBody({ stripes, placement: placed(0.92) }).markings,
  };
  expect(scaleOf(align(before, farther).toCompared)).toBeCloseTo(0.92, 1);
  expect(scaleOf(align(before, slimmer).toCompared)).toBeGreaterThan(0.97);
});

test('flips a mirrored photo back, and leaves an even one as it is', () => {
  const uneven = drawBody({ arms: { left: 20, right: 45 } });
  const { compared, strayShare } = align(uneven, mirrorSilhouette(uneven));
  expect(compared.skeleton.wrist.left.x).toBeCloseTo(
    uneven.skeleton.wrist.left.x,
  );
  expect(strayShare).toBe(0);
  expect(align(dayOne, dayOne).compared).toBe(dayOne);
});

test('counts the outline that has no counterpart', () => {
  expect(align(dayOne, drawBody({ arms: 80 })).strayShare).toBeGreaterThan(0.2);
});
