import type { ScoreFigures } from '../../../contract/scores';
import type { BodyArea } from '../../../contract/scoreTerms';
import { align } from './alignment';
import { changedGarments } from './clothes';
import { judge } from './confidence';
import { noiseOf } from './noise';
import { outlineBlur } from './outline';
import { scoreRanges } from './ranges';
import type { Silhouette } from './silhouette';
import { swing, UPPER_ARM } from './skeleton';
import { measureWidths, type Widths } from './widths';

export interface Comparison {
  /** Undefined when the photos share no area that can be measured. */
  figures: ScoreFigures | undefined;
  /** The measurements behind the figures, before noise is allowed for. */
  changes: Widths['changes'];
}

const UNDER_TROUSERS: BodyArea[] = ['hips', 'legs'];

/** How much of a change is missing from the reading that finds least of it. */
function disputedPart(change: number, readings: number[]): number {
  return Math.max(
    0,
    ...readings.map(other => Math.sign(change) * (change - other)),
  );
}

export function compareSilhouettes(
  baseline: Silhouette,
  compared: Silhouette,
): Comparison {
  const alignment = align(baseline, compared);
  const widths = measureWidths(baseline, alignment);
  const untilted =
    alignment.tilt === 0 ? widths : measureWidths(baseline, alignment.untilted);
  const rivals = alignment.rivals.map(rival => measureWidths(baseline, rival));
  const otherClothes = changedGarments(baseline, compared);
  const { confidence, reason, doubt } = judge(
    baseline,
    alignment,
    widths,
    otherClothes,
  );
  const armSwing = swing(
    baseline.skeleton,
    alignment.compared.skeleton,
    UPPER_ARM,
  );
  const blurDifference = outlineBlur(baseline) - outlineBlur(compared);
  const ranges = scoreRanges(area => {
    const width = widths.changes[area];
    if (!width) return undefined;
    const isInOtherClothes =
      otherClothes.includes('bottom') && UNDER_TROUSERS.includes(area);
    const noise = noiseOf(area, {
      scatter: width.scatter,
      alignmentError: alignment.error,
      tiltEffect: width.change - (untilted.changes[area] ?? width).change,
      disputed: disputedPart(
        width.change,
        rivals.flatMap(({ changes }) => changes[area]?.change ?? []),
      ),
      armSwing,
      blurDifference,
      waistIsHidden: widths.behindArms.includes('waist'),
      isInOtherClothes,
      doubt,
    });
    const isTrusted = confidence !== 'low' && !isInOtherClothes;
    return { change: width.change, noise, isTrusted };
  });
  return {
    figures: ranges && { ...ranges, confidence, reason },
    changes: widths.changes,
  };
}
