import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { copyScoringModels } from '../../../scripts/copyScoringModels';
import { loadScorer, type Scorer } from '../../src/scoring';

/** Runs `work` on a fresh copy of the models, so that no build is needed. */
export async function withModels<Result>(
  work: (modelsDir: string) => Promise<Result>,
): Promise<Result> {
  const modelsDir = await mkdtemp(join(tmpdir(), 'daykeep-models-'));
  try {
    await copyScoringModels(modelsDir);
    return await work(modelsDir);
  } finally {
    await rm(modelsDir, { recursive: true });
  }
}

export const temporaryScorer = (): Promise<Scorer> => withModels(loadScorer);
