import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { NOW, secondsFromNow, type Queries } from '../db/database';
import { signInCodes } from '../db/schema';
import { CODE_MINUTES, type CodeDelivery } from './codeDelivery';
import type { CodeLimits } from './codeLimits';
import type { KeyedHash } from './secret';

const MAX_TRIES = 5;

export class SignInCodes {
  constructor(
    private readonly queries: Queries,
    private readonly hash: KeyedHash,
    private readonly limits: CodeLimits,
    private readonly delivery: CodeDelivery,
  ) {}

  /** Replaces the address's earlier code. */
  async send(email: string, clientAddress: string): Promise<void> {
    await this.limits.spend(email, clientAddress);
    // From 1: 000000 is the stand-in's code, and must never work here.
    const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
    const fresh = {
      codeHash: this.hash('code', `${email} ${code}`),
      tries: 0,
      expiresAt: secondsFromNow(CODE_MINUTES * 60),
    };
    await this.queries
      .insert(signInCodes)
      .values({ emailHash: this.hash('address', email), ...fresh })
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
    await this.delivery.deliver(email, code);
  }

  /** Spends a try, and uses the code up if it is right. */
  async redeem(tx: Queries, email: string, code: string): Promise<boolean> {
    const [stored] = await tx
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(
        and(
          eq(signInCodes.emailHash, this.hash('address', email)),
          gt(signInCodes.expiresAt, NOW),
          lt(signInCodes.tries, MAX_TRIES),
        ),
      )
      .returning({ codeHash: signInCodes.codeHash });
    if (stored?.codeHash !== this.hash('code', `${email} ${code}`))
      return false;
    await this.withdraw(tx, email);
    return true;
  }

  async forget(tx: Queries, email: string): Promise<void> {
    await this.withdraw(tx, email);
    await this.limits.forget(tx, email);
  }

  private async withdraw(tx: Queries, email: string): Promise<void> {
    await tx
      .delete(signInCodes)
      .where(eq(signInCodes.emailHash, this.hash('address', email)));
  }
}
