/** `unsupported` is a browser, which cannot show one while the app is closed. */
export type PermissionStatus =
  'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface Message {
  title: string;
  body: string;
}

/** The system's side of reminders: dated notifications, by id. */
export interface Notifier {
  /** How long after its time the system may show one. */
  lateByMs: number;
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Replaces a pending one with the same id. */
  add(id: string, at: number, message: Message): Promise<void>;
  remove(id: string): Promise<void>;
}
