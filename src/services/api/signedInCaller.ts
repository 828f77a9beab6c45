import { tokensSchema, type Tokens } from '../../../contract/auth';
import type { TokenVault } from '../tokens/tokenVault';
import { ApiError } from './api';
import { UNREACHABLE, type Call, type Caller } from './caller';

export interface SignedInCaller {
  call<Reply = void>(call: Call<Reply>): Promise<Reply>;
  /** Refuses further calls, and resolves to the last tokens, if there are any. */
  close(): Promise<Tokens | null>;
}

export interface SignedInUser {
  userKey: string;
  /** The server no longer accepts this user's tokens, or they are gone. */
  onRefused(): void;
  onKeychainError(error: unknown): void;
}

const signedOut = (): ApiError => new ApiError('signed_out', 'Sign in again.');

const isUnauthorised = (error: unknown): boolean =>
  error instanceof ApiError &&
  error.failure === 'refused' &&
  error.status === 401;

/** Holds one user's tokens in memory, so that no call borrows those of whoever signs in next. */
export function createSignedInCaller(
  send: Caller,
  vault: TokenVault,
  { userKey, onRefused, onKeychainError }: SignedInUser,
): SignedInCaller {
  let tokens: Tokens | null = null;
  let unsaved = false;
  let refreshing: Promise<Tokens> | undefined;
  let closed = false;

  function refuse(): ApiError {
    if (!closed) onRefused();
    return signedOut();
  }

  async function save(): Promise<void> {
    if (closed || !tokens) return;
    unsaved = false;
    await vault.write(userKey, tokens).catch((error: unknown) => {
      unsaved = true;
      onKeychainError(error);
    });
  }

  async function current(): Promise<Tokens> {
    if (closed) throw signedOut();
    if (unsaved) await save();
    if (tokens) return tokens;
    const stored = await vault.read(userKey).catch((error: unknown) => {
      onKeychainError(error);
      // A locked keychain passes, as being offline does.
      throw new ApiError('unreachable', UNREACHABLE);
    });
    tokens ??= stored;
    if (!tokens) throw refuse();
    return tokens;
  }

  async function refresh({ refreshToken }: Tokens): Promise<Tokens> {
    const renewed = await send({
      method: 'POST',
      route: '/auth/refresh',
      body: { refreshToken },
      reply: tokensSchema,
    }).catch((error: unknown) => {
      throw isUnauthorised(error) ? refuse() : error;
    });
    tokens = renewed;
    await save();
    return renewed;
  }

  async function replace(expired: Tokens): Promise<Tokens> {
    if (closed || tokens !== expired) return current();
    return (refreshing ??= refresh(expired).finally(() => {
      refreshing = undefined;
    }));
  }

  return {
    async call(call) {
      const used = await current();
      try {
        return await send(call, used.accessToken);
      } catch (error) {
        if (!isUnauthorised(error)) throw error;
        return send(call, (await replace(used)).accessToken);
      }
    },
    async close() {
      closed = true;
      return tokens ?? vault.read(userKey).catch(() => null);
    },
  };
}
