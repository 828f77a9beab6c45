import * as z from 'zod/mini';

/** Who is signed in. The key is stored so that launch hashes nothing. */
export const sessionRecordSchema = z.object({
  userKey: z.string(),
  email: z.string(),
  /** From the sign-in. A session from format 1 has none. */
  accountId: z.optional(z.string()),
  /** `asked`: the server may have deleted the account. `confirmed`: it has, and the phone's copy is still to go.
   * `unconfirmed`: the user signed out without hearing, and the phone's copy is still to go. */
  deletion: z.optional(z.enum(['asked', 'confirmed', 'unconfirmed'])),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

/** Half of a SHA-256 is ample to tell users apart, and keeps keys and paths short. */
export const USER_KEY_LENGTH = 32;
