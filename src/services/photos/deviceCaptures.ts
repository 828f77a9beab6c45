import { Directory, File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';
import type { PhotoSize, PreparedPhoto } from './photoFiles';
import { RENDITIONS, shrunkTo, type Dimensions } from './photoFormat';

/** In the cache: copies on their way into the photo folder. */
export const STAGING_FOLDER = 'PhotoStaging';
const TEMPORARY_FOLDERS = ['Camera', 'ImageManipulator', STAGING_FOLDER];
const ROOM_FOR_A_CAPTURE = 50 * 1024 * 1024;

/** The caller releases the picture. */
async function draw(
  source: string | ImageRef,
  side?: Partial<Dimensions>,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (side ? context.resize(side) : context).renderAsync();
  } finally {
    context.release();
  }
}

async function render(
  upright: ImageRef,
  size: PhotoSize,
): Promise<ImageResult> {
  const { longSide, quality } = RENDITIONS[size];
  const { width, height } = shrunkTo(longSide, upright);
  // Given the long side alone, the manipulator's rounding cannot pass the limit.
  const image = await draw(upright, width > height ? { width } : { height });
  try {
    return await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
  } finally {
    image.release();
  }
}

/** Encodes the pixels afresh, which leaves all metadata behind. */
export async function preparePhoto(captureUri: string): Promise<PreparedPhoto> {
  // Decoding applies the orientation tag, which the camera's own sizes may not.
  const upright = await draw(captureUri);
  let full: ImageResult | undefined;
  try {
    full = await render(upright, 'full');
    return {
      uri: full.uri,
      thumbnailUri: (await render(upright, 'thumbnail')).uri,
      widthPx: full.width,
      heightPx: full.height,
    };
  } catch (error) {
    if (full) destroyCapture(full.uri);
    throw error;
  } finally {
    upright.release();
  }
}

function deleteTemporary(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // It is gone already, or goes in the next launch's sweep.
  }
}

export function destroyCapture(uri: string): void {
  deleteTemporary(new File(uri));
}

/** Deletes what a crash left behind. Not for use while the camera is open. */
export function sweepCaptures(): void {
  for (const name of TEMPORARY_FOLDERS) {
    deleteTemporary(new Directory(Paths.cache, name));
  }
}

export function hasRoomToCapture(): boolean {
  return Paths.availableDiskSpace >= ROOM_FOR_A_CAPTURE;
}
