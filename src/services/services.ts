import type { ServerApi } from './api/serverApi';
import type { CameraAccess } from './camera/camera';
import type { Clock } from './clock';
import type { Unsubscribe } from './foreground';
import type { Feel } from './haptics';
import type { DeviceStorage } from './keyValueStorage';
import type { DeviceLock } from './lock/deviceLock';
import type { Network } from './network';
import type { Captures } from './photos/captures';
import type { FaceCheck } from './photos/faceCheck';
import type { PhotoFiles } from './photos/photoFiles';
import type { Region } from './region';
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
  onBackground(listener: () => void): Unsubscribe;
  playHaptic(feel: Feel): void;
  region: Region;
  camera: CameraAccess;
  captures: Captures;
  faceCheck: FaceCheck;
  /** Null in a browser, which has none. */
  lock: DeviceLock | null;
  photoFilesOf(userKey: string): PhotoFiles;
  /** To the crash reports, when they are on. */
  reportError(error: unknown): void;
}
