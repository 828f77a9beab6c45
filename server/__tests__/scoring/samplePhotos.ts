import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Scorer } from '../../src/scoring';
import { decodeAnalysis } from '../../src/scoring/analysisFormat';
import { bodyIn, jpegOf, sceneOf, type Edit } from './photoEdits';

/** Each list is one person standing the same way, so the true change is zero. */
export const RETAKES = [
  ['intel_A_milk', 'intel_A_sorry', 'intel_A_thanks'],
  ['intel_B_again', 'intel_B_no', 'intel_B_yes'],
  ['intel_C_book', 'intel_C_school', 'intel_C_walk'],
];

/** One man with his arms low, out to the sides and overhead. */
export const POSES = ['codait_tada_photo', 'codait_t5', 'codait_test_y'];

export const orderedPairs = (names: string[]): [string, string][] =>
  names.flatMap(first =>
    names
      .filter(second => second !== first)
      .map((second): [string, string] => [first, second]),
  );

/** Reads, edits and analyses the photos in `folder`/neck-down, all in memory. */
export class SamplePhotos {
  private readonly unedited = new Map<string, Uint8Array>();

  constructor(
    private readonly folder: string,
    private readonly scorer: Scorer,
  ) {}

  async names(): Promise<string[]> {
    const files = await readdir(join(this.folder, 'neck-down'));
    return files.map(file => basename(file, '.jpg'));
  }

  read(name: string): Promise<Buffer> {
    return readFile(join(this.folder, 'neck-down', `${name}.jpg`));
  }

  async analyse(image: Uint8Array): Promise<Uint8Array> {
    const result = await this.scorer.analyse(image);
    if (!result.ok) throw new Error(`A sample photo failed: ${result.reason}`);
    return result.analysis;
  }

  async original(name: string): Promise<Uint8Array> {
    const analysis =
      this.unedited.get(name) ?? (await this.analyse(await this.read(name)));
    this.unedited.set(name, analysis);
    return analysis;
  }

  async edited(name: string, edits: Edit[]): Promise<Uint8Array> {
    const scene = await sceneOf(await this.read(name));
    const body = bodyIn(scene, decodeAnalysis(await this.original(name)));
    return this.analyse(
      await jpegOf(edits.reduce((edited, edit) => edit(edited, body), scene)),
    );
  }
}
