import { hasStatus } from '@/api/apiError';
import type { HttpClient, TokenSource } from '@/api/httpClient';
import { refreshSession } from '@/api/session';
import type { SecureStorage } from '@/platform/types';
import { createSerialQueue } from '@/utils/serialQueue';

import { deleteCredentials, saveCredentials, type Credentials } from './credentials';

/** The tokens of one sign-in. */
export interface ActiveSession extends TokenSource {
  getCredentials(): Credentials;
  updateCredentials(update: Partial<Credentials>): Promise<void>;
  /** Deletes the stored credentials. A refresh that is still under way cannot store them again. */
  discardCredentials(): Promise<void>;
}

interface ActiveSessionOptions {
  http: HttpClient;
  secureStorage: SecureStorage;
  credentials: Credentials;
  accessToken?: string;
  /** Called when the server refuses the refresh token. No other failure ends a sign-in. */
  onExpired(): Promise<void>;
}

export function createActiveSession({
  http,
  secureStorage,
  onExpired,
  ...initial
}: ActiveSessionOptions): ActiveSession {
  const enqueueWrite = createSerialQueue();
  let { credentials, accessToken } = initial;
  let pendingRefresh: Promise<string> | undefined;
  let isDiscarded = false;

  function updateCredentials(update: Partial<Credentials>): Promise<void> {
    return enqueueWrite(async () => {
      if (isDiscarded) return;
      // Memory follows storage: a stored token that fell two rotations behind would count as stolen.
      await saveCredentials(secureStorage, { ...credentials, ...update });
      credentials = { ...credentials, ...update };
    });
  }

  async function refreshAccessToken(): Promise<string> {
    try {
      const session = await refreshSession(http, credentials.refreshToken);
      // A deletion request that had arrived would have ended this sign-in.
      await updateCredentials({ refreshToken: session.refreshToken, isDeletionPending: false });
      accessToken = session.accessToken;
      return accessToken;
    } catch (error) {
      if (hasStatus(error, 401) && !isDiscarded) await onExpired();
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  return {
    getCredentials: () => credentials,
    updateCredentials,

    async getAccessToken(rejectedToken) {
      if (accessToken === rejectedToken) accessToken = undefined;
      if (accessToken) return accessToken;
      pendingRefresh ??= refreshAccessToken();
      return pendingRefresh;
    },

    discardCredentials() {
      isDiscarded = true;
      return enqueueWrite(() => deleteCredentials(secureStorage));
    },
  };
}
