import { Mutex } from 'async-mutex';
import * as z from 'zod/mini';
import { tokensSchema, type Tokens } from '../../../contract/auth';
import { parseJson } from '../parseJson';
import type { KeyValueStorage } from '../keyValueStorage';

export const TOKENS_KEY = 'daykeep.tokens';

export type SecretStorage = Omit<KeyValueStorage, 'getAllKeys'>;

/** Holds the tokens of one user at a time. Rejects when the keychain does. */
export interface TokenVault {
  /** Null unless the stored tokens are this user's. */
  read(userKey: string): Promise<Tokens | null>;
  write(userKey: string, tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export function encodeTokens(
  userKey: string,
  { accessToken, refreshToken }: Tokens,
): string {
  return JSON.stringify({ [userKey]: { accessToken, refreshToken } });
}

export function createTokenVault(secrets: SecretStorage): TokenVault {
  // In order, so that a slow write cannot land after the sign-out that followed it.
  const turns = new Mutex();
  return {
    async read(userKey) {
      const text = await turns.runExclusive(() => secrets.getItem(TOKENS_KEY));
      return (
        parseJson(text, z.record(z.string(), tokensSchema))?.[userKey] ?? null
      );
    },
    write: (userKey, tokens) =>
      turns.runExclusive(() =>
        secrets.setItem(TOKENS_KEY, encodeTokens(userKey, tokens)),
      ),
    clear: () => turns.runExclusive(() => secrets.removeItem(TOKENS_KEY)),
  };
}
