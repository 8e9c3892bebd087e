import { addEventListener as addNetworkListener, configure as configureNetInfo } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells TanStack Query when the app is in the foreground and when the network is up. */
export function observeConnectivity(healthUrl: string): void {
  // NetInfo's default reachability test calls a third party.
  configureNetInfo({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 204,
  });

  onlineManager.setEventListener((setOnline) =>
    // Null means "not known yet", which is not offline.
    addNetworkListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}
