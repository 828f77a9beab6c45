import { Mutex } from 'async-mutex';
import { inArray } from 'drizzle-orm';
import type { Database, Queries } from '../db/database';
import { pendingErasures } from '../db/schema';
import { logFault } from '../faultLog';

/** Removes what deleted accounts have left in the database's own files. */
export class Eraser {
  private readonly turn = new Mutex();

  constructor(private readonly database: Database) {}

  /** Call in the transaction that deletes an account, so that a kill cannot skip it. */
  async schedule(tx: Queries): Promise<void> {
    await tx.insert(pendingErasures).values({});
  }

  /** A failure is logged, and housekeeping tries again. */
  run(): Promise<void> {
    const { queries } = this.database;
    return this.turn
      .runExclusive(async () => {
        const pending = await queries.select().from(pendingErasures);
        if (pending.length === 0) return;
        await this.database.eraseDeletedRows();
        const ids = pending.map(row => row.id);
        await queries
          .delete(pendingErasures)
          .where(inArray(pendingErasures.id, ids));
      })
      .catch(error => logFault('Erasing deleted accounts', error));
  }
}
