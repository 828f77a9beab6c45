import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNotNull, isNull, lt, type SQL } from 'drizzle-orm';
import { NOW, secondsFromNow, type Queries } from '../db/database';
import { looseFiles } from '../db/schema';
import type { FileStore } from '../files/fileStore';

/** Far longer than a write to the store can take. */
const UPLOAD_GRACE_SECONDS = 15 * 60;
const REMOVAL_BATCH = 32;

/**
 * The ledger that ties files to rows. Every file is named by a photo row or by
 * a row here at every instant, so no crash leaves one that nothing will remove.
 */
export class LooseFiles {
  constructor(
    private readonly queries: Queries,
    private readonly store: FileStore,
  ) {}

  /**
   * Writes a file, which stays only if `record` returns true. `record` runs in
   * the transaction that takes the file off the ledger.
   */
  async write(
    userId: string,
    content: Buffer,
    record: (tx: Queries, id: string) => Promise<boolean>,
  ): Promise<void> {
    const id = randomUUID();
    const keepUntil = secondsFromNow(UPLOAD_GRACE_SECONDS);
    await this.queries.insert(looseFiles).values({ id, userId, keepUntil });
    let kept = false;
    try {
      await this.store.write(id, content);
      kept = await this.queries.transaction(async tx => {
        if (!(await record(tx, id))) return false;
        await this.adopt(tx, id);
        return true;
      });
    } finally {
      // By the ledger, not by name: a commit that seemed to fail may have held.
      if (!kept) await this.abandon(eq(looseFiles.id, id));
    }
  }

  /** Call in the transaction that deletes the files' photo rows. */
  async condemn(tx: Queries, userId: string, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await tx.insert(looseFiles).values(ids.map(id => ({ id, userId })));
  }

  removeCondemnedOf(userId: string): Promise<void> {
    return this.removeCondemned(eq(looseFiles.userId, userId));
  }

  /** Finishes what a crash or an outage of the store left undone. */
  async sweep(): Promise<void> {
    await this.abandon(lt(looseFiles.keepUntil, NOW));
    await this.removeCondemned();
  }

  /** Only for a process that starts and knows that it is the only one. */
  abandonUploads(): Promise<void> {
    return this.abandon(isNotNull(looseFiles.keepUntil));
  }

  private async adopt(tx: Queries, id: string): Promise<void> {
    const [row] = await tx
      .delete(looseFiles)
      .where(and(eq(looseFiles.id, id), isNotNull(looseFiles.keepUntil)))
      .returning({ id: looseFiles.id });
    if (!row) throw new Error('An upload outlasted its grace period.');
  }

  private async abandon(which: SQL): Promise<void> {
    const rows = await this.queries
      .update(looseFiles)
      .set({ keepUntil: null })
      .where(which)
      .returning({ id: looseFiles.id });
    await this.remove(rows);
  }

  private async removeCondemned(which?: SQL): Promise<void> {
    const rows = await this.queries
      .select({ id: looseFiles.id })
      .from(looseFiles)
      .where(and(isNull(looseFiles.keepUntil), which));
    await this.remove(rows);
  }

  private async remove(rows: { id: string }[]): Promise<void> {
    for (let start = 0; start < rows.length; start += REMOVAL_BATCH) {
      const ids = rows.slice(start, start + REMOVAL_BATCH).map(row => row.id);
      await Promise.all(ids.map(id => this.store.remove(id)));
      await this.queries.delete(looseFiles).where(inArray(looseFiles.id, ids));
    }
  }
}
