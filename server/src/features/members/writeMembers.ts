import type { MemberRecord } from '@tonkla/domain/schemas/member';
import { sql } from 'kysely';

import { excludeDeletedMembers } from './memberRecords';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createRecordset } from '../../db/recordset';
import type { WriteOutcome } from '../office/officeKind';
import { assertNoRecordConflicts, deduplicateRecords, type Indexed } from '../office/recordErrors';

export async function writeMembers(
  context: ServerContext,
  transaction: Database,
  allRecords: Indexed<MemberRecord>[],
): Promise<WriteOutcome> {
  const { records, outcome } = await excludeDeletedMembers(context, transaction, allRecords);
  const uniqueById = deduplicateRecords(records, 'memberId', (record) => record.memberId);
  const members = deduplicateRecords(uniqueById, 'email', (record) => record.email);
  const input = createRecordset(members, {
    index: 'integer',
    memberId: 'text',
    email: 'text',
    name: 'text',
    displayName: 'text',
    phone: 'text',
    holderServicesEnabled: 'boolean',
  });

  const { rows: emailOwners } = await sql<{ index: number; memberId: string }>`
    SELECT input.index, members.member_id FROM ${input} JOIN members USING (email)
    WHERE members.member_id <> input."memberId"`.execute(transaction);
  const importedIds = new Set(members.map((member) => member.memberId));
  assertNoRecordConflicts(
    emailOwners
      .filter((owner) => !importedIds.has(owner.memberId))
      .map(({ index, memberId }) => ({ index, message: `email: Already belongs to member ${memberId}` })),
  );

  // The accounts at the old and the new address both change owner, so each must sign in and consent again.
  await sql`
    WITH affected_users AS (
      SELECT users.id FROM ${input}
      JOIN members ON members.member_id = input."memberId" AND members.email <> input.email
      JOIN users ON users.email IN (members.email, input.email)
    ), ended_sessions AS (
      DELETE FROM sessions WHERE user_id IN (SELECT id FROM affected_users)
    )
    UPDATE wealth_consents SET revoked_at = ${context.clock.now()}
    WHERE revoked_at IS NULL AND user_id IN (SELECT id FROM affected_users)`.execute(transaction);

  await sql`
    INSERT INTO members (member_id, email, name, display_name, phone, holder_services_enabled)
    SELECT input."memberId", input.email,
      coalesce(input.name, stored.name),
      coalesce(input."displayName", stored.display_name),
      coalesce(input.phone, stored.phone),
      coalesce(input."holderServicesEnabled", stored.holder_services_enabled, true)
    FROM ${input} LEFT JOIN members stored ON stored.member_id = input."memberId"
    ON CONFLICT (member_id) DO UPDATE SET
      email = excluded.email, name = excluded.name, display_name = excluded.display_name, phone = excluded.phone,
      holder_services_enabled = excluded.holder_services_enabled`.execute(transaction);

  return outcome;
}
