import * as z from 'zod/mini';

export const attemptIdSchema = z
  .string()
  .check(z.regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, "-" or "_".'));

export const dayNumberSchema = z.int().check(z.gte(1), z.lte(90));

export const remoteKeySchema = z
  .string()
  .check(z.regex(/^[\w-]{1,96}$/, 'That is not a photo key.'));

/** The text fields of the multipart upload, which come before its `file`. */
export const photoFieldsSchema = z.object({
  attemptId: attemptIdSchema,
  dayNumber: z.pipe(z.coerce.number(), dayNumberSchema),
  takenAt: z.iso.datetime({ offset: true }),
});

export const photoReplySchema = z.object({ remoteKey: remoteKeySchema });
