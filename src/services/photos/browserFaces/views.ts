import type { Dimensions } from '../photoFormat';

/** A square of the photo, in its pixels. What lies outside the photo is black. */
export interface SquareView {
  left: number;
  top: number;
  side: number;
}

/**
 * The network sees only 192 pixels a side, so it is shown the photo several
 * ways, and most closely along the top, where a head would be.
 */
export function viewsOf({ width, height }: Dimensions): SquareView[] {
  const long = Math.max(width, height);
  const short = Math.min(width, height);
  const closeUp = (left: number, top: number): SquareView => ({
    left: left * width,
    top: top * width,
    side: 0.6 * width,
  });
  return [
    { left: (width - long) / 2, top: (height - long) / 2, side: long },
    { left: 0, top: -0.1 * short, side: short },
    { left: width - short, top: height - short, side: short },
    closeUp(0, 0),
    closeUp(0.4, 0),
    // These leave room above the photo for the rest of a face that its edge cuts.
    closeUp(-0.05, -0.2),
    closeUp(0.2, -0.2),
    closeUp(0.45, -0.2),
  ];
}
