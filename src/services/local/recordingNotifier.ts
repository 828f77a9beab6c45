import type { Notifier } from '../reminders/notifier';

export interface RecordingNotifier extends Notifier {
  /** What was asked for and not taken back: the instant of each, by id. */
  recorded: Map<string, number>;
}

/** Records what a phone would be asked to show, and shows nothing. */
export function createRecordingNotifier(): RecordingNotifier {
  const recorded = new Map<string, number>();
  return {
    recorded,
    lateByMs: 0,
    permissionStatus: async () => 'unsupported',
    requestPermission: async () => {},
    pendingIds: async () => [...recorded.keys()],
    add: async (id, at) => void recorded.set(id, at),
    remove: async id => void recorded.delete(id),
  };
}
