import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { encodeRecord } from './records';

const RETRY_MS = 5000;

export interface RecordWriter {
  status: StoreApi<{ failing: boolean }>;
  /** Begins writing `value` at once, or removing the key if it is null. Resolves as `flush` does. */
  write(key: string, value: object | null): Promise<boolean>;
  /** True once everything written so far is stored; false if a write failed, and waits for its retry. */
  flush(): Promise<boolean>;
  /** Forgets unwritten changes to these keys, for a wipe. */
  discard(prefix: string): Promise<void>;
}

/** Writes one key at a time, in order, and holds on to what fails until it succeeds. */
export function createRecordWriter(storage: KeyValueStorage): RecordWriter {
  const status = createStore(() => ({ failing: false }));
  const unwritten = new Map<string, object | null>();
  let draining: Promise<boolean> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function finish(stored: boolean): boolean {
    draining = undefined;
    if (!stored) retry = setTimeout(flush, RETRY_MS);
    if (status.getState().failing === stored) {
      status.setState({ failing: !stored });
    }
    return stored;
  }

  async function store(key: string, value: object | null): Promise<void> {
    await (value
      ? storage.setItem(key, encodeRecord(value))
      : storage.removeItem(key));
  }

  async function drain(): Promise<boolean> {
    // The iterator also visits keys that are added while it waits.
    for (const key of unwritten.keys()) {
      for (
        let value = unwritten.get(key);
        value !== undefined;
        value = unwritten.get(key)
      ) {
        try {
          await store(key, value);
        } catch {
          return finish(false);
        }
        if (unwritten.get(key) === value) unwritten.delete(key);
      }
    }
    return finish(true);
  }

  function flush(): Promise<boolean> {
    clearTimeout(retry);
    if (unwritten.size === 0) return draining ?? Promise.resolve(finish(true));
    return (draining ??= drain());
  }

  return {
    status,
    flush,
    write(key, value) {
      unwritten.set(key, value);
      return flush();
    },
    async discard(prefix) {
      for (const key of unwritten.keys()) {
        if (key.startsWith(prefix)) unwritten.delete(key);
      }
      await flush();
    },
  };
}
