import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionStatus } from '../../services/reminders/notifier';
import type { Services } from '../../services/services';

/** Neither call rejects: a challenge starts with or without its reminder. */
export interface Reminders {
  /** Null until it has been read. */
  state: StoreApi<{ permission: PermissionStatus | null }>;
  askPermission(): Promise<void>;
  readPermission(): Promise<void>;
}

export function createReminders({
  reminders,
  reportError,
}: Pick<Services, 'reminders' | 'reportError'>): Reminders {
  const state: Reminders['state'] = createStore<{
    permission: PermissionStatus | null;
  }>(() => ({ permission: null }));
  const note = (status: Promise<PermissionStatus>): Promise<void> =>
    status.then(permission => state.setState({ permission }), reportError);
  return {
    state,
    askPermission: () => note(reminders.askPermission()),
    readPermission: () => note(reminders.permissionStatus()),
  };
}
