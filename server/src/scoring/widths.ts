import type { BodyArea } from '../../../contract/scoreTerms';
import type { Overlay } from './alignment';
import { between, directionTo } from './geometry';
import { runsAlong, viewOf, type Run, type View } from './runs';
import type { Silhouette } from './silhouette';
import { OUTWARD, seesBone, SIDES, UPPER_ARM, type Side } from './skeleton';
import { median, quantile, spread, sum } from './statistics';

export interface WidthChange {
  /** −0.1 is 10% narrower than on Day 1. */
  change: number;
  /** The interquartile range of that change over the area's cuts. */
  scatter: number;
}

/** Undefined for an area that one of the photos does not show. */
export type WidthChanges = Record<BodyArea, WidthChange | undefined>;

interface HalfRow {
  own: number;
  /** The trunk and its arm together, known even where the gap between them is hazy. */
  withArm: number;
  arm?: Run & { gap: number };
}

/** One width in both photos; NaN where an edge is not surely seen. */
interface Cut {
  before: number;
  after: number;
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
const ROW_REACH = 1.2;
const ARM_REACH = 0.25;
const SLIVER = 0.06;
/** The mask may show a gap this thin in one photo and fill it in the next. */
const THIN_GAP = 0.035;
/** A gap that is gone was either filled so or closed by the arm: meet halfway. */
const FILLED_GAP = THIN_GAP / 2;

const lengthOf = (run: Run): number =>
  run.startIsSure && run.endIsSure ? run.end - run.start : NaN;

/** Outwards from the spine: the trunk or a leg, and the arm beside it if any. */
function halfRow(view: View, side: Side, y: number): HalfRow {
  const runs = runsAlong(
    view,
    { x: 0, y },
    { x: OUTWARD[side], y: 0 },
    ROW_REACH,
  )
    .filter(run => run.end > 0)
    .map(run =>
      run.start < 0 ? { ...run, start: 0, startIsSure: true } : run,
    );
  // A sliver before the main run is the other leg, reaching over the middle.
  const main = runs.findIndex(run => run.end - run.start > SLIVER);
  if (main < 0) return { own: NaN, withArm: NaN };
  const own = sum(runs.slice(0, main + 1).map(lengthOf));
  const beside = runs[main + 1];
  if (!beside) return { own, withArm: own };
  const both = sum(runs.slice(0, main + 2).map(run => run.end - run.start));
  return {
    own,
    withArm: beside.endIsSure ? both : NaN,
    arm: { ...beside, gap: beside.start - runs[main]!.end },
  };
}

/** Whether the arm that stands apart in one photo lies against the trunk in the other. */
function mergesIn({ arm }: HalfRow, other: HalfRow): boolean {
  if (!arm || other.arm) return false;
  // Otherwise the arm is only elsewhere in the other photo, not in this row.
  const trunkEdge = arm.start - arm.gap;
  return (
    arm.gap < THIN_GAP || other.own > trunkEdge + (arm.end - arm.start) / 4
  );
}

function mergedWidth({ own, withArm, arm }: HalfRow): number {
  const gap = arm?.gap ?? 0;
  // A gap that is hazy here was filled by the mask there, not closed by the arm.
  return withArm + (Number.isNaN(own) ? gap : Math.min(gap, FILLED_GAP));
}

/** An arm that cannot be told from the trunk in one photo counts in both. */
function halfCut(was: HalfRow, is: HalfRow): Cut {
  if (mergesIn(was, is) || mergesIn(is, was)) {
    return { before: mergedWidth(was), after: mergedWidth(is) };
  }
  const gapIsHazy = Number.isNaN(was.own + is.own);
  // A hazy gap that changed its size may be the mask's doing, and tells nothing.
  const gapIsSteady =
    was.arm && is.arm && Math.abs(was.arm.gap - is.arm.gap) < THIN_GAP;
  return gapIsHazy && gapIsSteady
    ? { before: was.withArm, after: is.withArm }
    : { before: was.own, after: is.own };
}

function cutAcrossBody(before: View, after: View, y: number): Cut {
  const halves = SIDES.map(side =>
    halfCut(halfRow(before, side, y), halfRow(after, side, y)),
  );
  return {
    before: sum(halves.map(half => half.before)),
    after: sum(halves.map(half => half.after)),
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
  return run ? lengthOf(run) : NaN;
}

function summarise(cuts: Cut[]): WidthChange | undefined {
  const whole = cuts.filter(cut => cut.before > 0 && cut.after > 0);
  if (whole.length < cuts.length / 3) return undefined;
  const changes = whole.map(cut => cut.after / cut.before - 1);
  return {
    change: median(changes),
    scatter: quantile(changes, 0.75) - quantile(changes, 0.25),
  };
}

export function measureWidths(
  baseline: Silhouette,
  { compared, toCompared }: Overlay,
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
