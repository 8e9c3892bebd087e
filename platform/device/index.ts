import { modelName } from 'expo-device';

import { readApiUrl } from '../apiUrl';
import type { Platform } from '../types';
import { createAuthBrowser } from './authBrowser';
import { deviceLock } from './deviceLock';
import { links } from './links';
import { createLocalNotifications } from './notifications';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createDevicePlatform(): Platform {
  return {
    apiUrl: readApiUrl(),
    deviceName: modelName ?? undefined,
    authBrowser: createAuthBrowser('app.tonkla.investor://sign-in'),
    notifications: createLocalNotifications(),
    secureStorage,
    links,
    sharing,
    deviceLock,
  };
}
