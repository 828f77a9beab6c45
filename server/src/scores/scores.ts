import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNotNull, or, type SQL } from 'drizzle-orm';
import * as z from 'zod/mini';
import type { ScoreReply, ScoreRequest } from '../../../contract/scores';
import { lockAccount } from '../accounts/userRows';
import type { Queries } from '../db/database';
import { photos, scores } from '../db/schema';
import { Refusal } from '../refusals';
import type { ScoreQueue } from './scoreQueue';

/** Five attempts' worth, so that one account cannot fill the queue. */
const MAX_QUEUED_PER_ACCOUNT = 100;

const scoreIdSchema = z.guid();

export class Scores {
  constructor(
    private readonly queries: Queries,
    private readonly queue: ScoreQueue,
    private readonly onQueued: () => void,
  ) {}

  /** A score is its pair of photos: day numbers repeat after a pause. */
  async request(userId: string, request: ScoreRequest): Promise<ScoreReply> {
    const reply = await this.queries.transaction(async tx => {
      await lockAccount(tx, userId);
      const { baselineId, comparedId } = await this.findPair(
        tx,
        userId,
        request,
      );
      const [known] = await tx
        .select()
        .from(scores)
        .where(
          and(
            eq(scores.baselineId, baselineId),
            eq(scores.comparedId, comparedId),
          ),
        );
      if (known && known.outcome.state !== 'failed') {
        return { id: known.id, ...known.outcome };
      }
      await this.refuseIfBacklogged(tx, userId);
      const queued = {
        jobId: randomUUID(),
        outcome: { state: 'queued' },
      } as const;
      const id = known?.id ?? randomUUID();
      await tx
        .insert(scores)
        .values({ id, baselineId, comparedId, ...queued })
        .onConflictDoUpdate({ target: scores.id, set: queued });
      await this.queue.add(tx, queued.jobId);
      return { id, ...queued.outcome };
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
    return { id: score.id, ...score.outcome };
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

  private async findPair(
    tx: Queries,
    userId: string,
    { attemptId, baselineKey, comparedKey }: ScoreRequest,
  ): Promise<{ baselineId: string; comparedId: string }> {
    const found = await tx
      .select({ id: photos.id, remoteKey: photos.remoteKey })
      .from(photos)
      .where(
        and(
          eq(photos.userId, userId),
          eq(photos.attemptId, attemptId),
          inArray(photos.remoteKey, [baselineKey, comparedKey]),
        ),
      );
    const idOf = (key: string): string => {
      const photo = found.find(row => row.remoteKey === key);
      if (!photo) throw new Refusal('photo_not_found');
      return photo.id;
    };
    return { baselineId: idOf(baselineKey), comparedId: idOf(comparedKey) };
  }

  private async refuseIfBacklogged(tx: Queries, userId: string): Promise<void> {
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
  }
}
