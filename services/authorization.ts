import type { AuthorizationRequest, Session, SessionRequest } from '@tonkla/domain/schemas/session';
import { z } from 'zod';

import { hasErrorCode } from '@/api/apiError';
import type { HttpClient } from '@/api/httpClient';
import { createSession } from '@/api/session';
import type { Platform } from '@/platform/types';
import { generateSecret, hashText } from '@/utils/crypto';

const STORAGE_KEY = 'pendingAuthorization';
const PENDING_LIFETIME_MS = 30 * 60_000;

const PendingAuthorizationSchema = z.object({ state: z.string(), codeVerifier: z.string(), expiresAt: z.number() });

export type PageAppearance = Pick<AuthorizationRequest, 'lang' | 'theme'>;

/** The code was not exchanged because no response came. It may still be valid. */
export class InterruptedExchangeError extends Error {
  constructor(readonly retryExchange: () => Promise<Session>) {
    super('POST /session got no response');
  }
}

function exchangeCode(http: HttpClient, request: SessionRequest): Promise<Session> {
  return createSession(http, request).catch((error: unknown) => {
    throw hasErrorCode(error, 'no_response') ? new InterruptedExchangeError(() => exchangeCode(http, request)) : error;
  });
}

/** Exchanges the code in `redirectUrl`, once. Resolves to null if no pending request has that URL's state. */
export async function completeAuthorization(
  { secureStorage, deviceName }: Platform,
  http: HttpClient,
  redirectUrl: string,
): Promise<Session | null> {
  const { searchParams } = new URL(redirectUrl);
  const code = searchParams.get('code');
  const json = await secureStorage.getItem(STORAGE_KEY);
  if (!code || !json) return null;
  const { state, codeVerifier, expiresAt } = PendingAuthorizationSchema.parse(JSON.parse(json));
  if (searchParams.get('state') !== state) return null;

  await secureStorage.removeItem(STORAGE_KEY);
  if (Date.now() > expiresAt) throw new Error(`The authorization request has expired: expiresAt=${expiresAt}`);
  return exchangeCode(http, { code, codeVerifier, deviceName });
}

/** Runs the PKCE flow on the identity page. Resolves to null if the user leaves the page. */
export async function authorizeMember(
  platform: Platform,
  http: HttpClient,
  appearance: PageAppearance,
): Promise<Session | null> {
  const { authBrowser, secureStorage } = platform;
  const pending = {
    state: generateSecret(),
    codeVerifier: generateSecret(),
    expiresAt: Date.now() + PENDING_LIFETIME_MS,
  };
  // On Android the page can outlive both this call and the app's process.
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(pending));

  const params: AuthorizationRequest = {
    redirect_uri: authBrowser.redirectUri,
    state: pending.state,
    code_challenge: hashText(pending.codeVerifier),
    ...appearance,
  };
  const redirectUrl = await authBrowser.openAuthSession(http.getUrl({ url: '/identity', params }));
  if (!redirectUrl) return null;

  const session = await completeAuthorization(platform, http, redirectUrl);
  if (!session) throw new Error('The redirect URL has no code, or its state does not match the request');
  return session;
}
