import type { BodyArea } from '../../../contract/scoreTerms';
import type { Alignment } from './alignment';
import {
  between,
  directionTo,
  invert,
  plus,
  times,
  transform,
  type Point,
  type Similarity,
} from './geometry';
import { bodyAt, inFrame, type Silhouette } from './silhouette';
import {
  FOREARM,
  moveSkeleton,
  seesBone,
  SIDES,
  UPPER_ARM,
  type Side,
  type Skeleton,
} from './skeleton';
import { mean, median, quantile, spread, sum } from './statistics';

export interface WidthChange {
  /** −0.1 is 10% narrower than on Day 1. */
  change: number;
  /** The interquartile range of that change over the area's cuts. */
  scatter: number;
  /** The share of the area's edges that an arm touches. */
  touching: number;
}

/** Undefined for an area that one of the photos does not show. */
export type WidthChanges = Record<BodyArea, WidthChange | undefined>;

/** A silhouette as seen from Day 1's body space. */
interface View {
  skeleton: Skeleton;
  isBody(at: Point): number;
  shows(at: Point): boolean;
}

/** A stretch of body along a line, as distances from the line's origin. */
interface Run {
  start: number;
  end: number;
  cutOff: boolean;
}

interface Cut {
  before: number;
  after: number;
  touching: number;
}

/** In torso lengths below the shoulders. */
export const AREA_ROWS = {
  shoulders: [0.04, 0.18],
  chest: [0.34, 0.46],
  waist: [0.58, 0.78],
  hips: [0.95, 1.12],
  legs: [1.35, 1.55],
} as const;

const CUTS_PER_AREA = 15;
const STEP = 0.005;
const ROW_REACH = 1.2;
const ARM_REACH = 0.25;
const OUTWARD = { left: -1, right: 1 };

function viewOf(silhouette: Silhouette, toOwn: Similarity): View {
  return {
    skeleton: moveSkeleton(silhouette.skeleton, invert(toOwn)),
    isBody: at => bodyAt(silhouette.mask, transform(toOwn, at)),
    shows: at => inFrame(silhouette.frame, transform(toOwn, at)),
  };
}

function runsAlong(
  view: View,
  origin: Point,
  direction: Point,
  reach: number,
): Run[] {
  const at = (offset: number): Point => plus(origin, times(direction, offset));
  const runs: Run[] = [];
  let start = -reach;
  let previous = -0.5;
  for (const offset of spread(
    -reach,
    reach + STEP,
    Math.round((2 * reach) / STEP) + 2,
  )) {
    const level =
      (offset > reach + STEP / 2 ? 0 : view.isBody(at(offset))) - 0.5;
    const crossing = offset - (STEP * level) / (level - previous);
    if (level > 0 && previous <= 0) start = crossing;
    if (level <= 0 && previous > 0) {
      const cutOff = [start, crossing].some(
        edge => Math.abs(edge) >= reach || !view.shows(at(edge)),
      );
      runs.push({ start, end: crossing, cutOff });
    }
    previous = level;
  }
  return runs;
}

/** How far out the arm's middle crosses row `y`; the hand continues the forearm. */
function armCrossing(
  skeleton: Skeleton,
  side: Side,
  y: number,
): number | undefined {
  for (const bone of [UPPER_ARM, FOREARM]) {
    if (!seesBone(skeleton, bone, side)) return undefined;
    const [from, to] = [skeleton[bone[0]][side], skeleton[bone[1]][side]];
    const share = (y - from.y) / (to.y - from.y);
    if (share >= 0 && share <= (bone === FOREARM ? 1.7 : 1)) {
      return OUTWARD[side] * between(from, to, share).x;
    }
  }
  return undefined;
}

/** One side of a row: the trunk or leg alone, and with the arm beside it. */
function halfRow(view: View, side: Side, y: number) {
  const runs = runsAlong(
    view,
    { x: 0, y },
    { x: OUTWARD[side], y: 0 },
    ROW_REACH,
  )
    .filter(run => run.end > 0)
    .map(run => ({ ...run, start: Math.max(run.start, 0) }));
  const own = runs.filter(run => run.start < 0.25);
  const width = (parts: Run[]): number =>
    parts.length === 0 || parts.some(run => run.cutOff)
      ? NaN
      : sum(parts.map(run => run.end - run.start));
  const arm = armCrossing(view.skeleton, side, y) ?? Infinity;
  return {
    alone: width(own),
    withArm: width(
      runs.filter(run => run.start < Math.max(0.25, Math.min(arm, 0.7))),
    ),
    touchesArm: own.some(run => run.end > arm),
  };
}

/** An arm that touches the trunk in either photo is counted in both. */
function cutAcrossBody(before: View, after: View, y: number): Cut {
  const halves = SIDES.map(side => {
    const [was, is] = [halfRow(before, side, y), halfRow(after, side, y)];
    return was.touchesArm || is.touchesArm
      ? { before: was.withArm, after: is.withArm, touching: 1 }
      : { before: was.alone, after: is.alone, touching: 0 };
  });
  return {
    before: sum(halves.map(half => half.before)),
    after: sum(halves.map(half => half.after)),
    touching: mean(halves.map(half => half.touching)),
  };
}

/** Square to the bone, so that the arm's angle does not matter. */
function armThickness(view: View, side: Side, share: number): number {
  if (!seesBone(view.skeleton, UPPER_ARM, side)) return NaN;
  const { shoulder, elbow } = view.skeleton;
  const along = directionTo(shoulder[side], elbow[side]);
  const origin = between(shoulder[side], elbow[side], share);
  const run = runsAlong(
    view,
    origin,
    { x: along.y, y: -along.x },
    ARM_REACH,
  ).find(({ start, end }) => start < 0 && end > 0);
  return run && !run.cutOff ? run.end - run.start : NaN;
}

function summarise(cuts: Cut[]): WidthChange | undefined {
  const whole = cuts.filter(cut => cut.before > 0 && cut.after > 0);
  if (whole.length < cuts.length / 3) return undefined;
  const changes = whole.map(cut => cut.after / cut.before - 1);
  return {
    change: median(changes),
    scatter: quantile(changes, 0.75) - quantile(changes, 0.25),
    touching: mean(whole.map(cut => cut.touching)),
  };
}

export function measureWidths(
  baseline: Silhouette,
  { compared, toCompared }: Pick<Alignment, 'compared' | 'toCompared'>,
): WidthChanges {
  const before = viewOf(baseline, { a: 1, b: 0, shift: { x: 0, y: 0 } });
  const after = viewOf(compared, toCompared);
  const across = ([top, bottom]: readonly [number, number]):
    WidthChange | undefined =>
    summarise(
      spread(top, bottom, CUTS_PER_AREA).map(y =>
        cutAcrossBody(before, after, y),
      ),
    );
  const armCuts = SIDES.flatMap(side =>
    spread(0.65, 1, CUTS_PER_AREA).map(share => ({
      before: armThickness(before, side, share),
      after: armThickness(after, side, share),
      touching: 0,
    })),
  );
  return {
    shoulders: across(AREA_ROWS.shoulders),
    arms: summarise(armCuts),
    chest: across(AREA_ROWS.chest),
    waist: across(AREA_ROWS.waist),
    hips: across(AREA_ROWS.hips),
    legs: across(AREA_ROWS.legs),
  };
}
