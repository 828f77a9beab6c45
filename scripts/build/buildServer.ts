import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { copyScoringModels } from '../copyScoringModels';
import { buildIfStale } from './buildIfStale';
import { DIST, ROOT } from './paths';

/** `threadEntry` lets a test put another scorer behind the same server. */
export async function bundleServer(
  outdir: string,
  threadEntry = 'server/src/scoreThreadMain.ts',
): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: { main: 'server/src/main.ts', scoreThreadMain: threadEntry },
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
  });
  await cp(join(ROOT, 'server/migrations'), join(outdir, 'migrations'), {
    recursive: true,
  });
}

export async function buildServer(): Promise<void> {
  await buildIfStale({
    outputDir: join(DIST, 'server'),
    inputs: ['server/src', 'server/migrations', 'contract'],
    build: bundleServer,
  });
  await buildIfStale({
    outputDir: join(DIST, 'models'),
    inputs: [
      'scripts/copyScoringModels.ts',
      'server/src/scoring/modelFiles.ts',
    ],
    build: copyScoringModels,
  });
}
