/** `unsupported` is a browser, which cannot show one while the app is closed. */
export type PermissionStatus =
  'granted' | 'denied' | 'undetermined' | 'unsupported';

/** The system's side of reminders: dated notifications, by id. */
export interface Notifier {
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Replaces a pending one with the same id. */
  add(id: string, at: number): Promise<void>;
  remove(id: string): Promise<void>;
}
