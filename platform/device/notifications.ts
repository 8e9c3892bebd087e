import type { PushMessage } from '@tonkla/domain/push';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createSerialQueue } from '@/utils/serialQueue';

import type { LocalNotifications } from '../types';

const CHANNEL_ID = 'default';

function scheduleNotification(
  { id, title, body, path }: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<string> {
  return Notifications.scheduleNotificationAsync({ identifier: id, content: { title, body, data: { path } }, trigger });
}

export function createLocalNotifications(): LocalNotifications {
  // Keeps a sign-out's clearing from overtaking a schedule that is still being written.
  const enqueueTask = createSerialQueue();

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      // Android reports the status "denied" before the first request too.
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: 'Tonkla',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      await Notifications.requestPermissionsAsync();
    },

    async presentNotification(message) {
      await scheduleNotification(message, { channelId: CHANNEL_ID });
    },

    replaceSchedule: (notifications) =>
      enqueueTask(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        const type = Notifications.SchedulableTriggerInputTypes.DATE;
        for (const notification of notifications) {
          await scheduleNotification(notification, { type, date: notification.deliverAt, channelId: CHANNEL_ID });
        }
      }),

    clearNotifications: () =>
      enqueueTask(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),

    onOpen(handler) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (!response || typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        handler({ id: response.notification.request.identifier, path });
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
