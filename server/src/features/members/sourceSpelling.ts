import type { Database } from '../../db/connection';

/**
 * Resolves to a function that returns a source as `table` or an earlier call spells it, whatever its case. Otherwise
 * `tsd` beside `TSD` would count a member's savings twice.
 */
export async function createSourceSpeller(
  transaction: Database,
  table: 'holdingSnapshots' | 'benefitPayments',
): Promise<(source: string) => string> {
  const rows = await transaction.selectFrom(table).select('source').distinct().execute();
  const spellingsByKey = new Map(rows.map(({ source }) => [source.toLowerCase(), source]));

  return (source) => {
    const key = source.toLowerCase();
    const spelling = spellingsByKey.get(key) ?? source;
    spellingsByKey.set(key, spelling);
    return spelling;
  };
}
