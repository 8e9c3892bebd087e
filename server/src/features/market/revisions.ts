import { sql } from 'kysely';

import type { Database } from '../../db/connection';

export const MARKET_CHANNEL = 'market_changed';

/**
 * Starts a market write and returns its revision. It must precede the write: its row lock serializes writers, so a
 * reader that has seen revision N has seen all earlier ones. Server processes are notified on commit.
 */
export async function beginMarketRevision(transaction: Database, reload: 'changedQuotes' | 'all'): Promise<string> {
  const { revision } = await transaction
    .updateTable('marketRevision')
    .set({ revision: sql`revision + 1`, fullReloadRevision: reload === 'all' ? sql`revision + 1` : undefined })
    .returning(['revision', sql`pg_notify(${MARKET_CHANNEL}, '')`.as('notification')])
    .executeTakeFirstOrThrow();
  return revision;
}
