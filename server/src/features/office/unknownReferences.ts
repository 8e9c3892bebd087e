import { sql } from 'kysely';

import type { Database } from '../../db/connection';

const MAX_LISTED_VALUE_COUNT = 5;

const REFERENCE_TARGETS = {
  symbols: { table: 'securities', column: 'symbol' },
  topics: { table: 'topics', column: 'id' },
  content: { table: 'content', column: 'id' },
};

type ReferenceType = keyof typeof REFERENCE_TARGETS;

/** Finds which of `values` name no stored record, and words a warning if there are any. */
export async function findUnknownReferences(
  transaction: Database,
  type: ReferenceType,
  values: string[],
): Promise<{ unknownValues: Set<string>; warnings: string[] }> {
  const { table, column } = REFERENCE_TARGETS[type];
  const { rows } = await sql<{ value: string }>`
    SELECT value FROM unnest(${[...new Set(values)]}::text[]) WITH ORDINALITY AS input(value, position)
    WHERE NOT EXISTS (SELECT FROM ${sql.table(table)} WHERE ${sql.ref(column)} = value)
    ORDER BY position`.execute(transaction);
  const unknownValues = rows.map((row) => row.value);

  const unlistedCount = unknownValues.length - MAX_LISTED_VALUE_COUNT;
  const examples = unknownValues.slice(0, MAX_LISTED_VALUE_COUNT).join(', ');
  const warning = `Unknown ${type}: ${examples}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}`;
  return { unknownValues: new Set(unknownValues), warnings: unknownValues.length > 0 ? [warning] : [] };
}
