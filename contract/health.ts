import * as z from 'zod/mini';

export const healthSchema = z.object({
  time: z.iso.datetime(),
  /** Where sign-in codes go, so that the sign-in screen can say where to look. */
  codeDelivery: z.optional(z.enum(['email', 'console', 'fixed'])),
});
export type Health = z.infer<typeof healthSchema>;
