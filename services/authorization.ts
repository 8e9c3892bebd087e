import type { AuthorizationRequest, Session } from '@tonkla/domain/schemas/session';

import type { HttpClient } from '@/api/httpClient';
import { createSession } from '@/api/session';
import type { Platform } from '@/platform/types';
import { generateSecret, hashText } from '@/utils/crypto';

export type PageAppearance = Pick<AuthorizationRequest, 'lang' | 'theme'>;

/** Runs the PKCE flow on the identity page. Resolves to null if the user cancels. */
export async function authorizeMember(
  { authBrowser, deviceName }: Platform,
  http: HttpClient,
  appearance: PageAppearance,
): Promise<Session | null> {
  const codeVerifier = generateSecret();
  const params: AuthorizationRequest = {
    redirect_uri: authBrowser.redirectUri,
    state: generateSecret(),
    code_challenge: hashText(codeVerifier),
    ...appearance,
  };
  const redirectUrl = await authBrowser.openAuthSession(http.getUrl({ url: '/identity', params }));
  if (!redirectUrl) return null;

  const { searchParams } = new URL(redirectUrl);
  const code = searchParams.get('code');
  if (!code || searchParams.get('state') !== params.state) {
    throw new Error('The redirect URL has no code, or its state does not match the request');
  }
  return createSession(http, { code, codeVerifier, deviceName });
}
