import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

const IOS_MOST_PENDING = 64;

/** What the system holds, behind the fake of expo-notifications below. */
export const system = {
  now: (): number => 0,
  granted: false,
  canAskAgain: true,
  userAllows: true,
  prompts: 0,
  scheduled: 0,
  cancelled: 0,
  channels: new Set<string>(),
  showsInForeground: false,
  pending: new Map<string, { at: number; text: string; armed: boolean }>(),
  delivered: [] as number[],

  reset(now: () => number): void {
    Object.assign(system, {
      now,
      granted: false,
      canAskAgain: true,
      userAllows: true,
      prompts: 0,
      showsInForeground: false,
      delivered: [],
    });
    system.channels.clear();
    system.pending.clear();
  },

  deliverUpTo(instant: number): void {
    for (const [id, { at, armed }] of system.pending) {
      if (at > instant) continue;
      system.pending.delete(id);
      if (armed) system.delivered.push(at);
    }
  },

  /** Android drops the alarms, and goes on listing them. */
  forceStop(): void {
    system.pending.forEach(entry => (entry.armed = false));
  },
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

// Android 13 says "denied" before it has asked.
export async function getPermissionsAsync() {
  const { granted, canAskAgain } = system;
  return { granted, canAskAgain, status: granted ? 'granted' : 'denied' };
}

export async function requestPermissionsAsync() {
  if (Platform.OS !== 'android' || system.channels.size > 0) {
    system.prompts += 1;
    system.granted = system.userAllows;
    system.canAskAgain = system.userAllows;
  }
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id: string) {
  system.channels.add(id);
}

export function setNotificationHandler(handler: {
  handleNotification(): Promise<{ shouldShowBanner: boolean }>;
}) {
  void handler
    .handleNotification()
    .then(
      ({ shouldShowBanner }) => (system.showsInForeground = shouldShowBanner),
    );
}

export async function getAllScheduledNotificationsAsync() {
  return [...system.pending.keys()].map(identifier => ({ identifier }));
}

export async function cancelScheduledNotificationAsync(id: string) {
  system.cancelled += 1;
  system.pending.delete(id);
}

export async function scheduleNotificationAsync({
  identifier = '',
  content,
  trigger,
}: NotificationRequestInput) {
  const { type, date, channelId } = trigger as {
    type: string;
    date: number;
    channelId: string;
  };
  if (type !== 'date')
    throw new Error('Only a date trigger can skip a day on both platforms.');
  if (date <= system.now()) throw new Error('The instant has passed.');
  if (Platform.OS === 'android' && !system.channels.has(channelId))
    throw new Error('No such channel.');
  system.scheduled += 1;
  system.pending.set(identifier, {
    at: date,
    text: `${content.title} ${content.body}`,
    armed: true,
  });
  if (system.pending.size > IOS_MOST_PENDING)
    throw new Error('Too many are pending.');
  return identifier;
}
