import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { decryptText, encryptText, hashText } from '@/utils/crypto';
import { ignoreError } from '@/utils/ignoreError';

// Android allows about 2 MB per entry and 6 MB in all. The visitor's and the member's cache together use half.
export const MAX_CACHE_BYTES = 1_500_000;
const MAX_ENTRY_BYTES = 500_000;

interface CacheEntry {
  data: unknown;
  updatedAt: number;
}

export interface DiskCache {
  /** A missing or damaged entry gives undefined. */
  readEntry(key: string): CacheEntry | undefined;
  writeEntry(key: string, entry: CacheEntry): void;
  deleteEntry(key: string): void;
  clearEntries(): Promise<void>;
}

/** `value` has the form `<updatedAt>:<payload>`, so eviction needs no decryption. */
interface StoredEntry {
  value: string;
  byteCount: number;
}

function createStoredEntry(value: string): StoredEntry {
  return { value, byteCount: new TextEncoder().encode(value).length };
}

/** Resolves to the entries under `prefix`, oldest first. */
async function loadEntries(prefix: string): Promise<Map<string, StoredEntry>> {
  const storageKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const pairs = (await AsyncStorage.multiGet(storageKeys)).map(
    ([key, value]) => [key, createStoredEntry(value ?? '')] as const,
  );
  return new Map(pairs.sort(([, left], [, right]) => parseInt(left.value) - parseInt(right.value)));
}

/**
 * Opens a size-limited cache with one storage entry per key, encrypted if `secret` is given. Entries are loaded once
 * and decoded on demand, so a screen can read its data during its first render.
 */
export async function openDiskCache(prefix: string, secret?: string): Promise<DiskCache> {
  const entries = (await loadEntries(prefix).catch(ignoreError)) ?? new Map<string, StoredEntry>();
  let totalBytes = [...entries.values()].reduce((sum, entry) => sum + entry.byteCount, 0);

  // The hash hides symbols and ids. The app's version is part of it because record shapes can change.
  const getStorageKey = (key: string): string => prefix + hashText(`${secret}:${Constants.expoConfig?.version}:${key}`);

  function removeFromMemory(storageKey: string): boolean {
    totalBytes -= entries.get(storageKey)?.byteCount ?? 0;
    return entries.delete(storageKey);
  }

  function removeStoredEntry(storageKey: string): void {
    if (removeFromMemory(storageKey)) AsyncStorage.removeItem(storageKey).catch(ignoreError);
  }

  function evictOldestEntries(requiredBytes: number): void {
    for (const storageKey of entries.keys()) {
      if (totalBytes + requiredBytes <= MAX_CACHE_BYTES) return;
      removeStoredEntry(storageKey);
    }
  }

  return {
    readEntry(key) {
      const value = entries.get(getStorageKey(key))?.value;
      if (!value || !/^\d+:/.test(value)) return undefined;
      try {
        const payload = value.slice(value.indexOf(':') + 1);
        return { data: JSON.parse(secret ? decryptText(payload, secret) : payload), updatedAt: parseInt(value) };
      } catch {
        return undefined;
      }
    },

    writeEntry(key, { data, updatedAt }) {
      const storageKey = getStorageKey(key);
      const json = JSON.stringify(data);
      const entry = createStoredEntry(`${updatedAt}:${secret ? encryptText(json, secret) : json}`);
      if (entry.byteCount > MAX_ENTRY_BYTES) return removeStoredEntry(storageKey);

      // Re-inserting moves the key to the end of the eviction order.
      removeFromMemory(storageKey);
      evictOldestEntries(entry.byteCount);
      entries.set(storageKey, entry);
      totalBytes += entry.byteCount;
      AsyncStorage.setItem(storageKey, entry.value).catch(ignoreError);
    },

    deleteEntry: (key) => removeStoredEntry(getStorageKey(key)),

    async clearEntries() {
      const storageKeys = [...entries.keys()];
      entries.clear();
      totalBytes = 0;
      await AsyncStorage.multiRemove(storageKeys).catch(ignoreError);
    },
  };
}
