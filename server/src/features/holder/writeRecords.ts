import { getBangkokDate } from '@tonkla/domain/bangkokTime';
import type { HolderRegistrationRecord, PaymentRecord } from '@tonkla/domain/schemas/holder';
import { addYears } from 'date-fns/addYears';
import { sql } from 'kysely';

import type { Database } from '../../db/connection';
import { deleteRows, upsertRows } from '../../db/recordset';
import { resolveMemberRecords } from '../members/memberRecords';
import { createSourceSpeller } from '../members/sourceSpelling';
import type { WriteOutcome } from '../office/officeKind';
import { assertRecordsValid, assertUniqueRecords, type Indexed } from '../office/recordErrors';

const PAYMENT_COLUMNS = {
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
};

const REGISTRATION_COLUMNS = {
  key: { id: 'text' },
  values: { memberId: 'text', symbol: 'text', units: 'numeric', holderNumber: 'text', registeredOn: 'date' },
};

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

async function identifyPayments(
  transaction: Database,
  records: Indexed<PaymentRecord>[],
): Promise<(Indexed<PaymentRecord> & { id: string; source: string })[]> {
  const spellSource = await createSourceSpeller(transaction, 'benefitPayments');
  return records.map((record) => {
    const source = spellSource(record.source ?? '');
    const id = record.id ?? [record.memberId, source, record.symbol, record.type, record.payDate].join(':');
    return { ...record, source, id };
  });
}

export async function writePayments(
  transaction: Database,
  allRecords: Indexed<PaymentRecord>[],
  now: Date,
): Promise<WriteOutcome> {
  const { records, outcome } = await resolveMemberRecords(transaction, allRecords);
  const latestPayDate = getBangkokDate(addYears(now, 1));
  assertRecordsValid(
    records
      .filter((record) => record.payDate > latestPayDate)
      .map(({ index, payDate }) => ({ index, message: `payDate: ${payDate} is more than a year ahead` })),
  );
  const payments = await identifyPayments(transaction, records);
  assertUniqueRecords(payments);
  outcome.warnings.push(...(await listReassignmentWarnings(transaction, 'benefitPayments', payments)));
  await upsertRows(transaction, 'benefitPayments', payments, PAYMENT_COLUMNS);
  return outcome;
}

export async function withdrawPayments(transaction: Database, records: Indexed<PaymentRecord>[]): Promise<number> {
  return deleteRows(transaction, 'benefitPayments', await identifyPayments(transaction, records), PAYMENT_COLUMNS);
}

function identifyRegistration(
  record: Indexed<HolderRegistrationRecord>,
): Indexed<HolderRegistrationRecord> & { id: string } {
  return { ...record, id: record.id ?? `${record.memberId}:${record.symbol}` };
}

export async function writeHolderRegistrations(
  transaction: Database,
  allRecords: Indexed<HolderRegistrationRecord>[],
): Promise<WriteOutcome> {
  const { records, outcome } = await resolveMemberRecords(transaction, allRecords);
  const registrations = records.map(identifyRegistration);
  assertUniqueRecords(registrations);
  outcome.warnings.push(...(await listReassignmentWarnings(transaction, 'holderRegistrations', registrations)));

  await upsertRows(transaction, 'holderRegistrations', registrations, REGISTRATION_COLUMNS);
  return outcome;
}

export function withdrawHolderRegistrations(
  transaction: Database,
  records: Indexed<HolderRegistrationRecord>[],
): Promise<number> {
  return deleteRows(transaction, 'holderRegistrations', records.map(identifyRegistration), REGISTRATION_COLUMNS);
}
