import type { CalendarQuery, CorporateAction, CorporateActionRecord } from '@tonkla/domain/schemas/corporateActions';
import { sql } from 'kysely';

import type { Database } from '../../db/connection';
import { deleteById } from '../../db/deleteById';
import { toNullableNumber } from '../../db/numeric';
import { deleteRows, upsertRows } from '../../db/recordset';
import { createInvalidInputError } from '../../http/apiError';
import { excludeUnknownSymbols } from '../market/knownSymbols';
import { beginMarketRevision } from '../market/revisions';
import type { WriteOutcome } from '../office/officeKind';
import { deduplicateById, type Indexed } from '../office/recordErrors';

const MAX_ACTIONS_PER_RESPONSE = 10_000;

export async function listCorporateActions(
  db: Database,
  { from, to, symbols, splitsOnly = false }: CalendarQuery,
): Promise<CorporateAction[]> {
  const rows = await db
    .selectFrom('corporateActions')
    .selectAll()
    .where('exDate', '>=', from)
    .where('exDate', '<=', to)
    .$if(symbols !== undefined, (query) => query.where('symbol', '=', sql<string>`ANY(${symbols})`))
    .$if(splitsOnly, (query) => query.where('splitFactor', 'is not', null))
    .orderBy('exDate')
    .orderBy('symbol')
    .orderBy('type')
    .limit(MAX_ACTIONS_PER_RESPONSE + 1)
    .execute();
  if (rows.length > MAX_ACTIONS_PER_RESPONSE) {
    throw createInvalidInputError(`from, to: The range holds more than ${MAX_ACTIONS_PER_RESPONSE} actions`);
  }
  return rows.map((row) => ({
    ...row,
    amountPerShare: toNullableNumber(row.amountPerShare),
    splitFactor: toNullableNumber(row.splitFactor),
  }));
}

function identifyAction(record: Indexed<CorporateActionRecord>): Indexed<CorporateActionRecord> & { id: string } {
  return { ...record, id: record.id ?? `${record.symbol}:${record.mark ?? record.type}:${record.exDate}` };
}

export async function writeCorporateActions(
  transaction: Database,
  allRecords: Indexed<CorporateActionRecord>[],
): Promise<WriteOutcome> {
  const { records, outcome } = await excludeUnknownSymbols(transaction, allRecords);
  const actions = deduplicateById(records.map(identifyAction));

  // A split changes prior closes, which the market cache holds.
  await beginMarketRevision(transaction, 'all');
  await upsertRows(transaction, 'corporateActions', actions, {
    key: { id: 'text' },
    values: {
      symbol: 'text',
      type: 'corporate_action_type',
      mark: 'corporate_action_mark',
      exDate: 'date',
      paymentDate: 'date',
      amountPerShare: 'numeric',
      ratio: 'text',
      splitFactor: 'numeric',
    },
  });
  return outcome;
}

export async function withdrawCorporateAction(transaction: Database, id: string): Promise<boolean> {
  await beginMarketRevision(transaction, 'all');
  return deleteById(transaction, 'corporateActions', id);
}

export async function withdrawCorporateActions(
  transaction: Database,
  records: Indexed<CorporateActionRecord>[],
): Promise<number> {
  await beginMarketRevision(transaction, 'all');
  return deleteRows(transaction, 'corporateActions', records.map(identifyAction), { id: 'text' });
}
