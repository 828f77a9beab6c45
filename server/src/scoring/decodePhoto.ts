import sharp from 'sharp';
import type { Raster } from './raster';

const LONGEST_SIDE = 1024;

/** Upright 8-bit RGB, or undefined when the bytes are not a whole picture. */
export async function decodePhoto(
  image: Uint8Array,
): Promise<Raster | undefined> {
  try {
    const { data, info } = await sharp(image, { failOn: 'error' })
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside' })
      .flatten()
      .toColourspace('srgb')
      .raw({ depth: 'uchar' })
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, channels: 3, data };
  } catch {
    return undefined;
  }
}
