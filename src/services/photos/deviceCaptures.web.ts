import { blankCanvas, decodeImage, encodeJpeg } from './canvas';
import type { PhotoSize, PreparedPhoto } from './photoFiles';
import { RENDITIONS, shrunkTo } from './photoFormat';

// A browser's captures are blobs in memory. expo-image-manipulator is left out
// here, since each of its renders keeps a blob URL to a copy of the picture.

function render(image: ImageBitmap, size: PhotoSize): Promise<Blob> {
  const { longSide, quality } = RENDITIONS[size];
  const { width, height } = shrunkTo(longSide, image);
  const context = blankCanvas({ width, height });
  context.drawImage(image, 0, 0, width, height);
  return encodeJpeg(context, quality);
}

export async function preparePhoto(captureUri: string): Promise<PreparedPhoto> {
  const image = await decodeImage(captureUri);
  try {
    const [full, thumbnail] = await Promise.all([
      render(image, 'full'),
      render(image, 'thumbnail'),
    ]);
    const { width, height } = shrunkTo(RENDITIONS.full.longSide, image);
    return {
      uri: URL.createObjectURL(full),
      thumbnailUri: URL.createObjectURL(thumbnail),
      widthPx: width,
      heightPx: height,
    };
  } finally {
    image.close();
  }
}

export function destroyCapture(uri: string): void {
  URL.revokeObjectURL(uri);
}

export function sweepCaptures(): void {}

export function hasRoomToCapture(): boolean {
  return true;
}
