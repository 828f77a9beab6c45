import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  PHOTO_DATABASE,
  PHOTO_TABLE,
  photoKey,
} from '../../src/services/photos/browserPhotoKeys';
import { RENDITIONS } from '../../src/services/photos/photoFormat';

const thumbnails = new WeakMap<Buffer, Buffer>();

async function thumbnailOf(jpeg: Buffer): Promise<Buffer> {
  const { longSide, quality } = RENDITIONS.thumbnail;
  const thumbnail =
    thumbnails.get(jpeg) ??
    (await sharp(jpeg)
      .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer());
  thumbnails.set(jpeg, thumbnail);
  return thumbnail;
}

/** Writes into the browser's photo store, from any page of the app's origin. Photos that share a buffer are sent once. */
export async function seedPhotos(
  page: Page,
  userKey: string,
  photos: { file: string; jpeg: Buffer }[],
): Promise<void> {
  const pictures: { base64: string; keys: string[] }[] = [];
  for (const jpeg of new Set(photos.map(photo => photo.jpeg))) {
    const sharing = photos.filter(photo => photo.jpeg === jpeg);
    for (const size of ['full', 'thumbnail'] as const) {
      pictures.push({
        base64: (size === 'full' ? jpeg : await thumbnailOf(jpeg)).toString(
          'base64',
        ),
        keys: sharing.map(({ file }) => photoKey(userKey, size, file)),
      });
    }
  }

  // No named functions in here: tsx would wrap them in a helper that the page lacks.
  await page.evaluate(
    async ({ database, table, pictures }) => {
      const opening = indexedDB.open(database);
      opening.addEventListener('upgradeneeded', () =>
        opening.result.createObjectStore(table),
      );
      await new Promise((resolve, reject) => {
        opening.onsuccess = resolve;
        opening.onerror = reject;
      });
      const writing = opening.result.transaction(table, 'readwrite');
      for (const { base64, keys } of pictures) {
        const bytes = Uint8Array.from(atob(base64), letter =>
          letter.charCodeAt(0),
        );
        const blob = new Blob([bytes], { type: 'image/jpeg' });
        for (const key of keys) writing.objectStore(table).put(blob, key);
      }
      await new Promise((resolve, reject) => {
        writing.oncomplete = resolve;
        writing.onabort = reject;
      });
      opening.result.close();
    },
    { database: PHOTO_DATABASE, table: PHOTO_TABLE, pictures },
  );
}
