import { sql, type RawBuilder } from 'kysely';

/**
 * Exposes `rows` to a query as the table `input`. One JSON parameter carries any number of rows, whereas a VALUES
 * list is limited to 65,535 parameters. `columnTypes` maps each property to its SQL type.
 */
export function createRecordset<Row extends object>(
  rows: readonly Row[],
  columnTypes: { [Column in keyof Row]?: string },
): RawBuilder<unknown> {
  const columns = Object.entries(columnTypes).map(([name, type]) => `"${name}" ${String(type)}`);
  return sql`json_to_recordset(${JSON.stringify(rows)}::json) AS input(${sql.raw(columns.join(', '))})`;
}
