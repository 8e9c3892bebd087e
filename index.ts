import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './App';
import { createDevicePlatform } from './platform/device';

const platform = createDevicePlatform();

registerRootComponent(() => createElement(App, { platform }));
