import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { asDamaged, countChange } from '../../rules/accountCopy';
import type { Attempt, DeletedAttempt } from '../../rules/model';
import type { Moment } from '../../rules/wallClock';
import { attemptIndexKey, attemptKey, attemptSequences } from '../storage/keys';
import { asideKey, readRecord, type ReadResult } from '../storage/records';
import { openStoredValue, type Persistence } from '../storage/storedValue';
import { attemptFormat } from './attemptFormat';
import {
  attemptById,
  latestAttempt,
  newestFirst,
  type ChallengeState,
} from './challengeState';

type AttemptRecord = Attempt | DeletedAttempt;
type Change = (attempt: Attempt) => Attempt;

/** A user's attempts, in memory and in storage. Changes show at once, and resolve to whether they are stored. */
export interface AttemptRecords {
  state: StoreApi<ChallengeState>;
  loadHistory(): Promise<void>;
  /** `change` gets the attempt as it is now. An attempt that is gone resolves to false. */
  update(id: string, change: Change): Promise<boolean>;
  /** The same, for what gives the account nothing new, such as closing days. */
  updateLocally(id: string, change: Change): Promise<boolean>;
  /** Stores an attempt or a marker, in place of whatever has its sequence. */
  put(record: AttemptRecord): Promise<boolean>;
  nextSequence(): number;
  /** Its photos stay, under Recovered. */
  deleteUnreadable(sequence: number): Promise<boolean>;
  flush(): Promise<boolean>;
}

/** Only hints, so it need not change together with the attempts. */
const indexSchema = z.object({
  /** The attempt that Today shows, which after a restore need not be the one stored last. */
  shown: z.optional(z.number()),
  /** By sequence, so that the account's copy can take the place of a record too damaged to name itself. */
  ids: z.record(z.string(), z.string()),
});

export interface RecordsNeeds extends Persistence {
  userKey: string;
  newId(): string;
}

/** Reads only what Today shows, so that launch does not slow with history. */
export async function openAttemptRecords(
  needs: RecordsNeeds,
  moment: Moment,
): Promise<AttemptRecords> {
  const { storage, writer, userKey, newId } = needs;
  const [keys, index] = await Promise.all([
    storage.getAllKeys(),
    openStoredValue(
      needs,
      attemptIndexKey(userKey),
      { schema: indexSchema },
      { ids: {} },
    ),
  ]);
  const storedKeys = new Set(keys);
  const unread = new Set(attemptSequences(userKey, keys));
  let lastSequence = Math.max(0, ...unread);
  let loadingHistory: Promise<void> | undefined;

  const state = createStore<ChallengeState>(() => ({
    attempts: [],
    deleted: [],
    unreadable: [],
    shown: index.state.getState().shown,
    moment,
    clockSkewMs: null,
  }));

  function take(
    found: ChallengeState,
    sequence: number,
    read: ReadResult<AttemptRecord>,
  ): void {
    const key = attemptKey(userKey, sequence);
    if (read.damagedText !== undefined && !storedKeys.has(asideKey(key))) {
      storedKeys.add(asideKey(key));
      void writer.write(asideKey(key), { text: read.damagedText });
    }
    if (read.found === 'unreadable') {
      found.unreadable.push({
        sequence,
        cause: read.cause,
        id: index.state.getState().ids[sequence],
      });
    } else if (read.found === 'value') {
      const record = { ...read.value, sequence };
      if (!('days' in record)) found.deleted.push(record);
      else
        found.attempts.push(
          read.damagedText ? asDamaged(record, newId()) : record,
        );
    }
  }

  async function read(sequences: number[]): Promise<void> {
    const reads = await Promise.all(
      sequences
        .filter(sequence => unread.delete(sequence))
        .map(
          async sequence =>
            [
              sequence,
              await readRecord(
                storage,
                attemptKey(userKey, sequence),
                attemptFormat,
              ),
            ] as const,
        ),
    );
    if (reads.length === 0) return;
    const before = state.getState();
    const found = {
      ...before,
      attempts: [...before.attempts],
      deleted: [...before.deleted],
      unreadable: [...before.unreadable],
    };
    for (const [sequence, result] of reads) take(found, sequence, result);
    found.attempts.sort(newestFirst);
    state.setState(found);
  }

  /** Keeps the list that a record is not in as it was, since listeners compare references. */
  function without<Item extends { sequence: number }>(
    list: Item[],
    sequence: number,
  ): Item[] {
    return list.some(item => item.sequence === sequence)
      ? list.filter(item => item.sequence !== sequence)
      : list;
  }

  function commit(
    sequence: number,
    record: AttemptRecord | null,
  ): Promise<boolean> {
    const key = attemptKey(userKey, sequence);
    const stored = writer.write(key, record);
    const before = state.getState();
    const after = {
      ...before,
      attempts: without(before.attempts, sequence),
      deleted: without(before.deleted, sequence),
      unreadable: without(before.unreadable, sequence),
    };
    if (record && 'days' in record) {
      after.attempts = [...after.attempts, record].sort(newestFirst);
    } else {
      if (record) after.deleted = [...after.deleted, record];
      if (storedKeys.delete(asideKey(key)))
        void writer.write(asideKey(key), null);
    }
    after.shown = latestAttempt(after)?.sequence;

    const { shown, ids } = index.state.getState();
    if (shown !== after.shown || (record && ids[sequence] !== record.id))
      void index.update({
        shown: after.shown,
        ids: record ? { ...ids, [sequence]: record.id } : ids,
      });
    state.setState(after);
    return stored;
  }

  async function updateLocally(id: string, change: Change): Promise<boolean> {
    const before = attemptById(state.getState(), id);
    if (!before) return false;
    const after = change(before);
    return after === before
      ? !writer.status.getState().failing && writer.flush()
      : commit(after.sequence, after);
  }

  // The last one stored is read too, as a kill can come between a Start and the index's write.
  await read([state.getState().shown ?? lastSequence, lastSequence]);
  for (const sequence of unread) {
    const { attempts, unreadable } = state.getState();
    if (attempts.length + unreadable.length > 0) break;
    await read([sequence]);
  }

  return {
    state,
    updateLocally,
    update: (id, change) =>
      updateLocally(id, before => {
        const after = change(before);
        return after === before ? before : countChange(before, after);
      }),
    loadHistory: () => (loadingHistory ??= read([...unread])),
    put: record => commit(record.sequence, record),
    nextSequence: () => (lastSequence += 1),
    deleteUnreadable: sequence => commit(sequence, null),
    flush: writer.flush,
  };
}
