import { CACHE, captureOf, disk, pictureAt } from '../../support/fakePhone';
import { deviceCaptures } from '../../../src/services/photos/deviceCaptures';

test.each([
  ['an upright capture', { width: 3024, height: 4032 }, [1080, 1440]],
  [
    'one stored sideways',
    { width: 4032, height: 3024, sideways: true },
    [1080, 1440],
  ],
  ['a wide one', { width: 4032, height: 3024 }, [1440, 1080]],
  ['one of uneven sides', { width: 3024, height: 4030 }, [1081, 1440]],
  ['a small one', { width: 480, height: 640 }, [480, 640]],
])(
  '%s ends upright and at most 1440 px, with a thumbnail, neither of them grainy',
  async (_, shape, [width, height]) => {
    const photo = await deviceCaptures.prepare(
      await captureOf('a body', shape),
    );
    const thumbnail = pictureAt(photo.thumbnailUri);

    expect(pictureAt(photo.uri)).toEqual({ shows: 'a body', width, height });
    expect([photo.widthPx, photo.heightPx]).toEqual([width, height]);
    expect(Math.max(thumbnail.width, thumbnail.height)).toBe(320);
    expect(thumbnail.grainy).toBeUndefined();
  },
);

test('a failed thumbnail leaves no resized copy behind', async () => {
  const capture = await captureOf('a body');
  disk.beforeChange = change => {
    if (change.startsWith('write') && disk.files.size === 2)
      throw new Error('No space.');
  };
  await expect(deviceCaptures.prepare(capture)).rejects.toThrow('No space.');
  expect(disk.under(CACHE)).toEqual([capture]);
});

test('the sweep takes leftover captures and nothing else', async () => {
  await deviceCaptures.prepare(await captureOf('a face'));
  const font = disk.write(`${CACHE}/fonts/icons.ttf`, '');
  deviceCaptures.sweep();
  expect(disk.under(CACHE)).toEqual([font]);
});
