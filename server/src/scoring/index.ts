import type { ScoreFigures } from '../../../contract/scores';
import { decodeAnalysis, encodeAnalysis } from './analysisFormat';
import { compareSilhouettes } from './compareSilhouettes';
import { decodePhoto } from './decodePhoto';
import { findSilhouette } from './findSilhouette';
import { loadNetworks } from './networks';

export type AnalysisResult =
  | { ok: true; analysis: Uint8Array }
  | { ok: false; reason: 'no_person' | 'unreadable' };

export interface Scorer {
  /** Blocks its thread for about a second. The analysis is safe to store. */
  analyse(image: Uint8Array): Promise<AnalysisResult>;
  /** Pure. Undefined when no area can be measured in both. Throws on an analysis of another version. */
  compare(baseline: Uint8Array, compared: Uint8Array): ScoreFigures | undefined;
}

export const compareAnalyses: Scorer['compare'] = (baseline, compared) =>
  compareSilhouettes(decodeAnalysis(baseline), decodeAnalysis(compared))
    .figures;

export async function loadScorer(modelsDir: string): Promise<Scorer> {
  const networks = await loadNetworks(modelsDir);
  return {
    async analyse(image) {
      const photo = await decodePhoto(image);
      if (!photo) return { ok: false, reason: 'unreadable' };
      const silhouette = findSilhouette(networks, photo);
      return silhouette
        ? { ok: true, analysis: encodeAnalysis(silhouette) }
        : { ok: false, reason: 'no_person' };
    },
    compare: compareAnalyses,
  };
}
