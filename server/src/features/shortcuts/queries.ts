import { MAX_SHORTCUT_COUNT, type Shortcut } from '@tonkla/domain/schemas/shortcuts';

import type { Database } from '../../db/connection';
import { upsertRows } from '../../db/recordset';
import { ApiError } from '../../http/apiError';
import { serviceMessages } from '../../locales/services';

export async function listShortcuts(db: Database, userId: string): Promise<Shortcut[]> {
  const row = await db.selectFrom('shortcuts').select('serviceKeys').where('userId', '=', userId).executeTakeFirst();
  return (row?.serviceKeys ?? []).map((serviceKey, sortOrder) => ({ serviceKey, sortOrder }));
}

export async function replaceShortcuts(db: Database, userId: string, shortcuts: Shortcut[]): Promise<void> {
  const serviceKeys = shortcuts
    .toSorted((left, right) => left.sortOrder - right.sortOrder)
    .map((shortcut) => shortcut.serviceKey);
  if (serviceKeys.length > MAX_SHORTCUT_COUNT) {
    throw new ApiError(422, 'too_many_shortcuts', serviceMessages.tooManyShortcuts);
  }
  if (new Set(serviceKeys).size < serviceKeys.length) {
    throw new ApiError(422, 'duplicate_shortcut', serviceMessages.duplicateShortcut);
  }
  await upsertRows(db, 'shortcuts', [{ userId, serviceKeys }], {
    key: { userId: 'uuid' },
    values: { serviceKeys: 'text[]' },
  });
}
