import * as z from 'zod/mini';
import { userSchema } from './account';
import { normalizeEmail } from './email';

/** What browsers accept in an e-mail field, plus letters of any script before the @. */
const ADDRESS =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[a-z\d]([a-z\d-]{0,61}[a-z\d])?(\.[a-z\d]([a-z\d-]{0,61}[a-z\d])?)*$/u;

export const emailSchema = z.pipe(
  z
    .string()
    .check(
      z.overwrite(normalizeEmail),
      z.maxLength(254, 'That e-mail address is too long.'),
    ),
  z.email({
    pattern: ADDRESS,
    error: 'Enter an e-mail address, like name@example.com.',
  }),
);

/** A pasted code may hold spaces or a dash. */
export const codeSchema = z.string().check(
  z.overwrite(typed => typed.normalize('NFKC').replace(/[\s-]/g, '')),
  z.regex(/^\d{6}$/, 'Enter the six digits from the e-mail.'),
);

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
});

const token = z.string().check(z.minLength(1), z.maxLength(1024));
export const refreshRequestSchema = z.object({ refreshToken: token });

export const tokensSchema = z.object({
  accessToken: token,
  refreshToken: token,
});
export type Tokens = z.infer<typeof tokensSchema>;

export const verifyReplySchema = z.extend(tokensSchema, { user: userSchema });
export type VerifyReply = z.infer<typeof verifyReplySchema>;
