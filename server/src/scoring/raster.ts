import { scaleOf, transform, type Point, type Similarity } from './geometry';

/** Interleaved samples. Pixel (0, 0) covers the square from (0, 0) to (1, 1). */
export interface Raster {
  width: number;
  height: number;
  channels: number;
  data: Uint8Array | Float32Array;
}

export const covers = (
  { width, height }: Pick<Raster, 'width' | 'height'>,
  { x, y }: Point,
): boolean => x >= 0 && y >= 0 && x < width && y < height;

/** Bilinear; beyond the border the nearest pixel continues. */
export function sample(raster: Raster, at: Point, channel = 0): number {
  const { width, height, channels, data } = raster;
  const x = Math.min(Math.max(at.x - 0.5, 0), width - 1);
  const y = Math.min(Math.max(at.y - 0.5, 0), height - 1);
  const column = x | 0;
  const row = y | 0;
  const across = x - column;
  const down = y - row;
  const index = (row * width + column) * channels + channel;
  const right = across > 0 ? channels : 0;
  const below = down > 0 ? width * channels : 0;
  const upper = data[index]! * (1 - across) + data[index + right]! * across;
  const lower =
    data[index + below]! * (1 - across) + data[index + below + right]! * across;
  return upper * (1 - down) + lower * down;
}

/** Cuts a square out of `source`, black where it reaches past the border. */
export function cutSquare(
  source: Raster,
  size: number,
  squareToSource: Similarity,
): Raster {
  const { channels } = source;
  const data = new Float32Array(size * size * channels);
  // Shrinking needs several samples a pixel, or fine prints turn into noise.
  const steps = Math.max(1, Math.round(scaleOf(squareToSource) / 2));
  for (let row = 0; row < size * steps; row++) {
    for (let column = 0; column < size * steps; column++) {
      const at = transform(squareToSource, {
        x: (column + 0.5) / steps,
        y: (row + 0.5) / steps,
      });
      if (!covers(source, at)) continue;
      const index =
        (((row / steps) | 0) * size + ((column / steps) | 0)) * channels;
      for (let channel = 0; channel < channels; channel++) {
        data[index + channel]! += sample(source, at, channel) / (steps * steps);
      }
    }
  }
  return { width: size, height: size, channels, data };
}

export function mirrorRaster(raster: Raster): Raster {
  const { width, channels, data } = raster;
  const rowLength = width * channels;
  return {
    ...raster,
    data: data.map((_, index) => {
      const column = ((index % rowLength) / channels) | 0;
      return data[index + (width - 1 - 2 * column) * channels]!;
    }),
  };
}
