import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { excludeFromBackup } from '../../../modules/photo-privacy';
import { deviceCaptures, shrunkCopy, stagingFile } from './deviceCaptures';
import type { PhotoFiles, PhotoSize } from './photoFiles';

const ENDINGS: Record<PhotoSize, string> = {
  full: '.jpg',
  thumbnail: '.thumb.jpg',
};

/** A copy can stop halfway, so it is made in the cache and then moved into place whole. */
async function place(sourceUri: string, destination: File): Promise<void> {
  // A name is never used for two pictures, so one that is in place is this one.
  if (destination.exists) return;
  const staged = stagingFile(destination.name);
  const stagedUri = staged.uri;
  try {
    await new File(sourceUri).copy(staged, { overwrite: true });
    await staged.move(destination);
  } finally {
    deviceCaptures.destroy(stagedUri);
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

  async function placeBoth(
    file: string,
    uri: string,
    thumbnailUri: string,
  ): Promise<void> {
    folder().create({ intermediates: true, idempotent: true });
    await excludeFromBackup(folder().uri);
    await place(uri, fileOf(file, 'full'));
    await place(thumbnailUri, fileOf(file, 'thumbnail'));
  }

  return {
    async save(file, { uri, thumbnailUri }) {
      try {
        await placeBoth(file, uri, thumbnailUri);
      } catch (error) {
        deleteBoth(file);
        throw error;
      }
    },

    async restore(file, bytes) {
      const download = stagingFile(`download-${file}.jpg`);
      const temporary = [download.uri];
      try {
        download.write(new Uint8Array(bytes));
        const thumbnail = await shrunkCopy(download.uri, 'thumbnail');
        temporary.push(thumbnail.uri);
        await placeBoth(file, download.uri, thumbnail.uri);
      } finally {
        temporary.forEach(deviceCaptures.destroy);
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
