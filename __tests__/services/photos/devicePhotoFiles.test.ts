import {
  CACHE,
  disk,
  imageCaches,
  photoPrivacy,
  pictureAt,
  preparedOf,
} from '../../support/fakePhone';
import { openPhotoFiles } from '../../../src/services/photos/devicePhotoFiles';
import { deviceCaptures } from '../../../src/services/photos/deviceCaptures';
import type { PhotoSize } from '../../../src/services/photos/photoFiles';

const files = openPhotoFiles('first');

async function stored(file: string, size: PhotoSize) {
  const opened = await files.open(file, size);
  return opened && pictureAt(opened.uri);
}

test('a saved photo and its thumbnail outlive the cache and a move of the document folder', async () => {
  await files.save('one', preparedOf('a body'));
  await deviceCaptures.clearCaches();
  disk.moveDocuments('file:///after-update/Documents');

  expect(disk.under(CACHE)).toEqual([]);
  expect(await stored('one', 'full')).toEqual({
    shows: 'a body',
    width: 1080,
    height: 1440,
  });
  expect(await stored('one', 'thumbnail')).toEqual({
    shows: 'a body',
    width: 240,
    height: 320,
  });
  expect(await files.list()).toEqual(['one']);
});

test('no photo enters a folder that could not be kept out of backups', async () => {
  photoPrivacy.excludeFromBackup.mockRejectedValueOnce(new Error('Refused.'));
  await expect(files.save('one', preparedOf('a body'))).rejects.toThrow();
  expect(photoPrivacy.excludeFromBackup).toHaveBeenCalledWith(
    `${disk.documents}/photos/first`,
  );
  expect(disk.under(disk.documents)).toEqual([]);
});

test.each([1, 2, 3, 4, 5, 6])(
  'a disk that fills at write %i leaves nothing, and the save can be repeated',
  async failing => {
    const photo = preparedOf('a body');
    let writes = 0;
    disk.beforeChange = change => {
      if (change.startsWith('write') && ++writes === failing)
        throw new Error('No space.');
    };
    await expect(files.save('one', photo)).rejects.toThrow('No space.');
    expect([...disk.files.keys()]).toEqual([photo.uri, photo.thumbnailUri]);

    await files.save('two', photo);
    expect(await files.list()).toEqual(['two']);
  },
);

test('a photo stands in for its lost thumbnail, and a missing one opens as null', async () => {
  expect(await files.list()).toEqual([]);
  await files.save('one', preparedOf('a body'));
  disk.files.delete((await files.open('one', 'thumbnail'))!.uri);

  expect(await stored('one', 'thumbnail')).toMatchObject({ height: 1440 });
  expect(await files.open('other', 'thumbnail')).toBeNull();
});

test('removing drops both files and the decoded copies, and passes over absent names', async () => {
  await files.save('one', preparedOf('a body'));
  await files.save('two', preparedOf('a body'));
  await files.remove(['absent', 'one']);

  expect(disk.under(disk.documents)).toEqual([
    expect.stringContaining('two'),
    expect.stringContaining('two'),
  ]);
  expect(imageCaches.clearMemoryCache).toHaveBeenCalled();
});

test('one user neither sees nor wipes another’s photos', async () => {
  const second = openPhotoFiles('second');
  await files.save('one', preparedOf('a body'));
  expect(await second.open('one', 'full')).toBeNull();
  await second.save('two', preparedOf('a body'));
  await second.removeAll();

  expect([await files.list(), await second.list()]).toEqual([['one'], []]);
});

describe('restoring a download', () => {
  const PICTURE = { shows: 'a body', width: 1080, height: 1440 };
  const bytesOf = (text: string) => new Uint8Array(Buffer.from(text)).buffer;
  const JPEG = bytesOf(JSON.stringify(PICTURE));

  test('a kill at any write shows no part of a photo, and the next try finishes it', async () => {
    const snapshot = () => ({
      files: new Map(disk.files),
      folders: new Set(disk.folders),
    });
    const kills: ReturnType<typeof snapshot>[] = [];
    disk.beforeChange = () => kills.push(snapshot());
    await files.restore('one', JPEG);
    expect(disk.under(CACHE)).toEqual([]);
    kills.push(snapshot());

    for (const left of kills) {
      Object.assign(disk, left, { beforeChange: () => {} });
      expect([null, PICTURE]).toContainEqual(await stored('one', 'full'));
      await files.restore('one', JPEG);
      expect(await stored('one', 'full')).toEqual(PICTURE);
      expect(await stored('one', 'thumbnail')).toMatchObject({ height: 320 });
      expect(disk.under(disk.documents)).toHaveLength(2);
    }
  });

  test('bytes that are no picture store nothing, and harm no photo of that name', async () => {
    const page = bytesOf('<html>');
    await expect(files.restore('one', page)).rejects.toThrow();
    expect(disk.files.size).toBe(0);

    await files.restore('one', JPEG);
    await expect(files.restore('one', page)).rejects.toThrow();
    expect(await stored('one', 'full')).toEqual(PICTURE);
  });
});
