import {
  between,
  distance,
  invert,
  minus,
  plus,
  times,
  transform,
  type Point,
} from './geometry';
import { MARKING_ROWS, markingAt } from './markings';
import { bodyAt, maskPointAt, type Silhouette } from './silhouette';
import { bodySpaceOf, moveSkeleton, warpSkeleton } from './skeleton';

/** A phone's usual 26 mm lens, in heights of an upright photo. */
const FOCAL_LENGTH = 0.75;

/** The silhouette as a tilted phone would have seen it. A positive angle enlarges the legs. */
export function tiltSilhouette(
  silhouette: Silhouette,
  degrees: number,
): Silhouette {
  const { mask, skeleton, frame, markings } = silhouette;
  const lean =
    Math.tan((degrees * Math.PI) / 180) /
    (FOCAL_LENGTH * distance(frame[0]!, frame[3]!));
  const middle = between(frame[0]!, frame[2]!);
  const project = (point: Point, by: number): Point =>
    plus(
      middle,
      times(minus(point, middle), 1 / (1 - by * (point.y - middle.y))),
    );

  const tilted = warpSkeleton(skeleton, joint => project(joint, lean));
  const fromBody = bodySpaceOf(tilted);
  const toBody = invert(fromBody);
  const sourceOf = (point: Point): Point =>
    project(transform(fromBody, point), -lean);
  return {
    ...silhouette,
    skeleton: moveSkeleton(tilted, toBody),
    frame: frame.map(corner => transform(toBody, project(corner, lean))),
    mask: {
      ...mask,
      data: mask.data.map((_, index) =>
        Math.round(255 * bodyAt(mask, sourceOf(maskPointAt(index)))),
      ),
    },
    markings: MARKING_ROWS.map(y =>
      markingAt(markings, sourceOf({ x: 0, y }).y),
    ),
  };
}
