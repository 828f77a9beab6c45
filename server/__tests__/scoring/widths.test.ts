import { BODY_AREAS } from '../../../contract/scoreTerms';
import { measureWidths, type Widths } from '../../src/scoring/widths';
import { drawBody, placed, type Drawing } from './drawnBody';

const widthsOf = (before: Drawing, after: Drawing): Widths =>
  measureWidths(drawBody(before), {
    compared: drawBody(after),
    toCompared: after.placement ?? placed(1),
  });

const measure = (before: Drawing, after: Drawing): Widths['changes'] =>
  widthsOf(before, after).changes;

describe.each([0.88, 1.12])('at %d times the width', factor => {
  test.each(BODY_AREAS)(
    'reads the change of the %s, and of nothing else',
    area => {
      const pose = { arms: 55 };
      const placement = placed(1.05, 2, 0.02, -0.01);
      const widths = measure(pose, {
        ...pose,
        placement,
        widths: { [area]: factor },
      });
      for (const each of BODY_AREAS) {
        // The shoulders' rows also cross the top of the arms.
        if (each === 'shoulders' && ['shoulders', 'arms'].includes(area))
          continue;
        const expected = each === area ? factor - 1 : 0;
        expect(Math.abs(widths[each]!.change - expected)).toBeLessThan(0.015);
      }
    },
  );
});

test('reads wider shoulders', () => {
  const { shoulders } = measure(
    { arms: 10 },
    { arms: 10, widths: { shoulders: 1.12 } },
  );
  expect(shoulders?.change).toBeCloseTo(0.12, 2);
});

test("an arm's angle changes neither its thickness nor the waist", () => {
  const { arms, waist } = measure({ arms: 25 }, { arms: 50 });
  expect(arms?.change).toBeCloseTo(0, 1);
  expect(waist?.change).toBeCloseTo(0, 2);
});

test.each<[string, Drawing, Drawing]>([
  ['both photos', { arms: 0 }, { arms: 2 }],
  ['Day 1', { arms: 0 }, { arms: 15 }],
  ['the later photo', { arms: 15 }, { arms: 0 }],
  ['one side', { arms: 15 }, { arms: { left: 15, right: 0 } }],
  ['a gap that the mask fills', { arms: 12 }, { arms: 12, gapHaze: 1 }],
  ['a hazy gap', { arms: 12, gapHaze: 0.5 }, { arms: 12, gapHaze: 0.5 }],
])('an arm against the waist leaves it unmeasured: %s', (_, before, after) => {
  const { changes, behindArms } = widthsOf(before, after);
  expect(changes.waist).toBeUndefined();
  expect(changes.shoulders).toBeDefined();
  expect(behindArms).toContain('waist');
});

test('a thin gap beside the arms is enough to measure the waist alone', () => {
  const { waist } = measure({ arms: 8 }, { arms: 11, widths: { waist: 0.9 } });
  expect(waist?.change).toBeCloseTo(-0.1, 2);
});

test('arms that lie against the trunk are not measured', () => {
  expect(measure({ arms: 0 }, { arms: 0 }).arms).toBeUndefined();
});

test.each<[string, Drawing, Drawing]>([
  ['Day 1', { frame: { bottom: 1.25 } }, {}],
  ['the later photo', {}, { frame: { bottom: 1.25 } }],
])('legs below the edge of %s are not measured', (_, before, after) => {
  const { legs, hips } = measure(before, after);
  expect(legs).toBeUndefined();
  expect(hips).toBeDefined();
});

test("shoulders cut by the photo's side are not measured", () => {
  const { shoulders, waist } = measure({}, { frame: { side: 0.38 } });
  expect(shoulders).toBeUndefined();
  expect(waist).toBeDefined();
});

test('the arms are not blamed for what is out of the photo', () => {
  const { changes, behindArms } = widthsOf({}, { frame: { bottom: 0.9 } });
  expect(changes.hips).toBeUndefined();
  expect(behindArms).toEqual([]);
});
