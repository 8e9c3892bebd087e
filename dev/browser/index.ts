import '@expo/metro-runtime';

import App from '@/App';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';

import { createBrowserPlatform } from './platform';

// The identity page redirects its popup to this same bundle, which then only has to notify the opener.
const isSignInPopup = window.opener !== null && maybeCompleteAuthSession().type === 'success';

if (!isSignInPopup) {
  const platform = createBrowserPlatform();
  registerRootComponent(() => createElement(App, { platform }));
}
