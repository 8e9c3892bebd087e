import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '@/index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async (url) => {
    const { data } = await jest.requireActual('axios').get(`${process.env.AUTHORIZER_URL}/?${url.split('?')[1]}`);
    return { type: 'success', url: data };
  }),
}));

// Skia's canvas and the video player are native views. The browser tests draw and play them.
jest.mock('@/components/ui/charts/ChartLoader', () => () => null);
jest.mock('expo-video', () => {
  const player = { status: 'loading', playing: false, pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
  return { useVideoPlayer: () => player, VideoView: () => null };
});

const [[ProductionRoot]] = registerRootComponent.mock.calls;

/** Renders the component that the production entry registers. */
export function launchApp() {
  return render(<ProductionRoot />);
}
