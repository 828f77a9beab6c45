import { createStore, delMany, get, keys, setMany } from 'idb-keyval';
import { PHOTO_DATABASE, PHOTO_TABLE, photoKey } from './browserPhotoKeys';
import { readBlob } from './canvas';
import type { PhotoFiles } from './photoFiles';

const table = createStore(PHOTO_DATABASE, PHOTO_TABLE);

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

  return {
    list,
    remove,
    removeAll: async () => remove(await list()),

    async save(file, { uri, thumbnailUri }) {
      await setMany(
        [
          [photoKey(userKey, 'full', file), await readBlob(uri)],
          [photoKey(userKey, 'thumbnail', file), await readBlob(thumbnailUri)],
        ],
        table,
      );
      // Asks the browser not to evict the only copy. Firefox waits for the user's answer.
      navigator.storage.persist().catch(() => {});
    },

    async open(file, size) {
      const blob = await get<Blob>(photoKey(userKey, size, file), table);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}
