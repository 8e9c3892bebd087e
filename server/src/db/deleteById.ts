import { sql } from 'kysely';

import type { Database } from './connection';
import type { DB } from './schema';

type TableWithId = { [Table in keyof DB]: 'id' extends keyof DB[Table] ? Table : never }[keyof DB];

/** Resolves to false if `table` has no row with `id`. */
export async function deleteById(db: Database, table: TableWithId, id: string): Promise<boolean> {
  const { numAffectedRows } = await sql`DELETE FROM ${sql.table(table)} WHERE id = ${id}`.execute(db);
  return Boolean(numAffectedRows);
}
