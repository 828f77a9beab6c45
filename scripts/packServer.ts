// Runs after `npm pack`. The project's manifest lists the phone's packages too,
// as Expo needs, so this packs the same files again with only the server's.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import manifest from '../package.json';
import { serverImports } from './build/buildServer';
import { ROOT } from './build/paths';

async function serverManifest(): Promise<object> {
  const { name, version, description, license, engines, bin, files } = manifest;
  const imports = await serverImports();
  const dependencies = Object.fromEntries(
    Object.entries(manifest.dependencies).filter(([dependency]) =>
      imports.some(path => `${path}/`.startsWith(`${dependency}/`)),
    ),
  );
  return {
    name,
    version,
    description,
    license,
    engines,
    bin,
    files,
    dependencies,
  };
}

async function replaceTarball(destination: string): Promise<void> {
  const stage = mkdtempSync(join(tmpdir(), 'daykeep-pack-'));
  try {
    for (const path of [...manifest.files, 'README.md']) {
      const source = path.replace(/\/\*.*/, '');
      cpSync(join(ROOT, source), join(stage, source), { recursive: true });
    }
    writeFileSync(
      join(stage, 'package.json'),
      JSON.stringify(await serverManifest(), null, 2),
    );
    execFileSync(
      process.execPath,
      [
        process.env.npm_execpath!,
        'pack',
        '--loglevel=warn',
        '--pack-destination',
        destination,
      ],
      // The outer npm prints the tarball's name.
      { cwd: stage, stdio: ['ignore', 'ignore', 'inherit'] },
    );
  } finally {
    rmSync(stage, { recursive: true, force: true });
  }
}

if (process.env.npm_command === 'pack') {
  const destination = process.env.npm_config_pack_destination ?? '.';
  void replaceTarball(resolve(process.env.INIT_CWD!, destination));
}
