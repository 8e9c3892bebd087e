import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import { localizeText, type Language } from '@tonkla/domain/language';
import type { Page } from '@tonkla/domain/schemas/common';
import type { Content, ContentQuery, ContentSummary, LessonRecord, Topic } from '@tonkla/domain/schemas/content';
import { normalizeSearchText } from '@tonkla/domain/symbols';
import { addHours } from 'date-fns/addHours';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { localizeColumn } from '../../db/json';
import type { DB } from '../../db/schema';
import { createNotFoundError } from '../../http/apiError';
import { createOffsetPage, parseOffsetCursor } from '../../http/pagination';

/** A stream that starts within this time leads the feed. */
const STARTING_SOON_HOURS = 24;

const SUMMARY_COLUMNS = [
  'id',
  'type',
  'title',
  'topics',
  'symbol',
  'durationSec',
  'mediaUrl',
  'thumbnailUrl',
  'lessons',
  'startsAt',
  'publishedAt',
] as const;

type SummaryRow = Pick<Selectable<DB['content']>, (typeof SUMMARY_COLUMNS)[number]>;

function selectPublishedContent({ db, clock }: ServerContext): SelectQueryBuilder<DB, 'content', SummaryRow> {
  return db.selectFrom('content').select(SUMMARY_COLUMNS).where('publishedAt', '<=', clock.now());
}

function toContentSummary({ lessons, ...row }: SummaryRow, language: Language): ContentSummary {
  return {
    ...row,
    title: localizeColumn(row.title, language),
    startsAt: row.startsAt && toBangkokIsoString(row.startsAt),
    publishedAt: toBangkokIsoString(row.publishedAt),
    lessonIds: (lessons as LessonRecord[]).map((lesson) => lesson.id),
  };
}

/** Lists streams that are live or start soon, by their start, and then all other content, newest first. */
export async function listContent(
  context: ServerContext,
  { type, topics, symbol, q, limit, cursor }: ContentQuery,
  language: Language,
): Promise<Page<ContentSummary>> {
  let query = selectPublishedContent(context);
  if (type) query = query.where('type', '=', type);
  if (topics) query = query.where(sql<boolean>`topics && ${topics}`);
  if (symbol) query = query.where('symbol', '=', symbol);
  if (q) query = query.where(sql<boolean>`strpos(search_text, ${normalizeSearchText(q)}) > 0`);

  const now = context.clock.now();
  const offset = parseOffsetCursor(cursor);
  const isFeatured = sql<boolean>`(ends_at > ${now} AND coalesce(starts_at, published_at) <= ${addHours(now, STARTING_SOON_HOURS)})`;
  const featuredRows = await query
    .where(isFeatured)
    .orderBy(sql`coalesce(starts_at, published_at)`)
    .orderBy('id')
    .execute();
  const otherRows = await query
    .where(sql<boolean>`${isFeatured} IS NOT TRUE`)
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .offset(Math.max(0, offset - featuredRows.length))
    .limit(limit + 1)
    .execute();

  const items = [...featuredRows.slice(offset), ...otherRows].map((row) => toContentSummary(row, language));
  return createOffsetPage(items, offset, limit);
}

/** Omits ids that are unknown or not yet published. */
export async function findContentSummaries(
  context: ServerContext,
  ids: string[],
  language: Language,
): Promise<Map<string, ContentSummary>> {
  const rows = await selectPublishedContent(context)
    .where('id', '=', sql<string>`ANY(${ids})`)
    .execute();
  return new Map(rows.map((row) => [row.id, toContentSummary(row, language)]));
}

export async function getContent(context: ServerContext, id: string, language: Language): Promise<Content> {
  const row = await selectPublishedContent(context).select('body').where('id', '=', id).executeTakeFirst();
  if (!row) throw createNotFoundError();
  const lessons = row.lessons as LessonRecord[];
  return {
    ...toContentSummary(row, language),
    body: localizeColumn(row.body, language),
    lessons: lessons.map((lesson) => ({ ...lesson, title: localizeText(lesson.title, language) })),
  };
}

export async function listTopics(db: Database, language: Language): Promise<Topic[]> {
  const rows = await db.selectFrom('topics').selectAll().execute();
  return rows
    .map(({ id, name }) => ({ id, name: localizeColumn(name, language) }))
    .sort((left, right) => left.name.localeCompare(right.name, language));
}
