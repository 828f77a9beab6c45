import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { lockAccount } from '../accounts/userRows';
import type { Upload } from '../backend';
import { secondsFromNow, type Queries } from '../db/database';
import { attempts, photos, tombstones } from '../db/schema';
import { Refusal } from '../refusals';
import type { Scores } from '../scores/scores';
import type { LooseFiles } from './looseFiles';

const TOMBSTONE_SECONDS = 24 * 3600;

export interface Quota {
  megabytes: number;
  photos: number;
}

/** More work for the transaction that deletes photos. Throwing undoes it all. */
type Step = (tx: Queries, photoCount: number) => Promise<void>;

const photoTombstone = (remoteKey: string): string => `photo:${remoteKey}`;

export class Photos {
  constructor(
    private readonly queries: Queries,
    private readonly files: LooseFiles,
    private readonly scores: Scores,
    private readonly quota: Quota,
  ) {}

  /** A repeated upload changes nothing, because a score may already use the first. */
  save(userId: string, { image, ...upload }: Upload): Promise<void> {
    return this.files.write(userId, image, async (tx, id) => {
      await lockAccount(tx, userId);
      const added = await tx
        .insert(photos)
        .values({ id, userId, size: image.length, ...upload })
        .onConflictDoNothing()
        .returning({ id: photos.id });
      if (added.length === 0) return false;
      await this.refuseIfDeletedOrFull(tx, userId, upload);
      return true;
    });
  }

  async read(userId: string, remoteKey: string): Promise<Uint8Array> {
    const id = await this.idOf(userId, remoteKey);
    try {
      return await this.files.read(id);
    } catch (error) {
      // If the photo was deleted meanwhile, this makes the reply a 404.
      await this.idOf(userId, remoteKey);
      throw error;
    }
  }

  async deleteOne(userId: string, remoteKey: string): Promise<void> {
    const deleted = await this.delete(
      userId,
      eq(photos.remoteKey, remoteKey),
      async tx => {
        const name = photoTombstone(remoteKey);
        const expiresAt = secondsFromNow(TOMBSTONE_SECONDS);
        await tx
          .insert(tombstones)
          .values({ userId, name, expiresAt })
          .onConflictDoNothing();
      },
    );
    if (deleted === 0) throw new Refusal('photo_not_found');
  }

  async deleteOfAttempt(
    userId: string,
    attemptId: string,
    inSameTransaction: Step,
  ): Promise<void> {
    await this.delete(
      userId,
      eq(photos.attemptId, attemptId),
      inSameTransaction,
    );
  }

  async deleteAll(userId: string, inSameTransaction?: Step): Promise<void> {
    await this.delete(userId, undefined, inSameTransaction);
  }

  private async delete(
    userId: string,
    which: SQL | undefined,
    inSameTransaction: Step | undefined,
  ): Promise<number> {
    const chosen = and(eq(photos.userId, userId), which)!;
    const deleted = await this.queries.transaction(async tx => {
      await lockAccount(tx, userId);
      await this.scores.dropJobsOf(tx, chosen);
      const rows = await tx
        .delete(photos)
        .where(chosen)
        .returning({ id: photos.id });
      await this.files.markForRemoval(
        tx,
        userId,
        rows.map(row => row.id),
      );
      await inSameTransaction?.(tx, rows.length);
      return rows.length;
    });
    // This runs even if no row was deleted, to retry a removal that failed earlier.
    await this.files.removeMarkedOf(userId);
    return deleted;
  }

  private async idOf(userId: string, remoteKey: string): Promise<string> {
    const [photo] = await this.queries
      .select({ id: photos.id })
      .from(photos)
      .where(and(eq(photos.userId, userId), eq(photos.remoteKey, remoteKey)));
    if (!photo) throw new Refusal('photo_not_found');
    return photo.id;
  }

  /** One query checks both, because each extra query slows every upload. */
  private async refuseIfDeletedOrFull(
    tx: Queries,
    userId: string,
    { remoteKey, attemptId }: Omit<Upload, 'image'>,
  ): Promise<void> {
    const { megabytes, photos: maxPhotos } = this.quota;
    const [found] = await tx
      .select({
        tombstones: tx.$count(
          tombstones,
          and(
            eq(tombstones.userId, userId),
            eq(tombstones.name, photoTombstone(remoteKey)),
          ),
        ),
        deletedAttempts: tx.$count(
          attempts,
          and(
            eq(attempts.userId, userId),
            eq(attempts.id, attemptId),
            isNull(attempts.revision),
          ),
        ),
        overQuota: sql<boolean>`count(*) > ${maxPhotos} or sum(${photos.size}) > ${megabytes * 2 ** 20}`,
      })
      .from(photos)
      .where(eq(photos.userId, userId));
    if (found!.tombstones + found!.deletedAttempts > 0) {
      throw new Refusal('photo_deleted');
    }
    if (found!.overQuota) {
      throw new Refusal(
        'quota_exceeded',
        `An account holds at most ${maxPhotos} photos and ${megabytes} MB. Delete an old attempt to make room.`,
      );
    }
  }
}
