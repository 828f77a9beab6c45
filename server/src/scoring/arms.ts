import {
  between,
  directionTo,
  distance,
  plus,
  times,
  type Point,
} from './geometry';
import { FOREARM, seesBone, type Side, type Skeleton } from './skeleton';
import { clamp } from './statistics';

/** A straight piece of an arm, and how far its flesh or sleeve can reach from it. */
interface Limb {
  from: Point;
  to: Point;
  radius: number;
}

const HAND_LENGTH = 0.28;
const FOREARM_AND_HAND_LENGTH = 0.75;

/** From shoulder to fingertips. A forearm that is not seen may also hang straight on. */
export function limbsOf(skeleton: Skeleton, side: Side): Limb[] {
  const shoulder = skeleton.shoulder[side];
  const elbow = skeleton.elbow[side];
  const wrist = skeleton.wrist[side];
  const beyond = (from: Point, to: Point, length: number): Point =>
    plus(to, times(directionTo(from, to), length));
  const limbs = [
    { from: shoulder, to: elbow, radius: 0.16 },
    { from: elbow, to: wrist, radius: 0.14 },
    { from: wrist, to: beyond(elbow, wrist, HAND_LENGTH), radius: 0.1 },
  ];
  if (seesBone(skeleton, FOREARM, side)) return limbs;
  const fingertips = beyond(shoulder, elbow, FOREARM_AND_HAND_LENGTH);
  return [...limbs, { from: elbow, to: fingertips, radius: 0.14 }];
}

/** How far from the spine the outermost limb crosses the row at `y`, if one does. */
export function armAcross(limbs: Limb[], y: number): number | undefined {
  const crossings = limbs
    .filter(({ from, to }) => from.y <= y !== to.y <= y)
    .map(({ from, to }) => between(from, to, (y - from.y) / (to.y - from.y)));
  return crossings.length > 0
    ? Math.max(...crossings.map(({ x }) => Math.abs(x)))
    : undefined;
}

export const armReaches = (limbs: Limb[], at: Point): boolean =>
  limbs.some(({ from, to, radius }) => {
    const along = directionTo(from, to);
    const share =
      ((at.x - from.x) * along.x + (at.y - from.y) * along.y) /
      (distance(from, to) || 1);
    const nearest = between(from, to, clamp(share, 0, 1));
    return distance(at, nearest) < radius;
  });
