import type { QueryClient } from '@tanstack/react-query';

import { hasStatus } from '@/api/apiError';
import type { HttpClient } from '@/api/httpClient';
import { addFollow, removeFollow, saveProgress } from '@/api/learning';
import { addWatchItem, removeWatchItem } from '@/api/watchlist';
import {
  appendChange,
  applyChanges,
  type PendingChange,
  type QueuedList,
  type QueuedListItems,
} from '@/store/followQueue';

import type { DeviceStorage } from './deviceStorage';
import { createCachedQueryOptions } from './queryCache';
import type { Stores } from './stores';

const RETRY_DELAY_MS = 10_000;

export interface FollowSync {
  /** Takes effect on screen at once, and reaches the server when it can. */
  enqueueChange(change: PendingChange): void;
  flushChanges(): Promise<void>;
}

interface FollowSyncOptions {
  http: HttpClient;
  storage: DeviceStorage;
  stores: Stores;
  queryClient: QueryClient;
  onRefusal(error: unknown): void;
}

function sendChange(http: HttpClient, { list, item, isRemoval }: PendingChange): Promise<unknown> {
  switch (list) {
    case 'watchlist':
      return isRemoval ? removeWatchItem(http, item.symbol) : addWatchItem(http, item.symbol);
    case 'follows': {
      const target = { targetType: item.targetType, targetId: item.targetId };
      return isRemoval ? removeFollow(http, target) : addFollow(http, target);
    }
    case 'progress':
      return saveProgress(http, item);
  }
}

export function createFollowSync({ http, storage, stores, queryClient, onRefusal }: FollowSyncOptions): FollowSync {
  let isFlushing = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Moves an accepted change into the cached list, so that it stays visible once it leaves the queue. */
  function cacheAcceptedChange(userId: string, change: PendingChange): void {
    type Items = QueuedListItems[QueuedList][];
    const { queryKey, initialData } = createCachedQueryOptions<Items>(storage, userId, [change.list]);
    const items = queryClient.getQueryData<Items>(queryKey) ?? initialData();
    if (items) queryClient.setQueryData(queryKey, applyChanges(change.list, items, [change]));
    // A read that began before the write would undo it on screen, so it is restarted.
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }

  /** Resolves to false if nothing more can be sent now. */
  async function sendOldestChange(): Promise<boolean> {
    const { userId } = stores.session.getState();
    const [change] = stores.followQueue.getState().changes;
    if (!userId || !change) return false;

    try {
      await sendChange(http, change);
      cacheAcceptedChange(userId, change);
    } catch (error) {
      if (!hasStatus(error, 404, 409, 422)) {
        retryTimer = setTimeout(flushChanges, RETRY_DELAY_MS);
        return false;
      }
      if (stores.session.getState().userId === userId) onRefusal(error);
    }
    stores.followQueue.setState(({ changes }) => ({ changes: changes.filter((queued) => queued !== change) }));
    return true;
  }

  async function flushChanges(): Promise<void> {
    if (isFlushing) return;
    clearTimeout(retryTimer);
    isFlushing = true;
    while (isFlushing) isFlushing = await sendOldestChange();
  }

  return {
    flushChanges,
    enqueueChange(change) {
      if (!stores.session.getState().userId) return;
      appendChange(stores.followQueue, change);
      void flushChanges();
    },
  };
}
