import { BODY_AREAS } from '../../../contract/scoreTerms';
import { mean, sum } from './statistics';
import { AREA_ROWS, type WidthChanges } from './widths';

const FEWEST_AREAS = 4;
/** The share of the changes that a line explains: for none, and for all, of it. */
const [CROOKED, STRAIGHT] = [0.94, 0.98];

/**
 * A tilted phone widens one end of the body and narrows the other in a straight
 * line, which a real change rarely does. This is the slope of that line for
 * each torso length, fading to 0 as the changes stray from it.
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
  const straightness = (explained - CROOKED) / (STRAIGHT - CROOKED);
  return straightness > 0 ? Math.abs(slope) * Math.min(straightness, 1) : 0;
}
