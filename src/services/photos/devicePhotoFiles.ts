import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { excludeFromBackup } from '../../../modules/photo-privacy';
import { destroyCapture, STAGING_FOLDER } from './captures';
import type { PhotoFiles, PhotoSize } from './photoFiles';

const ENDINGS: Record<PhotoSize, string> = {
  full: '.jpg',
  thumbnail: '.thumb.jpg',
};
const CREATE = { intermediates: true, idempotent: true };

/** A copy can stop halfway, so it is made in the cache and then moved into place whole. */
async function place(sourceUri: string, destination: File): Promise<void> {
  const staging = new Directory(Paths.cache, STAGING_FOLDER);
  staging.create(CREATE);
  const staged = new File(staging, destination.name);
  const stagedUri = staged.uri;
  try {
    await new File(sourceUri).copy(staged);
    await staged.move(destination);
  } finally {
    destroyCapture(stagedUri);
  }
}

/**
 * Photos in the document folder. A thumbnail arrives after its photo and goes
 * before it, so a crash never leaves a picture that `list` does not show.
 */
export function openPhotoFiles(userKey: string): PhotoFiles {
  // iOS moves the document folder when the app is updated, so no path is kept.
  const folder = (): Directory =>
    new Directory(Paths.document, 'photos', userKey);
  const fileOf = (file: string, size: PhotoSize): File =>
    new File(folder(), file + ENDINGS[size]);

  function deleteBoth(file: string): void {
    for (const stored of [fileOf(file, 'thumbnail'), fileOf(file, 'full')]) {
      if (stored.exists) stored.delete();
    }
  }

  return {
    async save(file, photo) {
      folder().create(CREATE);
      await excludeFromBackup(folder().uri);
      try {
        await place(photo.uri, fileOf(file, 'full'));
        await place(photo.thumbnailUri, fileOf(file, 'thumbnail'));
      } catch (error) {
        deleteBoth(file);
        throw error;
      }
    },

    async open(file, size) {
      const wanted = fileOf(file, size);
      const stored = wanted.exists ? wanted : fileOf(file, 'full');
      return stored.exists ? { uri: stored.uri, release: () => {} } : null;
    },

    async remove(files) {
      files.forEach(deleteBoth);
      await Image.clearMemoryCache();
    },

    async list() {
      if (!folder().exists) return [];
      return folder()
        .list()
        .map(({ name }) => name)
        .filter(
          name =>
            name.endsWith(ENDINGS.full) && !name.endsWith(ENDINGS.thumbnail),
        )
        .map(name => name.slice(0, -ENDINGS.full.length));
    },

    async removeAll() {
      if (folder().exists) folder().delete();
      await Image.clearMemoryCache();
    },
  };
}
