import { notifyManager, type Query } from '@tanstack/react-query';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { useServices } from '@/services/context';

import { useIsOnline } from './useIsOnline';

// Only the focused screen's queries are enabled, so the active queries are exactly what the user is looking at.

interface ScreenRefresh {
  isRefreshing: boolean;
  refreshScreen(): Promise<void>;
}

export function useScreenRefresh(): ScreenRefresh {
  const { queryClient, followSync } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshScreen(): Promise<void> {
    setIsRefreshing(true);
    void followSync.flushChanges();
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }
  return { isRefreshing, refreshScreen };
}

/** Returns the time of the oldest data on screen that could not be refreshed, or null if all is current. */
export function useStaleSince(): number | null {
  const queryCache = useServices().queryClient.getQueryCache();
  const isOnline = useIsOnline();
  const subscribe = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );

  function isOutdated({ state, meta }: Query): boolean {
    return state.data !== undefined && !meta?.isBackground && (!isOnline || state.error !== null);
  }

  return useSyncExternalStore(subscribe, () => {
    const outdatedQueries = queryCache.getAll().filter((query) => isOutdated(query) && query.isActive());
    return outdatedQueries.length > 0 ? Math.min(...outdatedQueries.map(({ state }) => state.dataUpdatedAt)) : null;
  });
}
