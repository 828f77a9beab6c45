import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type {
  AttemptList,
  RecordReply,
  RecordRequest,
} from '../../../contract/records';
import { lockAccount } from '../accounts/userRows';
import type { Queries } from '../db/database';
import { attempts } from '../db/schema';
import type { Photos } from '../photos/photos';
import { Refusal } from '../refusals';
import {
  checkDeletion,
  listEntry,
  needsSaving,
  type StoredRevision,
} from './revisions';

/** Ten years of starting again every day make 3,653. Deleted ones count. */
const MAX_ATTEMPTS = 20_000;
const MAX_MEGABYTES = 100;

const oneAttempt = (userId: string, id: string): SQL =>
  and(eq(attempts.userId, userId), eq(attempts.id, id))!;

/** The account's copy of each attempt, which the server never looks inside. */
export class Records {
  constructor(
    private readonly queries: Queries,
    private readonly photos: Photos,
  ) {}

  async list(userId: string): Promise<AttemptList> {
    const rows = await this.queries
      .select({ id: attempts.id, revision: attempts.revision })
      .from(attempts)
      .where(eq(attempts.userId, userId));
    return { attempts: rows.map(row => listEntry(row.id, row.revision)) };
  }

  async read(userId: string, id: string): Promise<RecordReply> {
    const [row] = await this.queries
      .select({ revision: attempts.revision, record: attempts.record })
      .from(attempts)
      .where(oneAttempt(userId, id));
    if (!row) throw new Refusal('attempt_not_found');
    if (!row.revision || !row.record) throw new Refusal('attempt_deleted');
    return { revision: row.revision, record: row.record };
  }

  save(userId: string, id: string, request: RecordRequest): Promise<void> {
    return this.queries.transaction(async tx => {
      await lockAccount(tx, userId);
      if (!needsSaving(await this.revisionOf(tx, userId, id), request)) return;
      const { revision, record } = request;
      const size = Buffer.byteLength(JSON.stringify(record));
      await this.checkRoom(tx, userId, id, size);
      await this.write(tx, { userId, id, revision, record, size });
    });
  }

  /** Deletes the record and the photos, and marks the attempt as deleted. */
  delete(userId: string, id: string, baseRevision?: string): Promise<void> {
    return this.photos.deleteOfAttempt(userId, id, async (tx, photoCount) => {
      const stored = await this.revisionOf(tx, userId, id);
      checkDeletion(stored, baseRevision);
      // A full account can always delete what it holds.
      if (stored === undefined && photoCount === 0) {
        await this.checkRoom(tx, userId, id, 0);
      }
      await this.write(tx, {
        userId,
        id,
        revision: null,
        record: null,
        size: 0,
      });
    });
  }

  private async revisionOf(
    tx: Queries,
    userId: string,
    id: string,
  ): Promise<StoredRevision> {
    const [row] = await tx
      .select({ revision: attempts.revision })
      .from(attempts)
      .where(oneAttempt(userId, id));
    return row?.revision;
  }

  private async checkRoom(
    tx: Queries,
    userId: string,
    id: string,
    size: number,
  ): Promise<void> {
    const [others] = await tx
      .select({
        count: sql`count(*)`.mapWith(Number),
        size: sql`coalesce(sum(${attempts.size}), 0)`.mapWith(Number),
      })
      .from(attempts)
      .where(and(eq(attempts.userId, userId), ne(attempts.id, id)));
    if (
      others!.count >= MAX_ATTEMPTS ||
      others!.size + size > MAX_MEGABYTES * 2 ** 20
    ) {
      throw new Refusal(
        'quota_exceeded',
        `An account holds at most ${MAX_ATTEMPTS} attempts and ${MAX_MEGABYTES} MB of records.`,
      );
    }
  }

  private async write(
    tx: Queries,
    row: typeof attempts.$inferInsert,
  ): Promise<void> {
    await tx
      .insert(attempts)
      .values(row)
      .onConflictDoUpdate({
        target: [attempts.userId, attempts.id],
        set: {
          revision: sql`excluded.revision`,
          record: sql`excluded.record`,
          size: sql`excluded.size`,
        },
      });
  }
}
