import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { lockAccount } from '../accounts/userRows';
import type { Upload } from '../backend';
import { secondsFromNow, type Queries } from '../db/database';
import { photos, tombstones } from '../db/schema';
import { Refusal } from '../refusals';
import type { Scores } from '../scores/scores';
import type { LooseFiles } from './looseFiles';

const TOMBSTONE_SECONDS = 24 * 3600;

export interface Quota {
  megabytes: number;
  photos: number;
}

type Step = (tx: Queries) => Promise<void>;

const photoTombstone = (remoteKey: string): string => `photo:${remoteKey}`;
const attemptTombstone = (attemptId: string): string => `attempt:${attemptId}`;

export class Photos {
  constructor(
    private readonly queries: Queries,
    private readonly files: LooseFiles,
    private readonly scores: Scores,
    private readonly quota: Quota,
  ) {}

  /** The first upload of a key stands, as a score may already rest on it. */
  save(userId: string, { image, ...upload }: Upload): Promise<void> {
    return this.files.write(userId, image, async (tx, id) => {
      await lockAccount(tx, userId);
      const added = await tx
        .insert(photos)
        .values({ id, userId, size: image.length, ...upload })
        .onConflictDoNothing()
        .returning({ id: photos.id });
      if (added.length === 0) return false;
      await this.refuseIfUnwelcome(tx, userId, upload);
      return true;
    });
  }

  async deleteOne(userId: string, remoteKey: string): Promise<void> {
    const deleted = await this.delete(
      userId,
      eq(photos.remoteKey, remoteKey),
      this.bury(userId, photoTombstone(remoteKey)),
    );
    if (deleted === 0) throw new Refusal('photo_not_found');
  }

  async deleteAttempt(userId: string, attemptId: string): Promise<void> {
    await this.delete(
      userId,
      eq(photos.attemptId, attemptId),
      this.bury(userId, attemptTombstone(attemptId)),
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
    const doomed = and(eq(photos.userId, userId), which)!;
    const deleted = await this.queries.transaction(async tx => {
      await lockAccount(tx, userId);
      await this.scores.dropJobsOf(tx, doomed);
      const rows = await tx
        .delete(photos)
        .where(doomed)
        .returning({ id: photos.id });
      await this.files.condemn(
        tx,
        userId,
        rows.map(row => row.id),
      );
      await inSameTransaction?.(tx);
      return rows.length;
    });
    // Even with nothing deleted: this may be the retry of a failed removal.
    await this.files.removeCondemnedOf(userId);
    return deleted;
  }

  private bury(userId: string, name: string): Step {
    return async tx => {
      await tx
        .insert(tombstones)
        .values({ userId, name, expiresAt: secondsFromNow(TOMBSTONE_SECONDS) })
        .onConflictDoNothing();
    };
  }

  /** One query for both reasons, as the number of queries bounds uploads. */
  private async refuseIfUnwelcome(
    tx: Queries,
    userId: string,
    { remoteKey, attemptId }: Omit<Upload, 'image'>,
  ): Promise<void> {
    const names = [photoTombstone(remoteKey), attemptTombstone(attemptId)];
    const { megabytes, photos: maxPhotos } = this.quota;
    const [found] = await tx
      .select({
        tombstones: tx.$count(
          tombstones,
          and(eq(tombstones.userId, userId), inArray(tombstones.name, names)),
        ),
        overQuota: sql<boolean>`count(*) > ${maxPhotos} or sum(${photos.size}) > ${megabytes * 2 ** 20}`,
      })
      .from(photos)
      .where(eq(photos.userId, userId));
    if (found!.tombstones > 0) throw new Refusal('photo_deleted');
    if (found!.overQuota) {
      throw new Refusal(
        'quota_exceeded',
        `An account holds at most ${maxPhotos} photos and ${megabytes} MB. Delete an old attempt to make room.`,
      );
    }
  }
}
