import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import {
  asideKey,
  readRecord,
  type RecordFormat,
  type UnreadableCause,
} from './records';
import type { RecordWriter } from './recordWriter';

export interface Persistence {
  storage: KeyValueStorage;
  writer: RecordWriter;
}

/** A small record of its own, such as settings. */
export interface StoredValue<Value> {
  state: StoreApi<Value>;
  /**
   * Set when the stored record could not be read. A damaged one is kept aside
   * and replaced. Any other is left alone, and changes last until the app closes.
   */
  unreadable: UnreadableCause | null;
  /** Shows at once, and resolves to whether it is stored. */
  update(changes: Partial<Value>): Promise<boolean>;
}

export async function openStoredValue<Value extends object>(
  { storage, writer }: Persistence,
  key: string,
  format: RecordFormat<Value>,
  initial: Value,
): Promise<StoredValue<Value>> {
  const read = await readRecord(storage, key, format);
  if (read.damagedText !== undefined)
    void writer.write(asideKey(key), { text: read.damagedText });
  const state = createStore(() =>
    read.found === 'value' ? read.value : initial,
  );
  const unreadable = read.found === 'unreadable' ? read.cause : null;
  const writable = unreadable === null || unreadable === 'damaged';
  return {
    state,
    unreadable,
    async update(changes) {
      state.setState(changes);
      return writable && writer.write(key, state.getState());
    },
  };
}
