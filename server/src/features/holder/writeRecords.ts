import type { HolderRegistrationRecord, PaymentRecord } from '@tonkla/domain/schemas/holder';
import { sql } from 'kysely';

import type { Database } from '../../db/connection';
import { deleteById } from '../../db/deleteById';
import { upsertRows } from '../../db/recordset';
import { resolveMemberRecords } from '../members/memberRecords';
import type { WriteOutcome } from '../office/officeKind';
import { assertUniqueRecords, type Indexed } from '../office/recordErrors';

/** A reassignment is either a correction or an id reused by mistake, which only the back office can tell apart. */
async function listReassignmentWarnings(
  transaction: Database,
  table: 'benefitPayments' | 'holderRegistrations',
  records: { id: string; memberId: string }[],
): Promise<string[]> {
  const memberIdsById = new Map(records.map(({ id, memberId }) => [id, memberId]));
  const storedRows = await transaction
    .selectFrom(table)
    .select(['id', 'memberId'])
    .where('id', '=', sql<string>`ANY(${[...memberIdsById.keys()]})`)
    .execute();
  const reassignedIds = storedRows.filter((row) => row.memberId !== memberIdsById.get(row.id)).map((row) => row.id);
  if (reassignedIds.length === 0) return [];
  return [`Records moved from another member: ${reassignedIds.length}, such as ${reassignedIds[0]}`];
}

export async function writePayments(
  transaction: Database,
  allRecords: Indexed<PaymentRecord>[],
): Promise<WriteOutcome> {
  const { records, outcome } = await resolveMemberRecords(transaction, allRecords);
  const payments = records.map((record) => {
    const source = record.source ?? '';
    const id = record.id ?? [record.memberId, source, record.symbol, record.type, record.payDate].join(':');
    return { ...record, source, id };
  });
  assertUniqueRecords(payments);
  outcome.warnings.push(...(await listReassignmentWarnings(transaction, 'benefitPayments', payments)));
  await upsertRows(transaction, 'benefitPayments', payments, {
    key: { id: 'text' },
    values: {
      memberId: 'text',
      source: 'text',
      symbol: 'text',
      type: 'payment_type',
      payDate: 'date',
      gross: 'numeric',
      taxWithheld: 'numeric',
      corporateTaxRate: 'numeric',
    },
  });
  return outcome;
}

export function withdrawPayment(transaction: Database, id: string): Promise<boolean> {
  return deleteById(transaction, 'benefitPayments', id);
}

export async function writeHolderRegistrations(
  transaction: Database,
  allRecords: Indexed<HolderRegistrationRecord>[],
): Promise<WriteOutcome> {
  const { records, outcome } = await resolveMemberRecords(transaction, allRecords);
  const registrations = records.map((record) => ({
    ...record,
    id: record.id ?? `${record.memberId}:${record.symbol}`,
  }));
  assertUniqueRecords(registrations);
  outcome.warnings.push(...(await listReassignmentWarnings(transaction, 'holderRegistrations', registrations)));
  await upsertRows(transaction, 'holderRegistrations', registrations, {
    key: { id: 'text' },
    values: { memberId: 'text', symbol: 'text', units: 'numeric', holderNumber: 'text', registeredOn: 'date' },
  });
  return outcome;
}
