import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import * as z from 'zod/mini';
import type {
  BaselineReply,
  BaselineRequest,
} from '../../../contract/baselines';
import type { ScoreReply, ScoreRequest } from '../../../contract/scores';
import { lockAccount } from '../accounts/userRows';
import type { Queries } from '../db/database';
import { photos, scores, type ScoreOutcome } from '../db/schema';
import { Refusal } from '../refusals';
import type { ScoreQueue } from './scoreQueue';

/** Five attempts' worth, so that one account cannot fill the queue. */
const MAX_QUEUED_PER_ACCOUNT = 100;

const scoreIdSchema = z.guid();

type ScoreRow = typeof scores.$inferSelect;
type Pair = Pick<ScoreRow, 'baselineId' | 'comparedId'>;

function toScoreReply(id: string, outcome: ScoreOutcome): ScoreReply {
  // Only the check of a baseline ends this way, and that is no score.
  if (outcome.state === 'usable') throw new Refusal('score_not_found');
  return { id, ...outcome };
}

export class Scores {
  constructor(
    private readonly queries: Queries,
    private readonly queue: ScoreQueue,
    private readonly onQueued: () => void,
  ) {}

  /** A score is looked up by its two photos, because day numbers repeat after a pause. */
  async request(userId: string, request: ScoreRequest): Promise<ScoreReply> {
    const reply = await this.queries.transaction(async tx => {
      await lockAccount(tx, userId);
      const { attemptId, baselineKey, comparedKey } = request;
      const [baselineId, comparedId] = await this.photoIds(
        tx,
        userId,
        attemptId,
        [baselineKey, comparedKey],
      );
      const pair = { baselineId: baselineId!, comparedId: comparedId! };
      const known = await this.find(tx, pair);
      if (known && known.outcome.state !== 'failed') {
        return toScoreReply(known.id, known.outcome);
      }
      const id = known?.id ?? randomUUID();
      await this.enqueue(tx, userId, id, pair);
      return { id, state: 'queued' } as const;
    });
    if (reply.state === 'queued') this.onQueued();
    return reply;
  }

  /** Queues the analysis of a Day 1 photo, or says how it went. */
  async checkBaseline(
    userId: string,
    { attemptId, baselineKey }: BaselineRequest,
  ): Promise<BaselineReply> {
    const reply = await this.queries.transaction<BaselineReply>(async tx => {
      await lockAccount(tx, userId);
      const [baselineId] = await this.photoIds(tx, userId, attemptId, [
        baselineKey,
      ]);
      const pair = { baselineId: baselineId!, comparedId: null };
      const known = await this.find(tx, pair);
      if (!known) await this.enqueue(tx, userId, randomUUID(), pair);
      if (!known || known.outcome.state === 'queued')
        return { state: 'queued' };
      if (known.outcome.state !== 'failed') return { state: 'usable' };
      const { reason } = known.outcome;
      // A scorer error says nothing about the photo, so the next ask starts again.
      if (reason === 'scorer_error') {
        await tx.delete(scores).where(eq(scores.id, known.id));
      }
      return { state: 'unusable', reason };
    });
    if (reply.state === 'queued') this.onQueued();
    return reply;
  }

  async read(userId: string, id: string): Promise<ScoreReply> {
    if (!scoreIdSchema.safeParse(id).success)
      throw new Refusal('score_not_found');
    const [score] = await this.queries
      .select({ id: scores.id, outcome: scores.outcome })
      .from(scores)
      .innerJoin(photos, eq(photos.id, scores.baselineId))
      .where(and(eq(scores.id, id), eq(photos.userId, userId)));
    if (!score) throw new Refusal('score_not_found');
    return toScoreReply(score.id, score.outcome);
  }

  /** Deletes the scores of photos that are about to go, if they have a job. */
  async dropJobsOf(tx: Queries, whichPhotos: SQL): Promise<void> {
    const ids = tx.select({ id: photos.id }).from(photos).where(whichPhotos);
    const dropped = await tx
      .delete(scores)
      .where(
        and(
          isNotNull(scores.jobId),
          or(inArray(scores.baselineId, ids), inArray(scores.comparedId, ids)),
        ),
      )
      .returning({ jobId: scores.jobId });
    await this.queue.remove(
      tx,
      dropped.map(score => score.jobId!),
    );
  }

  private async photoIds(
    tx: Queries,
    userId: string,
    attemptId: string,
    keys: string[],
  ): Promise<string[]> {
    const found = await tx
      .select({ id: photos.id, remoteKey: photos.remoteKey })
      .from(photos)
      .where(
        and(
          eq(photos.userId, userId),
          eq(photos.attemptId, attemptId),
          inArray(photos.remoteKey, keys),
        ),
      );
    return keys.map(key => {
      const photo = found.find(row => row.remoteKey === key);
      if (!photo) throw new Refusal('photo_not_found');
      return photo.id;
    });
  }

  private async find(
    tx: Queries,
    { baselineId, comparedId }: Pair,
  ): Promise<ScoreRow | undefined> {
    const [row] = await tx
      .select()
      .from(scores)
      .where(
        and(
          eq(scores.baselineId, baselineId),
          comparedId
            ? eq(scores.comparedId, comparedId)
            : isNull(scores.comparedId),
        ),
      );
    return row;
  }

  private async enqueue(
    tx: Queries,
    userId: string,
    id: string,
    pair: Pair,
  ): Promise<void> {
    const waiting = await tx
      .select({ id: scores.id })
      .from(scores)
      .innerJoin(photos, eq(photos.id, scores.baselineId))
      .where(and(eq(photos.userId, userId), isNotNull(scores.jobId)));
    if (waiting.length >= MAX_QUEUED_PER_ACCOUNT) {
      throw new Refusal(
        'rate_limited',
        `${MAX_QUEUED_PER_ACCOUNT} scores are already waiting. Try again when they finish.`,
        60,
      );
    }
    const queued = {
      jobId: randomUUID(),
      outcome: { state: 'queued' },
    } as const;
    await tx
      .insert(scores)
      .values({ id, ...pair, ...queued })
      .onConflictDoUpdate({ target: scores.id, set: queued });
    await this.queue.add(tx, queued.jobId, waiting.length);
  }
}
