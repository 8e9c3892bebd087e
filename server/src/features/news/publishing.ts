import type { NewsRecord } from '@tonkla/domain/schemas/news';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { upsertRows } from '../../db/recordset';
import { enqueueJob } from '../../jobs/queue';
import { notificationTitles } from '../../locales/notifications';
import {
  announcePublications,
  applyPublicationCorrections,
  resetChangedAnnouncements,
} from '../notifications/publications';
import type { WriteOutcome } from '../office/officeKind';
import { deduplicateById, type Indexed } from '../office/recordErrors';
import { findUnknownReferences } from '../office/unknownReferences';

export async function writeNews(
  { clock }: ServerContext,
  transaction: Database,
  records: Indexed<NewsRecord>[],
): Promise<Partial<WriteOutcome>> {
  const rows = deduplicateById(records).map((record) => ({ ...record, symbols: [...new Set(record.symbols)] }));
  await resetChangedAnnouncements(transaction, 'news', rows, {
    kind: 'news_kind',
    severity: 'news_severity',
    symbols: 'text[]',
    publishedAt: 'timestamptz(3)',
  });
  await upsertRows(transaction, 'news', rows, {
    key: { id: 'text' },
    values: {
      kind: 'news_kind',
      severity: 'news_severity',
      title: 'jsonb',
      body: 'jsonb',
      symbols: 'text[]',
      publishedAt: 'timestamptz',
      endsAt: 'timestamptz',
    },
  });
  await applyPublicationCorrections(transaction, 'news', rows, clock.now());
  await enqueueJob(transaction, 'announceNews');
  return findUnknownReferences(
    transaction,
    'symbols',
    rows.flatMap((row) => row.symbols),
  );
}

/** An alert goes to every member, and news to those who follow one of its symbols. */
export function announceNews(context: ServerContext): Promise<void> {
  const selectAudience = sql`
    SELECT users.id, 'alerts', ${notificationTitles}::jsonb -> publication.severity::text FROM users
    WHERE publication.kind = 'alert'
    UNION ALL
    SELECT user_id, 'watchlistNews', ${notificationTitles.watchlistNews}::jsonb FROM watch_items
    WHERE publication.kind = 'news' AND symbol = ANY(publication.symbols)`;
  return announcePublications(context, 'news', selectAudience);
}
