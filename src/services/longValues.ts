import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage';

/** At three bytes each, well under the 2 MB row that Android can read. */
const PART_CHARACTERS = 400_000;
const SPLIT = 'parts:';

function partsOf(value: string): string[] {
  const parts: string[] = [];
  for (let from = 0; from < value.length;) {
    let to = from + PART_CHARACTERS;
    // The two halves of an emoji stay together.
    if ((value.codePointAt(to - 1) ?? 0) > 0xffff) to += 1;
    parts.push(value.slice(from, to));
    from = to;
  }
  return parts;
}

/**
 * Android's storage, with a long value spread over several rows, as a run paused
 * for years with daily notes needs. Only there is writing several keys atomic.
 */
export function splitLongValues(storage: AsyncStorageStatic): KeyValueStorage {
  const partCounts = new Map<string, number>();
  const partKey = (key: string, index: number): string =>
    `${key}/part/${index}`;
  const partKeys = (key: string): string[] =>
    Array.from({ length: partCounts.get(key) ?? 0 }, (_, index) =>
      partKey(key, index),
    );

  return {
    getAllKeys: () => storage.getAllKeys(),

    async getItem(key) {
      const value = await storage.getItem(key);
      if (!value?.startsWith(SPLIT)) return value;
      partCounts.set(key, Number(value.slice(SPLIT.length)));
      return (await storage.multiGet(partKeys(key)))
        .map(([, part]) => part)
        .join('');
    },

    async setItem(key, value) {
      const parts = value.length > PART_CHARACTERS ? partsOf(value) : [];
      await storage.multiSet([
        [key, parts.length > 0 ? SPLIT + parts.length : value],
        ...parts.map((part, index): [string, string] => [
          partKey(key, index),
          part,
        ]),
        // Emptied in the same write, so that no deleted note outlives a kill.
        ...partKeys(key)
          .slice(parts.length)
          .map((unused): [string, string] => [unused, '']),
      ]);
      partCounts.set(key, parts.length);
    },

    removeItem: key => storage.multiRemove([key, ...partKeys(key)]),
  };
}
