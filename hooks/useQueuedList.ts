import { router } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { HttpClient } from '@/api/httpClient';
import { useServices } from '@/services/context';
import { applyChanges, type PendingChange, type QueuedList, type QueuedListItems } from '@/store/followQueue';

import { useNotificationPrompt } from './useNotificationPermission';
import { useMemberResource, type Resource } from './useResource';
import { useIsMember } from './useSession';

export interface FollowToggle {
  isFollowed: boolean;
  toggleFollow(): void;
}

/** A member's list with their unsent changes applied. */
export function useQueuedList<List extends QueuedList>(
  list: List,
  fetchItems: (http: HttpClient) => Promise<QueuedListItems[List][]>,
): Resource<QueuedListItems[List][]> {
  const changes = useStore(useServices().stores.followQueue, (state) => state.changes);
  // The reminder schedule keeps the watchlist in use behind every screen.
  const resource = useMemberResource({
    key: [list],
    fetchData: fetchItems,
    meta: { isBackground: list === 'watchlist' },
  });
  const data = useMemo(
    () => resource.data && applyChanges(list, resource.data, changes),
    [list, resource.data, changes],
  );
  return { ...resource, data };
}

/** Returns a function that queues a follow. A visitor goes to Sign-in, which then finishes it. */
export function useSubmitFollow(): (change: PendingChange) => void {
  const { followSync, stores } = useServices();
  const isMember = useIsMember();
  const askForNotifications = useNotificationPrompt();

  return (change) => {
    if (!isMember) {
      stores.session.setState({ changeAfterSignIn: change });
      router.push('/sign-in');
      return;
    }
    followSync.enqueueChange(change);
    const bringsNotifications =
      change.list === 'watchlist' || (change.list === 'follows' && change.item.targetType === 'topic');
    if (bringsNotifications && !change.isRemoval) askForNotifications();
  };
}

export function useHasUnsentChanges(): boolean {
  return useStore(useServices().stores.followQueue, (state) => state.changes.length > 0);
}
