import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Links } from '../types';

export const links: Links = {
  // canOpenURL is false for every scheme not declared at build time, so only an attempt can tell.
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: () => openSettings(),
  async openWifiSettings() {
    // iOS has no public URL for its Wi-Fi page.
    await (Platform.OS === 'android' ? startActivityAsync(ActivityAction.WIFI_SETTINGS) : openSettings());
  },
};
