import { verifyReplySchema, type VerifyReply } from '../../../contract/auth';
import { healthSchema, type Health } from '../../../contract/health';
import type { TokenVault } from '../tokens/tokenVault';
import { connectAccount, type AccountConnection } from './accountApi';
import type { Caller } from './caller';
import type { SignedInUser } from './signedInCaller';

/** The calls that need no sign-in, and the way to those that do. */
export interface ServerApi {
  health(): Promise<Health>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<VerifyReply>;
  connect(user: SignedInUser): AccountConnection;
}

export function createServerApi(send: Caller, vault: TokenVault): ServerApi {
  return {
    health: () =>
      send({ method: 'GET', route: '/health', reply: healthSchema }),
    requestCode: email =>
      send({ method: 'POST', route: '/auth/code', body: { email } }),
    verifyCode: (email, code) =>
      send({
        method: 'POST',
        route: '/auth/verify',
        body: { email, code },
        reply: verifyReplySchema,
        expectedStatus: 400,
      }),
    connect: user => connectAccount(send, vault, user),
  };
}
