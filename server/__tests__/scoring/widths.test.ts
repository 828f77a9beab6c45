import { BODY_AREAS } from '../../../contract/scoreTerms';
import { measureWidths, type WidthChanges } from '../../src/scoring/widths';
import { drawBody, placed, type Drawing } from './drawnBody';

function measure(before: Drawing, after: Drawing): WidthChanges {
  return measureWidths(drawBody(before), {
    compared: drawBody(after),
    toCompared: after.placement ?? placed(1),
  });
}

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

test('an arm that touches the waist in one photo only stays within the noise', () => {
  expect(
    Math.abs(measure({ arms: 8 }, { arms: 3 }).waist!.change),
  ).toBeLessThan(0.05);
});

describe('with a hazy gap beside the arms', () => {
  const hazy = { arms: 12, gapHaze: 0.5 };

  test('the waist is measured together with them', () => {
    const narrower = { arms: 8.5, gapHaze: 0.5, widths: { waist: 0.85 } };
    expect(measure(hazy, narrower).waist?.change).toBeCloseTo(-0.1, 1);
  });

  test('a mask that fills the gap shows no change', () => {
    const filled = { ...hazy, gapHaze: 1 };
    expect(measure(hazy, filled).waist?.change).toBeCloseTo(0, 2);
  });

  test('a gap of another size leaves the waist unmeasured', () => {
    expect(measure(hazy, { arms: 18 }).waist).toBeUndefined();
  });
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

test('a waist is not measured when the arm that must count with it is cut off', () => {
  const cutOff = { arms: 8, frame: { side: 0.45 } };
  expect(measure({ arms: 2 }, cutOff).waist).toBeUndefined();
});
