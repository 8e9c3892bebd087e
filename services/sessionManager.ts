import type { StoreApi } from 'zustand';

import type { HttpClient, TokenSource } from '@/api/httpClient';
import type { Platform } from '@/platform/types';
import { SIGNED_OUT_STATE, type SessionState } from '@/store/session';
import { generateSecret } from '@/utils/crypto';
import { ignoreError } from '@/utils/ignoreError';

import { createActiveSession, type ActiveSession } from './activeSession';
import { authorizeMember, type PageAppearance } from './authorization';
import { loadCredentials, saveCredentials, type Credentials } from './credentials';
import type { MemberData } from './memberData';
import type { SignOutQueue } from './signOutQueue';

export interface SessionManager {
  getTokenSource(): TokenSource | undefined;
  /** Resumes the stored sign-in, if any, without the network. Rejects if secure storage fails. */
  restoreSession(): Promise<void>;
  /** Resolves to false if the user cancels. */
  signIn(appearance: PageAppearance): Promise<boolean>;
  signOut(): Promise<void>;
  setLockEnabled(isLockEnabled: boolean): Promise<void>;
}

interface SessionManagerOptions {
  platform: Platform;
  http: HttpClient;
  sessionStore: StoreApi<SessionState>;
  memberData: MemberData;
  signOutQueue: SignOutQueue;
}

export function createSessionManager({
  platform,
  http,
  sessionStore,
  memberData,
  signOutQueue,
}: SessionManagerOptions): SessionManager {
  const { secureStorage } = platform;
  let activeSession: ActiveSession | undefined;

  async function startSession(credentials: Credentials, accessToken?: string): Promise<void> {
    const { userId, storageSecret, isLockEnabled } = credentials;
    await memberData.openData(userId, storageSecret);
    activeSession = createActiveSession({
      http,
      secureStorage,
      credentials,
      accessToken,
      onExpired: () => endSession('expired'),
    });
    sessionStore.setState({ userId, isLockEnabled, isLocked: isLockEnabled });
  }

  async function endSession(reason: 'expired' | 'signedOut'): Promise<void> {
    const endedSession = activeSession;
    if (!endedSession) return;
    const { userId, refreshToken } = endedSession.getCredentials();
    activeSession = undefined;
    sessionStore.setState({ ...SIGNED_OUT_STATE, hasExpired: reason === 'expired' });

    await Promise.all([
      endedSession.discardCredentials().catch(ignoreError),
      memberData.wipeData(userId),
      reason === 'signedOut' && signOutQueue.addToken(refreshToken),
    ]);
  }

  return {
    getTokenSource: () => activeSession,
    signOut: () => endSession('signedOut'),

    async restoreSession() {
      const credentials = await loadCredentials(secureStorage);
      if (credentials) await startSession(credentials);
    },

    async signIn(appearance) {
      const session = await authorizeMember(platform, http, appearance);
      if (!session) return false;
      await endSession('signedOut');

      const { user, refreshToken, accessToken } = session;
      const credentials = { userId: user.id, refreshToken, storageSecret: generateSecret(), isLockEnabled: false };
      await saveCredentials(secureStorage, credentials);
      await startSession(credentials, accessToken);
      return true;
    },

    async setLockEnabled(isLockEnabled) {
      await activeSession?.updateCredentials({ isLockEnabled });
      if (activeSession) sessionStore.setState({ isLockEnabled });
    },
  };
}
