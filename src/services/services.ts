import type { Clock } from './clock';
import type { Unsubscribe } from './foreground';
import type { Feel } from './haptics';
import type { DeviceStorage } from './keyValueStorage';
import type { Network } from './network';
import type { PhotoFiles } from './photos/photoFiles';

/** Everything outside the app, so that tests and the demo can pass their own. */
export interface Services {
  clock: Clock;
  newId(): string;
  storage: DeviceStorage;
  network: Network;
  onForeground(listener: () => void): Unsubscribe;
  playHaptic(feel: Feel): void;
  photoFilesOf(userKey: string): PhotoFiles;
}
