import { eq } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Queries } from '../db/database';
import { photos, scores } from '../db/schema';
import { logFault } from '../faultLog';
import type { FileStore } from '../files/fileStore';
import type { ScoreJob, ScoreQueue } from './scoreQueue';
import type { ScoreThread } from './scoreThread';
import type { ScoreResult } from './threadMessages';

const MAX_TRIES = 3;
const POLL_MS = 500;

/** Takes score jobs one at a time, until stopped. */
export class ScoreWorker {
  private running?: Promise<void>;
  private stopping = false;
  private rest = new AbortController();

  constructor(
    private readonly queries: Queries,
    private readonly store: FileStore,
    private readonly queue: ScoreQueue,
    private readonly thread: ScoreThread,
  ) {}

  start(): void {
    this.running = this.work();
  }

  wake(): void {
    this.rest.abort();
  }

  /** Finishes the job in hand first. */
  async stop(): Promise<void> {
    this.stopping = true;
    this.wake();
    await this.running;
    await this.thread.stop();
  }

  private async work(): Promise<void> {
    while (!this.stopping) {
      this.rest = new AbortController();
      try {
        const job = await this.queue.take();
        if (job) {
          await this.run(job);
          continue;
        }
      } catch (error) {
        logFault('Score job', error);
      }
      await sleep(POLL_MS, null, { signal: this.rest.signal }).catch(() => {});
    }
  }

  private async run(job: ScoreJob): Promise<void> {
    if (job.retryCount >= MAX_TRIES) {
      return this.finish(job, { state: 'failed', reason: 'scorer_error' });
    }
    const pair = await this.pairOf(job);
    if (!pair) return this.queue.remove(this.queries, [job.id]);
    try {
      const { baselineId, comparedId } = pair;
      // A retry starts from the photo, in case the stored analysis caused the failure.
      const analysis = job.retryCount === 0 && pair.analysis;
      const { outcome, baselineAnalysis } = await this.thread.score({
        baseline: analysis
          ? { analysis }
          : { image: await this.store.read(baselineId) },
        compared: comparedId ? await this.store.read(comparedId) : null,
      });
      if (baselineAnalysis) {
        await this.queries
          .update(photos)
          .set({ analysis: baselineAnalysis })
          .where(eq(photos.id, baselineId));
      }
      await this.finish(job, outcome);
    } catch (error) {
      await this.queue.handBack(job.id);
      // If the photo was deleted during the job, there is nothing to report.
      if (await this.pairOf(job)) throw error;
    }
  }

  private async pairOf(job: ScoreJob) {
    const [pair] = await this.queries
      .select({
        baselineId: scores.baselineId,
        comparedId: scores.comparedId,
        analysis: photos.analysis,
      })
      .from(scores)
      .innerJoin(photos, eq(photos.id, scores.baselineId))
      .where(eq(scores.jobId, job.id));
    return pair;
  }

  /** Never inserts, so a deleted or already finished score stays as it is. */
  private finish(
    job: ScoreJob,
    outcome: ScoreResult['outcome'],
  ): Promise<void> {
    return this.queries.transaction(async tx => {
      await tx
        .update(scores)
        .set({ outcome, jobId: null })
        .where(eq(scores.jobId, job.id));
      await this.queue.remove(tx, [job.id]);
    });
  }
}
