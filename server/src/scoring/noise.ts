import type { BodyArea } from '../../../contract/scoreTerms';

// Shares of width. An arm is so thin that a pixel or a sleeve's fold is a lot.
const FLOOR = 0.05;
const ARM_FLOOR = 0.13;
const HIDDEN_WAIST = 0.07;
const OTHER_CLOTHES = 0.15;

/** The thinner the part, the more a hazy edge takes off it. */
const PER_BLUR: Record<BodyArea, number> = {
  shoulders: 2,
  arms: 7,
  chest: 2,
  waist: 2,
  hips: 2,
  legs: 5,
};
const PER_ALIGNMENT_ERROR = 6;
const PER_SCATTER = 0.5;
/** The shoulders' outer edge is the top of the arms, and moves with them. */
const PER_DEGREE_OF_SWING = 0.006;
const MOST_DOUBT = 1.25;

interface Evidence {
  scatter: number;
  alignmentError: number;
  /** How much of the change came from allowing for a tilt, which is only a guess. */
  tiltEffect: number;
  /** How much of the change goes away at another tilt that fits as well. A changed outline hides a slight tilt. */
  disputed: number;
  /** How far the upper arms turned, in degrees. */
  armSwing: number;
  /** How much hazier one outline is, in torso lengths. A hazy edge is found farther in. */
  blurDifference: number;
  /** With no waist to hold on to, the alignment leans on the arms, which move. */
  waistIsHidden: boolean;
  isInOtherClothes: boolean;
  doubt: number;
}

/** The change of width that an unchanged body could show in this pair. */
export function noiseOf(area: BodyArea, evidence: Evidence): number {
  const noise = Math.hypot(
    area === 'arms' ? ARM_FLOOR : FLOOR,
    PER_BLUR[area] * evidence.blurDifference,
    PER_ALIGNMENT_ERROR * evidence.alignmentError,
    PER_SCATTER * evidence.scatter,
    evidence.tiltEffect,
    area === 'shoulders' ? PER_DEGREE_OF_SWING * evidence.armSwing : 0,
    evidence.waistIsHidden ? HIDDEN_WAIST : 0,
    evidence.isInOtherClothes ? OTHER_CLOTHES : 0,
  );
  // Slight doubt costs little; at the edge of low confidence the noise is fourfold.
  const forDoubt = 1 + 3 * Math.min(evidence.doubt, MOST_DOUBT) ** 4;
  return noise * forDoubt + evidence.disputed;
}
