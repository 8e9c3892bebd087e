import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

import { VISITOR_ID } from '@/store/session';
import { decryptText, encryptText } from '@/utils/crypto';
import { ignoreError } from '@/utils/ignoreError';
import { createSerialQueue } from '@/utils/serialQueue';

import { openDiskCache, type DiskCache } from './diskCache';

const MEMBER_PREFIX = 'member:';

export interface DeviceStorage {
  /** For what outlives a sign-in. */
  plainStorage: StateStorage;
  /** Encrypted, and deleted when the sign-in ends. It is empty and ignores writes while nobody is signed in. */
  memberStorage: StateStorage;
  /** Returns undefined for a member who is no longer signed in, so their late responses are not stored. */
  findCache(ownerId: unknown): DiskCache | undefined;
  openMemberData(userId: string, secret: string): Promise<void>;
  deleteMemberData(): Promise<void>;
}

export async function createDeviceStorage(onWriteError: () => void): Promise<DeviceStorage> {
  const visitorCache = await openDiskCache('visitor:cache:');
  const enqueueWrite = createSerialQueue();
  let member: { userId: string; secret: string; cache: DiskCache } | undefined;

  /** On a full disk, the caches make room. */
  async function writeWithEviction(key: string, value: string): Promise<void> {
    try {
      await AsyncStorage.setItem(key, value);
    } catch {
      await Promise.all([visitorCache.clearEntries(), member?.cache.clearEntries()]);
      await AsyncStorage.setItem(key, value).catch(onWriteError);
    }
  }

  const plainStorage: StateStorage = {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => enqueueWrite(() => writeWithEviction(key, value)),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };

  const memberStorage: StateStorage = {
    async getItem(key) {
      const encryptedValue = await plainStorage.getItem(MEMBER_PREFIX + key);
      return member && encryptedValue ? decryptText(encryptedValue, member.secret) : null;
    },
    setItem: (key, value) => member && plainStorage.setItem(MEMBER_PREFIX + key, encryptText(value, member.secret)),
    removeItem: (key) => plainStorage.removeItem(MEMBER_PREFIX + key),
  };

  return {
    plainStorage,
    memberStorage,

    findCache(ownerId) {
      if (ownerId === VISITOR_ID) return visitorCache;
      return ownerId === member?.userId ? member?.cache : undefined;
    },

    async openMemberData(userId, secret) {
      member = { userId, secret, cache: await openDiskCache(`${MEMBER_PREFIX}cache:`, secret) };
    },

    async deleteMemberData() {
      member = undefined;
      // Whatever a failure leaves behind is unreadable, because its key is gone.
      await enqueueWrite(async () => {
        const memberKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(MEMBER_PREFIX));
        await AsyncStorage.multiRemove(memberKeys);
      }).catch(ignoreError);
    },
  };
}
