import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { copyScoringModels } from '../copyScoringModels';
import { buildIfStale } from './buildIfStale';
import { DIST, ROOT } from './paths';

const THREAD_ENTRY = 'server/src/scoreThreadMain.ts';

const bundleOptions = (outdir: string, threadEntry: string): BuildOptions => ({
  absWorkingDir: ROOT,
  entryPoints: { main: 'server/src/main.ts', scoreThreadMain: threadEntry },
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
});

/** Every module that the built server loads from outside its bundles. */
export async function serverImports(): Promise<string[]> {
  const { metafile } = await build({
    ...bundleOptions(DIST, THREAD_ENTRY),
    write: false,
    metafile: true,
  });
  return Object.values(metafile.outputs).flatMap(output =>
    output.imports.map(({ path }) => path),
  );
}

/** `threadEntry` lets a test put another scorer behind the same server. */
export async function bundleServer(
  outdir: string,
  threadEntry = THREAD_ENTRY,
): Promise<void> {
  await build(bundleOptions(outdir, threadEntry));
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
