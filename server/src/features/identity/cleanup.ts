import type { ServerContext } from '../../context';

export async function deleteExpiredSignInData({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('authorizationCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('rateLimits').where('expire', '<=', String(now.getTime())).execute();
}
