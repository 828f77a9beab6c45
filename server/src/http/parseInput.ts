import * as z from 'zod/mini';
import { Refusal } from '../refusals';

const { localeError } = z.locales.en();

/** Returns the checked value, or refuses with each faulty field's name. */
export function parseInput<Schema extends z.ZodMiniType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = z.safeParse(schema, input, { error: localeError });
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    issue => `${issue.path.join('.') || 'body'}: ${issue.message}`,
  );
  throw new Refusal('invalid_request', faults.join('; '));
}
