import { showsFace } from '../../../src/services/photos/browserFaces/detections';
import { viewsOf } from '../../../src/services/photos/browserFaces/views';

const wholePhoto = viewsOf({ width: 1080, height: 1440 })[0]!;

/** The network's outputs for one detection in a row of its grid. */
function outputsFor(score: number, row: number, side = 30): Float32Array[] {
  const anchor = row * 48 + 24;
  const logits = new Float32Array(48 * 48).fill(-20);
  const boxes = new Float32Array(48 * 48 * 16);
  logits[anchor] = Math.log(score / (1 - score));
  boxes.set([0, 0, side, side], anchor * 16);
  return [boxes, logits];
}

test.each([
  [0.9, 20, true],
  [0.55, 20, false],
  [0.55, 0, true],
  [0.3, 0, false],
])('a score of %d in row %i counts as a face: %s', (score, row, expected) => {
  expect(showsFace(outputsFor(score, row), wholePhoto)).toBe(expected);
});

test('a shirt’s print that only the far view takes for a face is too small to count', () => {
  const farView = viewsOf({ width: 1080, height: 1440 }).find(
    ({ side }) => side > 1440,
  )!;
  expect(showsFace(outputsFor(0.8, 24, 20), farView)).toBe(false);
  expect(showsFace(outputsFor(0.8, 24, 60), farView)).toBe(true);
});

test('outputs that are absent or not numbers never read as "no face"', () => {
  expect(() => showsFace([], wholePhoto)).toThrow();
  expect(() => showsFace(outputsFor(NaN, 20), wholePhoto)).toThrow();
});
