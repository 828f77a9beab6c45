import { deflateSync, inflateSync } from 'node:zlib';
import { MASK_SIZE, type Silhouette } from './silhouette';

/** Raise it when the layout changes, or how a mask or a colour is found. */
const VERSION = 2;
const MASK_BYTES = MASK_SIZE * MASK_SIZE;

/** One version byte, then deflated: the mask, and the rest as JSON. */
export function encodeAnalysis({ mask, ...rest }: Silhouette): Uint8Array {
  const content = [
    Uint8Array.from(mask.data),
    Buffer.from(JSON.stringify(rest)),
  ];
  return Uint8Array.from([VERSION, ...deflateSync(Buffer.concat(content))]);
}

export function decodeAnalysis(analysis: Uint8Array): Silhouette {
  if (analysis[0] !== VERSION) {
    throw new Error(
      `The analysis has version ${analysis[0]}, not ${VERSION}: analyse the photo again.`,
    );
  }
  const content = inflateSync(analysis.subarray(1));
  const data = content.subarray(0, MASK_BYTES);
  return {
    ...JSON.parse(content.toString('utf8', MASK_BYTES)),
    mask: { width: MASK_SIZE, height: MASK_SIZE, channels: 1, data },
  };
}
