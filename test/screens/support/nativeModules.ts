// Replaces native code with each library's own Jest mock or, for Expo modules, with their documented behaviour.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library installs Reanimated's mock, in which the drag list misses these two hooks.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useAnimatedRef: () => jest.requireActual('react').useState(() => jest.fn())[0],
  useComposedEventHandler: () => jest.fn(),
}));

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { WIFI_SETTINGS: 'android.settings.WIFI_SETTINGS' },
  startActivityAsync: jest.fn(),
}));

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: jest.requireActual('@/app.json').expo, executionEnvironment: 'bare' },
}));

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  function assertValidKey(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
  }
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
    getItemAsync: jest.fn(async (key) => valuesByKey.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => {
      assertValidKey(key);
      valuesByKey.set(key, value);
    }),
    deleteItemAsync: jest.fn(async (key) => void valuesByKey.delete(key)),
  };
});

jest.mock('expo-notifications', () => {
  const scheduledRequests = new Map();
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: async (request) => scheduledRequests.set(request.identifier, request),
    getAllScheduledNotificationsAsync: async () => [...scheduledRequests.values()],
    cancelAllScheduledNotificationsAsync: async () => scheduledRequests.clear(),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  };
});

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async (url) => {
    const { data } = await jest.requireActual('axios').get(`${process.env.AUTHORIZER_URL}/?${url.split('?')[1]}`);
    return { type: 'success', url: data };
  }),
}));
