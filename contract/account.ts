import * as z from 'zod/mini';
import { jsonObjectSchema } from './jsonObject';

const reminderHour = z.int().check(z.gte(0), z.lte(23));
const timezone = z.string().check(z.minLength(1), z.maxLength(64));

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: z.iso.datetime(),
  reminderHour,
  timezone,
  /** The app's other settings. Absent until a phone first sends them. */
  settings: z.optional(jsonObjectSchema),
});
export type User = z.infer<typeof userSchema>;

export const accountChangesSchema = z.partial(
  z.object({ reminderHour, timezone, settings: jsonObjectSchema }),
);
export type AccountChanges = z.infer<typeof accountChangesSchema>;
