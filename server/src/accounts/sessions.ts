import { createHash, randomBytes, subtle, type webcrypto } from 'node:crypto';
import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import type { User } from '../../../contract/account';
import type { Tokens } from '../../../contract/auth';
import { NOW, secondsFromNow, type Queries } from '../db/database';
import { sessions, users } from '../db/schema';
import { Refusal } from '../refusals';
import type { KeyedHash } from './secret';
import { toUser } from './userRows';

const IDLE_SECONDS = 365 * 24 * 3600;

const digest = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

export class Sessions {
  private readonly signingKey: Promise<webcrypto.CryptoKey>;
  private readonly userOfSession;

  constructor(
    private readonly queries: Queries,
    private readonly hash: KeyedHash,
  ) {
    this.signingKey = subtle.importKey(
      'raw',
      Buffer.from(hash('access', 'key')),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
    this.userOfSession = queries
      .select({ user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.id, sql.placeholder('id')))
      .prepare('');
  }

  async open(tx: Queries, userId: string): Promise<Tokens> {
    const refreshToken = randomBytes(32).toString('base64url');
    const [session] = await tx
      .insert(sessions)
      .values({ userId, ...this.renewal(refreshToken) })
      .returning({ id: sessions.id });
    return { accessToken: await this.sign(session!.id), refreshToken };
  }

  async refresh(usedToken: string): Promise<Tokens> {
    const refreshToken = this.successorOf(usedToken);
    const [session] = await this.queries
      .update(sessions)
      .set(this.renewal(refreshToken))
      .where(and(this.heldBy(usedToken), gt(sessions.expiresAt, NOW)))
      .returning({ id: sessions.id });
    if (!session) throw new Refusal('unauthorized');
    return { accessToken: await this.sign(session.id), refreshToken };
  }

  async close(refreshToken: string): Promise<void> {
    await this.queries.delete(sessions).where(this.heldBy(refreshToken));
  }

  /** Looks the session up, so that signing out or deleting the account ends a token at once. */
  async authenticate(accessToken: string): Promise<User> {
    const { payload } = await jwtVerify(accessToken, await this.signingKey, {
      algorithms: ['HS256'],
    }).catch(() => {
      throw new Refusal('unauthorized');
    });
    const [row] = await this.userOfSession.execute({ id: payload.sub });
    return toUser(row?.user);
  }

  /** The next token is derived from this one, so a repeated refresh gives the same one. */
  private successorOf(token: string): string {
    return this.hash('refresh', token);
  }

  /** Matches the latest token, and the one before it for a phone that lost the reply. */
  private heldBy(token: string): SQL {
    const tokens = [token, this.successorOf(token)];
    return inArray(sessions.tokenHash, tokens.map(digest));
  }

  private renewal(token: string): { tokenHash: string; expiresAt: SQL } {
    return {
      tokenHash: digest(token),
      expiresAt: secondsFromNow(IDLE_SECONDS),
    };
  }

  private async sign(sessionId: string): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(sessionId)
      .setIssuedAt()
      .setExpirationTime('15 minutes')
      .sign(await this.signingKey);
  }
}
