import { createHash } from 'node:crypto';
import type { StandIn } from '../../server/standIn';
import type { Purchase } from '../../src/rules/subscription';
import { encodeTokens, TOKENS_KEY } from '../../src/services/tokens/tokenVault';
import {
  entitlementKey,
  SESSION_KEY,
} from '../../src/store/account/accountKeys';
import { USER_KEY_LENGTH } from '../../src/store/account/sessionRecord';
import { encodeRecord } from '../../src/store/storage/records';

export const EMAIL = 'challenger@example.com';

/** Never cancelled, so it is active at any date. */
const RENEWING: Purchase = {
  plan: 'yearly',
  paidFrom: Date.parse('2020-01-08T12:00:00Z'),
  hadTrial: true,
};

export function userKeyOf(email: string): string {
  return createHash('sha256')
    .update(email)
    .digest('hex')
    .slice(0, USER_KEY_LENGTH);
}

/** What localStorage holds for a subscribed user who is signed in, and that user's key. */
export async function signedInStorage(
  server: StandIn,
  email = EMAIL,
): Promise<{ userKey: string; values: Record<string, string> }> {
  const userKey = userKeyOf(email);
  return {
    userKey,
    values: {
      [SESSION_KEY]: encodeRecord({ userKey, email }),
      [TOKENS_KEY]: encodeTokens(userKey, await server.signIn(email)),
      [entitlementKey(userKey)]: encodeRecord({ purchase: RENEWING }),
    },
  };
}
