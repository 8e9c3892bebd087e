import type { LocalizedText } from '@tonkla/domain/language';
import type { NotificationKind } from '@tonkla/domain/schemas/notifications';
import { sql, type RawBuilder } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createRecordset } from '../../db/recordset';
import { enqueueJob } from '../../jobs/queue';

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  deduplicationKey: string;
  title: LocalizedText;
  body: LocalizedText;
  path: string;
}

/**
 * Puts the rows of `selection` into members' inboxes and queues their pushes, omitting duplicates and disabled
 * categories. `selection` must have the columns of `NewNotification`, in that order.
 */
export async function createNotificationsFromQuery(
  { clock, push }: ServerContext,
  transaction: Database,
  selection: RawBuilder<unknown>,
): Promise<void> {
  const now = clock.now();
  const { numAffectedRows: deliveryCount } = await sql`
    WITH created AS (
      INSERT INTO notifications (user_id, kind, deduplication_key, title, body, path, created_at)
      SELECT user_id, kind::notification_kind, deduplication_key, title, body, path, ${now}
      FROM (${selection}) AS candidate (user_id, kind, deduplication_key, title, body, path)
      WHERE NOT EXISTS (
        SELECT FROM notification_prefs pref
        WHERE pref.user_id = candidate.user_id AND pref.category = kind::notification_kind AND NOT pref.enabled
      )
      ON CONFLICT DO NOTHING
      RETURNING id, user_id
    )
    INSERT INTO push_deliveries (notification_id, session_id, next_attempt_at)
    SELECT created.id, sessions.id, ${now} FROM created
    JOIN sessions USING (user_id)
    JOIN push_tokens ON push_tokens.session_id = sessions.id
    WHERE ${push !== undefined} AND sessions.expires_at > ${now}`.execute(transaction);
  if (deliveryCount) await enqueueJob(transaction, 'deliverPushes');
}

export async function createNotifications(
  context: ServerContext,
  transaction: Database,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  const input = createRecordset(notifications, {
    userId: 'uuid',
    kind: 'text',
    deduplicationKey: 'text',
    title: 'jsonb',
    body: 'jsonb',
    path: 'text',
  });
  await createNotificationsFromQuery(context, transaction, sql`SELECT * FROM ${input}`);
}
