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

async function score(
  scorer: Scorer,
  { baseline, compared }: ScoreTask,
): Promise<ScoreResult> {
  if ('image' in baseline) {
    const first = await scorer.analyse(baseline.image);
    if (!first.ok) return { outcome: failure(first.reason, 'baseline') };
    const { outcome } = await score(scorer, { baseline: first, compared });
    return { outcome, baselineAnalysis: first.analysis };
  }
  if (!compared) return { outcome: { state: 'usable' } };
  const later = await scorer.analyse(compared);
  if (!later.ok) return { outcome: failure(later.reason, 'photo') };
  const figures = scorer.compare(baseline.analysis, later.analysis);
  return { outcome: { state: 'done', ...scoreFiguresSchema.parse(figures) } };
}

/** An error ends the thread, so the next task gets a scorer in a clean state. */
export function answerTasks(scorer: Promise<Scorer>): void {
  parentPort!.on('message', async (task: ScoreTask) => {
    parentPort!.postMessage(await score(await scorer, task));
  });
}
