import { BODY_AREAS, type BodyArea } from '../../../contract/scoreTerms';
import type { Overlay } from './alignment';
import { armAcross, armReaches, limbsOf } from './arms';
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

export interface Widths {
  /** Without the areas that one of the photos does not show. */
  changes: Partial<Record<BodyArea, WidthChange>>;
  /** Those of the missing areas whose edge an arm hides. */
  behindArms: BodyArea[];
}

interface Width {
  /** NaN where an edge is not surely seen. */
  length: number;
  isBehindArm: boolean;
}

type Cut = readonly [before: Width, after: Width];

/** In torso lengths below the shoulders. */
const AREA_ROWS = {
  shoulders: [0.04, 0.18],
  chest: [0.36, 0.5],
  waist: [0.58, 0.78],
  hips: [0.95, 1.12],
  legs: [1.35, 1.55],
} as const;

const CUTS_PER_AREA = 15;
const ROW_REACH = 1.2;
const ARM_REACH = 0.25;
const SLIVER = 0.06;

const lengthOf = (run: Run): number =>
  run.startIsSure && run.endIsSure ? run.end - run.start : NaN;

/** From the spine to the edge of the trunk, or across one leg. */
function halfWidth(view: View, side: Side, y: number): Width {
  const outward = { x: OUTWARD[side], y: 0 };
  const runs = runsAlong(view, { x: 0, y }, outward, ROW_REACH)
    .filter(run => run.end > 0)
    .map(run =>
      run.start < 0 ? { ...run, start: 0, startIsSure: true } : run,
    );
  // A sliver before the main run is the other leg, reaching over the middle.
  const main = runs.findIndex(run => run.end - run.start > SLIVER);
  const { end, endIsSure } = runs[main] ?? {};
  if (end === undefined) return { length: NaN, isBehindArm: false };

  const limbs = limbsOf(view.skeleton, side);
  const bone = armAcross(limbs, y);
  const edge = { x: OUTWARD[side] * end, y };
  const hasGap = main + 1 < runs.length && view.shows(edge);
  // With no gap the arm lies against the trunk, and a hazy gap gives no edge.
  const armIsInTheWay = hasGap ? !endIsSure : armReaches(limbs, edge);
  return {
    length: sum(runs.slice(0, main + 1).map(lengthOf)),
    isBehindArm: armIsInTheWay || (bone !== undefined && bone < end),
  };
}

function widthAcross(view: View, y: number): Width {
  const halves = SIDES.map(side => halfWidth(view, side, y));
  return {
    length: sum(halves.map(half => half.length)),
    isBehindArm:
      view.shows({ x: 0, y }) && halves.some(half => half.isBehindArm),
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

const enoughOf = (cuts: Cut[], all: Cut[]): boolean =>
  cuts.length >= all.length / 3;

export function measureWidths(
  baseline: Silhouette,
  { compared, toCompared }: Overlay,
): Widths {
  const before = viewOf(baseline, { a: 1, b: 0, shift: { x: 0, y: 0 } });
  const after = viewOf(compared, toCompared);
  const cutsOf = (area: BodyArea): Cut[] => {
    const inBoth = (widthIn: (view: View) => Width): Cut => [
      widthIn(before),
      widthIn(after),
    ];
    if (area === 'arms') {
      return SIDES.flatMap(side =>
        spread(0.65, 1, CUTS_PER_AREA).map(share =>
          inBoth(view => ({
            length: armThickness(view, side, share),
            isBehindArm: false,
          })),
        ),
      );
    }
    const [top, bottom] = AREA_ROWS[area];
    return spread(top, bottom, CUTS_PER_AREA).map(y =>
      inBoth(view => {
        const width = widthAcross(view, y);
        // The shoulders end where the arms begin, so no arm can hide them.
        return area === 'shoulders' ? { ...width, isBehindArm: false } : width;
      }),
    );
  };

  const widths: Widths = { changes: {}, behindArms: [] };
  for (const area of BODY_AREAS) {
    const cuts = cutsOf(area);
    const hidden = cuts.filter(cut => cut.some(width => width.isBehindArm));
    const whole = cuts.filter(cut =>
      cut.every(({ length, isBehindArm }) => length > 0 && !isBehindArm),
    );
    if (enoughOf(whole, cuts)) {
      const changes = whole.map(([was, is]) => is.length / was.length - 1);
      widths.changes[area] = {
        change: median(changes),
        scatter: quantile(changes, 0.75) - quantile(changes, 0.25),
      };
    } else if (enoughOf(hidden, cuts)) {
      widths.behindArms.push(area);
    }
  }
  return widths;
}
