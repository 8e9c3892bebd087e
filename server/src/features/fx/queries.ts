import type { CurrencyPair, FxRate } from '@tonkla/domain/schemas/fx';
import { sql } from 'kysely';

import type { Database } from '../../db/connection';
import { deleteRows, upsertRows } from '../../db/recordset';
import { assertNoFutureDates, deduplicateRecords, type Indexed } from '../office/recordErrors';

const RATE_COLUMNS = {
  key: { date: 'date', base: 'text', quote: 'text' },
  values: { rate: 'numeric' },
};

export async function listCurrencies(db: Database): Promise<string[]> {
  const pairs = await db.selectFrom('fxRates').select(['base', 'quote']).distinct().execute();
  return [...new Set(pairs.flatMap(({ base, quote }) => [base, quote]))].sort();
}

/** Lists the rates of the latest date that links `base` and `quote`, directly or through a third currency. */
export async function listLatestRates(db: Database, { base, quote }: CurrencyPair): Promise<FxRate[]> {
  const latestDate = sql<string>`(
    SELECT first_leg.date FROM fx_rates first_leg
    CROSS JOIN LATERAL (
      SELECT FROM fx_rates WHERE date = first_leg.date AND ${quote} IN (base, quote)
        AND ARRAY[base, quote] && ARRAY[first_leg.base, first_leg.quote]
      LIMIT 1
    ) second_leg
    WHERE ${base} IN (first_leg.base, first_leg.quote)
      AND first_leg.date <= (SELECT max(date) FROM fx_rates WHERE ${quote} IN (base, quote))
    ORDER BY first_leg.date DESC LIMIT 1
  )`;
  const rows = await db
    .selectFrom('fxRates')
    .selectAll()
    .where('date', '=', latestDate)
    .orderBy('base')
    .orderBy('quote')
    .execute();
  return rows.map((row) => ({ ...row, rate: Number(row.rate) }));
}

/** A rate with the pair and date of a stored one is a correction. */
export async function writeFxRates(transaction: Database, records: Indexed<FxRate>[], now: Date): Promise<void> {
  assertNoFutureDates(records, now);
  const rates = deduplicateRecords(records, 'pair and date', ({ base, quote, date }) => `${base}/${quote} ${date}`);
  await upsertRows(transaction, 'fxRates', rates, RATE_COLUMNS);
}

export function withdrawFxRates(transaction: Database, records: FxRate[]): Promise<number> {
  return deleteRows(transaction, 'fxRates', records, RATE_COLUMNS);
}
