import type { Unsubscribe } from '../../services/foreground';
import type { Services } from '../../services/services';

export type Reachability = Pick<Services, 'network' | 'onForeground'>;

/** Calls back whenever the server may have come within reach: now, on reconnecting and on foreground. */
export function whenReachable(
  { network, onForeground }: Reachability,
  listener: () => void,
): Unsubscribe {
  let wasConnected = false;
  const stops = [
    network.watch(connected => {
      if (connected && !wasConnected) listener();
      wasConnected = connected;
    }),
    onForeground(listener),
  ];
  return () => stops.forEach(stop => stop());
}
