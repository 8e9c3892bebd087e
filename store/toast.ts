import { createStore, type StoreApi } from 'zustand';

export interface ToastMessage {
  kind: 'success' | 'error' | 'info' | 'notification';
  title: string;
  body?: string;
  onPress?(): void;
}

export type ToastStore = StoreApi<{ toast: ToastMessage | null }>;

export function createToastStore(): ToastStore {
  return createStore<{ toast: ToastMessage | null }>(() => ({ toast: null }));
}
