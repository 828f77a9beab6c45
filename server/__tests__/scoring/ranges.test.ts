import * as fc from 'fast-check';
import { scoreFiguresSchema } from '../../../contract/scores';
import { BODY_AREAS } from '../../../contract/scoreTerms';
import { scoreRanges, toPoints } from '../../src/scoring/ranges';

const waistOnly = (change: number) =>
  scoreRanges(area => ({
    change: area === 'waist' ? change : 0,
    noise: 0.05,
    isTrusted: true,
  }))!;

test('the map rises from 0 and stays within 100', () => {
  const points = [0, 0.05, 0.1, 0.2, 0.5, 9].map(toPoints).map(Math.round);
  expect(points).toEqual([0, 22, 39, 63, 92, 100]);
});

test('a change within the noise starts at 0 and has no direction', () => {
  const { low, areas } = waistOnly(-0.049);
  expect(low).toBe(0);
  expect(areas).toContainEqual({
    area: 'waist',
    low: 0,
    high: 40,
    change: 'unclear',
  });
});

test('narrower and wider score the same', () => {
  const [narrower, wider] = [waistOnly(-0.1), waistOnly(0.1)];
  const range = { area: 'waist', low: 23, high: 53 };
  expect(narrower.areas).toContainEqual({ ...range, change: 'narrower' });
  expect(wider.areas).toContainEqual({ ...range, change: 'wider' });
  expect([narrower.low, narrower.high]).toEqual([wider.low, wider.high]);
});

test('an unmeasured area spans the scale and stays out of the total', () => {
  const estimate = { change: 0.1, noise: 0.05, isTrusted: true };
  const { low, high, areas } = scoreRanges(area =>
    area === 'legs' ? undefined : estimate,
  )!;
  expect(areas).toContainEqual({
    area: 'legs',
    low: 0,
    high: 100,
    change: 'unmeasured',
  });
  expect([low, high]).toEqual([23, 53]);
});

test('with nothing measured there is no score', () => {
  expect(scoreRanges(() => undefined)).toBeUndefined();
});

test('any estimates give a valid score, above 0 just when an area changed', () => {
  const share = (min: number, max: number) =>
    fc.integer({ min, max }).map(value => value / 1000);
  const estimate = fc.record({
    change: share(-300, 900),
    noise: share(50, 900),
    isTrusted: fc.boolean(),
  });
  const six = fc.array(fc.option(estimate, { nil: undefined }), {
    minLength: 6,
    maxLength: 6,
  });
  fc.assert(
    fc.property(six, estimates => {
      fc.pre(estimates.some(Boolean));
      const ranges = scoreRanges(area => estimates[BODY_AREAS.indexOf(area)])!;
      scoreFiguresSchema.parse({ ...ranges, confidence: 'high' });
      expect(ranges.low > 0).toBe(
        ranges.areas.some(
          ({ change }) => change === 'narrower' || change === 'wider',
        ),
      );
    }),
    { seed: 75, numRuns: 1000 },
  );
});
