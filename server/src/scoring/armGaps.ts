import type { ColourAt } from './appearance';
import { armAcross, limbsOf } from './arms';
import { scaleOf } from './geometry';
import { colourDistance, middleColour, type Colour } from './light';
import type { Raster } from './raster';
import {
  bodyAt,
  inFrame,
  MASK_SIZE,
  MASK_TO_BODY,
  maskPointAt,
  type Shape,
} from './silhouette';
import { OUTWARD, SIDES, type Side } from './skeleton';

/** One place on a row that runs outwards from the spine. */
interface Spot {
  colour: Colour;
  body: number;
  inPhoto: boolean;
}

/** The first spot of the wall, and the first of the arm beyond it. */
interface Gap {
  start: number;
  end: number;
}

const SPOTS_PER_PIXEL = 3;
const STEP = scaleOf(MASK_TO_BODY) / SPOTS_PER_PIXEL;
const spots = (torsos: number): number => Math.round(torsos / STEP);

const [TOP, BOTTOM] = [0.25, 1.6];
const NEIGHBOURS = 4;
// Levels of the mask.
const SURE_WALL = 0.1;
const DOUBTED = 0.85;
const WALL_SAMPLE = spots(0.08);
/** Where a gap can be, inwards from the arm's bone. */
const [NEAREST_GAP, FARTHEST_GAP] = [spots(0.02), spots(0.2)];
const NARROWEST_TRUNK = spots(0.15);
const NARROWEST_GAP = spots(0.015);
/** The mask doubts any gap that is wider. */
const WIDEST_FILLED = spots(0.12);
const WIDER_THAN_A_FOLD = spots(0.04);
const [THINNEST_ARM, THICKEST_ARM] = [spots(0.05), spots(0.24)];
/** How many spots an edge may take to turn from wall into body. */
const EDGE = spots(0.02);
// Distances between colours, in levels of 0 to 255.
const SAME_COLOUR = 12;
const LEAST_CONTRAST = 20;
const LIKE_THE_WALL = 110;

const colourOf = (stretch: Spot[]): Colour =>
  middleColour(stretch.map(({ colour }) => colour));

/** The stretch of one colour around `seed`, if a clear edge ends it on both sides. */
function stretchAround(
  row: Spot[],
  seed: number,
  leastContrast: number,
): Gap | undefined {
  const unlike = row.map(spot =>
    colourDistance(spot.colour, row[seed]!.colour),
  );
  const within = (inner: number, outer: number): Gap => ({
    start: unlike.findLastIndex((by, at) => at < seed && by > inner) + 1,
    end: unlike.findIndex((by, at) => at > seed && by > outer),
  });
  const { start, end } = within(SAME_COLOUR, SAME_COLOUR);
  if (start < NARROWEST_TRUNK || end < 0) return undefined;
  const trunk = Math.max(...unlike.slice(start - EDGE, start));
  const arm = Math.max(...unlike.slice(end, end + EDGE));
  return Math.min(trunk, arm) < leastContrast
    ? undefined
    : within(trunk / 2, arm / 2);
}

/** Looks inside the arm's bone for the wall's colour, then where the mask is in doubt. */
function gapOn(row: Spot[], bone: number): Gap | undefined {
  const armEnd = row.findIndex(({ body }, at) => at > bone && body < 0.5);
  const first = Math.max(bone - FARTHEST_GAP, NARROWEST_TRUNK);
  const zone = row.slice(first, Math.max(bone - NEAREST_GAP, 0));
  if (armEnd < 0 || zone.length === 0) return undefined;

  const fits = (
    gap: Gap | undefined,
    narrowest: number,
    widest = Infinity,
  ): gap is Gap =>
    gap !== undefined &&
    gap.end - gap.start >= narrowest &&
    gap.end - gap.start <= widest &&
    armEnd - gap.end >= THINNEST_ARM &&
    armEnd - gap.end <= THICKEST_ARM;

  const beyond = row
    .slice(armEnd)
    .filter(({ body, inPhoto }) => inPhoto && body < SURE_WALL)
    .slice(0, WALL_SAMPLE);
  if (beyond.length > 0) {
    const wall = colourOf(beyond);
    const shades = zone.map(({ colour }) => colourDistance(colour, wall));
    const shade = Math.min(...shades);
    // The gap lies in the body's shade, but must still be far more like the wall.
    const contrast = Math.max(LEAST_CONTRAST, 1.5 * shade);
    const gap = stretchAround(row, first + shades.indexOf(shade), contrast);
    const cloth = colourDistance(colourOf(row.slice(0, first)), wall);
    // A fold in cloth of nearly the wall's colour looks like a thin gap.
    const narrowest = cloth < LIKE_THE_WALL ? WIDER_THAN_A_FOLD : NARROWEST_GAP;
    if (cloth >= contrast && fits(gap, narrowest, WIDEST_FILLED)) return gap;
  }

  const levels = zone.map(({ body }) => body);
  const lowest = Math.min(...levels);
  if (lowest > DOUBTED) return undefined;
  const gap = stretchAround(
    row,
    first + levels.indexOf(lowest),
    LEAST_CONTRAST,
  );
  return fits(gap, NARROWEST_GAP) ? gap : undefined;
}

