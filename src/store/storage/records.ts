import type { ZodMiniType } from 'zod/mini';
import type { KeyValueStorage } from '../../services/keyValueStorage';

export const FORMAT_VERSION = 1;

/** `newer` was written by a later release; `unreachable` is a read that failed. */
export type UnreadableCause = 'damaged' | 'newer' | 'unreachable';

export type ReadResult<Value> =
  | { found: 'value'; value: Value }
  | { found: 'nothing' }
  | { found: 'unreadable'; cause: UnreadableCause };

export function encodeRecord(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

function decodeRecord<Value>(
  text: string,
  schema: ZodMiniType<Value>,
): ReadResult<Value> {
  try {
    const record: { version: number; value: unknown } = JSON.parse(text);
    if (record.version > FORMAT_VERSION) {
      return { found: 'unreadable', cause: 'newer' };
    }
    if (record.version === FORMAT_VERSION) {
      return { found: 'value', value: schema.parse(record.value) };
    }
  } catch {
    // Not JSON, or not this shape: both are damage.
  }
  return { found: 'unreadable', cause: 'damaged' };
}

export function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodMiniType<Value>,
): Promise<ReadResult<Value>> {
  return storage.getItem(key).then(
    text => (text === null ? { found: 'nothing' } : decodeRecord(text, schema)),
    () => ({ found: 'unreadable', cause: 'unreachable' }),
  );
}
