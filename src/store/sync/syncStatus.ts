import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SyncState {
  /** The phone is offline, or a score's last call did not reach the server. */
  waitingForConnection: boolean;
  /** Counts the user's requests to try at once, which the queue watches. */
  triesAsked: number;
}

/** What screens see of the queue, which itself starts after the first frame. */
export interface SyncStatus {
  state: StoreApi<SyncState>;
  /** Ends the pauses that were for want of a connection. */
  tryNow(): void;
}

export function createSyncStatus(): SyncStatus {
  const state = createStore<SyncState>(() => ({
    waitingForConnection: false,
    triesAsked: 0,
  }));
  return {
    state,
    tryNow: () =>
      state.setState(({ triesAsked }) => ({ triesAsked: triesAsked + 1 })),
  };
}
