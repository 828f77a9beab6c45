import sharp from 'sharp';
import { Refusal } from '../refusals';

const MAX_MEGAPIXELS = 25;
const SIGNATURES = {
  'image/jpeg': Buffer.from('ffd8ff', 'hex'),
  'image/png': Buffer.from('89504e470d0a1a0a', 'hex'),
};
export const SIGNATURE_BYTES = 8;

// The cache would keep users' photos in memory after their deletion.
sharp.cache(false);

export function imageTypeOf(start: Uint8Array): string | undefined {
  return Object.entries(SIGNATURES).find(([, signature]) =>
    signature.equals(start.subarray(0, signature.length)),
  )?.[0];
}

/** Runs before any decoder sees the file, whatever type the client claims. */
export function checkSignature(start: Buffer): void {
  if (!imageTypeOf(start)) {
    throw new Refusal('unsupported_type', 'The photo must be a JPEG or PNG.');
  }
}

/** Reads the header alone, so a small file that unpacks hugely costs nothing. */
export async function checkDimensions(image: Buffer): Promise<void> {
  const { width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw new Refusal('unreadable_image');
    });
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(
      'too_many_pixels',
      `The photo is ${width}×${height}; the limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
}
