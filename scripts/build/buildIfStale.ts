import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join, relative, resolve } from 'node:path';
import { lock } from 'proper-lockfile';
import { CACHE, ROOT } from './paths';

export interface BuildStep {
  outputDir: string;
  /** Files and folders from the project's root. A missing one is left out. */
  inputs: string[];
  /** Whatever else changes the output. */
  settings?: unknown;
  /** Fills an empty folder, which then takes the place of `outputDir`. */
  build(draftDir: string): Promise<void>;
}

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'scripts/build'];

export function shortHash(value: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify(value))
    .digest('hex')
    .slice(0, 16);
}

export function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap(name => filesUnder(join(path, name)));
}

function fingerprintOf({ inputs, settings }: BuildStep): string {
  const contents = [...SHARED_INPUTS, ...inputs]
    .flatMap(input => filesUnder(resolve(ROOT, input)))
    .map(file => [
      relative(ROOT, file),
      createHash('sha256').update(readFileSync(file)).digest('hex'),
    ]);
  return shortHash([settings, contents]);
}

async function replaceOutput(
  step: BuildStep,
  outputDir: string,
): Promise<void> {
  // Expo exports only into the project, and the output may be on another disk.
  const draft = await mkdtemp(join(CACHE, 'draft-'));
  const staged = `${outputDir}.new`;
  try {
    await step.build(draft);
    await rm(staged, { recursive: true, force: true });
    await mkdir(staged, { recursive: true });
    await cp(draft, staged, { recursive: true });
    await rm(outputDir, { recursive: true, force: true });
    await rename(staged, outputDir);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/** Builds only when the inputs' content has changed, one process at a time. */
export async function buildIfStale(step: BuildStep): Promise<void> {
  const outputDir = resolve(ROOT, step.outputDir);
  const name = relative(ROOT, outputDir);
  const stamp = join(CACHE, 'stamps', `${basename(name)}-${shortHash(name)}`);
  await mkdir(dirname(stamp), { recursive: true });
  const unlock = await lock(stamp, {
    realpath: false,
    stale: 20_000,
    retries: { retries: 3600, minTimeout: 250, factor: 1 },
  });
  try {
    const fingerprint = fingerprintOf(step);
    const built = existsSync(outputDir) && existsSync(stamp);
    if (built && readFileSync(stamp, 'utf8') === fingerprint) return;
    console.error(`Building ${name}…`);
    await rm(stamp, { force: true });
    await replaceOutput(step, outputDir);
    await writeFile(stamp, fingerprint);
  } finally {
    await unlock();
  }
}
