import { subDays } from 'date-fns/subDays';
import { sql, type RawBuilder } from 'kysely';

import { createNotificationsFromQuery } from './createNotifications';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { deleteById } from '../../db/deleteById';
import { createRecordset } from '../../db/recordset';

/** A table whose rows notify members at `published_at`. Its name is also the app's route and the key prefix. */
type PublicationTable = 'news' | 'content';

/**
 * Notifies members of the rows of `table` that have become due, unless they are over a day old. `selectAudience`
 * must select `(user_id, kind, title)` for the row that it refers to as `publication`.
 */
export function announcePublications(
  context: ServerContext,
  table: PublicationTable,
  selectAudience: RawBuilder<unknown>,
): Promise<void> {
  const now = context.clock.now();
  return context.db.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ id: string }>`
      WITH claimed AS (
        UPDATE ${sql.table(table)} SET is_announced = true
        WHERE id IN (
          SELECT id FROM ${sql.table(table)} WHERE NOT is_announced AND published_at <= ${now} FOR UPDATE SKIP LOCKED
        )
        RETURNING id, published_at
      )
      SELECT id FROM claimed WHERE published_at >= ${subDays(now, 1)}`.execute(transaction);
    if (rows.length === 0) return;

    const paths = rows.map(({ id }) => ({ id, path: `/${table}/${encodeURIComponent(id)}` }));
    const selection = sql`
      SELECT audience.user_id, audience.kind, ${`${table}:`} || id, audience.title, publication.title, input.path
      FROM ${createRecordset(paths, { id: 'text', path: 'text' })}
      JOIN ${sql.table(table)} publication USING (id)
      CROSS JOIN LATERAL (${selectAudience}) AS audience (user_id, kind, title)
      ORDER BY publication.published_at`;
    await createNotificationsFromQuery(context, transaction, selection);
  });
}

/** Carries corrected titles into inboxes, and takes back the notifications of rows that moved into the future. */
export async function applyPublicationCorrections(
  transaction: Database,
  table: PublicationTable,
  records: { id: string }[],
  now: Date,
): Promise<void> {
  await sql`
    WITH corrected AS (
      SELECT id, ${`${table}:`} || id AS key, title, published_at > ${now} AS is_postponed FROM ${sql.table(table)}
      WHERE is_announced AND id = ANY(${records.map((record) => record.id)})
    ), unannounced AS (
      UPDATE ${sql.table(table)} SET is_announced = false WHERE id IN (SELECT id FROM corrected WHERE is_postponed)
    ), retracted AS (
      DELETE FROM notifications USING corrected WHERE deduplication_key = key AND is_postponed
    )
    UPDATE notifications SET body = corrected.title FROM corrected
    WHERE deduplication_key = key AND NOT is_postponed AND body <> corrected.title`.execute(transaction);
}

export async function withdrawPublication(
  transaction: Database,
  table: PublicationTable,
  id: string,
): Promise<boolean> {
  // Deleting the row first waits for an announcement in progress, so its notifications are deleted too.
  const wasDeleted = await deleteById(transaction, table, id);
  await transaction.deleteFrom('notifications').where('deduplicationKey', '=', `${table}:${id}`).execute();
  return wasDeleted;
}
