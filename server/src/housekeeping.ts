import { lt } from 'drizzle-orm';
import type { Eraser } from './accounts/eraser';
import { NOW, type Database } from './db/database';
import { rateLimits, sessions, signInCodes, tombstones } from './db/schema';
import { logFault } from './faultLog';
import type { LooseFiles } from './photos/looseFiles';

const INTERVAL_MS = 10 * 60_000;

/** Tidies up now and every ten minutes. Returns what stops it. */
export function startHousekeeping(
  database: Database,
  files: LooseFiles,
  eraser: Eraser,
): () => Promise<void> {
  const { queries } = database;
  async function tidy(): Promise<void> {
    for (const table of [signInCodes, sessions, tombstones]) {
      await queries.delete(table).where(lt(table.expiresAt, NOW));
    }
    await queries.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    await database.maintain();
    await eraser.run();
    await files.sweep();
  }
  let latest = Promise.resolve();
  const schedule = (): void => {
    latest = latest.then(tidy).catch(error => logFault('Housekeeping', error));
  };
  schedule();
  const timer = setInterval(schedule, INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return latest;
  };
}
