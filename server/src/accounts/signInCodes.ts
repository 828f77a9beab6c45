import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { NOW, secondsFromNow, type Queries } from '../db/database';
import { signInCodes, users } from '../db/schema';
import { Refusal } from '../refusals';
import { CODE_MINUTES, type CodeDelivery } from './codeDelivery';
import type { CodeLimits } from './codeLimits';
import { typoIn } from './newAddress';
import type { KeyedHash } from './secret';

const MAX_TRIES = 5;

export class SignInCodes {
  constructor(
    private readonly queries: Queries,
    private readonly hash: KeyedHash,
    private readonly limits: CodeLimits,
    private readonly delivery: CodeDelivery,
  ) {}

  /** Replaces the address's earlier code, unless the new one cannot be sent. */
  async send(email: string, clientAddress: string): Promise<void> {
    const typo = typoIn(email, this.delivery.kind);
    if (
      typo &&
      (await this.queries.$count(users, eq(users.email, email))) === 0
    ) {
      throw typo;
    }
    // Codes start at 1, because 000000 is the stand-in's code, and must never work here.
    const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
    await this.limits.spendOn(email, clientAddress, () =>
      this.delivery.deliver(email, code),
    );
    const fresh = {
      codeHash: this.hash('code', `${email} ${code}`),
      tries: 0,
      expiresAt: secondsFromNow(CODE_MINUTES * 60),
    };
    await this.queries
      .insert(signInCodes)
      .values({ emailHash: this.hash('address', email), ...fresh })
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
  }

  /** Spends a try. Uses the code up if it is right, and otherwise says why not. */
  async redeem(
    tx: Queries,
    email: string,
    code: string,
  ): Promise<Refusal | undefined> {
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
      .returning({ codeHash: signInCodes.codeHash, tries: signInCodes.tries });
    if (stored?.codeHash === this.hash('code', `${email} ${code}`)) {
      await this.withdraw(tx, email);
      return undefined;
    }
    return stored && stored.tries < MAX_TRIES
      ? new Refusal('wrong_code')
      : new Refusal(
          'wrong_code',
          'That code has expired or was tried too often. Ask for a new one.',
        );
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
