import sharp from 'sharp';
import { Refusal } from '../refusals';

const MAX_MEGAPIXELS = 25;
const SIGNATURES = [
  Buffer.from('ffd8ff', 'hex'),
  Buffer.from('89504e470d0a1a0a', 'hex'),
];
export const SIGNATURE_BYTES = 8;

// The cache would keep users' photos in memory after their deletion.
sharp.cache(false);

/** Runs before any decoder sees the file, whatever type the client claims. */
export function checkSignature(start: Buffer): void {
  const known = SIGNATURES.some(signature =>
    signature.equals(start.subarray(0, signature.length)),
  );
  if (!known) {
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
