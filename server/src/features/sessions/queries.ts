import type { Session } from '@tonkla/domain/schemas/session';
import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';

import type { ServerContext } from '../../context';
import { createBatchedQuery } from '../../db/batchedQuery';
import type { Database } from '../../db/connection';
import { computeKeyedHash, generateToken, hashToken } from '../../secrets';
import { getUser } from '../members/queries';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const SESSION_LIFETIME_DAYS = 30;

const listSessionsByAccessTokenHash = createBatchedQuery('accessTokenHash', (db, anyHash) =>
  db
    .selectFrom('sessions')
    .select(['id', 'userId', 'accessTokenHash', 'accessExpiresAt'])
    .where('accessTokenHash', '=', anyHash)
    .execute(),
);

export async function findActiveSession(
  { db, clock }: ServerContext,
  accessToken: string,
): Promise<{ id: string; userId: string } | undefined> {
  const sessions = await listSessionsByAccessTokenHash(db, hashToken(accessToken));
  return sessions.find((session) => session.accessExpiresAt > clock.now());
}

export function createSession({ db, clock }: ServerContext, userId: string, deviceName?: string): Promise<Session> {
  const now = clock.now();
  const accessToken = generateToken();
  const refreshToken = generateToken();

  return db.transaction().execute(async (transaction) => {
    const { id: sessionId } = await transaction
      .insertInto('sessions')
      .values({
        userId,
        deviceName,
        accessTokenHash: hashToken(accessToken),
        accessExpiresAt: addSeconds(now, ACCESS_TOKEN_LIFETIME_SECONDS),
        createdAt: now,
        refreshedAt: now,
        expiresAt: addDays(now, SESSION_LIFETIME_DAYS),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('refreshTokens')
      .values({ tokenHash: hashToken(refreshToken), sessionId, generation: 0 })
      .execute();
    const user = await getUser(transaction, userId);
    return { accessToken, refreshToken, expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS, user };
  });
}

/**
 * Exchanges `presentedToken` for its successor, or resolves to null if it is invalid.
 *
 * The successor is derived from the presented token, so a client that lost the response receives the same successor
 * again although no token is stored. Presenting any older token ends the session.
 */
export function refreshSession({ db, clock, config }: ServerContext, presentedToken: string): Promise<Session | null> {
  const now = clock.now();
  const accessToken = computeKeyedHash(config.SESSION_SECRET, 'access-token', presentedToken);
  const refreshToken = computeKeyedHash(config.SESSION_SECRET, 'refresh-token', presentedToken);

  return db.transaction().execute(async (transaction) => {
    const session = await transaction
      .selectFrom('refreshTokens')
      .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
      .select(['id', 'userId', 'expiresAt', 'refreshGeneration', 'generation as presentedGeneration'])
      .where('tokenHash', '=', hashToken(presentedToken))
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!session) return null;

    const successorGeneration = session.presentedGeneration + 1;
    if (session.expiresAt <= now || successorGeneration < session.refreshGeneration) {
      await transaction.deleteFrom('sessions').where('id', '=', session.id).execute();
      return null;
    }

    await transaction
      .insertInto('refreshTokens')
      .values({ tokenHash: hashToken(refreshToken), sessionId: session.id, generation: successorGeneration })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await transaction
      .updateTable('sessions')
      .set({
        accessTokenHash: hashToken(accessToken),
        accessExpiresAt: min([addSeconds(now, ACCESS_TOKEN_LIFETIME_SECONDS), session.expiresAt]),
        refreshGeneration: successorGeneration,
        refreshedAt: now,
      })
      .where('id', '=', session.id)
      .execute();
    const user = await getUser(transaction, session.userId);
    return { accessToken, refreshToken, expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS, user };
  });
}

/** Ends the session that owns `token`, which may be an access token or a refresh token, expired or not. */
export async function deleteSessionByToken(db: Database, token: string): Promise<void> {
  const tokenHash = hashToken(token);
  const refreshTokenOwner = db.selectFrom('refreshTokens').select('sessionId').where('tokenHash', '=', tokenHash);
  await db
    .deleteFrom('sessions')
    .where((eb) => eb.or([eb('accessTokenHash', '=', tokenHash), eb('id', '=', refreshTokenOwner)]))
    .execute();
}

export async function deleteExpiredSessions({ db, clock }: ServerContext): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
}
