import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { Device } from '@tonkla/domain/schemas/account';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createNotFoundError } from '../../http/apiError';

export async function listDevices(
  { db, clock }: ServerContext,
  userId: string,
  currentSessionId: string,
): Promise<Device[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'refreshedAt'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', clock.now())
    .orderBy('refreshedAt', 'desc')
    .execute();
  return sessions.map((session) => ({
    id: session.id,
    name: session.deviceName,
    signedInAt: toBangkokIsoString(session.createdAt),
    lastActiveAt: toBangkokIsoString(session.refreshedAt),
    isCurrent: session.id === currentSessionId,
  }));
}

export async function signOutDevice(db: Database, userId: string, sessionId: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where(sql`id::text`, '=', sessionId)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw createNotFoundError();
}
