import { sql } from 'kysely';

import type { Database } from '../../db/connection';
import { ApiError } from '../../http/apiError';
import { marketMessages } from '../../locales/market';
import type { FilteredRecords } from '../office/officeKind';

const MAX_LISTED_SYMBOL_COUNT = 5;

/** Skips and counts records whose symbol is neither a security nor in `builtInSymbols`. Throws if none is known. */
export async function excludeUnknownSymbols<OfficeRecord extends { symbol: string }>(
  transaction: Database,
  allRecords: OfficeRecord[],
  builtInSymbols: string[] = [],
): Promise<FilteredRecords<OfficeRecord>> {
  const symbols = [...new Set(allRecords.map((record) => record.symbol))];
  const rows = await transaction
    .selectFrom('securities')
    .select('symbol')
    .where('symbol', '=', sql<string>`ANY(${symbols})`)
    .execute();
  const knownSymbols = new Set([...builtInSymbols, ...rows.map((row) => row.symbol)]);

  const records = allRecords.filter((record) => knownSymbols.has(record.symbol));
  const skippedCount = allRecords.length - records.length;
  if (skippedCount === 0) return { records, outcome: { skippedCount, warnings: [] } };
  if (records.length === 0) throw new ApiError(422, 'no_known_symbol', marketMessages.noKnownSymbol);

  const unknownSymbols = symbols.filter((symbol) => !knownSymbols.has(symbol));
  const unlistedCount = unknownSymbols.length - MAX_LISTED_SYMBOL_COUNT;
  const examples = unknownSymbols.slice(0, MAX_LISTED_SYMBOL_COUNT).join(', ');
  const warning = `Unknown symbols: ${examples}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}`;
  return { records, outcome: { skippedCount, warnings: [warning] } };
}
