import type { LocalNotifications } from '@/platform/types';
import type { PushMessage } from '@tonkla/domain/push';
import { millisecondsInDay } from 'date-fns/constants';

/** Schedules with timers, so a notification fires only while the tab is open. */
export function createBrowserNotifications(): LocalNotifications {
  const openHandlers = new Set<(message: PushMessage) => void>();
  let timers: number[] = [];

  async function presentNotification(message: PushMessage): Promise<void> {
    const notification = new Notification(message.title, { body: message.body, tag: message.id });
    notification.onclick = () => openHandlers.forEach((handler) => handler(message));
  }

  return {
    presentNotification,
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'notifications' });
      return state === 'prompt' ? 'undetermined' : state;
    },
    async requestPermission() {
      await Notification.requestPermission();
    },
    async replaceSchedule(notifications) {
      timers.forEach(clearTimeout);
      timers = notifications.flatMap((notification) => {
        const delayMs = notification.deliverAt.getTime() - Date.now();
        return delayMs < millisecondsInDay ? window.setTimeout(presentNotification, delayMs, notification) : [];
      });
    },
    clearNotifications: async () => timers.forEach(clearTimeout),
    onOpen(handler) {
      openHandlers.add(handler);
      return () => void openHandlers.delete(handler);
    },
  };
}
