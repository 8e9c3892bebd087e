import type { DeliveryTimes } from '@tonkla/domain/exDateReminders';
import type { StateStorage } from 'zustand/middleware';

import { createPersistedStore, type PersistedStore } from './persistedStore';

export type RemindersStore = PersistedStore<{ deliveryTimes: DeliveryTimes }>;

export function createRemindersStore(storage: StateStorage): RemindersStore {
  return createPersistedStore({ name: 'reminders', storage, initialState: { deliveryTimes: {} } });
}
