import { parentPort } from 'node:worker_threads';
import { scoreFiguresSchema } from '../../../contract/scores';
import type { Scorer } from '../scoring';
import type { ScoreResult, ScoreTask } from './threadMessages';

function failure(
  fault: 'no_person' | 'unreadable',
  photo: 'baseline' | 'photo',
): ScoreResult['outcome'] {
  const reason =
    fault === 'unreadable'
      ? 'unreadable_photo'
      : (`no_person_in_${photo}` as const);
  return { state: 'failed', reason };
}

/** A photo that cannot be compared well even with itself would spoil every score. */
function suitsDayOne(scorer: Scorer, analysis: Uint8Array): boolean {
  const figures = scorer.compare(analysis, analysis);
  return figures !== undefined && figures.confidence !== 'low';
}

export async function answer(
  scorer: Scorer,
  { baseline, compared }: ScoreTask,
): Promise<ScoreResult> {
  if ('image' in baseline) {
    const first = await scorer.analyse(baseline.image);
    if (!first.ok) return { outcome: failure(first.reason, 'baseline') };
    if (!suitsDayOne(scorer, first.analysis)) {
      return { outcome: failure('no_person', 'baseline') };
    }
    const { outcome } = await answer(scorer, { baseline: first, compared });
    return { outcome, baselineAnalysis: first.analysis };
  }
  if (!compared) return { outcome: { state: 'usable' } };
  const later = await scorer.analyse(compared);
  if (!later.ok) return { outcome: failure(later.reason, 'photo') };
  const figures = scorer.compare(baseline.analysis, later.analysis);
  if (!figures)
    return { outcome: { state: 'failed', reason: 'nothing_measured' } };
  return { outcome: { state: 'done', ...scoreFiguresSchema.parse(figures) } };
}

/** An error ends the thread, so the next task gets a scorer in a clean state. */
export function answerTasks(scorer: Promise<Scorer>): void {
  parentPort!.on('message', async (task: ScoreTask) => {
    parentPort!.postMessage(await answer(await scorer, task));
  });
}
