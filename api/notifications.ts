import type { Page } from '@tonkla/domain/schemas/common';
import type { InboxItem, MarkRead, NotificationPrefs } from '@tonkla/domain/schemas/notifications';

import type { HttpClient } from './httpClient';

export function fetchInbox(http: HttpClient, cursor: string | undefined): Promise<Page<InboxItem>> {
  return http.sendAsMember({ url: '/me/notifications', params: { cursor } });
}

export function fetchUnreadCount(http: HttpClient): Promise<{ unreadCount: number }> {
  return http.sendAsMember({ url: '/me/notifications/unread' });
}

export function markRead(http: HttpClient, data: MarkRead): Promise<void> {
  return http.sendAsMember({ method: 'POST', url: '/me/notifications/read', data });
}

export function fetchNotificationPrefs(http: HttpClient): Promise<NotificationPrefs> {
  return http.sendAsMember({ url: '/me/notification-prefs' });
}

export function saveNotificationPrefs(http: HttpClient, data: NotificationPrefs): Promise<NotificationPrefs> {
  return http.sendAsMember({ method: 'PUT', url: '/me/notification-prefs', data });
}

export function savePushToken(http: HttpClient, token: string): Promise<void> {
  return http.sendAsMember({ method: 'PUT', url: '/me/push-token', data: { token } });
}
