import type { Dimensions } from './photoFormat';

// For the browser's modules only.

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Upright, whatever the file's orientation tag. The caller closes it. */
export async function decodeImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await readBlob(uri));
}

export function blankCanvas(size: Dimensions): CanvasRenderingContext2D {
  const context = Object.assign(
    document.createElement('canvas'),
    size,
  ).getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  context.imageSmoothingQuality = 'high';
  return context;
}

export function encodeJpeg(
  { canvas }: CanvasRenderingContext2D,
  quality: number,
): Promise<Blob> {
  return new Promise((resolve, reject) =>
    canvas.toBlob(
      blob =>
        blob ? resolve(blob) : reject(new Error('The picture is empty.')),
      'image/jpeg',
      quality,
    ),
  );
}
