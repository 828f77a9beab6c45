import type { PhotoSize } from './photoFiles';
import { RENDITIONS, shrunkTo, type Dimensions } from './photoFormat';

// For the browser's modules only.

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Lends the picture to `read`, upright whatever its orientation tag, and frees it afterwards. */
export async function withImage<Result>(
  file: Blob,
  read: (image: ImageBitmap) => Promise<Result>,
): Promise<Result> {
  const image = await createImageBitmap(file);
  return read(image).finally(() => image.close());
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

export function shrunkJpeg(image: ImageBitmap, size: PhotoSize): Promise<Blob> {
  const { longSide, quality } = RENDITIONS[size];
  const { width, height } = shrunkTo(longSide, image);
  const context = blankCanvas({ width, height });
  context.drawImage(image, 0, 0, width, height);
  return encodeJpeg(context, quality);
}
