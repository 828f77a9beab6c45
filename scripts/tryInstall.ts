// Installs the package outside the checkout and uses it: tryInstall.ts tarball|git
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { signIn } from '../server/__tests__/support/apiClient';
import { sampleFigure } from '../samples/sampleFigure';
import { startRealServer } from '../server/__tests__/support/realServer';
import { MODEL_FILES } from '../server/src/scoring/modelFiles';
import { filesUnder } from './build/buildIfStale';
import { ROOT } from './build/paths';

function npm(cwd: string, ...args: string[]): void {
  execFileSync('npm', args, { cwd, stdio: 'inherit' });
}

const SOURCES: Record<string, (folder: string) => string> = {
  tarball(folder) {
    npm(ROOT, 'pack', '--loglevel=warn', '--pack-destination', folder);
    return join(
      folder,
      readdirSync(folder).find(name => name.endsWith('.tgz'))!,
    );
  },
  git: () => `git+${pathToFileURL(ROOT)}`,
};

/** Their source package also holds weights under the GPL. */
function checkOnlyOurModelsShip(modules: string): void {
  const expected = Object.values(MODEL_FILES).flatMap(name => [
    `${name}.bin`,
    `${name}.json`,
  ]);
  assert.deepEqual(
    readdirSync(join(modules, 'daykeep/dist/models')).sort(),
    [...expected, 'NOTICE.txt'].sort(),
  );
  assert(!readdirSync(modules).includes('@vladmandic'));
}

function checkItIsLight(modules: string): void {
  const bytes = filesUnder(modules).reduce(
    (sum, file) => sum + statSync(file).size,
    0,
  );
  const megabytes = Math.round(bytes / 1e6);
  console.log(`The install takes ${megabytes} MB.`);
  assert(megabytes < 250, 'That is over the limit of 250 MB.');
}

async function checkItServes(modules: string): Promise<void> {
  const server = await startRealServer({
    script: join(modules, '.bin/daykeep'),
    env: { SCORE_TIMEOUT_SECONDS: '600' },
  });
  try {
    const page = await (await fetch(server.url)).text();
    const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
    assert(bundle, `The page loads no script:\n${page}`);
    assert.equal(
      (await fetch(server.url + bundle, { method: 'HEAD' })).status,
      200,
    );

    const me = await signIn(server);
    const [dayOne, later] = [await sampleFigure(0), await sampleFigure(1)];
    const score = await me.score(await me.uploadPair(dayOne, later));
    assert.equal(score.state, 'done', server.output);
  } finally {
    await server.close();
  }
}

async function tryInstall(kind = ''): Promise<void> {
  const source = SOURCES[kind];
  assert(source, 'Usage: npm run try:install -- tarball|git');
  const folder = mkdtempSync(join(tmpdir(), 'daykeep-install-'));
  try {
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--prefer-offline', source(folder));
    const modules = join(folder, 'node_modules');
    execFileSync(join(modules, '.bin/daykeep'), ['--version']);
    checkOnlyOurModelsShip(modules);
    if (kind === 'tarball') checkItIsLight(modules);
    await checkItServes(modules);
    console.log(`Installed from ${kind}, daykeep serves the app and scores.`);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

tryInstall(process.argv[2]);
