import type { InboxItem, MarkRead, NotificationPrefs } from '@tonkla/domain/schemas/notifications';

import {
  fetchInbox,
  fetchNotificationPrefs,
  fetchUnreadCount,
  markRead,
  saveNotificationPrefs,
} from '@/api/notifications';

import { useAction, type Action } from './useAction';
import { useCacheWriter } from './useCacheWriter';
import { usePagedResource, type ListResource } from './usePagedResource';
import { useMemberResource, type Resource, type ResourceUsage } from './useResource';
import { useIsMember } from './useSession';

const INBOX_KEY = ['inbox'];
const PREFS_KEY = ['notificationPrefs'];
const UNREAD_POLL_INTERVAL_MS = 60_000;

export function useInbox(): ListResource<InboxItem> {
  return usePagedResource({ key: [...INBOX_KEY, 'items'], fetchPage: fetchInbox, enabled: useIsMember() });
}

export function useUnreadCount(): number {
  const unread = useMemberResource({
    key: [...INBOX_KEY, 'unread'],
    fetchData: fetchUnreadCount,
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
    meta: { isBackground: true },
  });
  return unread.data?.unreadCount ?? 0;
}

export function useMarkRead(onError?: () => void): Action<MarkRead> {
  return useAction({ send: markRead, invalidates: [INBOX_KEY], onError });
}

export function useNotificationPrefs({ isBackground = true }: ResourceUsage = {}): Resource<NotificationPrefs> {
  return useMemberResource({ key: PREFS_KEY, fetchData: fetchNotificationPrefs, meta: { isBackground } });
}

export function useSaveNotificationPrefs(): Action<NotificationPrefs, NotificationPrefs> {
  const writeCache = useCacheWriter();
  return useAction({
    send: saveNotificationPrefs,
    invalidates: [PREFS_KEY],
    onSuccess: (prefs) => writeCache(PREFS_KEY, prefs),
  });
}
