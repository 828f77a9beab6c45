import { dirname, join } from 'node:path';
import { buildIfStale } from '../../../scripts/build/buildIfStale';
import { buildServer, bundleServer } from '../../../scripts/build/buildServer';
import { SCRIPTED_SERVER } from './serverProcess';

export default async function buildForTests(): Promise<void> {
  await buildServer();
  const scriptedScorer = join(__dirname, 'scriptedScorer.ts');
  await buildIfStale({
    outputDir: dirname(SCRIPTED_SERVER),
    inputs: ['dist/server', scriptedScorer],
    build: draft => bundleServer(draft, scriptedScorer),
  });
}
