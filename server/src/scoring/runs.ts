import {
  invert,
  plus,
  times,
  transform,
  type Point,
  type Similarity,
} from './geometry';
import { bodyAt, inFrame, type Silhouette } from './silhouette';
import { moveSkeleton, type Skeleton } from './skeleton';
import { spread } from './statistics';

/** A silhouette as seen from Day 1's body space. */
export interface View {
  skeleton: Skeleton;
  bodyAt(at: Point): number;
  shows(at: Point): boolean;
}

/** A stretch of body along a line, as distances from the line's origin. */
export interface Run {
  start: number;
  end: number;
  /** False for an edge that is cut off by the photo's border or lost in haze. */
  startIsSure: boolean;
  endIsSure: boolean;
}

const STEP = 0.005;
/** Above one half, because the mask only dips at a thin gap beside an arm. */
const EDGE_LEVEL = 0.75;
const BACKGROUND_LEVEL = 0.3;
const HAZE_PROBES = spread(0.005, 0.05, 10);

export function viewOf(silhouette: Silhouette, toOwn: Similarity): View {
  return {
    skeleton: moveSkeleton(silhouette.skeleton, invert(toOwn)),
    bodyAt: at => bodyAt(silhouette.mask, transform(toOwn, at)),
    shows: at => inFrame(silhouette.frame, transform(toOwn, at)),
  };
}

/** The runs within `reach` of `origin` on either side, found between pixels. */
export function runsAlong(
  view: View,
  origin: Point,
  direction: Point,
  reach: number,
): Run[] {
  const pointAt = (offset: number): Point =>
    plus(origin, times(direction, offset));
  const isBackground = (offset: number): boolean =>
    view.bodyAt(pointAt(offset)) < BACKGROUND_LEVEL;
  const isSureEdge = (edge: number, outward: number): boolean =>
    Math.abs(edge) < reach - STEP &&
    view.shows(pointAt(edge)) &&
    HAZE_PROBES.some(probe => isBackground(edge + outward * probe));

  const runs: Run[] = [];
  const steps = Math.round(reach / STEP);
  let start = -reach;
  let previous = -EDGE_LEVEL;
  for (let step = -steps; step <= steps + 1; step++) {
    const level =
      (step > steps ? 0 : view.bodyAt(pointAt(step * STEP))) - EDGE_LEVEL;
    const crossing = (step - level / (level - previous)) * STEP;
    if (level > 0 && previous <= 0) start = crossing;
    if (level <= 0 && previous > 0) {
      runs.push({
        start,
        end: crossing,
        startIsSure: isSureEdge(start, -1),
        endIsSure: isSureEdge(crossing, 1),
      });
    }
    previous = level;
  }
  return runs;
}
