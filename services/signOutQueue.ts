import type { HttpClient } from '@/api/httpClient';
import { deleteSession } from '@/api/session';
import type { SecureStorage } from '@/platform/types';
import { ignoreError } from '@/utils/ignoreError';
import { createSerialQueue } from '@/utils/serialQueue';

const STORAGE_KEY = 'pendingSignOuts';

/** Keeps the refresh tokens of ended sign-ins until the server has been told, so that signing out works offline. */
export interface SignOutQueue {
  addToken(refreshToken: string): Promise<void>;
  flushTokens(): void;
}

export function createSignOutQueue(http: HttpClient, secureStorage: SecureStorage): SignOutQueue {
  const enqueueWrite = createSerialQueue();

  async function loadTokens(): Promise<string[]> {
    return (await secureStorage.getItem(STORAGE_KEY))?.split(' ') ?? [];
  }

  function updateTokens(getNextTokens: (tokens: string[]) => string[]): Promise<void> {
    return enqueueWrite(async () => {
      const tokens = getNextTokens(await loadTokens());
      await (tokens.length > 0
        ? secureStorage.setItem(STORAGE_KEY, tokens.join(' '))
        : secureStorage.removeItem(STORAGE_KEY));
    });
  }

  async function revokeToken(refreshToken: string): Promise<void> {
    await deleteSession(http, refreshToken);
    await updateTokens((tokens) => tokens.filter((token) => token !== refreshToken));
  }

  return {
    async addToken(refreshToken) {
      await updateTokens((tokens) => [...tokens, refreshToken]).catch(ignoreError);
      revokeToken(refreshToken).catch(ignoreError);
    },
    flushTokens() {
      loadTokens()
        .then((tokens) => Promise.all(tokens.map(revokeToken)))
        .catch(ignoreError);
    },
  };
}
