import type { ScoreFigures } from '../../../contract/scores';
import { align } from './alignment';
import { judge } from './confidence';
import { noiseOf } from './noise';
import { scoreRanges } from './ranges';
import type { Silhouette } from './silhouette';
import { measureWidths } from './widths';

export function compareSilhouettes(
  baseline: Silhouette,
  compared: Silhouette,
): ScoreFigures {
  const alignment = align(baseline, compared);
  const widths = measureWidths(baseline, alignment);
  const { confidence, reason, doubt } = judge(baseline, alignment, widths);
  const ranges = scoreRanges(area => {
    const width = widths[area];
    return (
      width && {
        change: width.change,
        noise: noiseOf(area, alignment.error, doubt),
      }
    );
  });
  return { ...ranges, confidence, reason };
}
