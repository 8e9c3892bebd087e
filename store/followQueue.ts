import { mergeProgress, type Follow, type ProgressUpdate } from '@tonkla/domain/schemas/learning';
import type { Security } from '@tonkla/domain/schemas/market';
import type { StateStorage } from 'zustand/middleware';

import { createPersistedStore, type PersistedStore } from './persistedStore';

/** The item type of each list that can be changed offline. The list's name is also its query key. */
export interface QueuedListItems {
  watchlist: Security;
  follows: Pick<Follow, 'targetType' | 'targetId' | 'content'>;
  progress: ProgressUpdate;
}

export type QueuedList = keyof QueuedListItems;

/** Adds `item` to a list, replaces it, or removes it. */
export type PendingChange<List extends QueuedList = QueuedList> = {
  [Name in List]: { list: Name; item: QueuedListItems[Name]; isRemoval: boolean };
}[List];

const ITEM_KEY_GETTERS: { [List in QueuedList]: (item: QueuedListItems[List]) => string } = {
  watchlist: (security) => security.symbol,
  follows: (follow) => `${follow.targetType}:${follow.targetId}`,
  progress: (progress) => progress.contentId,
};

export type FollowQueueStore = PersistedStore<{ changes: PendingChange[] }>;

export function createFollowQueueStore(storage: StateStorage): FollowQueueStore {
  return createPersistedStore<{ changes: PendingChange[] }>({
    name: 'followQueue',
    storage,
    initialState: { changes: [] },
  });
}

function getTargetKey<List extends QueuedList>(list: List, item: QueuedListItems[List]): string {
  return `${list}:${ITEM_KEY_GETTERS[list](item)}`;
}

/** Progress is queued as changed fields, which add up. Any other item replaces the earlier one. */
function mergeChange(earlierItem: PendingChange['item'] | undefined, change: PendingChange): PendingChange {
  if (change.list !== 'progress' || !earlierItem || !('contentId' in earlierItem)) return change;
  return { ...change, item: mergeProgress(earlierItem, change.item) };
}

/** Appends `change`, which supersedes any earlier change of the same target. */
export function appendChange(store: FollowQueueStore, change: PendingChange): void {
  const { changes } = store.getState();
  const targetKey = getTargetKey(change.list, change.item);
  const earlierChange = changes.find(({ list, item }) => getTargetKey(list, item) === targetKey);
  const otherChanges = changes.filter((queued) => queued !== earlierChange);
  store.setState({ changes: [...otherChanges, mergeChange(earlierChange?.item, change)] });
}

/** Returns `items` as the server will have them after `changes`. */
export function applyChanges<List extends QueuedList>(
  list: List,
  items: QueuedListItems[List][],
  changes: PendingChange[],
): QueuedListItems[List][] {
  const itemsByKey = new Map(items.map((item) => [getTargetKey(list, item), item]));
  for (const change of changes) {
    if (change.list !== list) continue;
    const targetKey = getTargetKey(change.list, change.item);
    if (change.isRemoval) itemsByKey.delete(targetKey);
    else itemsByKey.set(targetKey, mergeChange(itemsByKey.get(targetKey), change).item as QueuedListItems[List]);
  }
  return [...itemsByKey.values()];
}
