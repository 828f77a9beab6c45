import type { StandIn } from '../../server/standIn';

export const EMAIL = 'challenger@example.com';

/** What localStorage holds for a subscribed user who is signed in, and that user's key. */
export async function signedInStorage(
  _server: StandIn,
  _email = EMAIL,
): Promise<{ userKey: string; values: Record<string, string> }> {
  return { userKey: 'local', values: {} };
}
