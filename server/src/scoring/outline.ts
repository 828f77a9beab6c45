import { directionTo, scaleOf, transform, type Point } from './geometry';
import { sample } from './raster';
import {
  inFrame,
  MASK_SIZE,
  MASK_TO_BODY,
  maskPointAt,
  type Silhouette,
} from './silhouette';

export interface OutlinePoint extends Point {
  /** The unit vector that points out of the body. */
  normal: Point;
}

const HALF = 127.5;
const UNDECIDED = 90;
// So that an outline mostly out of the photo is not taken for a blurred one.
const FEWEST_POINTS = 150;
// Above this are the neck, a collar and hair.
const TOP = -0.14;

const counts = ({ frame }: Silhouette, at: Point): boolean =>
  at.y >= TOP && inFrame(frame, at);

/** Where the mask crosses one half between two pixels, inside the photo. */
export function traceOutline(silhouette: Silhouette): OutlinePoint[] {
  const { mask } = silhouette;
  const points: OutlinePoint[] = [];
  const add = (x: number, y: number): void => {
    const at = transform(MASK_TO_BODY, { x, y });
    if (!counts(silhouette, at)) return;
    const level = (dx: number, dy: number): number =>
      sample(mask, { x: x + dx, y: y + dy });
    const normal = directionTo(
      { x: level(1, 0), y: level(0, 1) },
      { x: level(-1, 0), y: level(0, -1) },
    );
    points.push({ x: at.x, y: at.y, normal });
  };
  for (let row = 0; row < MASK_SIZE - 1; row++) {
    for (let column = 0; column < MASK_SIZE - 1; column++) {
      const index = row * MASK_SIZE + column;
      const here = mask.data[index]! - HALF;
      const right = mask.data[index + 1]! - HALF;
      const below = mask.data[index + MASK_SIZE]! - HALF;
      const [x, y] = [column + 0.5, row + 0.5];
      if (here * right < 0) add(x + here / (here - right), y);
      if (here * below < 0) add(x, y + here / (here - below));
    }
  }
  return points;
}

/** How wide the mask's undecided fringe is, in torso lengths. */
export function outlineBlur(silhouette: Silhouette): number {
  const undecided = silhouette.mask.data.filter((level, index) => {
    if (Math.abs(level - HALF) > UNDECIDED) return false;
    return counts(silhouette, maskPointAt(index));
  });
  return (
    (scaleOf(MASK_TO_BODY) * undecided.length) /
    Math.max(traceOutline(silhouette).length, FEWEST_POINTS)
  );
}
