import type { MemberRecord } from '@tonkla/domain/schemas/member';
import { sql } from 'kysely';

import { revokeAccess } from './moveAccounts';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createRecordset } from '../../db/recordset';
import { assertNoRecordConflicts, type Indexed } from '../office/recordErrors';

/** Removes members who were imported by mistake. Refuses any who has records, because those would be deleted too. */
export async function withdrawMembers(
  context: ServerContext,
  transaction: Database,
  records: Indexed<MemberRecord>[],
): Promise<number> {
  const { rows: members } = await sql<{ index: number; memberId: string; userId: string | null; hasRecords: boolean }>`
    SELECT index, member_id, users.id AS user_id,
      EXISTS (SELECT FROM holding_snapshots WHERE member_id = "memberId")
        OR EXISTS (SELECT FROM benefit_payments WHERE member_id = "memberId")
        OR EXISTS (SELECT FROM holder_registrations WHERE member_id = "memberId")
        OR EXISTS (SELECT FROM tickets WHERE member_id = "memberId" AND type <> 'support') AS has_records
    FROM ${createRecordset(records, { index: 'integer', memberId: 'text', email: 'text' })}
    JOIN members USING (email) LEFT JOIN users USING (email)
    WHERE member_id = "memberId"`.execute(transaction);
  assertNoRecordConflicts(
    members
      .filter((member) => member.hasRecords)
      .map(({ index }) => ({
        index,
        message: 'memberId: Has holdings, payments, holder registrations or holder requests',
      })),
  );

  const anyMemberId = sql<string>`ANY(${members.map((member) => member.memberId)})`;
  await revokeAccess(
    context,
    transaction,
    members.flatMap((member) => member.userId ?? []),
  );
  await transaction.updateTable('tickets').set({ memberId: null }).where('memberId', '=', anyMemberId).execute();
  await transaction.deleteFrom('members').where('memberId', '=', anyMemberId).execute();
  return members.length;
}
