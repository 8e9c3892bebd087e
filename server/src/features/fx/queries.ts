import type { FxRate } from '@tonkla/domain/schemas/fx';
import { sql } from 'kysely';

import type { Database } from '../../db/connection';
import { createRecordset } from '../../db/recordset';
import { assertNoFutureDates, deduplicateRecords, type Indexed } from '../office/recordErrors';

export async function listFxRates(db: Database): Promise<FxRate[]> {
  const rows = await db.selectFrom('fxRates').selectAll().orderBy('base').orderBy('quote').execute();
  return rows.map((row) => ({ ...row, rate: Number(row.rate) }));
}

/** Keeps the latest rate of each pair. A rate of the same date is a correction. */
export async function writeFxRates(transaction: Database, records: Indexed<FxRate>[], now: Date): Promise<void> {
  assertNoFutureDates(records, now);
  const rates = deduplicateRecords(records, 'pair and date', ({ base, quote, date }) => `${base}/${quote} ${date}`);
  await sql`
    INSERT INTO fx_rates AS stored (base, quote, rate, date)
    SELECT DISTINCT ON (base, quote) *
    FROM ${createRecordset(rates, { base: 'text', quote: 'text', rate: 'numeric', date: 'date' })}
    ORDER BY base, quote, date DESC
    ON CONFLICT (base, quote) DO UPDATE SET rate = excluded.rate, date = excluded.date
    WHERE excluded.date >= stored.date`.execute(transaction);
}
