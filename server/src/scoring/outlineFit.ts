import { transform, type Point, type Similarity } from './geometry';
import type { OutlinePoint } from './outline';

/** A point of Day 1's outline, and how far the other lies beyond it. */
export interface Match {
  point: Point;
  normal: Point;
  /** In torso lengths along the normal; `Infinity` with nothing in reach. */
  gap: number;
}

const REACH = 0.1;
/** Gaps past this are a change of shape or pose, and stop pulling on the fit. */
const TOLERANCE = 0.01;
const SOLVER_SWEEPS = 8;
const DAMPING = 0.1;
/** Turning and scaling about the trunk's middle keeps them apart from shifts. */
const PIVOT_Y = 0.5;

/** The scale is held until the rest has settled, so each start finds its own. */
const ROUNDS = [
  { tolerance: 4 * TOLERANCE, scales: false },
  { tolerance: 2 * TOLERANCE, scales: false },
  { tolerance: 1.5 * TOLERANCE, scales: false },
  { tolerance: TOLERANCE, scales: true },
  { tolerance: TOLERANCE, scales: true },
];

/** 1 for no gap, falling towards 0 for a wide one. */
export const agreement = (gap: number, tolerance = TOLERANCE): number =>
  1 / (1 + (gap / tolerance) ** 2);

const CELLS_PER_ROW = 100;
const NEIGHBOURS = [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap(row => [
  row - 1,
  row,
  row + 1,
]);
const cellOf = (x: number, y: number): number =>
  Math.floor(y / REACH) * CELLS_PER_ROW + Math.floor(x / REACH);

export type Matcher = (toCompared: Similarity) => Match[];

/** Pairs each of our points with the nearest of theirs that faces the same way. */
export function matcherFor(
  ours: OutlinePoint[],
  theirs: OutlinePoint[],
): Matcher {
  // Each point is listed in its own cell and the eight around it.
  const nearCell = new Map<number, OutlinePoint[]>();
  for (const point of theirs) {
    for (const step of NEIGHBOURS) {
      const cell = cellOf(point.x, point.y) + step;
      if (!nearCell.has(cell)) nearCell.set(cell, []);
      nearCell.get(cell)!.push(point);
    }
  }
  return toCompared =>
    ours.map(point => {
      const { x, y } = transform(toCompared, point);
      let nearest: OutlinePoint | undefined;
      let least = REACH * REACH;
      for (const other of nearCell.get(cellOf(x, y)) ?? []) {
        const squared =
          (other.x - x) * (other.x - x) + (other.y - y) * (other.y - y);
        if (squared >= least) continue;
        const facing =
          other.normal.x * point.normal.x + other.normal.y * point.normal.y;
        if (facing <= 0.5) continue;
        nearest = other;
        least = squared;
      }
      if (!nearest) return { point, normal: point.normal, gap: Infinity };
      const { normal } = nearest;
      const gap = (nearest.x - x) * normal.x + (nearest.y - y) * normal.y;
      return { point, normal, gap };
    });
}

/** One step of weighted point-to-line least squares, solved by Gauss-Seidel. */
function refine(
  fit: Similarity,
  matches: Match[],
  { tolerance, scales }: (typeof ROUNDS)[number],
): Similarity {
  const rows = matches
    .filter(({ gap }) => Number.isFinite(gap))
    .map(({ point, normal, gap }) => {
      const y = point.y - PIVOT_Y;
      const turn = normal.y * point.x - normal.x * y;
      const growth = scales ? normal.x * point.x + normal.y * y : 0;
      const slopes = [normal.x, normal.y, turn, growth];
      return { gap, slopes, weight: agreement(gap, tolerance) ** 2 };
    });
  const step = [0, 0, 0, 0];
  for (let sweep = 0; sweep < SOLVER_SWEEPS; sweep++) {
    for (const axis of step.keys()) {
      let pull = 0;
      let stiffness = DAMPING;
      for (const { gap, weight, slopes } of rows) {
        pull += weight * slopes[axis]! * gap;
        stiffness += weight * slopes[axis]! ** 2;
      }
      step[axis]! += pull / stiffness;
      for (const row of rows) row.gap -= (row.slopes[axis]! * pull) / stiffness;
    }
  }
  const [x = 0, y = 0, turn = 0, growth = 0] = step;
  return {
    a: fit.a + growth,
    b: fit.b + turn,
    shift: {
      x: fit.shift.x + x + turn * PIVOT_Y,
      y: fit.shift.y + y - growth * PIVOT_Y,
    },
  };
}

/** The best fit near `scale`, by iterated closest points. */
export function fitNear(scale: number, match: Matcher): Similarity {
  // Shoulders are found more steadily than hips, so the start stays near them.
  const start = { a: scale, b: 0, shift: { x: 0, y: (1 - scale) / 4 } };
  return ROUNDS.reduce<Similarity>(
    (fit, round) => refine(fit, match(fit), round),
    start,
  );
}
