import { readdirSync } from 'node:fs';
import type { Scene } from './coreScreens';

/** The scenes of every `xScreens.ts` in this folder, so that no list is left out of the tests that walk them. */
export const allScenes: [string, Scene][] = readdirSync(__dirname)
  .flatMap(file => /^(\w+Screens)\.ts$/.exec(file)?.[1] ?? [])
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- tests are declared synchronously
  .flatMap(list => Object.entries<Scene>(require(`./${list}`)[list]));
