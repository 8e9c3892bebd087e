import type { StateStorage } from 'zustand/middleware';

import { createPersistedStore, type PersistedStore } from './persistedStore';

const MAX_REMEMBERED_ID_COUNT = 200;

export type ReceivedPushesStore = PersistedStore<{ ids: string[] }>;

export function createReceivedPushesStore(storage: StateStorage): ReceivedPushesStore {
  return createPersistedStore<{ ids: string[] }>({ name: 'receivedPushes', storage, initialState: { ids: [] } });
}

/** Returns false if `id` was received before. */
export function recordPush(store: ReceivedPushesStore, id: string): boolean {
  const { ids } = store.getState();
  if (ids.includes(id)) return false;
  store.setState({ ids: [...ids, id].slice(-MAX_REMEMBERED_ID_COUNT) });
  return true;
}
