import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SyncState {
  /** The phone is offline, or a score's last call did not reach the server. */
  waitingForConnection: boolean;
  /** A read of the account is due or under way, and the phone is not known to be offline. */
  reading: boolean;
  /** The account has been read since this launch. */
  hasRead: boolean;
  readFailed: boolean;
  /** This phone has changes that the account lacks. */
  unsent: boolean;
  heldBackBy: 'clock' | 'newer_release' | null;
  /** The scored photos that are coming back from the account. */
  restoring: { done: number; total: number } | null;
  /** Counts the user's requests to try at once, which the queue watches. */
  triesAsked: number;
}

/** What screens see of the queue, which itself starts after the first frame. */
export interface SyncStatus {
  state: StoreApi<SyncState>;
  /** Reads the account again, and ends the pauses that were for want of a connection. */
  tryNow(): void;
  /** The same, and resolves to whether the phone and the account agree within a few seconds. */
  tryAndWait(): Promise<boolean>;
  /** Resolves to whether the account has every change, at once if none is waiting. */
  sendWaiting(): Promise<boolean>;
}

const LONGEST_WAIT_MS = 4000;

export function createSyncStatus(): SyncStatus {
  const state = createStore<SyncState>(() => ({
    waitingForConnection: false,
    reading: true,
    hasRead: false,
    readFailed: false,
    unsent: false,
    heldBackBy: null,
    restoring: null,
    triesAsked: 0,
  }));

  function tryNow(): void {
    state.setState(({ triesAsked }) => ({
      triesAsked: triesAsked + 1,
      reading: true,
      readFailed: false,
    }));
  }

  function tryAndWait(): Promise<boolean> {
    return new Promise(resolve => {
      const timer = setTimeout(finish, LONGEST_WAIT_MS, false);
      const unsubscribe = state.subscribe(({ reading, readFailed, unsent }) => {
        if (readFailed) finish(false);
        else if (!reading && !unsent) finish(true);
      });
      function finish(agreed: boolean): void {
        clearTimeout(timer);
        unsubscribe();
        resolve(agreed);
      }
      tryNow();
    });
  }

  return {
    state,
    tryNow,
    tryAndWait,
    sendWaiting: async () => !state.getState().unsent || tryAndWait(),
  };
}
