import type { ScorerFailure } from '../../../contract/scoreTerms';
import type { ScoreFigures } from '../../../contract/scores';

export interface ScoreTask {
  baseline: { analysis: Uint8Array } | { image: Uint8Array };
  compared: Uint8Array;
}

export interface ScoreResult {
  outcome:
    | ({ state: 'done' } & ScoreFigures)
    | { state: 'failed'; reason: ScorerFailure };
  /** Set when the baseline was analysed for this task. */
  baselineAnalysis?: Uint8Array;
}
