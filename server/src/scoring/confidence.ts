import type {
  Confidence,
  ConfidenceReason,
} from '../../../contract/scoreTerms';
import type { Alignment } from './alignment';
import { directionTo, distance } from './geometry';
import { lightDifference } from './light';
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

export interface Verdict {
  confidence: Confidence;
  reason: ConfidenceReason;
  /** The worst sign: up to 0 is high confidence, and from 1 it is low. */
  doubt: number;
}

interface Sign {
  reason: ConfidenceReason;
  value: number;
  /** The values at which confidence falls to medium and to low. */
  limits: readonly [number, number];
}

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

export function signsOf(
  baseline: Silhouette,
  alignment: Alignment,
  widths: WidthChanges,
): Sign[] {
  const { compared } = alignment;
  const [before, after] = [baseline.skeleton, compared.skeleton];
  const trunk = [widths.shoulders, widths.chest, widths.waist, widths.hips];
  return [
    {
      reason: 'pose_differs',
      value: swing(before, after, UPPER_ARM),
      limits: [8, 16],
    },
    {
      reason: 'pose_differs',
      value: swing(before, after, FOREARM),
      limits: [15, 35],
    },
    {
      reason: 'pose_differs',
      value: swing(before, after, THIGH),
      limits: [5, 10],
    },
    // A body turned away from the camera brings its shoulders together.
    {
      reason: 'pose_differs',
      value: factorBetween(
        spanOf(before, 'shoulder'),
        spanOf(after, 'shoulder'),
      ),
      limits: [1.15, 1.3],
    },
    {
      reason: 'pose_differs',
      value: alignment.strayShare,
      limits: [0.12, 0.25],
    },
    { reason: 'pose_differs', value: alignment.error, limits: [0.005, 0.015] },
    {
      reason: 'light_differs',
      value: Math.exp(lightDifference(baseline.light, compared.light)),
      limits: [1.25, 1.7],
    },
    {
      reason: 'framing_differs',
      value: factorBetween(fieldOfView(baseline), fieldOfView(compared)),
      limits: [1.3, 2.2],
    },
    {
      reason: 'framing_differs',
      value: trunk.filter(width => !width).length,
      limits: [0, 3],
    },
    {
      reason: 'body_unclear',
      value: Math.min(...torsoScores(before), ...torsoScores(after)),
      limits: [0.55, 0.3],
    },
  ];
}

/** The worst sign decides, and names the reason. */
export function judge(
  baseline: Silhouette,
  alignment: Alignment,
  widths: WidthChanges,
): Verdict {
  const { reason, doubt } = signsOf(baseline, alignment, widths)
    .map(({ reason, value, limits: [medium, low] }) => ({
      reason,
      doubt: (value - medium) / (low - medium),
    }))
    .reduce((worst, sign) => (sign.doubt > worst.doubt ? sign : worst));
  if (doubt <= 0) return { confidence: 'high', reason: 'well_matched', doubt };
  return { confidence: doubt < 1 ? 'medium' : 'low', reason, doubt };
}
