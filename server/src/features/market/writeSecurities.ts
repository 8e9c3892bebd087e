import { detectLanguage, type LocalizedText } from '@tonkla/domain/language';
import type { SecurityRecord } from '@tonkla/domain/schemas/marketRecords';
import { sql } from 'kysely';

import { beginMarketRevision } from './revisions';
import type { Database } from '../../db/connection';
import { createRecordset } from '../../db/recordset';
import { assertRecordsValid, deduplicateRecords, type Indexed } from '../office/recordErrors';

/** A sector given as one string names only the language that it is written in. */
function splitSectorNames({ th, en }: LocalizedText): LocalizedText {
  return th && th === en ? { [detectLanguage(th)]: th } : { th, en };
}

export async function writeSecurities(transaction: Database, records: Indexed<SecurityRecord>[]): Promise<void> {
  const securities = deduplicateRecords(records, 'symbol', (record) => record.symbol).map((record) => {
    const sectorNames = splitSectorNames(record.sector ?? {});
    return {
      ...record,
      sectorTh: sectorNames.th || null,
      sectorEn: sectorNames.en || null,
      signs: record.signs && [...new Set(record.signs)],
    };
  });
  const input = createRecordset(securities, {
    index: 'integer',
    symbol: 'text',
    nameTh: 'text',
    nameEn: 'text',
    market: 'market',
    sectorTh: 'text',
    sectorEn: 'text',
    type: 'security_type',
    signs: 'text[]',
    delisted: 'boolean',
  });

  await beginMarketRevision(transaction, 'all');
  const { rows: incompleteRecords } = await sql<{ index: number }>`
    SELECT input.index FROM ${input} LEFT JOIN securities stored USING (symbol)
    WHERE stored.symbol IS NULL AND (input.market IS NULL OR coalesce("nameTh", "nameEn") IS NULL)`.execute(
    transaction,
  );
  assertRecordsValid(
    incompleteRecords.map(({ index }) => ({ index, message: 'A new security requires market, and nameTh or nameEn' })),
  );

  await sql`
    INSERT INTO securities (symbol, name_th, name_en, market, sector, sector_th, sector_en, type, signs, delisted)
    SELECT symbol,
      coalesce("nameTh", stored.name_th),
      coalesce("nameEn", stored.name_en),
      coalesce(input.market, stored.market),
      coalesce("sectorEn", "sectorTh", stored.sector),
      coalesce("sectorTh", stored.sector_th),
      coalesce("sectorEn", stored.sector_en),
      coalesce(input.type, stored.type, 'stock'),
      coalesce(input.signs, stored.signs, '{}'),
      coalesce(input.delisted, stored.delisted, false)
    FROM ${input} LEFT JOIN securities stored USING (symbol)
    ON CONFLICT (symbol) DO UPDATE SET
      name_th = excluded.name_th, name_en = excluded.name_en, market = excluded.market, sector = excluded.sector,
      sector_th = excluded.sector_th, sector_en = excluded.sector_en, type = excluded.type, signs = excluded.signs,
      delisted = excluded.delisted`.execute(transaction);
}
