import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from '../types';

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,

  setAppSwitcherCovered(isCovered) {
    if (Platform.OS === 'ios') {
      return isCovered
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android blanks the preview of an app that forbids screen capture.
    return isCovered ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};
