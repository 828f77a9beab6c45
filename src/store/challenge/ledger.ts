import { createStore, type StoreApi } from 'zustand/vanilla';
import { latestDay } from '../../rules/days';
import { markDeleted, retireAttempt } from '../../rules/lifecycle';
import type { Attempt, DeletedAttempt } from '../../rules/model';
import type { Moment } from '../../rules/wallClock';
import { attemptKey, attemptSequences } from '../storage/keys';
import { readRecord } from '../storage/records';
import type { Persistence } from '../storage/storedValue';
import { attemptFormat } from './attemptFormat';
import { attemptById, type ChallengeState } from './challengeState';

/** A user's attempts, in memory and in storage. Changes show at once, and resolve to whether they are stored. */
export interface Ledger {
  state: StoreApi<ChallengeState>;
  loadHistory(): Promise<void>;
  /** `change` gets the attempt as it is now. An attempt that is gone resolves to false. */
  update(id: string, change: (attempt: Attempt) => Attempt): Promise<boolean>;
  append(create: (sequence: number) => Attempt): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** Notes deletes as done. The marker goes when it owes nothing more. */
  settleDeleted(id: string, changes: Partial<DeletedAttempt>): Promise<boolean>;
  /** Its photos stay, under Recovered. */
  deleteUnreadable(sequence: number): Promise<boolean>;
  flush(): Promise<boolean>;
}

/** Reads the latest attempt only, so that launch does not slow with history. */
export async function openLedger(
  { storage, writer }: Persistence,
  userKey: string,
  moment: Moment,
): Promise<Ledger> {
  const unread = attemptSequences(userKey, await storage.getAllKeys());
  let lastSequence = unread[0] ?? 0;
  let loadingHistory: Promise<void> | undefined;

  const state = createStore<ChallengeState>(() => ({
    attempts: [],
    deleted: [],
    unreadable: [],
    moment,
    clockSkewMs: null,
  }));

  async function read(
    until: (found: ChallengeState) => boolean,
  ): Promise<void> {
    const found: ChallengeState = {
      ...state.getState(),
      attempts: [],
      deleted: [],
      unreadable: [],
    };
    while (!until(found)) {
      const sequence = unread.shift();
      if (sequence === undefined) break;
      const record = await readRecord(
        storage,
        attemptKey(userKey, sequence),
        attemptFormat,
      );
      if (record.found === 'unreadable') {
        found.unreadable.push({ sequence, cause: record.cause });
      } else if (record.found === 'value') {
        const value = { ...record.value, sequence };
        if ('days' in value) found.attempts.push(value);
        else found.deleted.push(value);
      }
    }
    state.setState(({ attempts, deleted, unreadable }) => ({
      // An older attempt is still open only if it was unreadable when the next began.
      attempts: [...attempts, ...found.attempts].map((attempt, index) =>
        index === 0
          ? attempt
          : retireAttempt(attempt, latestDay(attempt).deadline),
      ),
      deleted: [...deleted, ...found.deleted],
      unreadable: [...unreadable, ...found.unreadable],
    }));
  }

  function commit(
    sequence: number,
    record: Attempt | DeletedAttempt | null,
    changes: Partial<ChallengeState>,
  ): Promise<boolean> {
    const stored = writer.write(attemptKey(userKey, sequence), record);
    state.setState(changes);
    return stored;
  }

  await read(found => found.attempts.length + found.unreadable.length > 0);

  return {
    state,
    loadHistory: () => (loadingHistory ??= read(() => false)),
    flush: writer.flush,

    async update(id, change) {
      const current = state.getState();
      const before = attemptById(current, id);
      if (!before) return false;
      const after = change(before);
      if (after === before)
        return !writer.status.getState().failing && writer.flush();
      return commit(after.sequence, after, {
        attempts: current.attempts.map(old => (old === before ? after : old)),
      });
    },

    append(create) {
      lastSequence += 1;
      const attempt = create(lastSequence);
      return commit(attempt.sequence, attempt, {
        attempts: [attempt, ...state.getState().attempts],
      });
    },

    async remove(id) {
      const current = state.getState();
      const attempt = attemptById(current, id);
      if (!attempt) return false;
      const marker = markDeleted(attempt);
      return commit(marker.sequence, marker, {
        attempts: current.attempts.filter(other => other !== attempt),
        deleted: [...current.deleted, marker],
      });
    },

    deleteUnreadable: sequence =>
      commit(sequence, null, {
        unreadable: state
          .getState()
          .unreadable.filter(each => each.sequence !== sequence),
      }),

    async settleDeleted(id, changes) {
      const { deleted } = state.getState();
      const before = deleted.find(marker => marker.id === id);
      if (!before) return false;
      const marker = { ...before, ...changes };
      const owes = marker.serverDeleteOwed || marker.filesToDelete.length > 0;
      const others = deleted.filter(other => other !== before);
      return commit(marker.sequence, owes ? marker : null, {
        deleted: owes ? [...others, marker] : others,
      });
    },
  };
}
