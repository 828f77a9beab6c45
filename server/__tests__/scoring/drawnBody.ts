import { sampleClothes } from '../../src/scoring/clothes';
import {
  between,
  distance,
  invert,
  transform,
  type Point,
  type Similarity,
} from '../../src/scoring/geometry';
import { colourBy, describeLight, type Colour } from '../../src/scoring/light';
import { MARKING_ROWS } from '../../src/scoring/markings';
import {
  MASK_SIZE,
  maskPointAt,
  type Shape,
  type Silhouette,
} from '../../src/scoring/silhouette';
import {
  buildSkeleton,
  moveSkeleton,
  OUTWARD,
  SIDES,
  warpSkeleton,
  type Side,
} from '../../src/scoring/skeleton';
import { spread } from '../../src/scoring/statistics';
import type { BodyArea } from '../../../contract/scoreTerms';

export interface Drawing {
  /** Factors on each area's width. */
  widths?: Partial<Record<BodyArea, number>>;
  /** Degrees from hanging straight down. */
  arms?: number | Record<Side, number>;
  /** Moves the drawing within body space, as misplaced joints would. */
  placement?: Similarity;
  /** How much nearer the camera each torso length down the body is, as a share of its distance. */
  lean?: number;
  frame?: Partial<Record<'top' | 'bottom' | 'side', number>>;
  /** Factors on the brightness of the whole body and of the wall. */
  clothes?: number;
  wall?: number;
  top?: Colour;
  trousers?: Colour;
  /** Bare arms when unset. */
  sleeves?: Colour;
  /** Heights of dark stripes across the trunk. */
  stripes?: number[];
  jointScore?: number;
  edgeSoftness?: number;
  /** The least that the mask reads between the trunk and the arms, 0 to 1. */
  gapHaze?: number;
}

const GREY: Colour = [90, 90, 90];
const SKIN: Colour = [170, 120, 100];

export const placed = (
  scale: number,
  degrees = 0,
  x = 0,
  y = 0,
): Similarity => ({
  a: scale * Math.cos((degrees * Math.PI) / 180),
  b: scale * Math.sin((degrees * Math.PI) / 180),
  shift: { x, y },
});

function outsideLimb(
  at: Point,
  from: Point,
  to: Point,
  radius: number,
): number {
  const along =
    ((at.x - from.x) * (to.x - from.x) + (at.y - from.y) * (to.y - from.y)) /
    distance(from, to) ** 2;
  return (
    distance(at, between(from, to, Math.min(Math.max(along, 0), 1))) - radius
  );
}

function interpolate(stops: Point[], y: number): number {
  const next = stops.findIndex(stop => stop.y >= y);
  if (next <= 0) return stops.at(next)!.x;
  const [above, below] = [stops[next - 1]!, stops[next]!];
  return between(above, below, (y - above.y) / (below.y - above.y)).x;
}

/** A neck-down figure with known widths, drawn straight into a silhouette. */
export function drawBody(drawing: Drawing = {}): Silhouette {
  const { arms = 30, placement = placed(1), clothes = 1, wall = 1 } = drawing;
  const { stripes = [], jointScore = 0.9, edgeSoftness = 0.02 } = drawing;
  const factor = (area: BodyArea): number => drawing.widths?.[area] ?? 1;
  const band = (
    area: BodyArea,
    halfWidth: number,
    ...rows: number[]
  ): Point[] => rows.map(y => ({ x: halfWidth * factor(area), y }));
  const trunk = [
    { x: 0.08, y: -0.16 },
    ...band('shoulders', 0.42, -0.02, 0.2),
    ...band('chest', 0.33, 0.32, 0.48),
    ...band('waist', 0.29, 0.56, 0.8),
    ...band('hips', 0.34, 0.93, 1.15),
  ];

  const skeleton = buildSkeleton((name, side) => {
    const angle =
      ((typeof arms === 'number' ? arms : arms[side]) * Math.PI) / 180;
    const alongArm = (length: number): Point => ({
      x: 0.32 + length * Math.sin(angle),
      y: length * Math.cos(angle),
    });
    const { x, y } = {
      shoulder: alongArm(0),
      elbow: alongArm(0.6),
      wrist: alongArm(1.1),
      hip: { x: 0.19, y: 1 },
      knee: { x: 0.24, y: 1.9 },
    }[name];
    return { x: OUTWARD[side] * x, y, score: jointScore };
  });

  const { shoulder, wrist, hip, knee } = skeleton;
  const outside = (at: Point): number =>
    Math.min(
      Math.max(Math.abs(at.x) - interpolate(trunk, at.y), at.y - 1.2),
      ...SIDES.flatMap(side => [
        outsideLimb(
          at,
          between(shoulder[side], wrist[side], 0.1),
          wrist[side],
          0.07 * factor('arms'),
        ),
        outsideLimb(
          at,
          between(hip[side], knee[side], 0.3),
          knee[side],
          0.13 * factor('legs'),
        ),
      ]),
    );

  const { lean = 0 } = drawing;
  const inPerspective = ({ x, y }: Point, nearing: number): Point => {
    const depth = 1 - nearing * (y - 0.8);
    return { x: x / depth, y: 0.8 + (y - 0.8) / depth };
  };
  const unplace = invert(placement);
  const toDrawing = (at: Point): Point =>
    inPerspective(transform(unplace, at), -lean);
  const data = new Uint8Array(MASK_SIZE * MASK_SIZE).map((_, index) => {
    const at = toDrawing(maskPointAt(index));
    if (Math.abs(at.x) > 1.5 || at.y < -0.6 || at.y > 2.2) return 0;
    const arm = between(shoulder.left, wrist.left, at.y / wrist.left.y);
    const inGap = at.y > 0 && at.y < 1 && Math.abs(at.x) < Math.abs(arm.x);
    const least = inGap ? (drawing.gapHaze ?? 0) : 0;
    return Math.round(
      255 * Math.min(Math.max(0.5 - outside(at) / edgeSoftness, least), 1),
    );
  });

  const { top = -0.25, bottom = 1.85, side = 1.2 } = drawing.frame ?? {};
  const colourAt = (point: Point): Colour => {
    const { x, y } = toDrawing(point);
    const isArm = Math.abs(x) > 0.31 && y < 1.1;
    const cloth = y < 0.8 ? (drawing.top ?? GREY) : (drawing.trousers ?? GREY);
    const colour = isArm ? (drawing.sleeves ?? SKIN) : cloth;
    return colourBy(channel => Math.min(colour[channel] * clothes, 255));
  };
  const greys = (level: number): Colour[] =>
    spread(0.7, 1.3, 20).map(share => {
      const grey = Math.min(level * share, 255);
      return [grey, grey, grey];
    });
  const shape: Shape = {
    mask: { width: MASK_SIZE, height: MASK_SIZE, channels: 1, data },
    skeleton: moveSkeleton(
      warpSkeleton(skeleton, joint => inPerspective(joint, lean)),
      placement,
    ),
    frame: [
      { x: -side, y: top },
      { x: side, y: top },
      { x: side, y: bottom },
      { x: -side, y: bottom },
    ].map(corner => transform(placement, corner)),
  };
  return {
    ...shape,
    clothes: sampleClothes(colourAt, shape),
    light: describeLight({
      left: greys(90 * clothes),
      right: greys(90 * clothes),
      surroundings: greys(150 * wall),
    }),
    markings: MARKING_ROWS.map(row => {
      const { y } = toDrawing({ x: 0, y: row });
      return stripes.some(stripe => Math.abs(y - stripe) < 0.03) ? 40 : 120;
    }),
  };
}
