export interface Dimensions {
  width: number;
  height: number;
}

/** Width over height, of the preview and of what it saves. */
export const FRAME_RATIO = 3 / 4;

export const RENDITIONS = {
  full: { longSide: 1440, quality: 0.85 },
  thumbnail: { longSide: 320, quality: 0.7 },
} as const;

/** Never enlarges. */
export function shrunkTo(
  longSide: number,
  { width, height }: Dimensions,
): Dimensions {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

/** The largest frame that fits inside. */
export function frameWithin({ width, height }: Dimensions): Dimensions {
  const frameWidth = Math.min(width, height * FRAME_RATIO);
  return {
    width: Math.round(frameWidth),
    height: Math.round(frameWidth / FRAME_RATIO),
  };
}
