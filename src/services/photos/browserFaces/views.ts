import type { Dimensions } from '../photoFormat';

/** A square of the photo, in its pixels. What lies outside the photo is black. */
export interface SquareView {
  left: number;
  top: number;
  side: number;
  /** The score from which a detection counts as a face. */
  threshold: number;
}

export function viewsOf({ width, height }: Dimensions): SquareView[] {
  const short = Math.min(width, height);
  const [spareX, spareY] = [width - short, height - short];
  return [
    { left: 0, top: 0, side: short, threshold: 0.65 },
    { left: spareX, top: spareY, side: short, threshold: 0.65 },
    {
      left: 0.2 * width,
      top: -0.2 * width,
      side: 0.6 * width,
      threshold: 0.55,
    },
  ];
}
