import { sql } from 'kysely';

import type { Database } from '../db/connection';

/** Hourly from 08:00 to 20:00 in Bangkok, as a UTC cron expression. */
export const DAYTIME_HOURLY_SCHEDULE = '0 1-13 * * *';

/** Enqueues a job as part of `transaction`, so the job exists if and only if the transaction commits. */
export async function enqueueJob(transaction: Database, taskName: string, runAt?: Date): Promise<void> {
  await sql`SELECT graphile_worker.add_job(${taskName}, run_at => ${runAt ?? null})`.execute(transaction);
}
