import { groupBy } from '@tonkla/domain/groupBy';
import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from './connection';

/** Small batches let PostgreSQL work on the next one while this process serializes the last. */
const MAX_BATCH_SIZE = 24;

/**
 * Returns a function that lists the rows whose `keyName` equals a key. Calls made in one turn of the event loop share
 * one query, in which `anyKey` is the right-hand side of `=`. Nothing is cached.
 */
export function createBatchedQuery<KeyName extends string, Row extends Record<KeyName, string>>(
  keyName: KeyName,
  selectRows: (db: Database, anyKey: RawBuilder<string>) => Promise<Row[]>,
): (db: Database, key: string) => Promise<Row[]> {
  const loadersByDatabase = new WeakMap<Database, DataLoader<string, Row[]>>();

  function createLoader(db: Database): DataLoader<string, Row[]> {
    const loader = new DataLoader<string, Row[]>(
      async (keys) => {
        const rowsByKey = groupBy(await selectRows(db, sql`ANY(${keys})`), (row): string => row[keyName]);
        return keys.map((key) => rowsByKey.get(key) ?? []);
      },
      { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
    );
    loadersByDatabase.set(db, loader);
    return loader;
  }

  return (db, key) => (loadersByDatabase.get(db) ?? createLoader(db)).load(key);
}
