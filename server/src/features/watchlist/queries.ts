import { MAX_WATCHLIST_SIZE } from '@tonkla/domain/schemas/watchlist';
import type { Selectable } from 'kysely';

import type { ServerContext } from '../../context';
import { createBatchedQuery } from '../../db/batchedQuery';
import type { Database } from '../../db/connection';
import type { WatchItems } from '../../db/schema';
import { ApiError } from '../../http/apiError';
import { marketMessages } from '../../locales/market';
import { executeWithUserLock } from '../members/queries';

export type WatchItemRow = Selectable<WatchItems>;

export const listWatchItems = createBatchedQuery('userId', (db, anyUserId) =>
  db.selectFrom('watchItems').selectAll().where('userId', '=', anyUserId).orderBy('sortOrder').execute(),
);

/** Appends `symbol` to the watchlist, or resolves to its existing item. */
export function addWatchItem({ db, clock }: ServerContext, userId: string, symbol: string): Promise<WatchItemRow> {
  return executeWithUserLock(db, userId, async (transaction) => {
    const items = await listWatchItems(transaction, userId);
    const existingItem = items.find((item) => item.symbol === symbol);
    if (existingItem) return existingItem;
    if (items.length >= MAX_WATCHLIST_SIZE) throw new ApiError(409, 'watchlist_full', marketMessages.watchlistFull);

    const newItem = { userId, symbol, addedAt: clock.now(), sortOrder: (items.at(-1)?.sortOrder ?? -1) + 1 };
    await transaction.insertInto('watchItems').values(newItem).execute();
    return newItem;
  });
}

export async function removeWatchItem(db: Database, userId: string, symbol: string): Promise<void> {
  await db.deleteFrom('watchItems').where('userId', '=', userId).where('symbol', '=', symbol).execute();
}
