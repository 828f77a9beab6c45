import type { Dimensions } from '../photoFormat';

/** From where a detection counts as a face. */
interface Thresholds {
  /** The score of a whole face. */
  whole: number;
  /** The score of one that the top edge cuts. */
  cut: number;
  /** Its height, as a share of the view's. */
  height: number;
}

/** A square of the photo, in its pixels. What lies outside the photo is black. */
export interface SquareView {
  left: number;
  top: number;
  side: number;
  thresholds: Thresholds;
}

// Half a face scores lower than a whole one, and creases that score as much lie further down.
const NEAR: Thresholds = { whole: 0.65, cut: 0.48, height: 0 };
// From afar, a print on a shirt or a bare chin looks more like a face.
const FAR: Thresholds = { whole: 0.72, cut: 0.72, height: 0.17 };

/**
 * The network sees only 192 pixels a side, so it is shown the photo several
 * ways, and most closely along the top, where a head would be.
 */
export function viewsOf({ width, height }: Dimensions): SquareView[] {
  const long = Math.max(width, height);
  const short = Math.min(width, height);
  const square = (
    left: number,
    top: number,
    side: number,
    thresholds = NEAR,
  ): SquareView => ({ left, top, side, thresholds });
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
