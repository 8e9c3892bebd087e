import { openAuthSessionAsync } from 'expo-web-browser';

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
  };
}
