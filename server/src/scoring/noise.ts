import type { BodyArea } from '../../../contract/scoreTerms';

const FLOOR: Record<BodyArea, number> = {
  shoulders: 0.05,
  arms: 0.13,
  chest: 0.05,
  waist: 0.05,
  hips: 0.05,
  legs: 0.05,
};

/** The change of width that an unchanged body could show in this pair. */
export function noiseOf(
  area: BodyArea,
  alignmentError: number,
  doubt: number,
): number {
  return (
    Math.hypot(FLOOR[area], 8 * alignmentError) *
    (1 + Math.min(Math.max(doubt, 0), 2) ** 2 / 2)
  );
}
