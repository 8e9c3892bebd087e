import type { MemberRecord } from '@tonkla/domain/schemas/member';
import { sql } from 'kysely';

import { excludeDeletedMembers } from './memberRecords';
import { moveAccounts, type EmailChange } from './moveAccounts';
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
  const { records, outcome } = await excludeDeletedMembers(transaction, allRecords);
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

  const { rows: emailChanges } = await sql<EmailChange>`
    SELECT members.member_id, members.email AS old_email, input.email AS new_email FROM ${input}
    JOIN members ON members.member_id = input."memberId" AND members.email <> input.email`.execute(transaction);
  if (emailChanges[0]) {
    outcome.warnings.push(
      `Changed e-mail addresses: ${emailChanges.length}, such as that of ${emailChanges[0].memberId}`,
    );
  }
  const mergeWarnings = await moveAccounts(context, transaction, emailChanges);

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

  return { ...outcome, warnings: [...outcome.warnings, ...mergeWarnings] };
}
