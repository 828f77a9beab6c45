import type { Clothes } from './clothes';
import { invert, transform, type Point, type Similarity } from './geometry';
import type { Light } from './light';
import type { Markings } from './markings';
import { mirrorRaster, sample, type Raster } from './raster';
import { mirrorSkeleton, type Skeleton } from './skeleton';

/** Where the body is in a photo. Coordinates are in body space. */
export interface Shape {
  /** 0 is background and 255 is body, on the `MASK_TO_BODY` grid. */
  mask: Raster;
  skeleton: Skeleton;
  /** The photo's corners, clockwise from its top left. */
  frame: Point[];
}

/** All that is kept of a photo. */
export interface Silhouette extends Shape {
  light: Light;
  clothes: Clothes;
  markings: Markings;
}

export const MASK_SIZE = 256;

/** Maps a square's pixels to a region of body space around the spine. */
export function squareOnSpine(
  pixels: number,
  torsos: number,
  centreY: number,
): Similarity {
  const shift = { x: -torsos / 2, y: centreY - torsos / 2 };
  return { a: torsos / pixels, b: 0, shift };
}

// The mask model expects the hips at the centre. A wider square blurs the gap
// beside an arm, and a narrower one loses a pale shirt against a pale wall.
export const MASK_TO_BODY = squareOnSpine(MASK_SIZE, 3.7, 1);
export const BODY_TO_MASK = invert(MASK_TO_BODY);

/** The centre of the mask's pixel at `index`, in body space. */
export const maskPointAt = (index: number): Point =>
  transform(MASK_TO_BODY, {
    x: (index % MASK_SIZE) + 0.5,
    y: Math.floor(index / MASK_SIZE) + 0.5,
  });

/** How likely the point is to be body, 0 to 1. */
export const bodyAt = (mask: Raster, at: Point): number =>
  sample(mask, transform(BODY_TO_MASK, at)) / 255;

// The mask model invents what lies past the border, and blurs up to it.
const BORDER_MARGIN = 0.03;

export function inFrame(frame: readonly Point[], at: Point): boolean {
  return frame.every((from, index) => {
    const to = frame[(index + 1) % frame.length]!;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const inside = dx * (at.y - from.y) - dy * (at.x - from.x);
    return inside >= BORDER_MARGIN * Math.sqrt(dx * dx + dy * dy);
  });
}

export function mirrorSilhouette(silhouette: Silhouette): Silhouette {
  const { mask, skeleton, frame, light } = silhouette;
  return {
    ...silhouette,
    mask: mirrorRaster(mask),
    skeleton: mirrorSkeleton(skeleton, 0),
    frame: frame.map(({ x, y }) => ({ x: -x, y })).reverse(),
    light: { ...light, sideways: -light.sideways },
  };
}
