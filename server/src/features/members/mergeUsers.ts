import { MAX_WATCHLIST_SIZE } from '@tonkla/domain/schemas/watchlist';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import type { DB } from '../../db/schema';
import { mergeRegistrations } from '../events/registrations';

/** The tables whose rows move, each with the columns that identify a row among those of one user. */
const KEY_COLUMNS_BY_TABLE = {
  watchItems: ['symbol'],
  priceAlerts: ['id'],
  shortcuts: [],
  follows: ['targetType', 'targetId'],
  contentProgress: ['contentId'],
  tickets: ['id'],
  notifications: ['deduplicationKey'],
  notificationPrefs: ['category'],
  sentExDateReminders: ['sentOn'],
  outgoingMail: ['id'],
} satisfies { [Table in keyof DB]?: (keyof DB[Table])[] };

/** Moves the rows of `sourceId` to `targetId` and deletes that user. Where both have a row, the target's stays. */
export async function mergeUsers(
  context: ServerContext,
  transaction: Database,
  sourceId: string,
  targetId: string,
): Promise<{ droppedSymbols: string[] }> {
  const { rows: droppedItems } = await sql<{ symbol: string }>`
    DELETE FROM watch_items WHERE user_id = ${sourceId} AND symbol IN (
      SELECT symbol FROM watch_items WHERE user_id IN (${sourceId}, ${targetId}) GROUP BY symbol
      ORDER BY bool_or(user_id = ${targetId}) DESC, min(sort_order) OFFSET ${MAX_WATCHLIST_SIZE}
    )
    RETURNING symbol`.execute(transaction);

  for (const [table, keyColumns] of Object.entries(KEY_COLUMNS_BY_TABLE)) {
    const conflictConditions = [
      sql`target.user_id = ${targetId}`,
      ...keyColumns.map((column) => sql`target.${sql.ref(column)} = source.${sql.ref(column)}`),
    ];
    await sql`
      UPDATE ${sql.table(table)} source SET user_id = ${targetId}
      WHERE user_id = ${sourceId} AND NOT EXISTS (
        SELECT FROM ${sql.table(table)} target WHERE ${sql.join(conflictConditions, sql` AND `)}
      )`.execute(transaction);
  }
  await mergeRegistrations(context, transaction, sourceId, targetId);

  await sql`
    WITH source AS (DELETE FROM users WHERE id = ${sourceId} RETURNING *)
    UPDATE users SET
      display_name = coalesce(users.display_name, source.display_name),
      deletion_requested_at = least(users.deletion_requested_at, source.deletion_requested_at)
    FROM source WHERE users.id = ${targetId}`.execute(transaction);
  return { droppedSymbols: droppedItems.map((item) => item.symbol) };
}
