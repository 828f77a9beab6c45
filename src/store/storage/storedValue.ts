import type { ZodMiniType } from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { readRecord, type UnreadableCause } from './records';
import type { RecordWriter } from './recordWriter';

export interface Persistence {
  storage: KeyValueStorage;
  writer: RecordWriter;
}

/** A small record of its own, such as settings. */
export interface StoredValue<Value> {
  state: StoreApi<Value>;
  /** Set when the stored record could not be read. It is left alone, and changes last until the app closes. */
  unreadable: UnreadableCause | null;
  /** Shows at once, and resolves to whether it is stored. */
  update(changes: Partial<Value>): Promise<boolean>;
}

export async function openStoredValue<Value extends object>(
  { storage, writer }: Persistence,
  key: string,
  schema: ZodMiniType<Value>,
  initial: Value,
): Promise<StoredValue<Value>> {
  const read = await readRecord(storage, key, schema);
  const state = createStore(() =>
    read.found === 'value' ? read.value : initial,
  );
  const unreadable = read.found === 'unreadable' ? read.cause : null;
  return {
    state,
    unreadable,
    async update(changes) {
      state.setState(changes);
      return !unreadable && writer.write(key, state.getState());
    },
  };
}
