import type { CorporateActionRecord } from '@tonkla/domain/schemas/corporateActions';

import type { Database } from '../../db/connection';
import { deleteById } from '../../db/deleteById';
import { deleteRows, upsertRows } from '../../db/recordset';
import { excludeUnknownSymbols } from '../market/knownSymbols';
import { beginMarketRevision } from '../market/revisions';
import type { WriteOutcome } from '../office/officeKind';
import { deduplicateById, type Indexed } from '../office/recordErrors';

const ACTION_COLUMNS = {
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
};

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
  await upsertRows(transaction, 'corporateActions', actions, ACTION_COLUMNS);
  return outcome;
}

export async function withdrawCorporateActionById(transaction: Database, id: string): Promise<boolean> {
  await beginMarketRevision(transaction, 'all');
  return deleteById(transaction, 'corporateActions', id);
}

export async function withdrawCorporateActions(
  transaction: Database,
  records: Indexed<CorporateActionRecord>[],
): Promise<number> {
  await beginMarketRevision(transaction, 'all');
  return deleteRows(transaction, 'corporateActions', records.map(identifyAction), ACTION_COLUMNS);
}
