import { sql } from 'kysely';

import type { Database } from '../../db/connection';
import { computeKeyedHash, generateToken } from '../../secrets';
import type { FilteredRecords } from '../office/officeKind';
import { assertRecordsValid, type Indexed } from '../office/recordErrors';

type MemberKeyedRecord = Indexed<{ memberId: string }>;

/** Resolves to the function that computes the hashes in `deleted_members`. */
export async function createMemberIdHasher(transaction: Database): Promise<(memberId: string) => string> {
  await transaction
    .insertInto('deletedMemberKey')
    .values({ key: generateToken() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { key } = await transaction.selectFrom('deletedMemberKey').select('key').executeTakeFirstOrThrow();
  return (memberId) => computeKeyedHash(key, 'deleted-member', memberId);
}

async function listUnknownMemberIds(transaction: Database, records: MemberKeyedRecord[]): Promise<string[]> {
  const memberIds = [...new Set(records.map((record) => record.memberId))];
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM unnest(${memberIds}::text[]) id
    WHERE NOT EXISTS (SELECT FROM members WHERE member_id = id)`.execute(transaction);
  return rows.map((row) => row.id);
}

/** Skips and counts the records of members whose data was deleted on request. */
export async function excludeDeletedMembers<OfficeRecord extends MemberKeyedRecord>(
  transaction: Database,
  allRecords: OfficeRecord[],
): Promise<FilteredRecords<OfficeRecord>> {
  const hashMemberId = await createMemberIdHasher(transaction);
  // A stored member is not deleted, so only the other ids need their costly hash.
  const unknownIds = await listUnknownMemberIds(transaction, allRecords);
  const memberIdsByHash = new Map(unknownIds.map((id) => [hashMemberId(id), id]));
  const deletedRows = await transaction
    .selectFrom('deletedMembers')
    .select('memberIdHash')
    .where('memberIdHash', '=', sql<string>`ANY(${[...memberIdsByHash.keys()]})`)
    .execute();
  const deletedIds = new Set(deletedRows.map((row) => memberIdsByHash.get(row.memberIdHash)));

  const records = allRecords.filter((record) => !deletedIds.has(record.memberId));
  const skippedCount = allRecords.length - records.length;
  const warnings = skippedCount > 0 ? [`Records of deleted members skipped: ${skippedCount}`] : [];
  return { records, outcome: { skippedCount, warnings } };
}

/** Skips the records of deleted members, and refuses the request if any other `memberId` is unknown. */
export async function resolveMemberRecords<OfficeRecord extends MemberKeyedRecord>(
  transaction: Database,
  allRecords: OfficeRecord[],
): Promise<FilteredRecords<OfficeRecord>> {
  const { records, outcome } = await excludeDeletedMembers(transaction, allRecords);
  const unknownIds = new Set(await listUnknownMemberIds(transaction, records));
  assertRecordsValid(
    records
      .filter((record) => unknownIds.has(record.memberId))
      .map(({ index, memberId }) => ({ index, message: `memberId: Unknown member ${memberId}; import members first` })),
  );
  return { records, outcome };
}
