import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { Language } from '@tonkla/domain/language';
import type { ProfileUpdate, User } from '@tonkla/domain/schemas/member';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';

/** Resolves to the id of the user with the verified address `email`. */
export async function findOrCreateUser(
  { db, clock }: ServerContext,
  email: string,
  language: Language,
): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ email, language, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ language }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function getUser(db: Database, userId: string): Promise<User> {
  const { defaultDisplayName, ...row } = await db
    .selectFrom('users')
    .leftJoin('members', 'members.email', 'users.email')
    .selectAll('users')
    .select(['memberId', 'name', 'phone', 'members.displayName as defaultDisplayName'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const emailLocalPart = row.email.slice(0, row.email.indexOf('@'));

  return {
    ...row,
    displayName: row.displayName ?? defaultDisplayName ?? row.name ?? emailLocalPart,
    createdAt: toBangkokIsoString(row.createdAt),
    deletionRequestedAt: row.deletionRequestedAt && toBangkokIsoString(row.deletionRequestedAt),
  };
}

export async function updateProfile(db: Database, userId: string, update: ProfileUpdate): Promise<User> {
  if (update.displayName || update.language) {
    await db.updateTable('users').set(update).where('id', '=', userId).execute();
  }
  return getUser(db, userId);
}

/** Runs `write` in a transaction that excludes the user's other locked writes, so that per-user limits hold. */
export function executeWithUserLock<Result>(
  db: Database,
  userId: string,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    return write(transaction);
  });
}
