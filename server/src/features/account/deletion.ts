import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { DeletionRequest } from '@tonkla/domain/schemas/account';
import { sql, type NotNull } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createNotFoundError } from '../../http/apiError';
import { deleteHourlyCounts } from '../../http/hourlyLimit';
import { deletionRequestMail } from '../../locales/account';
import { enqueueMail } from '../../mail/mailQueue';
import { deleteRegistrations } from '../events/registrations';
import { createMemberIdHasher } from '../members/memberRecords';

export function requestDeletion({ db, clock }: ServerContext, userId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ deletionRequestedAt: sql`coalesce(deletion_requested_at, ${clock.now()})` })
      .where('id', '=', userId)
      .execute();
    await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
    await enqueueMail(transaction, [userId], deletionRequestMail);
  });
}

export async function withdrawDeletionRequest(db: Database, userId: string): Promise<void> {
  await db.updateTable('users').set({ deletionRequestedAt: null }).where('id', '=', userId).execute();
}

export async function listDeletionRequests(db: Database): Promise<DeletionRequest[]> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('members', 'members.email', 'users.email')
    .select(['id as userId', 'memberId', 'users.email', 'deletionRequestedAt'])
    .where('deletionRequestedAt', 'is not', null)
    .$narrowType<{ deletionRequestedAt: NotNull }>()
    .orderBy('deletionRequestedAt')
    .execute();
  return rows.map((row) => ({ ...row, deletionRequestedAt: toBangkokIsoString(row.deletionRequestedAt) }));
}

/** Deletes a user who has asked for it. Every personal table cascades from `users` or `members`. */
export async function deleteUserData(context: ServerContext, transaction: Database, userId: string): Promise<void> {
  const user = await transaction
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is not', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw createNotFoundError();

  await deleteRegistrations(context, transaction, userId);
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
  await deleteHourlyCounts(context.config, transaction, [userId, user.email]);
  const member = await transaction
    .deleteFrom('members')
    .where('email', '=', user.email)
    .returning('memberId')
    .executeTakeFirst();
  if (member) {
    const hashMemberId = await createMemberIdHasher(transaction);
    await transaction
      .insertInto('deletedMembers')
      .values({ memberIdHash: hashMemberId(member.memberId) })
      .execute();
  }
}

/** Lets imports accept `memberId` again, for a deleted member who returns. */
export async function readmitMember(transaction: Database, memberId: string): Promise<void> {
  const hashMemberId = await createMemberIdHasher(transaction);
  const { numDeletedRows } = await transaction
    .deleteFrom('deletedMembers')
    .where('memberIdHash', '=', hashMemberId(memberId))
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw createNotFoundError();
}
