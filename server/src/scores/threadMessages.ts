import type { ScoreOutcome } from '../db/schema';

export interface ScoreTask {
  baseline: { analysis: Uint8Array } | { image: Uint8Array };
  /** Null when the task only checks the baseline. */
  compared: Uint8Array | null;
}

export interface ScoreResult {
  outcome: Exclude<ScoreOutcome, { state: 'queued' }>;
  /** Set when the baseline was analysed for this task. */
  baselineAnalysis?: Uint8Array;
}
