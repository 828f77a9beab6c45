// Inline requires leave this library unloaded until the first call, which comes after launch.
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { HOUR_MS } from '../../rules/calendar';
import type { Notifier } from './notifier';

const CHANNEL_ID = 'daily-reminder';

export function openDeviceNotifier(): Notifier {
  let prepared = false;

  // Android 13 shows no permission prompt until the app has a channel.
  async function prepare(): Promise<void> {
    if (prepared) return;
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Daily reminder',
        importance: AndroidImportance.HIGH,
      });
    }
    prepared = true;
  }

  return {
    // Android promises an inexact alarm only within the hour, and an exact one needs a special permission.
    lateByMs: Platform.OS === 'android' ? HOUR_MS : 0,
    async permissionStatus() {
      await prepare();
      // Not `status`: Android 13 says "denied" before it has ever asked.
      const { granted, canAskAgain } = await getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await prepare();
      await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
    },
    async pendingIds() {
      const pending = await getAllScheduledNotificationsAsync();
      return pending.map(({ identifier }) => identifier);
    },
    async add(identifier, date, message) {
      await prepare();
      await scheduleNotificationAsync({
        identifier,
        content: { ...message, sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },
    remove: id => cancelScheduledNotificationAsync(id),
  };
}
