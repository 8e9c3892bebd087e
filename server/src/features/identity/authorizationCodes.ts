import { addMinutes } from 'date-fns/addMinutes';

import type { ServerContext } from '../../context';
import { generateToken, hashToken } from '../../secrets';

const AUTHORIZATION_CODE_LIFETIME_MINUTES = 5;

export async function createAuthorizationCode(
  { db, clock }: ServerContext,
  userId: string,
  codeChallenge: string,
): Promise<string> {
  const code = generateToken();
  const expiresAt = addMinutes(clock.now(), AUTHORIZATION_CODE_LIFETIME_MINUTES);
  await db
    .insertInto('authorizationCodes')
    .values({ codeHash: hashToken(code), userId, codeChallenge, expiresAt })
    .execute();
  return code;
}

/** Resolves to the user's id if `code` is unused and unexpired and `codeVerifier` matches its PKCE challenge. */
export async function consumeAuthorizationCode(
  { db, clock }: ServerContext,
  code: string,
  codeVerifier: string,
): Promise<string | undefined> {
  const row = await db
    .deleteFrom('authorizationCodes')
    .where('codeHash', '=', hashToken(code))
    .where('codeChallenge', '=', hashToken(codeVerifier))
    .where('expiresAt', '>', clock.now())
    .returning('userId')
    .executeTakeFirst();
  return row?.userId;
}
