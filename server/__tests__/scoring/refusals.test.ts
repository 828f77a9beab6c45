import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { Scorer } from '../../src/scoring';
import { jpegOf } from './photoEdits';
import { temporaryScorer, withModels } from './temporaryScorer';

jest.setTimeout(60_000);

let scorer: Scorer;
beforeAll(async () => {
  scorer = await temporaryScorer();
});

const picture = (levelAt: (x: number, y: number) => number): Promise<Buffer> =>
  jpegOf({ width: 300, height: 400, levelAt: ({ x, y }) => levelAt(x, y) });
const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 4, background: '#c8beb480' } });
const door = (): Promise<Buffer> =>
  picture((x, y) => (Math.abs(x - 150) < 70 && y > 40 ? 70 : 200));

test.each<[string, () => Promise<Uint8Array>]>([
  ['an empty wall', () => picture((_, y) => 210 - y / 10)],
  ['a door', door],
  ['a covered lens', () => picture(() => 0)],
  ['a half-transparent PNG', () => plain(300, 400).png().toBuffer()],
  [
    'a 16-bit grey PNG',
    () => plain(300, 400).toColourspace('grey16').png().toBuffer(),
  ],
  ['a single pixel', () => plain(1, 1).png().toBuffer()],
])('%s shows no person', async (_, image) => {
  expect(await scorer.analyse(await image())).toEqual({
    ok: false,
    reason: 'no_person',
  });
});

test.each<[string, () => Promise<Uint8Array>]>([
  ['an empty file', async () => new Uint8Array()],
  ['text', async () => Buffer.from('not a picture')],
  ['half a JPEG', () => door().then(jpeg => jpeg.subarray(0, jpeg.length / 2))],
])('%s is unreadable', async (_, image) => {
  expect(await scorer.analyse(await image())).toEqual({
    ok: false,
    reason: 'unreadable',
  });
});

test('the build takes the two models and their notice, and nothing else', () =>
  withModels(async modelsDir => {
    expect((await readdir(modelsDir)).sort()).toEqual([
      'NOTICE.txt',
      'blazepose-heavy.bin',
      'blazepose-heavy.json',
      'movenet-thunder.bin',
      'movenet-thunder.json',
    ]);
    const notice = await readFile(join(modelsDir, 'NOTICE.txt'), 'utf8');
    expect(notice).toContain('Version 2.0, January 2004');
    expect(notice).toContain('MIT License');
  }));
