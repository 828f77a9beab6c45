import type { ZodMiniType } from 'zod/mini';

/** Undefined for anything but JSON of this shape. For records that can be made again. */
export function parseJson<Value>(
  text: string | null,
  schema: ZodMiniType<Value>,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
