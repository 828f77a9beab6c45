import * as z from 'zod/mini';
import { jsonObjectSchema } from './jsonObject';
import { attemptIdSchema } from './photos';

/** A random token that the phone makes for each version of a record. */
export const revisionSchema = z
  .string()
  .check(z.regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, "-" or "_".'));

export const attemptListSchema = z.object({
  attempts: z.array(
    z.object({
      id: attemptIdSchema,
      /** Null for a deleted attempt. */
      revision: z.nullable(revisionSchema),
      deleted: z.optional(z.literal(true)),
    }),
  ),
});
export type AttemptList = z.infer<typeof attemptListSchema>;

export const recordReplySchema = z.object({
  revision: revisionSchema,
  record: jsonObjectSchema,
});
export type RecordReply = z.infer<typeof recordReplySchema>;

export const recordRequestSchema = z.extend(recordReplySchema, {
  /** The revision that this one replaces, or null for an attempt's first. */
  baseRevision: z.nullable(revisionSchema),
});
export type RecordRequest = z.infer<typeof recordRequestSchema>;

export const deleteAttemptQuerySchema = z.object({
  /** Empty when the phone knows of no revision, so any stored record stays. */
  baseRevision: z.optional(z.union([revisionSchema, z.literal('')])),
});
