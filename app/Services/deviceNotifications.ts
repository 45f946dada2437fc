import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '@Types/Reminders';
import { isValidDate } from '@Utils/dates';

const CHANNEL_ID = 'reminders';

/** Android needs the channel both to show its permission prompt and to deliver a reminder. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Task reminders',
    importance: AndroidImportance.HIGH,
  });
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, the system drops a notification that fires while the app is open.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    hasPermission: async () => (await getPermissionsAsync()).granted,

    async requestPermission() {
      await ensureChannel();
      return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }))
        .granted;
    },

    getScheduledIds: async () =>
      (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

    async scheduleReminder({ id, title, body, triggerTime, date }) {
      await ensureChannel();
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { date } },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: triggerTime,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelReminder: (id) => cancelScheduledNotificationAsync(id),

    addTapListener(listener) {
      function handleResponse(response: NotificationResponse | null): void {
        const date = response?.notification.request.content.data?.date;
        if (typeof date !== 'string' || !isValidDate(date)) return;
        // A response that is not cleared would be reported again after a reload.
        clearLastNotificationResponse();
        listener(date);
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      handleResponse(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
