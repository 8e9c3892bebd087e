import { sql, type RawBuilder } from 'kysely';

import type { Database } from './connection';
import type { DB } from './schema';

/** Maps property names to SQL types. */
type ColumnTypes<Column extends PropertyKey> = Partial<Record<Column, string>>;

type RowColumns<Table extends keyof DB, Row> = Record<'key' | 'values', ColumnTypes<keyof Row & keyof DB[Table]>>;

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
  { key, values }: RowColumns<Table, Row>,
): Promise<void> {
  const listColumns = (columns: object): RawBuilder<unknown> => sql.join(Object.keys(columns).map(sql.ref));
  const assignments = Object.keys(values).map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
  const columnTypes: object = { ...key, ...values };
  await sql`
    INSERT INTO ${sql.table(table)} (${listColumns(columnTypes)})
    SELECT * FROM ${createRecordset(rows, columnTypes)}
    ON CONFLICT (${listColumns(key)}) DO UPDATE SET ${sql.join(assignments)}`.execute(db);
}

/** Deletes the rows of `table` that equal one of `rows` in the `key` and `values` columns. Resolves to their number. */
export async function deleteRows<Table extends keyof DB, Row extends object>(
  db: Database,
  table: Table,
  rows: readonly Row[],
  { key, values }: RowColumns<Table, Row>,
): Promise<number> {
  // PostgreSQL cannot join on IS NOT DISTINCT FROM, so only the nullable columns use it.
  const compareColumns = (columns: object, operator: string): RawBuilder<unknown>[] =>
    Object.keys(columns).map((column) => sql`stored.${sql.ref(column)} ${sql.raw(`${operator} input."${column}"`)}`);
  const conditions = [...compareColumns(key, '='), ...compareColumns(values, 'IS NOT DISTINCT FROM')];
  const columnTypes: object = { ...key, ...values };

  const { numAffectedRows } = await sql`
    DELETE FROM ${sql.table(table)} stored USING ${createRecordset(rows, columnTypes)}
    WHERE ${sql.join(conditions, sql` AND `)}`.execute(db);
  return Number(numAffectedRows);
}
