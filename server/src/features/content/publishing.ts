import { getStreamInterval } from '@tonkla/domain/content';
import type { ContentRecord, PlaylistRecord, TopicRecord } from '@tonkla/domain/schemas/content';
import type { FollowTarget } from '@tonkla/domain/schemas/learning';
import { normalizeSearchText } from '@tonkla/domain/symbols';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { deleteById } from '../../db/deleteById';
import { upsertRows } from '../../db/recordset';
import { enqueueJob } from '../../jobs/queue';
import { notificationTitles } from '../../locales/notifications';
import {
  announcePublications,
  applyPublicationCorrections,
  resetChangedAnnouncements,
  withdrawPublication,
} from '../notifications/publications';
import type { WriteOutcome } from '../office/officeKind';
import { deduplicateById, type Indexed } from '../office/recordErrors';
import { findUnknownReferences } from '../office/unknownReferences';

export async function writeContent(
  { clock }: ServerContext,
  transaction: Database,
  records: Indexed<ContentRecord>[],
): Promise<Partial<WriteOutcome>> {
  const rows = deduplicateById(records).map((record) => {
    const lessonSeconds = record.lessons.reduce((sum, lesson) => sum + (lesson.durationSec ?? 0), 0);
    const searchTerms = [record.title.th, record.title.en, record.symbol].map((term) =>
      normalizeSearchText(term ?? ''),
    );
    return {
      ...record,
      durationSec: record.durationSec ?? (lessonSeconds || null),
      endsAt: getStreamInterval(record)?.end,
      searchText: searchTerms.join(' '),
    };
  });
  await resetChangedAnnouncements(transaction, 'content', rows, { topics: 'text[]', publishedAt: 'timestamptz' });
  await upsertRows(transaction, 'content', rows, {
    key: { id: 'text' },
    values: {
      type: 'content_type',
      title: 'jsonb',
      body: 'jsonb',
      topics: 'text[]',
      symbol: 'text',
      durationSec: 'integer',
      mediaUrl: 'text',
      thumbnailUrl: 'text',
      lessons: 'jsonb',
      startsAt: 'timestamptz',
      endsAt: 'timestamptz',
      publishedAt: 'timestamptz',
      searchText: 'text',
    },
  });
  await applyPublicationCorrections(transaction, 'content', rows, clock.now());
  await enqueueJob(transaction, 'announceContent');
  return findUnknownReferences(
    transaction,
    'topics',
    rows.flatMap((row) => row.topics),
  );
}

export function announceContent(context: ServerContext): Promise<void> {
  const selectAudience = sql`
    SELECT user_id, 'content', ${notificationTitles.content}::jsonb FROM follows
    WHERE target_type = 'topic' AND target_id = ANY(publication.topics)`;
  return announcePublications(context, 'content', selectAudience);
}

export function writeTopics(transaction: Database, records: Indexed<TopicRecord>[]): Promise<void> {
  return upsertRows(transaction, 'topics', deduplicateById(records), {
    key: { id: 'text' },
    values: { name: 'jsonb' },
  });
}

export async function writePlaylists(
  transaction: Database,
  records: Indexed<PlaylistRecord>[],
): Promise<Partial<WriteOutcome>> {
  await upsertRows(transaction, 'playlists', deduplicateById(records), {
    key: { id: 'text' },
    values: { title: 'jsonb', contentIds: 'text[]', sortOrder: 'integer' },
  });
  return findUnknownReferences(
    transaction,
    'content',
    records.flatMap((record) => record.contentIds),
  );
}

/** Withdraws content or a topic together with its follows. */
export async function withdrawFollowTarget(
  transaction: Database,
  { targetType, targetId }: FollowTarget,
): Promise<boolean> {
  await transaction
    .deleteFrom('follows')
    .where('targetType', '=', targetType)
    .where('targetId', '=', targetId)
    .execute();
  return targetType === 'topic'
    ? deleteById(transaction, 'topics', targetId)
    : withdrawPublication(transaction, 'content', targetId);
}
