import type { HolderRegistrationRecord, PaymentRecord } from '@tonkla/domain/schemas/holder';

import type { Database } from '../../db/connection';
import { upsertRows } from '../../db/recordset';
import { createInvalidInputError } from '../../http/apiError';
import { resolveMemberRecords } from '../members/memberRecords';
import type { WriteOutcome } from '../office/officeKind';
import { assertUniqueRecords, type Indexed } from '../office/recordErrors';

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
  assertUniqueRecords(payments, ({ memberId, source }) => [memberId, source]);
  await upsertRows(transaction, 'benefitPayments', payments, {
    key: { memberId: 'text', source: 'text', id: 'text' },
    values: {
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

export async function withdrawPayment(transaction: Database, id: string): Promise<boolean> {
  const { numDeletedRows } = await transaction.deleteFrom('benefitPayments').where('id', '=', id).executeTakeFirst();
  if (numDeletedRows > 1n) throw createInvalidInputError(`id: ${numDeletedRows} payments have the id ${id}`);
  return numDeletedRows === 1n;
}

export async function writeHolderRegistrations(
  transaction: Database,
  allRecords: Indexed<HolderRegistrationRecord>[],
): Promise<WriteOutcome> {
  const { records, outcome } = await resolveMemberRecords(transaction, allRecords);
  const registrations = records.map((record) => ({ ...record, id: record.id ?? record.symbol }));
  assertUniqueRecords(registrations, ({ memberId }) => [memberId]);
  await upsertRows(transaction, 'holderRegistrations', registrations, {
    key: { memberId: 'text', id: 'text' },
    values: { symbol: 'text', units: 'numeric', holderNumber: 'text', registeredOn: 'date' },
  });
  return outcome;
}
