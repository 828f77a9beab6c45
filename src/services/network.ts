import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from './foreground';

export interface Network {
  /** Calls back with the state now, and on each change. A hint only: a call may still fail. */
  watch(listener: (connected: boolean) => void): Unsubscribe;
}

export function openNetwork(): Network {
  let configured = false;
  return {
    // netinfo loads with the first watcher, after the first frame.
    watch(listener) {
      // Left on, it would probe a third party's server every minute.
      if (!configured)
        NetInfo.configure({ reachabilityShouldRun: () => false });
      configured = true;
      return NetInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
    },
  };
}
