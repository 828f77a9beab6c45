import type {
  BodyArea,
  Confidence,
  ConfidenceReason,
} from '../../../contract/scoreTerms';
import type { Alignment } from './alignment';
import type { Garment } from './clothes';
import { distance } from './geometry';
import { lightDifference } from './light';
import { outlineBlur } from './outline';
import type { Silhouette } from './silhouette';
import {
  FOREARM,
  shortening,
  spanOf,
  swing,
  THIGH,
  torsoScores,
  UPPER_ARM,
} from './skeleton';
import { factorBetween } from './statistics';
import type { Widths } from './widths';

interface Sign {
  reason: ConfidenceReason;
  /** Above 0 confidence is medium at best, and from 1 it is low. */
  doubt: number;
}

export interface Verdict extends Sign {
  confidence: Confidence;
}

const TRUNK: BodyArea[] = ['shoulders', 'chest', 'waist', 'hips'];

const sign = (
  reason: ConfidenceReason,
  value: number,
  mediumFrom: number,
  lowFrom: number,
): Sign => ({
  reason,
  doubt: (value - mediumFrom) / (lowFrom - mediumFrom),
});

/** The photo's diagonal in torso lengths, which grows with the distance. */
const fieldOfView = ({ frame }: Silhouette): number =>
  distance(frame[0]!, frame[2]!);

/** Causes come before their effects: bad light also bends the joints. */
function signsOf(
  baseline: Silhouette,
  alignment: Alignment,
  widths: Widths,
  otherClothes: Garment[],
): Sign[] {
  const { compared, tilt, strayShare, error } = alignment;
  const [before, after] = [baseline.skeleton, compared.skeleton];
  const light = Math.exp(lightDifference(baseline.light, compared.light));
  const distanceFactor = factorBetween(
    fieldOfView(baseline),
    fieldOfView(compared),
  );
  const trunkAreasMissing = TRUNK.filter(
    area => !widths.changes[area] && !widths.behindArms.includes(area),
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
    sign('pose_differs', shortening(before, after, FOREARM), 1.3, 1.7),
    sign('pose_differs', swing(before, after, THIGH), 5, 10),
    sign('clothes_differ', Number(otherClothes.includes('top')), 0, 1),
    sign('framing_differs', distanceFactor, 1.3, 2.2),
    sign('body_unclear', blur, 0.035, 0.06),
    sign('framing_differs', trunkAreasMissing, 0, 3),
    sign('pose_differs', strayShare, 0.06, 0.18),
    sign('framing_differs', Math.abs(tilt), 3, 18),
    sign('body_unclear', jointScore, 0.55, 0.3),
    sign('pose_differs', turn, 1.15, 1.35),
    sign('pose_differs', error, 0.006, 0.015),
  ];
}

/**
 * The worst sign decides, so one good sign never hides a bad one. Another top
 * leaves nothing to compare. Other trousers or an arm in the way spoil only
 * their own areas, but are what the user should mend first.
 */
export function judge(
  baseline: Silhouette,
  alignment: Alignment,
  widths: Widths,
  otherClothes: Garment[],
): Verdict {
  const signs = signsOf(baseline, alignment, widths, otherClothes);
  const { reason, doubt } = signs.reduce(
    (worst, next) => (next.doubt > worst.doubt ? next : worst),
    { reason: 'well_matched', doubt: 0 },
  );
  const cause = signs.find(each => each.doubt >= 1);
  if (cause) return { confidence: 'low', reason: cause.reason, doubt };
  const medium = { confidence: 'medium', doubt } as const;
  if (otherClothes.length > 0) return { ...medium, reason: 'clothes_differ' };
  if (widths.behindArms.length > 0) {
    return { ...medium, reason: 'arms_hide_body' };
  }
  return { confidence: doubt > 0 ? 'medium' : 'high', reason, doubt };
}