/** A highlight or a print makes a gap on a row or two. A real one runs on. */
function runsOn(gaps: (Gap | undefined)[], line: number): boolean {
  const { start, end } = gaps[line]!;
  const neighbours = gaps
    .slice(line - NEIGHBOURS, line + NEIGHBOURS + 1)
    .filter(gap => gap && gap.start < end + EDGE && gap.end > start - EDGE);
  return neighbours.length > NEIGHBOURS;
}

/** The gap of the line beside this one, continued where its colour and width go on. */
function continued(row: Spot[], from: Spot[], gap: Gap): Gap | undefined {
  const seed = Math.floor((gap.start + gap.end) / 2);
  const spot = row[seed];
  if (
    !spot ||
    colourDistance(spot.colour, from[seed]!.colour) > 2 * SAME_COLOUR
  ) {
    return undefined;
  }
  const next = stretchAround(row, seed, LEAST_CONTRAST);
  const goesOn =
    next &&
    next.end - next.start >= NARROWEST_GAP &&
    next.start >= gap.start - EDGE &&
    next.end <= gap.end + EDGE;
  return goesOn ? next : undefined;
}

/** One entry for each line of the mask. */
function gapsBeside(
  side: Side,
  colourAt: ColourAt,
  { mask, skeleton, frame }: Shape,
): (Gap | undefined)[] {
  const limbs = limbsOf(skeleton, side);
  const lines = Array.from({ length: MASK_SIZE }, (_, line) => {
    const { y } = maskPointAt(line * MASK_SIZE);
    const bone = armAcross(limbs, y);
    if (y < TOP || y > BOTTOM || bone === undefined) return { row: [] };
    const length = spots(bone) + THICKEST_ARM + WALL_SAMPLE;
    const row = Array.from({ length }, (__, index): Spot => {
      const at = { x: OUTWARD[side] * (index + 0.5) * STEP, y };
      return {
        colour: colourAt(at),
        body: bodyAt(mask, at),
        inPhoto: inFrame(frame, at),
      };
    });
    return { row, gap: gapOn(row, spots(bone)) };
  });

  const found = lines.map(({ gap }) => gap);
  const gaps = found.map((gap, line) =>
    gap && runsOn(found, line) ? gap : undefined,
  );
  const downwards = [...lines.keys()];
  for (const order of [downwards, downwards.toReversed()]) {
    order.slice(1).forEach((line, step) => {
      const last = order[step]!;
      const gap = gaps[last];
      gaps[line] ??= gap && continued(lines[line]!.row, lines[last]!.row, gap);
    });
  }
  return gaps;
}

/**
 * The mask model fills in a gap between an arm and the trunk that is a few
 * fingers wide. The photo still shows the wall there, so this cuts it out again.
 */
export function openArmGaps(colourAt: ColourAt, body: Shape): Raster {
  const data = body.mask.data.slice();
  const half = MASK_SIZE / 2;
  for (const side of SIDES) {
    gapsBeside(side, colourAt, body).forEach((gap, line) => {
      if (!gap) return;
      const [start, end] = [
        gap.start / SPOTS_PER_PIXEL,
        gap.end / SPOTS_PER_PIXEL,
      ];
      for (
        let pixel = Math.floor(start);
        pixel < Math.min(end, half);
        pixel++
      ) {
        const open = Math.min(end, pixel + 1) - Math.max(start, pixel);
        const column = side === 'left' ? half - 1 - pixel : half + pixel;
        const index = line * MASK_SIZE + column;
        data[index] = Math.min(data[index]!, Math.round(255 * (1 - open)));
      }
    });
  }
  return { ...body.mask, data };
}
