import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sampleFigure } from '../samples/sampleFigure';
import { buildWeb } from '../scripts/build/buildWeb';
import { CACHE } from '../scripts/build/paths';
import { startStandIn, type StandIn } from '../server/standIn';
import { SAMPLE_STAGES, samplePath } from './samplePhotos';

/** Builds the demo apart from the app, and serves it on the stand-in, on a free port. */
export async function startDemo(): Promise<StandIn> {
  const webRoot = join(CACHE, 'demo');
  await buildWeb({
    outputDir: webRoot,
    // The demo never talks to a real server or to Sentry, whatever the environment sets.
    env: {
      DAYKEEP_ENTRY: 'demo/index.tsx',
      EXPO_PUBLIC_API_URL: '',
      EXPO_PUBLIC_SENTRY_DSN: '',
    },
    inputs: ['demo', 'samples'],
  });
  for (let stage = 0; stage < SAMPLE_STAGES; stage++) {
    const file = join(webRoot, samplePath(stage));
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, await sampleFigure(stage / (SAMPLE_STAGES - 1)));
  }
  return startStandIn({ webRoot });
}
