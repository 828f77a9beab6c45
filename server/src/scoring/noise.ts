import type { BodyArea } from '../../../contract/scoreTerms';

// Shares of width. An arm is so thin that a pixel or a sleeve's fold is a lot.
const FLOOR = 0.05;
const ARM_FLOOR = 0.13;

const PER_ALIGNMENT_ERROR = 6;
const PER_SCATTER = 0.5;
const MOST_DOUBT = 1.25;

interface Evidence {
  scatter: number;
  alignmentError: number;
  /** How much of the change came from allowing for a tilt, which is only a guess. */
  tiltEffect: number;
  doubt: number;
}

/** The change of width that an unchanged body could show in this pair. */
export function noiseOf(
  area: BodyArea,
  { scatter, alignmentError, tiltEffect, doubt }: Evidence,
): number {
  const noise = Math.hypot(
    area === 'arms' ? ARM_FLOOR : FLOOR,
    PER_ALIGNMENT_ERROR * alignmentError,
    PER_SCATTER * scatter,
    tiltEffect,
  );
  // Slight doubt costs little; at the edge of low confidence the noise is fourfold.
  return noise * (1 + 3 * Math.min(doubt, MOST_DOUBT) ** 4);
}
