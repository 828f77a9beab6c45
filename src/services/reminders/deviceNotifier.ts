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
import type { Notifier } from './notifier';

const CHANNEL_ID = 'daily-reminder';

// No day number: a pause or a reset would make it wrong before it is shown.
const CONTENT = {
  title: 'Today’s checklist is waiting',
  body: 'There is still time to finish the day.',
  sound: true,
};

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
    async add(identifier, date) {
      await prepare();
      await scheduleNotificationAsync({
        identifier,
        content: CONTENT,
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
