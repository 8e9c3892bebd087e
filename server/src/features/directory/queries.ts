import type { Language } from '@tonkla/domain/language';
import { DirectorySchema, type Directory, type DirectoryRecord } from '@tonkla/domain/schemas/directory';

import type { Database } from '../../db/connection';
import { localizeColumn } from '../../db/json';
import { upsertRows } from '../../db/recordset';
import { deduplicateById, type Indexed } from '../office/recordErrors';

export async function getDirectory(db: Database, language: Language): Promise<Directory> {
  const rows = await db.selectFrom('directoryEntries').selectAll().orderBy('sortOrder').orderBy('id').execute();
  const entries = rows.map((row) => ({
    ...row,
    name: localizeColumn(row.name, language),
    description: localizeColumn(row.description, language),
  }));
  // The schema narrows each kind to its own columns, which are nullable only for the other kinds.
  return DirectorySchema.parse({
    partnerApps: entries.filter((entry) => entry.kind === 'partnerApp'),
    channels: entries.filter((entry) => entry.kind === 'channel'),
    wifiNetworkName: entries.find((entry) => entry.kind === 'wifi')?.name ?? null,
  });
}

export function writeDirectory(transaction: Database, records: Indexed<DirectoryRecord>[]): Promise<void> {
  return upsertRows(transaction, 'directoryEntries', deduplicateById(records), {
    key: { id: 'text' },
    values: {
      kind: 'directory_kind',
      name: 'jsonb',
      description: 'jsonb',
      url: 'text',
      appStoreUrl: 'text',
      playStoreUrl: 'text',
      logoUrl: 'text',
      sortOrder: 'integer',
    },
  });
}
