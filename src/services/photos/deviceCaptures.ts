import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';
import { meanBrightness } from '../../../modules/photo-privacy';
import type { Captures } from './captures';
import type { PhotoSize, PreparedPhoto } from './photoFiles';
import { RENDITIONS } from './photoFormat';

const STAGING_FOLDER = 'PhotoStaging';
const TEMPORARY_FOLDERS = ['Camera', 'ImageManipulator', STAGING_FOLDER];
const ROOM_FOR_A_CAPTURE = 50 * 1024 * 1024;

/** A place for a temporary file, which the next launch sweeps if nothing else deletes it. */
export function stagingFile(name: string): File {
  const staging = new Directory(Paths.cache, STAGING_FOLDER);
  staging.create({ intermediates: true, idempotent: true });
  return new File(staging, name);
}

/** Lends the edited picture to `read`, and frees its native memory afterwards. */
async function withPicture<Result>(
  source: string | ImageRef,
  edit: (context: ImageManipulatorContext) => unknown,
  read: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(source);
  edit(context);
  const image = await context.renderAsync().finally(() => context.release());
  return read(image).finally(() => image.release());
}

const jpegOf = (size: PhotoSize) => (image: ImageRef) =>
  image.saveAsync({
    format: SaveFormat.JPEG,
    compress: RENDITIONS[size].quality,
  });

/** Android's resize reads only four pixels for each one that it writes, so a step of more than half is grainy. */
function shrinkInHalves(
  context: ImageManipulatorContext,
  { width, height }: ImageRef,
  longSide: number,
): void {
  let side = Math.max(width, height);
  while (side > longSide) {
    side = Math.max(longSide, Math.ceil(side / 2));
    // Given the long side alone, the manipulator's rounding cannot pass the limit.
    context.resize(width > height ? { width: side } : { height: side });
  }
}

/** A temporary JPEG of that size. */
export function shrunkCopy(uri: string, size: PhotoSize): Promise<ImageResult> {
  // Decoding applies the orientation tag, which the camera's own sizes may not.
  return withPicture(
    uri,
    () => {},
    upright =>
      withPicture(
        upright,
        context => shrinkInHalves(context, upright, RENDITIONS[size].longSide),
        jpegOf(size),
      ),
  );
}

/** A temporary JPEG, turned clockwise. */
export function turnedCopy(uri: string, degrees: number): Promise<ImageResult> {
  return withPicture(uri, context => context.rotate(degrees), jpegOf('full'));
}

function deleteTemporary(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // It is gone already, or goes in the next launch's sweep.
  }
}

function destroy(uri: string): void {
  deleteTemporary(new File(uri));
}

function sweep(): void {
  for (const name of TEMPORARY_FOLDERS) {
    deleteTemporary(new Directory(Paths.cache, name));
  }
}

async function prepare(captureUri: string): Promise<PreparedPhoto> {
  const { uri, width, height } = await shrunkCopy(captureUri, 'full');
  try {
    const thumbnail = await shrunkCopy(uri, 'thumbnail');
    return {
      uri,
      thumbnailUri: thumbnail.uri,
      widthPx: width,
      heightPx: height,
    };
  } catch (error) {
    destroy(uri);
    throw error;
  }
}

export const deviceCaptures: Captures = {
  prepare,
  destroy,
  sweep,
  brightnessOf: meanBrightness,
  hasRoom: () => Paths.availableDiskSpace >= ROOM_FOR_A_CAPTURE,
  async clearCaches() {
    sweep();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
