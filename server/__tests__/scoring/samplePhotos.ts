import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Scorer } from '../../src/scoring';
import { decodeAnalysis } from '../../src/scoring/analysisFormat';
import {
  bodyIn,
  jpegOf,
  sceneOf,
  type Edit,
  type Waistline,
} from './photoEdits';

/** Model-labelled from the pictures alone, for photos that show the wall on both sides of the waist. */
export const WAISTLINES = {
  codait_tada_photo: [0.309, 0.72, 0.569],
  intel_A_sorry: [0.289, 0.714, 0.51],
  ootd_model4: [0.367, 0.636, 0.437],
  ootd_model5: [0.37, 0.638, 0.437],
  ootd_model7: [0.347, 0.662, 0.481],
  ootd_model8: [0.397, 0.603, 0.268],
  intel_D_night_last: [0.254, 0.627, 0.437],
  intel_E_want_last: [0.152, 0.525, 0.466],
} satisfies Record<string, Waistline>;

/** A name starts with its source and, where that has several, its person. */
export const personIn = (name: string): string =>
  name.startsWith('codait_') ? 'codait' : name.split('_', 2).join('_');

/** Each photo's name and file, from the folder's neck-down/ and retakes/. */
export const photosIn = (folder: string): Map<string, string> =>
  new Map(
    ['neck-down', 'retakes'].flatMap(part =>
      readdirSync(join(folder, part)).map((file): [string, string] => [
        basename(file, '.jpg'),
        join(folder, part, file),
      ]),
    ),
  );

export const pairsOf = (names: string[]): [string, string][] =>
  names.flatMap((first, index) =>
    names.slice(index + 1).map((second): [string, string] => [first, second]),
  );

export class RefusedPhoto extends Error {}

/** Reads, edits and analyses a folder's photos in memory, each unedited one only once. */
export class SamplePhotos {
  private readonly files: Map<string, string>;
  private readonly unedited = new Map<string, Uint8Array>();

  constructor(
    folder: string,
    private readonly scorer: Scorer,
  ) {
    this.files = photosIn(folder);
  }

  get names(): string[] {
    return [...this.files.keys()];
  }

  async read(name: string): Promise<Buffer> {
    const file = this.files.get(name);
    if (!file) throw new Error(`The sample photos lack ${name}.jpg.`);
    return readFile(file);
  }

  async analyse(image: Uint8Array): Promise<Uint8Array> {
    const result = await this.scorer.analyse(image);
    if (!result.ok)
      throw new RefusedPhoto(`A sample photo failed: ${result.reason}`);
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
