import { subDays } from 'date-fns/subDays';
import { sql, type RawBuilder } from 'kysely';

import { createNotificationsFromQuery } from './createNotifications';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { deleteById } from '../../db/deleteById';
import { createRecordset } from '../../db/recordset';

/** A table whose rows notify members at `published_at`. Its name is also the app's route and the key prefix. */
type PublicationTable = 'news' | 'content';

/** Call before storing `records`: queues a new announcement of those that change a column of `columnTypes`. */
export async function resetChangedAnnouncements<Row extends { id: string }>(
  transaction: Database,
  table: PublicationTable,
  records: Row[],
  columnTypes: Partial<Record<keyof Row, string>>,
): Promise<void> {
  const storedColumns = ['id', ...Object.keys(columnTypes)].map((column) => sql.ref(`stored.${column}`));
  await sql`
    UPDATE ${sql.table(table)} stored SET is_announced = false
    FROM ${createRecordset(records, { id: 'text', ...columnTypes })}
    WHERE stored.id = input.id AND ROW(${sql.join(storedColumns)}) IS DISTINCT FROM ROW(input.*)`.execute(transaction);
}

/** Selects the notifications that the rows with `ids` call for, with the columns of `NewNotification`. */
function selectNotifications(
  table: PublicationTable,
  ids: string[],
  selectAudience: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const paths = ids.map((id) => ({ id, path: `/${table}/${encodeURIComponent(id)}` }));
  return sql`
    SELECT audience.user_id, audience.kind, ${`${table}:`} || id AS deduplication_key, audience.title,
      publication.title AS body, input.path
    FROM ${createRecordset(paths, { id: 'text', path: 'text' })}
    JOIN ${sql.table(table)} publication USING (id)
    CROSS JOIN LATERAL (${selectAudience}) AS audience (user_id, kind, title)
    ORDER BY publication.published_at`;
}

/** Gives the notifications of an earlier announcement their present heading, or deletes them if outside the audience. */
async function reviseNotifications(
  transaction: Database,
  table: PublicationTable,
  ids: string[],
  selectAudience: RawBuilder<unknown>,
): Promise<void> {
  const { rows: notifiedRows } = await sql<{ id: string }>`
    SELECT id FROM unnest(${ids}::text[]) AS publication (id)
    WHERE EXISTS (SELECT FROM notifications WHERE deduplication_key = ${`${table}:`} || publication.id)`.execute(
    transaction,
  );
  for (const { id } of notifiedRows) {
    const key = `${table}:${id}`;
    await sql`
      WITH expected AS (${selectNotifications(table, [id], selectAudience)}), retracted AS (
        DELETE FROM notifications WHERE deduplication_key = ${key} AND user_id IN (
          SELECT user_id FROM notifications WHERE deduplication_key = ${key} EXCEPT SELECT user_id FROM expected
        )
      )
      UPDATE notifications stored SET kind = expected.kind::notification_kind, title = expected.title FROM expected
      WHERE stored.deduplication_key = ${key} AND stored.user_id = expected.user_id AND stored.title <> expected.title`.execute(
      transaction,
    );
  }
}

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
    const { rows } = await sql<{ id: string; isRecent: boolean }>`
      WITH claimed AS (
        UPDATE ${sql.table(table)} SET is_announced = true
        WHERE id IN (
          SELECT id FROM ${sql.table(table)} WHERE NOT is_announced AND published_at <= ${now} FOR UPDATE SKIP LOCKED
        )
        RETURNING id, published_at
      )
      SELECT id, published_at >= ${subDays(now, 1)} AS is_recent FROM claimed`.execute(transaction);
    if (rows.length === 0) return;

    const ids = rows.map((row) => row.id);
    await reviseNotifications(transaction, table, ids, selectAudience);
    const recentIds = rows.filter((row) => row.isRecent).map((row) => row.id);
    const selection = selectNotifications(table, recentIds, selectAudience);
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
      WHERE id = ANY(${records.map((record) => record.id)})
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
