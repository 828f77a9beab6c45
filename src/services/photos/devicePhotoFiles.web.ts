import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import { PHOTO_DATABASE, PHOTO_TABLE, photoKey } from './browserPhotoKeys';
import { readBlob, shrunkJpeg, withImage } from './canvas';
import type { PhotoFiles } from './photoFiles';

const table = createStore(PHOTO_DATABASE, PHOTO_TABLE);

let batch: { keys: string[]; blobs: Promise<(Blob | undefined)[]> } | undefined;

/** Photos that are asked for together are read together, so that a week's tiles are drawn in one frame. */
async function read(key: string): Promise<Blob | undefined> {
  if (!batch) {
    const keys: string[] = [];
    const blobs = Promise.resolve().then(() => {
      batch = undefined;
      return getMany<Blob | undefined>(keys, table);
    });
    batch = { keys, blobs };
  }
  const index = batch.keys.push(key) - 1;
  return (await batch.blobs)[index];
}

/** Photos as blobs in IndexedDB. A photo and its thumbnail come and go in one transaction. */
export function openPhotoFiles(userKey: string): PhotoFiles {
  async function list(): Promise<string[]> {
    const prefix = photoKey(userKey, 'full');
    return (await keys<string>(table))
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  const remove: PhotoFiles['remove'] = files =>
    delMany(
      files.flatMap(file => [
        photoKey(userKey, 'full', file),
        photoKey(userKey, 'thumbnail', file),
      ]),
      table,
    );

  async function put(file: string, full: Blob, thumbnail: Blob): Promise<void> {
    await setMany(
      [
        [photoKey(userKey, 'full', file), full],
        [photoKey(userKey, 'thumbnail', file), thumbnail],
      ],
      table,
    );
    // Asks the browser not to evict the only copy. It is not awaited, since Firefox asks the user.
    navigator.storage.persist().catch(() => {});
  }

  return {
    list,
    remove,
    removeAll: async () => remove(await list()),

    save: async (file, { uri, thumbnailUri }) =>
      put(file, await readBlob(uri), await readBlob(thumbnailUri)),

    async restore(file, bytes) {
      const full = new Blob([bytes], { type: 'image/jpeg' });
      const thumbnail = await withImage(full, image =>
        shrunkJpeg(image, 'thumbnail'),
      );
      await put(file, full, thumbnail);
    },

    async open(file, size) {
      const blob = await read(photoKey(userKey, size, file));
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}
