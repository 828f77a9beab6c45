import type { Dimensions } from '../photoFormat';

/** The least that a detection needs to count as a face. */
interface Thresholds {
  /** The score of a whole face. */
  whole: number;
  /** The score of one that the top edge cuts. */
  cut: number;
  /** Its height, as a share of the view's. */
  height: number;
}

/** A square of the photo, in its pixels after turning. What lies outside the photo is black. */
export interface SquareView {
  /** Clockwise quarter turns of the photo. */
  turns: number;
  /** The photo's mirror image stands beside it, which makes half a face whole. */
  mirrored?: true;
  left: number;
  top: number;
  side: number;
  thresholds: Thresholds;
}

// Half a face scores lower than a whole one, and creases that score as much lie further down.
const NEAR: Thresholds = { whole: 0.65, cut: 0.48, height: 0 };
// From afar, a print on a shirt or a bare chin looks more like a face.
const FAR: Thresholds = { whole: 0.72, cut: 0.72, height: 0.17 };
// A pair of feet, seen upside down, scores up to 0.73.
const TURNED: Thresholds = { whole: 0.76, cut: 0.76, height: 0 };
// A face with more than half of it in the photo comes out too wide, and scores lower.
const MIRRORED: Thresholds = { whole: 0.6, cut: 0.6, height: 0 };

/** Most closely along the top, where a head would be. */
function uprightViews({ width, height }: Dimensions): SquareView[] {
  const long = Math.max(width, height);
  const short = Math.min(width, height);
  const square = (
    left: number,
    top: number,
    side: number,
    thresholds = NEAR,
  ): SquareView => ({ turns: 0, left, top, side, thresholds });
  const centred = (side: number, thresholds?: Thresholds): SquareView =>
    square((width - side) / 2, (height - side) / 2, side, thresholds);
  const closeUp = (left: number, top: number): SquareView =>
    square(left * width, top * width, 0.6 * width);
  return [
    centred(long),
    square(0, -0.1 * short, short),
    square(width - short, height - short, short),
    closeUp(0, 0),
    closeUp(0.4, 0),
    // These leave room above the photo for the rest of a face that its edge cuts.
    closeUp(-0.05, -0.2),
    closeUp(0.2, -0.2),
    closeUp(0.45, -0.2),
    // The network misses a face that fills its view.
    centred(2.4 * long, FAR),
  ];
}

/** Two squares astride each side edge. */
function edgeViews({ width, height }: Dimensions): SquareView[] {
  const side = 0.6 * height;
  return [0, width].flatMap(edge =>
    [-0.05, 0.42].map(top => ({
      turns: 0,
      mirrored: true,
      left: edge - side / 2,
      top: top * height,
      side,
      thresholds: MIRRORED,
    })),
  );
}

export function turnedSize(photo: Dimensions, turns: number): Dimensions {
  return turns % 2 ? { width: photo.height, height: photo.width } : photo;
}

/** Both ends of the turned photo, and a close-up of where a head would then be. */
function turnedViews(photo: Dimensions, turns: number): SquareView[] {
  const { width, height } = turnedSize(photo, turns);
  const short = Math.min(width, height);
  const above = -0.1 * short;
  return [
    { left: 0, top: above, side: short },
    {
      left: width - short,
      top: width > height ? above : height - short,
      side: short,
    },
    { left: width / 2 - 0.3 * short, top: above / 2, side: 0.6 * short },
  ].map(square => ({ ...square, turns, thresholds: TURNED }));
}

/** The network sees only 192 pixels a side and only upright faces, so it is shown the photo several ways. */
export function viewsOf(photo: Dimensions): SquareView[] {
  return [
    ...uprightViews(photo),
    ...edgeViews(photo),
    ...[1, 2, 3].flatMap(turns => turnedViews(photo, turns)),
  ];
}
