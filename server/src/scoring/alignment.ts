import {
  distance,
  scaleOf,
  transform,
  type Point,
  type Similarity,
} from './geometry';
import { traceOutline, type OutlinePoint } from './outline';
import { inFrame, mirrorSilhouette, type Silhouette } from './silhouette';
import { BONES, seesBone, SIDES } from './skeleton';
import { mean, quantile, spread, sum } from './statistics';

export interface Alignment {
  /** The compared silhouette, mirrored if that fits Day 1 better. */
  compared: Silhouette;
  /** From Day 1's body space to the compared one's. */
  toCompared: Similarity;
  /** The gap between the outlines where they agree best, in torso lengths. */
  error: number;
  /** The share of Day 1's outline with nothing near it in the other photo. */
  strayShare: number;
}

/** A point of Day 1's outline, and how far the other outline lies beyond it. */
interface Match {
  point: Point;
  normal: Point;
  gap: number;
}

const STRAY_GAP = 0.1;
/** Gaps past this are a change of shape or pose, and stop pulling on the fit. */
const TOLERANCE = 0.01;
const NARROWING_TOLERANCES = [4, 2, 1.5, 1, 1].map(times => times * TOLERANCE);
const SCALE_STEPS = spread(-0.08, 0.08, 9);
/** What it costs to stray from the bones' scale, against a misfit of 0 to 1. */
const BONE_SCALE_WEIGHT = 40;
const BEST_FITTING_SHARE = 0.4;

function match(
  baseline: OutlinePoint[],
  compared: OutlinePoint[],
  toCompared: Similarity,
): Match[] {
  return baseline.map(point => {
    const { x, y } = transform(toCompared, point);
    let nearest: OutlinePoint | undefined;
    let least = STRAY_GAP ** 2;
    for (const other of compared) {
      const squared = (other.x - x) ** 2 + (other.y - y) ** 2;
      if (squared >= least) continue;
      const facing =
        other.normal.x * point.normal.x + other.normal.y * point.normal.y;
      if (facing > 0.5) [nearest, least] = [other, squared];
    }
    if (!nearest) return { point, normal: point.normal, gap: Infinity };
    const { normal } = nearest;
    const gap = (nearest.x - x) * normal.x + (nearest.y - y) * normal.y;
    return { point, normal, gap };
  });
}

const agreement = (gap: number, tolerance: number): number =>
  1 / (1 + (gap / tolerance) ** 2);

/** One Gauss-Seidel solve of the weighted point-to-line least squares. */
function refine(
  fit: Similarity,
  matches: Match[],
  tolerance: number,
  scaleIsFree: boolean,
): Similarity {
  const rows = matches
    .filter(({ gap }) => Number.isFinite(gap))
    .map(({ point, normal, gap }) => {
      const y = point.y - 0.5;
      return {
        gap,
        weight: agreement(gap, tolerance) ** 2,
        slopes: [
          normal.x,
          normal.y,
          normal.y * point.x - normal.x * y,
          scaleIsFree ? normal.x * point.x + normal.y * y : 0,
        ],
      };
    });
  const step = [0, 0, 0, 0];
  for (let sweep = 0; sweep < 8; sweep++) {
    step.forEach((_, axis) => {
      let pull = 0;
      let stiffness = 0.1;
      for (const { gap, weight, slopes } of rows) {
        pull += weight * slopes[axis]! * gap;
        stiffness += weight * slopes[axis]! ** 2;
      }
      step[axis]! += pull / stiffness;
      for (const row of rows) row.gap -= (row.slopes[axis]! * pull) / stiffness;
    });
  }
  const [x = 0, y = 0, turn = 0, growth = 0] = step;
  return {
    a: fit.a + growth,
    b: fit.b + turn,
    shift: { x: fit.shift.x + x + turn / 2, y: fit.shift.y + y - growth / 2 },
  };
}

/** Bones keep their length, so they tell a smaller body from a farther one. */
export function scaleOfBones(
  baseline: Silhouette,
  compared: Silhouette,
): number {
  const shared = BONES.flatMap(bone =>
    SIDES.filter(side =>
      [baseline, compared].every(({ skeleton }) =>
        seesBone(skeleton, bone, side),
      ),
    ).map(side => ({ bone, side })),
  );
  const length = ({ skeleton }: Silhouette): number =>
    1 +
    sum(
      shared.map(({ bone: [from, to], side }) =>
        distance(skeleton[from][side], skeleton[to][side]),
      ),
    );
  return length(compared) / length(baseline);
}

function fitOutlines(
  baseline: Silhouette,
  compared: Silhouette,
): Alignment & { cost: number } {
  const theirs = traceOutline(compared);
  const ours = traceOutline(baseline).filter(
    (point, index) => index % 2 === 0 && inFrame(compared.frame, point),
  );
  const boneScale = scaleOfBones(baseline, compared);
  const fits = SCALE_STEPS.map(step => {
    const a = boneScale * (1 + step);
    let fit: Similarity = { a, b: 0, shift: { x: 0, y: (1 - a) / 4 } };
    NARROWING_TOLERANCES.forEach(tolerance => {
      fit = refine(
        fit,
        match(ours, theirs, fit),
        tolerance,
        tolerance === TOLERANCE,
      );
    });
    const gaps = match(ours, theirs, fit).map(({ gap }) =>
      Math.min(Math.abs(gap), STRAY_GAP),
    );
    const misfit = 1 - mean(gaps.map(gap => agreement(gap, TOLERANCE)));
    return {
      compared,
      toCompared: fit,
      error: quantile(gaps, BEST_FITTING_SHARE),
      strayShare: mean(gaps.map(gap => Number(gap === STRAY_GAP))),
      cost:
        misfit + BONE_SCALE_WEIGHT * Math.log(scaleOf(fit) / boneScale) ** 2,
    };
  });
  return cheapest(fits);
}

const cheapest = <Fit extends { cost: number }>(fits: Fit[]): Fit =>
  fits.reduce((best, fit) => (fit.cost < best.cost ? fit : best));

/**
 * Lays the compared outline on Day 1's by shift, turn and uniform scale. A
 * front camera or a mirror flips the picture, so both ways round are tried.
 */
export function align(baseline: Silhouette, compared: Silhouette): Alignment {
  return cheapest(
    [compared, mirrorSilhouette(compared)].map(way =>
      fitOutlines(baseline, way),
    ),
  );
}
