import { eq } from 'drizzle-orm';
import type { AccountChanges, User } from '../../../contract/account';
import type { VerifyReply } from '../../../contract/auth';
import { NEW_ACCOUNT_DEFAULTS } from '../backend';
import type { Queries } from '../db/database';
import { users } from '../db/schema';
import type { Photos } from '../photos/photos';
import { Refusal } from '../refusals';
import type { Eraser } from './eraser';
import type { Sessions } from './sessions';
import type { SignInCodes } from './signInCodes';
import { toUser } from './userRows';

export class Accounts {
  constructor(
    private readonly queries: Queries,
    private readonly codes: SignInCodes,
    private readonly sessions: Sessions,
    private readonly photos: Photos,
    private readonly eraser: Eraser,
  ) {}

  async signIn(email: string, code: string): Promise<VerifyReply> {
    // A refusal is thrown after the transaction, so that the wrong try is counted.
    const reply = await this.queries.transaction(async tx => {
      const refusal = await this.codes.redeem(tx, email, code);
      if (refusal) return refusal;
      const [row] = await tx
        .insert(users)
        .values({ email, ...NEW_ACCOUNT_DEFAULTS })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning();
      const user = toUser(row);
      return { ...(await this.sessions.open(tx, user.id)), user };
    });
    if (reply instanceof Refusal) throw reply;
    return reply;
  }

  async change(user: User, changes: AccountChanges): Promise<User> {
    const [row] = await this.queries
      .update(users)
      .set(changes)
      .where(eq(users.id, user.id))
      .returning();
    return toUser(row);
  }

  async delete(user: User): Promise<void> {
    // The files go first, so that the user can ask again if one cannot be removed.
    await this.photos.deleteAll(user.id);
    await this.queries.transaction(tx => this.codes.forget(tx, user.email));
    // This second pass catches an upload that arrived after the first.
    await this.photos.deleteAll(user.id, async tx => {
      await tx.delete(users).where(eq(users.id, user.id));
      await this.eraser.schedule(tx);
    });
    await this.eraser.run();
  }
}
