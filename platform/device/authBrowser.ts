import { addEventListener, getInitialURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { ignoreError } from '@/utils/ignoreError';

import type { AuthBrowser } from '../types';

export function createAuthBrowser(redirectUri: string): AuthBrowser {
  return {
    redirectUri,
    async openAuthSession(url) {
      const result = await openAuthSessionAsync(url, redirectUri, {
        // Android would otherwise close the page when the user switches to their mail app.
        showInRecents: true,
        // The page uses no cookie, so iOS need not ask to share Safari's data.
        preferEphemeralSession: true,
      });
      return result.type === 'success' ? result.url : null;
    },

    onRedirect(handler) {
      function handleUrl(url: string | null): void {
        if (url?.startsWith(redirectUri)) handler(url);
      }
      getInitialURL().then(handleUrl).catch(ignoreError);
      const subscription = addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
