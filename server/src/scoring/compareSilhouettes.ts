import type { ScoreFigures } from '../../../contract/scores';
import { align } from './alignment';
import { judge } from './confidence';
import { noiseOf } from './noise';
import { scoreRanges } from './ranges';
import type { Silhouette } from './silhouette';
import { measureWidths, type WidthChanges } from './widths';

export interface Comparison {
  figures: ScoreFigures;
  /** The measurements behind the figures, before noise is allowed for. */
  widths: WidthChanges;
}

export function compareSilhouettes(
  baseline: Silhouette,
  compared: Silhouette,
): Comparison {
  const alignment = align(baseline, compared);
  const widths = measureWidths(baseline, alignment);
  const untiltedWidths =
    alignment.tilt === 0 ? widths : measureWidths(baseline, alignment.untilted);
  const { confidence, reason, doubt } = judge(baseline, alignment, widths);
  const ranges = scoreRanges(area => {
    const width = widths[area];
    if (!width) return undefined;
    const evidence = {
      scatter: width.scatter,
      alignmentError: alignment.error,
      tiltEffect: width.change - (untiltedWidths[area] ?? width).change,
      doubt,
    };
    return { change: width.change, noise: noiseOf(area, evidence) };
  });
  return { figures: { ...ranges, confidence, reason }, widths };
}
