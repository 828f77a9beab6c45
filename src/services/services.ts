import type { ServerApi } from './api/serverApi';
import type { Clock } from './clock';
import type { Unsubscribe } from './foreground';
import type { Feel } from './haptics';
import type { DeviceStorage } from './keyValueStorage';
import type { Network } from './network';
import type { PhotoFiles } from './photos/photoFiles';
import type { ReminderService } from './reminders/reminderService';
import type { TokenVault } from './tokens/tokenVault';

/** Everything outside the app, so that tests and the demo can pass their own. */
export interface Services {
  clock: Clock;
  newId(): string;
  /** SHA-256, in hex. */
  hash(text: string): Promise<string>;
  storage: DeviceStorage;
  tokens: TokenVault;
  network: Network;
  server: ServerApi;
  reminders: ReminderService;
  onForeground(listener: () => void): Unsubscribe;
  playHaptic(feel: Feel): void;
  photoFilesOf(userKey: string): PhotoFiles;
  /** To the crash reports, when they are on. */
  reportError(error: unknown): void;
}
