import {
  decodeAnalysis,
  encodeAnalysis,
} from '../../src/scoring/analysisFormat';
import { drawBody } from './drawnBody';

const body = drawBody({ arms: { left: 20, right: 40 }, stripes: [0.5] });

test('an analysis keeps the whole silhouette in a few kilobytes', () => {
  const analysis = encodeAnalysis(body);
  const { mask, ...rest } = decodeAnalysis(analysis);
  expect({ ...rest, mask: body.mask }).toEqual(body);
  expect(
    Buffer.compare(Uint8Array.from(mask.data), Uint8Array.from(body.mask.data)),
  ).toBe(0);
  expect(analysis.length).toBeLessThan(8000);
});

test('an analysis that release 1.0.0 stored is refused', () => {
  const analysis = encodeAnalysis(body).fill(1, 0, 1);
  expect(() => decodeAnalysis(analysis)).toThrow('version 1,');
});
