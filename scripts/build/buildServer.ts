import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { dependencies } from '../../package.json';
import { copyScoringModels } from '../copyScoringModels';
import { buildIfStale } from './buildIfStale';
import { DIST, ROOT } from './paths';

const THREAD_ENTRY = 'server/src/scoreThreadMain.ts';

const WASM_FILES = ['tfjs-backend-wasm.wasm', 'tfjs-backend-wasm-simd.wasm'];

const bundleOptions = (outdir: string, threadEntry: string): BuildOptions => ({
  absWorkingDir: ROOT,
  entryPoints: { main: 'server/src/main.ts', scoreThreadMain: threadEntry },
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  // TensorFlow.js is bundled, because its packages take 90 MB for 3 MB of code.
  external: Object.keys(dependencies).filter(
    name => !name.startsWith('@tensorflow/'),
  ),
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
  // TensorFlow.js looks for these beside the script that holds it.
  for (const name of WASM_FILES) {
    await cp(
      require.resolve(`@tensorflow/tfjs-backend-wasm/dist/${name}`),
      join(outdir, name),
    );
  }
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
