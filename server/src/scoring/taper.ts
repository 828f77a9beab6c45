import { BODY_AREAS } from '../../../contract/scoreTerms';
import { mean, sum } from './statistics';
import { AREA_ROWS, type WidthChanges } from './widths';

const FEWEST_AREAS = 4;
const LEAST_EXPLAINED = 0.88;

/**
 * A tilted phone widens one end of the body and narrows the other in a straight
 * line, which a real change rarely does. This is the slope of that line for
 * each torso length, or 0 when the changes do not lie on one.
 */
export function steadyTaper(widths: WidthChanges): number {
  const points = BODY_AREAS.flatMap(area => {
    const width = widths[area];
    if (area === 'arms' || !width) return [];
    return { height: mean(AREA_ROWS[area]), change: width.change };
  });
  if (points.length < FEWEST_AREAS) return 0;

  const centred = (values: number[]): number[] =>
    values.map(value => value - mean(values));
  const dot = (one: number[], other: number[]): number =>
    sum(one.map((value, index) => value * other[index]!));
  const heights = centred(points.map(point => point.height));
  const changes = centred(points.map(point => point.change));
  const slope = dot(heights, changes) / dot(heights, heights);
  const explained = (slope * dot(heights, changes)) / dot(changes, changes);
  return explained >= LEAST_EXPLAINED ? Math.abs(slope) : 0;
}
