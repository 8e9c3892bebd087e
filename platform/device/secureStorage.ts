import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../types';

// Keeps the entries out of backups that could be restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS Keychain survives an uninstall and AsyncStorage does not, so a marker there ties an entry to this install.
const MARKER_PREFIX = 'installMarker:';

async function hasInstallMarker(key: string): Promise<boolean> {
  return (await AsyncStorage.getItem(MARKER_PREFIX + key)) !== null;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    return (await hasInstallMarker(key)) ? SecureStore.getItemAsync(key, OPTIONS) : null;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    if (!(await hasInstallMarker(key))) await AsyncStorage.setItem(MARKER_PREFIX + key, 'true');
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
