import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '@/index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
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
  // On Android, expo-router restores the last navigation state unless the context is new, as in a new process.
  jest.requireMock('@/routeContext').routeContext = jest
    .requireActual('expo-router/testing-library')
    .getMockContext('./app');
  return render(<ProductionRoot />);
}
