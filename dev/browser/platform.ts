import { readApiUrl } from '@/platform/apiUrl';
import { createAuthBrowser } from '@/platform/device/authBrowser';
import type { DeviceLock, Links, Platform, SecureStorage } from '@/platform/types';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { createBrowserNotifications } from './notifications';
import { createLocalPushGateway } from './pushGateway';
import { sharing } from './sharing';

declare global {
  interface Window {
    /** Lets browser tests point one build at many servers. */
    serverUrls?: { apiUrl: string; pushUrl?: string };
  }
}

/** Not secure: a browser has no keychain. */
const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

/** Behaves like a phone on which no partner app is installed. */
const links: Links = {
  async openUrl(url) {
    if (!/^(https?|mailto|tel):/.test(url)) throw new Error(`No app handles ${url}`);
    window.open(url, '_blank', 'noopener');
  },
  openAppSettings: async () => window.alert("On a phone, this opens the app's system settings."),
  openWifiSettings: async () => window.alert("On a phone, this opens the system's Wi-Fi settings."),
};

const deviceLock: DeviceLock = {
  isAvailable: async () => true,
  authenticateUser: async (prompt) => window.confirm(prompt),
  setAppSwitcherCovered: async () => undefined,
};

export function createBrowserPlatform(): Platform {
  const { apiUrl, pushUrl } = window.serverUrls ?? { apiUrl: readApiUrl(), pushUrl: process.env.EXPO_PUBLIC_PUSH_URL };
  return {
    apiUrl,
    deviceName: 'Browser',
    // The popup hands its redirect to the window that opened it, and must not complete the sign-in itself.
    authBrowser: { ...createAuthBrowser(`${location.origin}/sign-in`), onRedirect: () => () => undefined },
    notifications: createBrowserNotifications(),
    push: pushUrl ? createLocalPushGateway(pushUrl) : undefined,
    loadChartEngine: () => LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }),
    secureStorage,
    links,
    sharing,
    deviceLock,
  };
}
