import type { User } from '@tonkla/domain/schemas/member';
import type { Session } from '@tonkla/domain/schemas/session';
import type { StoreApi } from 'zustand';

import type { HttpClient, TokenSource } from '@/api/httpClient';
import type { Platform } from '@/platform/types';
import { SIGNED_OUT_STATE, type SessionState } from '@/store/session';
import { generateSecret } from '@/utils/crypto';
import { ignoreError } from '@/utils/ignoreError';

import { createActiveSession, type ActiveSession } from './activeSession';
import { authorizeMember, completeAuthorization, InterruptedExchangeError, type PageAppearance } from './authorization';
import { loadCredentials, saveCredentials, type Credentials } from './credentials';
import type { MemberData } from './memberData';
import type { SignOutQueue } from './signOutQueue';

export interface SessionManager {
  getTokenSource(): TokenSource | undefined;
  /** Resumes the stored sign-in, if any, without the network. Rejects if secure storage fails. */
  restoreSession(): Promise<void>;
  /** Resolves to null if the user cancels. `previousError` lets a retry skip the identity page. */
  signIn(appearance: PageAppearance, previousError?: Error | null): Promise<User | null>;
  /** Completes a sign-in from a deep link. Resolves to null if none is waiting for `redirectUrl`. */
  resumeSignIn(redirectUrl: string): Promise<User | null>;
  signOut(): Promise<void>;
  setLockEnabled(isLockEnabled: boolean): Promise<void>;
  setDeletionPending(isDeletionPending: boolean): Promise<void>;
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
  let latestAttempt: Promise<User | null> = Promise.resolve(null);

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
    const { userId, refreshToken, isDeletionPending } = endedSession.getCredentials();
    if (isDeletionPending) memberData.deleteDemoAccount(userId);
    activeSession = undefined;
    sessionStore.setState({ ...SIGNED_OUT_STATE, expiredUserId: reason === 'expired' ? userId : null });

    await Promise.all([
      endedSession.discardCredentials().catch(ignoreError),
      memberData.wipeData(userId),
      reason === 'signedOut' && signOutQueue.addToken(refreshToken),
    ]);
  }

  async function adoptSession(session: Session | null): Promise<User | null> {
    if (!session) return null;
    await endSession('signedOut');

    const { user, refreshToken, accessToken } = session;
    const credentials = { userId: user.id, refreshToken, storageSecret: generateSecret(), isLockEnabled: false };
    await saveCredentials(secureStorage, credentials);
    await startSession(credentials, accessToken);
    return user;
  }

  return {
    getTokenSource: () => activeSession,
    signOut: () => endSession('signedOut'),

    async restoreSession() {
      const credentials = await loadCredentials(secureStorage);
      if (credentials) await startSession(credentials);
    },

    signIn(appearance, previousError) {
      const authorization =
        previousError instanceof InterruptedExchangeError
          ? previousError.retryExchange()
          : authorizeMember(platform, http, appearance);
      latestAttempt = authorization.then(adoptSession);
      return latestAttempt;
    },

    resumeSignIn(redirectUrl) {
      // An attempt that is still open receives the same redirect, and goes first.
      latestAttempt = latestAttempt
        .catch(ignoreError)
        .then(() => completeAuthorization(platform, http, redirectUrl))
        .then(adoptSession);
      return latestAttempt;
    },

    async setDeletionPending(isDeletionPending) {
      await activeSession?.updateCredentials({ isDeletionPending });
    },

    async setLockEnabled(isLockEnabled) {
      await activeSession?.updateCredentials({ isLockEnabled });
      if (activeSession) sessionStore.setState({ isLockEnabled });
    },
  };
}
