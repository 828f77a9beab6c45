import type { Page } from '@playwright/test';
import {
  PHOTO_DATABASE,
  PHOTO_TABLE,
} from '../../src/services/photos/browserPhotoKeys';

/** Every picture in the browser's photo store, by its `photoKey`. */
export async function storedPhotos(page: Page): Promise<Map<string, Buffer>> {
  const entries = await page.evaluate(
    async ([database, table]) => {
      const result = <Value>(request: IDBRequest<Value>) =>
        new Promise<Value>((resolve, reject) => {
          request.onsuccess = () => resolve(request.result);
          request.onerror = reject;
        });
      // Opening it would create it, without its table.
      if (!(await indexedDB.databases()).some(({ name }) => name === database))
        return [];
      const opened = await result(indexedDB.open(database));
      const store = opened.transaction(table).objectStore(table);
      const [keys, blobs] = await Promise.all([
        result(store.getAllKeys()),
        result<Blob[]>(store.getAll()),
      ]);
      opened.close();
      return Promise.all(
        blobs.map(async (blob, index) => ({
          key: String(keys[index]),
          bytes: new Uint8Array(await blob.arrayBuffer()),
        })),
      );
    },
    [PHOTO_DATABASE, PHOTO_TABLE] as const,
  );
  return new Map(entries.map(({ key, bytes }) => [key, Buffer.from(bytes)]));
}
