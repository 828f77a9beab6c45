import { readdirSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseProjectEnv } from '@expo/env';
import { writeOutsideOrigins } from '../../server/src/http/outsideOrigins';
import { copyFaceModel } from '../copyFaceModel';
import { buildIfStale, shortHash } from './buildIfStale';
import { DIST, ROOT } from './paths';
import { precompress } from './precompress';
import { runExpo, type Env } from './runExpo';
import { writeServiceWorker } from './serviceWorker';

const SOURCE_FOLDERS = [
  'src',
  'contract',
  'assets',
  'public',
  'modules',
  'plugins',
];
const SOURCE_FILE = /^(App|index|app|babel\.config|metro\.config|tsconfig)\./;

export interface WebBuild {
  outputDir?: string;
  /** Added to this process's environment, such as EXPO_PUBLIC_ settings. */
  env?: Env;
  /** More files or folders that this build reads, such as the demo's. */
  inputs?: string[];
}

function publicSettings(): Env {
  const fromFiles = parseProjectEnv(ROOT, {
    mode: 'production',
    silent: true,
  }).env;
  return Object.fromEntries(
    Object.entries({ ...fromFiles, ...process.env })
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort(),
  );
}

async function exportWeb(outputDir: string, settings: Env): Promise<void> {
  // Metro caches inlined settings without noticing that they changed, so each
  // set of them gets a cache of its own.
  const temp = join(tmpdir(), `daykeep-metro-${shortHash([ROOT, settings])}`);
  await mkdir(temp, { recursive: true, mode: 0o700 });
  const status = await runExpo(
    ['export', '-p', 'web', '--output-dir', outputDir],
    ['ignore', 2, 2],
    {
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      TMPDIR: temp,
      TEMP: temp,
      ...settings,
    },
  );
  if (status !== 0) throw new Error('The web export failed.');
}

export async function publishFaceModel(): Promise<void> {
  await buildIfStale({
    outputDir: 'public/models',
    inputs: [
      'scripts/copyFaceModel.ts',
      'src/services/photos/browserFaces/modelFiles.ts',
    ],
    build: copyFaceModel,
  });
}

/** Exports the production web app, unless `outputDir` is already current. */
export async function buildWeb({
  outputDir = join(DIST, 'web'),
  env = {},
  inputs = [],
}: WebBuild = {}): Promise<void> {
  await publishFaceModel();
  const settings = { ...publicSettings(), ...env };
  const rootFiles = readdirSync(ROOT).filter(name => SOURCE_FILE.test(name));
  await buildIfStale({
    outputDir,
    inputs: [...rootFiles, ...SOURCE_FOLDERS, 'scripts/build', ...inputs],
    settings,
    async build(draftDir) {
      await exportWeb(draftDir, settings);
      await writeServiceWorker(draftDir);
      await precompress(draftDir);
      const { EXPO_PUBLIC_API_URL: api, EXPO_PUBLIC_SENTRY_DSN: sentry } =
        settings;
      writeOutsideOrigins(
        draftDir,
        [api ?? '', sentry ?? ''].filter(url => URL.canParse(url)),
      );
    },
  });
}
