import { NOTIFICATION_CATEGORIES, type NotificationPrefs } from '@tonkla/domain/schemas/notifications';

import { acquireAdvisoryLock } from '../../db/advisoryLock';
import type { Database } from '../../db/connection';
import { upsertRows } from '../../db/recordset';

export async function listNotificationPrefs(db: Database, userId: string): Promise<NotificationPrefs> {
  const rows = await db.selectFrom('notificationPrefs').selectAll().where('userId', '=', userId).execute();
  return NOTIFICATION_CATEGORIES.map((category) => ({
    category,
    enabled: rows.find((row) => row.category === category)?.enabled ?? true,
  }));
}

/** Categories that `prefs` omits keep their setting. */
export function saveNotificationPrefs(db: Database, userId: string, prefs: NotificationPrefs): Promise<void> {
  const rows = prefs.map((pref) => ({ ...pref, userId }));
  return upsertRows(db, 'notificationPrefs', rows, {
    key: { userId: 'uuid', category: 'notification_kind' },
    values: { enabled: 'boolean' },
  });
}

/** Takes `token` from any other session, which also drops the pushes still queued for that session. */
export function savePushToken(db: Database, sessionId: string, token: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, `push-token:${token}`);
    await transaction.deleteFrom('pushTokens').where('token', '=', token).where('sessionId', '!=', sessionId).execute();
    await upsertRows(transaction, 'pushTokens', [{ sessionId, token }], {
      key: { sessionId: 'uuid' },
      values: { token: 'text' },
    });
  });
}

export async function deletePushToken(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
}
