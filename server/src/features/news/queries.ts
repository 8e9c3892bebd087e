import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { Language } from '@tonkla/domain/language';
import type { Page } from '@tonkla/domain/schemas/common';
import type { NewsItem, NewsQuery } from '@tonkla/domain/schemas/news';
import { sql, type Selectable } from 'kysely';

import type { ServerContext } from '../../context';
import { localizeColumn } from '../../db/json';
import type { News } from '../../db/schema';
import { createNotFoundError } from '../../http/apiError';
import { createKeysetPage, parseKeysetCursor } from '../../http/pagination';

function toNewsItem(row: Selectable<News>, language: Language): NewsItem {
  return {
    id: row.id,
    kind: row.kind,
    severity: row.severity,
    title: localizeColumn(row.title, language),
    body: localizeColumn(row.body, language),
    symbols: row.symbols,
    publishedAt: toBangkokIsoString(row.publishedAt),
    endsAt: row.endsAt && toBangkokIsoString(row.endsAt),
  };
}

export async function listNews(
  { db, clock }: ServerContext,
  { kind, symbols, current, limit, cursor }: NewsQuery,
  language: Language,
): Promise<Page<NewsItem>> {
  const now = clock.now();
  let query = db.selectFrom('news').selectAll().where('publishedAt', '<=', now);
  if (kind) query = query.where('kind', '=', kind);
  if (symbols) query = query.where(sql<boolean>`symbols && ${symbols}`);
  if (current) {
    query = query.where(sql<boolean>`kind = 'alert' AND severity <> 'info' AND coalesce(ends_at, 'infinity') > ${now}`);
  }
  if (cursor) {
    const { time, id } = parseKeysetCursor(cursor);
    query = query.where(sql<boolean>`(published_at, id) < (${time}, ${id})`);
  }
  const rows = await query
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.map((row) => toNewsItem(row, language));
  return createKeysetPage(items, limit, (item) => item.publishedAt);
}

export async function getNewsItem({ db, clock }: ServerContext, id: string, language: Language): Promise<NewsItem> {
  const row = await db
    .selectFrom('news')
    .selectAll()
    .where('id', '=', id)
    .where('publishedAt', '<=', clock.now())
    .executeTakeFirst();
  if (!row) throw createNotFoundError();
  return toNewsItem(row, language);
}
