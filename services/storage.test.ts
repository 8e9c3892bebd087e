import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPersistedStore } from '@/store/persistedStore';
import { recordPush } from '@/store/receivedPushes';
import { generateSecret } from '@/utils/crypto';

import { createDeviceStorage } from './deviceStorage';
import { MAX_CACHE_BYTES, openDiskCache } from './diskCache';
import { createStores } from './stores';

beforeEach(() => AsyncStorage.clear());

describe('the disk cache', () => {
  async function fillCache() {
    const cache = await openDiskCache('test:');
    for (let index = 0; index < 20; index++)
      cache.writeEntry(`key${index}`, { data: 'ก'.repeat(50_000), updatedAt: index });
    return cache;
  }

  test('stays within its limit, counted in bytes', async () => {
    await fillCache();
    const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(Buffer.byteLength(pairs.map(([, value]) => value).join(''))).toBeLessThanOrEqual(MAX_CACHE_BYTES);
  });

  test('evicts the oldest entries first', async () => {
    const cache = await fillCache();
    expect([cache.readEntry('key0'), cache.readEntry('key19')?.updatedAt]).toEqual([undefined, 19]);
  });

  test('drops the old value when the new one is too large', async () => {
    const cache = await openDiskCache('test:');
    cache.writeEntry('key', { data: 'old', updatedAt: 1 });
    cache.writeEntry('key', { data: 'x'.repeat(MAX_CACHE_BYTES), updatedAt: 2 });
    expect(cache.readEntry('key')).toBeUndefined();
  });

  test('treats a damaged encrypted entry as a miss', async () => {
    const secret = generateSecret();
    (await openDiskCache('test:', secret)).writeEntry('key', { data: 'value', updatedAt: 1 });
    const [storageKey] = await AsyncStorage.getAllKeys();
    await AsyncStorage.setItem(storageKey, (await AsyncStorage.getItem(storageKey)).slice(0, -4));
    expect((await openDiskCache('test:', secret)).readEntry('key')).toBeUndefined();
  });
});

test('on a full disk, the cache makes room for a demo order', async () => {
  const storage = await createDeviceStorage(jest.fn());
  storage.findCache('visitor').writeEntry('key', { data: 'cached', updatedAt: 1 });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await storage.plainStorage.setItem('demoAccounts', 'orders');
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([['demoAccounts', 'orders']]);
});

test('a push that was received before a restart is a repeat', async () => {
  const secret = generateSecret();
  async function receivePushAfterLaunch() {
    const storage = await createDeviceStorage(jest.fn());
    const { receivedPushes } = await createStores(storage);
    await storage.openMemberData('user', secret);
    await receivedPushes.persist.rehydrate();
    return recordPush(receivedPushes, 'push-1');
  }
  expect([await receivePushAfterLaunch(), await receivePushAfterLaunch()]).toEqual([true, false]);
});

test('a store applies the migrations after its stored version', async () => {
  await AsyncStorage.setItem('example', JSON.stringify({ version: 2, state: { steps: [] } }));
  const migrations = ['1 to 2', '2 to 3', '3 to 4'].map((step) => (state) => ({ steps: [...state.steps, step] }));
  const store = createPersistedStore({ name: 'example', storage: AsyncStorage, initialState: {}, migrations });
  await store.persist.rehydrate();
  expect(store.getState().steps).toEqual(['2 to 3', '3 to 4']);
});
