import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import { acquireAdvisoryLock } from '../../db/advisoryLock';
import type { Database } from '../../db/connection';

interface OfficeWrite {
  kind: string;
  operation: string;
  recordCount: number;
  /** Rolls the transaction back, so that `write` only checks. */
  dryRun?: boolean;
}

/** Runs `write` in one transaction and records it in the audit log. */
export async function executeOfficeWrite<Result>(
  { db, clock }: ServerContext,
  { kind, operation, recordCount, dryRun }: OfficeWrite,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    // Concurrent bulk upserts of one kind could lock the same rows in opposite orders.
    await acquireAdvisoryLock(transaction, `office:${kind}`);
    if (dryRun) await sql`SAVEPOINT dry_run`.execute(transaction);
    const result = await write(transaction);
    await transaction
      .insertInto('officeWrites')
      .values({ writtenAt: clock.now(), kind, operation, recordCount })
      .execute();
    if (dryRun) await sql`ROLLBACK TO SAVEPOINT dry_run`.execute(transaction);
    return result;
  });
}
