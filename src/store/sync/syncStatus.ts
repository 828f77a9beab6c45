import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ChallengeStore } from '../challenge/challengeStore';

export interface SyncStatus {
  /** The phone is offline, or a score's last call did not reach the server. */
  cutOff: boolean;
}

const statuses = new WeakMap<ChallengeStore, StoreApi<SyncStatus>>();

/** Apart from the queue, so that Today can watch it before the queue has loaded. */
export function syncStatusOf(challenge: ChallengeStore): StoreApi<SyncStatus> {
  const status =
    statuses.get(challenge) ??
    createStore<SyncStatus>(() => ({ cutOff: false }));
  statuses.set(challenge, status);
  return status;
}
