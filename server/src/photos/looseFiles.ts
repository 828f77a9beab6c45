import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNotNull, isNull, lt, type SQL } from 'drizzle-orm';
import { NOW, secondsFromNow, type Queries } from '../db/database';
import { looseFiles } from '../db/schema';
import type { FileStore } from '../files/fileStore';

/** Far longer than a write to the store can take. */
const UPLOAD_GRACE_SECONDS = 15 * 60;
const REMOVAL_BATCH = 32;

/**
 * The photo files. At every moment a file is named by a photo row or by a row
 * in `loose_files`, so a crash never leaves one that nothing will remove.
 */
export class LooseFiles {
  constructor(
    private readonly queries: Queries,
    private readonly store: FileStore,
  ) {}

  /**
   * Writes a file, which stays only if `record` returns true. `record` runs in
   * the transaction that deletes the file's `loose_files` row.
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
        await this.markAsKept(tx, id);
        return true;
      });
    } finally {
      // A commit that seemed to fail may have gone through, so the file is
      // removed only if its `loose_files` row is still there.
      if (!kept) await this.abandon(eq(looseFiles.id, id));
    }
  }

  read(id: string): Promise<Uint8Array> {
    return this.store.read(id);
  }

  /** Call in the transaction that deletes the files' photo rows. */
  async markForRemoval(
    tx: Queries,
    userId: string,
    ids: string[],
  ): Promise<void> {
    if (ids.length === 0) return;
    await tx.insert(looseFiles).values(ids.map(id => ({ id, userId })));
  }

  removeMarkedOf(userId: string): Promise<void> {
    return this.removeMarked(eq(looseFiles.userId, userId));
  }

  /** Finishes what a crash or an outage of the store left undone. */
  async sweep(): Promise<void> {
    await this.abandon(lt(looseFiles.keepUntil, NOW));
    await this.removeMarked();
  }

  /** Only for a process that starts and knows that it is the only one. */
  abandonUploads(): Promise<void> {
    return this.abandon(isNotNull(looseFiles.keepUntil));
  }

  private async markAsKept(tx: Queries, id: string): Promise<void> {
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

  private async removeMarked(which?: SQL): Promise<void> {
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
