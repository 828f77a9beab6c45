import { eq } from 'drizzle-orm';
import type { User } from '../../../contract/account';
import type { Queries } from '../db/database';
import { users } from '../db/schema';
import { Refusal } from '../refusals';

/** No row means that the account was deleted while its request ran. */
export function toUser(row: typeof users.$inferSelect | undefined): User {
  if (!row) throw new Refusal('unauthorized');
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    settings: row.settings ?? undefined,
  };
}

/**
 * Every change to an account's records, photos and scores takes this lock first, so
 * uploads, score requests and deletions happen one after another.
 */
export async function lockAccount(tx: Queries, userId: string): Promise<void> {
  const [row] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!row) throw new Refusal('unauthorized');
}
