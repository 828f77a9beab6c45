import type {
  Confidence,
  ConfidenceReason,
} from '../../../contract/scoreTerms';
import type { Alignment } from './alignment';
import { directionTo, distance } from './geometry';
import { lightDifference } from './light';
import { outlineBlur } from './outline';
import type { Silhouette } from './silhouette';
import {
  FOREARM,
  seesBone,
  SIDES,
  spanOf,
  THIGH,
  torsoScores,
  UPPER_ARM,
  type Bone,
  type Skeleton,
} from './skeleton';
import type { WidthChanges } from './widths';

interface Sign {
  reason: ConfidenceReason;
  /** Above 0 confidence is medium at best, and from 1 it is low. */
  doubt: number;
}

export interface Verdict extends Sign {
  confidence: Confidence;
}

const sign = (
  reason: ConfidenceReason,
  value: number,
  mediumFrom: number,
  lowFrom: number,
): Sign => ({
  reason,
  doubt: (value - mediumFrom) / (lowFrom - mediumFrom),
});

/** In degrees, the larger of the two sides. */
function swing(before: Skeleton, after: Skeleton, bone: Bone): number {
  const angles = SIDES.filter(
    side => seesBone(before, bone, side) && seesBone(after, bone, side),
  ).map(side => {
    const [was, is] = [before, after].map(skeleton =>
      directionTo(skeleton[bone[0]][side], skeleton[bone[1]][side]),
    );
    return (
      (2 * Math.asin(Math.min(distance(was!, is!) / 2, 1)) * 180) / Math.PI
    );
  });
  return Math.max(0, ...angles);
}

const factorBetween = (one: number, other: number): number =>
  Math.max(one / other, other / one);

/** The photo's diagonal in torso lengths, which grows with the distance. */
const fieldOfView = ({ frame }: Silhouette): number =>
  distance(frame[0]!, frame[2]!);

/** Causes come before their effects: bad light also bends the joints. */
function signsOf(
  baseline: Silhouette,
  alignment: Alignment,
  widths: WidthChanges,
): Sign[] {
  const { compared, tilt, strayShare, error } = alignment;
  const [before, after] = [baseline.skeleton, compared.skeleton];
  const light = Math.exp(lightDifference(baseline.light, compared.light));
  const distanceFactor = factorBetween(
    fieldOfView(baseline),
    fieldOfView(compared),
  );
  const { shoulders, chest, waist, hips } = widths;
  const trunkAreasMissing = [shoulders, chest, waist, hips].filter(
    width => !width,
  ).length;
  const jointScore = Math.min(...torsoScores(before), ...torsoScores(after));
  const blur = Math.max(outlineBlur(baseline), outlineBlur(compared));
  // A body turned away from the camera brings its shoulders together.
  const turn = factorBetween(
    spanOf(before, 'shoulder'),
    spanOf(after, 'shoulder'),
  );
  return [
    sign('light_differs', light, 1.25, 1.65),
    sign('pose_differs', swing(before, after, UPPER_ARM), 9, 19),
    sign('pose_differs', swing(before, after, FOREARM), 15, 35),
    sign('pose_differs', swing(before, after, THIGH), 5, 10),
    sign('framing_differs', distanceFactor, 1.3, 2.2),
    sign('body_unclear', blur, 0.035, 0.07),
    sign('framing_differs', trunkAreasMissing, 0, 3),
    sign('pose_differs', strayShare, 0.06, 0.18),
    sign('framing_differs', Math.abs(tilt), 3, 18),
    sign('body_unclear', jointScore, 0.55, 0.3),
    sign('pose_differs', turn, 1.15, 1.35),
    sign('pose_differs', error, 0.006, 0.015),
  ];
}

/** The worst sign decides, so one good sign never hides a bad one. */
export function judge(
  baseline: Silhouette,
  alignment: Alignment,
  widths: WidthChanges,
): Verdict {
  const signs = signsOf(baseline, alignment, widths);
  const { reason, doubt } = signs.reduce((worst, next) =>
    next.doubt > worst.doubt ? next : worst,
  );
  const cause = signs.find(each => each.doubt >= 1);
  if (cause) return { confidence: 'low', reason: cause.reason, doubt };
  if (doubt > 0) return { confidence: 'medium', reason, doubt };
  return { confidence: 'high', reason: 'well_matched', doubt: 0 };
}
