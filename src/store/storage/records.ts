import type { ZodMiniType } from 'zod/mini';
import type { KeyValueStorage } from '../../services/keyValueStorage';

export const FORMAT_VERSION = 2;

export interface RecordFormat<Value> {
  schema: ZodMiniType<Value>;
  /**
   * Left out where the shape has not changed. It runs on reading, and the result
   * is stored by the next ordinary write, so a kill leaves the old record or the new.
   */
  fromFormat1?(value: object): object;
}

/** `newer` was written by a later release; `unreachable` is a read that failed. */
export type UnreadableCause = 'damaged' | 'newer' | 'unreachable';

/** `damagedText` is the stored text, when some or all of it could not be read. */
export type ReadResult<Value> = { damagedText?: string } & (
  | { found: 'value'; value: Value }
  | { found: 'nothing' }
  | { found: 'unreadable'; cause: UnreadableCause }
);

export interface Versioned {
  version: number;
  value: object;
}

export function versioned(value: object): Versioned {
  return { version: FORMAT_VERSION, value };
}

export function encodeRecord(value: object): string {
  return JSON.stringify(versioned(value));
}

export function decodeRecord<Value>(
  text: string,
  { schema, fromFormat1 = value => value }: RecordFormat<Value>,
): ReadResult<Value> {
  try {
    const record: Versioned = JSON.parse(text);
    if (record.version > FORMAT_VERSION) {
      return { found: 'unreadable', cause: 'newer' };
    }
    if (record.version >= 1) {
      const written =
        record.version === 1 ? fromFormat1(record.value) : record.value;
      const value = schema.parse(written);
      // A schema leaves out or resets a damaged detail, which changes the length.
      const whole =
        JSON.stringify(value).length === JSON.stringify(written).length;
      return { found: 'value', value, damagedText: whole ? undefined : text };
    }
  } catch {
    // Not JSON, or not this shape: both are damage.
  }
  return { found: 'unreadable', cause: 'damaged', damagedText: text };
}

export function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  format: RecordFormat<Value>,
): Promise<ReadResult<Value>> {
  return storage.getItem(key).then(
    text => (text === null ? { found: 'nothing' } : decodeRecord(text, format)),
    () => ({ found: 'unreadable', cause: 'unreachable' }),
  );
}

/** Where a damaged record's text is kept aside, before anything overwrites it. */
export function asideKey(key: string): string {
  return `${key}/damaged`;
}
