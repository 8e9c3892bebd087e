import type { Database } from '../../db/connection';
import { ApiError } from '../../http/apiError';
import { marketMessages } from '../../locales/market';
import type { FilteredRecords } from '../office/officeKind';
import { findUnknownReferences } from '../office/unknownReferences';

/** Skips and counts records whose symbol is neither a security nor in `builtInSymbols`. Throws if none is known. */
export async function excludeUnknownSymbols<OfficeRecord extends { symbol: string }>(
  transaction: Database,
  allRecords: OfficeRecord[],
  builtInSymbols: string[] = [],
): Promise<FilteredRecords<OfficeRecord>> {
  const symbols = allRecords.map((record) => record.symbol).filter((symbol) => !builtInSymbols.includes(symbol));
  const { unknownValues, warnings } = await findUnknownReferences(transaction, 'symbols', symbols);

  const records = allRecords.filter((record) => !unknownValues.has(record.symbol));
  if (records.length === 0 && unknownValues.size > 0)
    throw new ApiError(422, 'no_known_symbol', marketMessages.noKnownSymbol);
  return { records, outcome: { skippedCount: allRecords.length - records.length, warnings } };
}
