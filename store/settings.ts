import type { Language } from '@tonkla/domain/language';
import { getLocales } from 'expo-localization';
import type { StateStorage } from 'zustand/middleware';

import { createPersistedStore, type PersistedStore } from './persistedStore';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  language: Language;
  theme: (typeof THEME_PREFERENCES)[number];
  areAmountsHidden: boolean;
  /** Skips Sign-in at launch. */
  hasChosenVisitor: boolean;
}

export function createSettingsStore(storage: StateStorage): PersistedStore<Settings> {
  const language = getLocales()[0].languageCode === 'th' ? 'th' : 'en';
  return createPersistedStore<Settings>({
    name: 'settings',
    storage,
    initialState: { language, theme: 'system', areAmountsHidden: false, hasChosenVisitor: false },
  });
}
