import * as z from 'zod/mini';
import { attemptIdSchema, remoteKeySchema } from './photos';
import { SCORER_FAILURES } from './scoreTerms';

export const baselineRequestSchema = z.object({
  attemptId: attemptIdSchema,
  baselineKey: remoteKeySchema,
});
export type BaselineRequest = z.infer<typeof baselineRequestSchema>;

/** Whether later photos can be scored against a Day 1 photo. */
export const baselineReplySchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('queued') }),
  z.object({ state: z.literal('usable') }),
  z.object({ state: z.literal('unusable'), reason: z.enum(SCORER_FAILURES) }),
]);
export type BaselineReply = z.infer<typeof baselineReplySchema>;
