import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { Language } from '@tonkla/domain/language';
import type { Page } from '@tonkla/domain/schemas/common';
import type { InboxItem, MarkRead } from '@tonkla/domain/schemas/notifications';
import { subDays } from 'date-fns/subDays';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { localizeColumn } from '../../db/json';
import { createNotFoundError } from '../../http/apiError';

const RETENTION_DAYS = 90;

export async function listInbox(
  db: Database,
  userId: string,
  language: Language,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<Page<InboxItem>> {
  let query = db
    .selectFrom('notifications')
    .select(['id', 'kind', 'title', 'body', 'path', 'createdAt', 'isRead'])
    .where('userId', '=', userId);
  if (cursor) query = query.where('id', '<', cursor);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();

  const items = rows.slice(0, limit).map((row) => ({
    ...row,
    title: localizeColumn(row.title, language),
    body: localizeColumn(row.body, language),
    createdAt: toBangkokIsoString(row.createdAt),
  }));
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

export async function countUnread(db: Database, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function markRead(db: Database, userId: string, selection: MarkRead): Promise<void> {
  const update = db.updateTable('notifications').set({ isRead: true }).where('userId', '=', userId);
  if ('throughId' in selection) {
    await update.where('id', '<=', selection.throughId).where('isRead', '=', false).execute();
    return;
  }
  const { numUpdatedRows } = await update.where('id', '=', selection.id).executeTakeFirst();
  if (numUpdatedRows === 0n) throw createNotFoundError();
}

export async function deleteOldNotifications({ db, clock }: ServerContext): Promise<void> {
  await db.deleteFrom('notifications').where('createdAt', '<', subDays(clock.now(), RETENTION_DAYS)).execute();
}
