import { sql, type RawBuilder } from 'kysely';

import type { Database } from './connection';
import type { DB } from './schema';

/** Maps property names to SQL types. */
type ColumnTypes<Column extends PropertyKey> = Partial<Record<Column, string>>;

/**
 * Exposes `rows` to a query as the table `input`. One JSON parameter carries any number of rows, whereas a VALUES
 * list is limited to 65,535 parameters.
 */
export function createRecordset<Row extends object>(
  rows: readonly Row[],
  columnTypes: ColumnTypes<keyof Row>,
): RawBuilder<unknown> {
  const columns = Object.entries(columnTypes).map(([name, type]) => `"${name}" ${String(type)}`);
  return sql`json_to_recordset(${JSON.stringify(rows)}::json) AS input(${sql.raw(columns.join(', '))})`;
}

/** Inserts `rows` into `table`. Where the `key` columns match a stored row, it overwrites the `values` columns. */
export async function upsertRows<Table extends keyof DB, Row extends object>(
  db: Database,
  table: Table,
  rows: readonly Row[],
  { key, values }: Record<'key' | 'values', ColumnTypes<keyof Row & keyof DB[Table]>>,
): Promise<void> {
  const listColumns = (columns: object): RawBuilder<unknown> => sql.join(Object.keys(columns).map(sql.ref));
  const assignments = Object.keys(values).map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
  const columnTypes: object = { ...key, ...values };
  await sql`
    INSERT INTO ${sql.table(table)} (${listColumns(columnTypes)})
    SELECT * FROM ${createRecordset(rows, columnTypes)}
    ON CONFLICT (${listColumns(key)}) DO UPDATE SET ${sql.join(assignments)}`.execute(db);
}

/** Deletes the rows of `table` whose `key` columns match one of `rows`. Resolves to how many of `rows` matched. */
export async function deleteRows<Table extends keyof DB, Row extends object>(
  db: Database,
  table: Table,
  rows: readonly Row[],
  key: ColumnTypes<keyof Row & keyof DB[Table]>,
): Promise<number> {
  const storedColumns = sql.join(Object.keys(key).map((column) => sql.ref(`stored.${column}`)));
  const {
    rows: [result],
  } = await sql<{ matchCount: number }>`
    WITH keys AS (SELECT * FROM ${createRecordset(rows, key as object)}), deleted AS (
      DELETE FROM ${sql.table(table)} stored WHERE (${storedColumns}) IN (TABLE keys) RETURNING ${storedColumns}
    )
    SELECT count(*)::integer AS match_count FROM keys JOIN deleted ON ROW(keys.*) = ROW(deleted.*)`.execute(db);
  return result?.matchCount ?? 0;
}
