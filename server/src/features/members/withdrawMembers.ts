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
    SELECT index, member_id, users.id AS user_id, member_id IN (
      SELECT member_id FROM holding_snapshots UNION SELECT member_id FROM benefit_payments
      UNION SELECT member_id FROM holder_registrations UNION SELECT member_id FROM tickets WHERE type <> 'support'
    ) IS TRUE AS has_records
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
