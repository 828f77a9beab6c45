import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from './foreground';

export interface Network {
  /** Calls back with the state now, and on each change. A hint only: a call may still fail. */
  watch(listener: (connected: boolean) => void): Unsubscribe;
}

export function openNetwork(): Network {
  // Left on, netinfo would probe a third party's server every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
