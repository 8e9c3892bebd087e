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

/** Goes by each observer, since one query can be both a screen's content and a background task's input. */
function isScreenContent(query: Query): boolean {
  return query.observers.some(({ options }) => options.enabled !== false && !options.meta?.isBackground);
}

/** Derives a primitive value from the queries whose data is the focused screen's content. */
export function useScreenQueries<Value extends string | number | null>(
  selectValue: (queries: Query[]) => Value,
): Value {
  const queryCache = useServices().queryClient.getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () => selectValue(queryCache.getAll().filter(isScreenContent)));
}

/** Returns the time of the oldest data on screen that could not be refreshed, or null if all is current. */
export function useStaleSince(): number | null {
  const isOnline = useIsOnline();
  return useScreenQueries((queries) => {
    const outdatedQueries = queries.filter(({ state }) => state.data !== undefined && (!isOnline || state.error));
    return outdatedQueries.length > 0 ? Math.min(...outdatedQueries.map(({ state }) => state.dataUpdatedAt)) : null;
  });
}
