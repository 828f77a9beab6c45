import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';
import { PHOTO_DATABASE, PHOTO_TABLE, photoKey } from './browserPhotoKeys';
import { readBlob, shrunkJpeg, withImage } from './canvas';
import type { PhotoFiles } from './photoFiles';

const table = createStore(PHOTO_DATABASE, PHOTO_TABLE);

/** A blob's own address costs several trips to the browser's main process, which add up over a grid of tiles. */
function dataUrlOf(blob: Blob): Promise<string | null> {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onloadend = () => resolve(reader.result as string | null);
    reader.readAsDataURL(blob);
  });
}

let batch:
  { keys: string[]; uris: Promise<(string | null | undefined)[]> } | undefined;

/** Thumbnails that are asked for together are read together, so that a week's tiles are drawn in one frame. */
async function openThumbnail(key: string): ReturnType<PhotoFiles['open']> {
  if (!batch) {
    const keys: string[] = [];
    const uris = Promise.resolve().then(async () => {
      batch = undefined;
      const blobs = await getMany<Blob | undefined>(keys, table);
      return Promise.all(blobs.map(blob => blob && dataUrlOf(blob)));
    });
    batch = { keys, uris };
  }
  const index = batch.keys.push(key) - 1;
  const uri = (await batch.uris)[index];
  return uri ? { uri, release() {} } : null;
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
      const key = photoKey(userKey, size, file);
      if (size === 'thumbnail') return openThumbnail(key);
      const blob = await get<Blob>(key, table);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}
