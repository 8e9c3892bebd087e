import type { CalendarQuery, CorporateAction } from '@tonkla/domain/schemas/corporateActions';
import { sql } from 'kysely';

import type { Database } from '../../db/connection';
import { toNullableNumber } from '../../db/numeric';
import { createInvalidInputError } from '../../http/apiError';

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
