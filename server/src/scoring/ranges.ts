import type { AreaScore, ScoreFigures } from '../../../contract/scores';
import { BODY_AREAS, type BodyArea } from '../../../contract/scoreTerms';
import { mean } from './statistics';

/** A change of width as a share of Day 1's, and how far off it may be. */
export interface Estimate {
  change: number;
  noise: number;
  /** False where something other than the body could explain a change of any size. */
  isTrusted: boolean;
}

interface Range {
  low: number;
  high: number;
}

const UNKNOWN: Range = { low: 0, high: 100 };
/** The change of width that scores 63 points. */
const SCALE = 0.2;

export const toPoints = (change: number): number =>
  100 * (1 - Math.exp(-change / SCALE));

const sizeOf = ({ change, noise, isTrusted }: Estimate): Range => ({
  low: isTrusted ? Math.max(Math.abs(change) - noise, 0) : 0,
  high: Math.abs(change) + noise,
});

/** Rounds up, so that a range starts at 0 only when nothing was found. */
const inPoints = ({ low, high }: Range): Range => ({
  low: Math.ceil(toPoints(low)),
  high: Math.ceil(toPoints(high)),
});

const rootMeanSquare = (values: number[]): number =>
  Math.sqrt(mean(values.map(value => value ** 2)));

function areaScore(area: BodyArea, estimate: Estimate | undefined): AreaScore {
  if (!estimate) return { area, ...UNKNOWN, change: 'unmeasured' };
  const range = inPoints(sizeOf(estimate));
  const direction = estimate.change < 0 ? 'narrower' : 'wider';
  return { area, ...range, change: range.low > 0 ? direction : 'unclear' };
}

/** Undefined when no area was measured. */
export function scoreRanges(
  estimateFor: (area: BodyArea) => Estimate | undefined,
): Pick<ScoreFigures, 'low' | 'high' | 'areas'> | undefined {
  const sizes = BODY_AREAS.flatMap(area => estimateFor(area) ?? []).map(sizeOf);
  if (sizes.length === 0) return undefined;
  return {
    ...inPoints({
      low: rootMeanSquare(sizes.map(size => size.low)),
      high: rootMeanSquare(sizes.map(size => size.high)),
    }),
    areas: BODY_AREAS.map(area => areaScore(area, estimateFor(area))),
  };
}
