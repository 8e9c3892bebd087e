import { sql } from 'kysely';

import type { Database } from '../db/connection';

interface JobOptions {
  runAt?: Date;
  /** A pending job with the same key is replaced. */
  jobKey?: string;
}

/** Enqueues a job as part of `transaction`, so the job exists if and only if the transaction commits. */
export async function enqueueJob(
  transaction: Database,
  taskName: string,
  payload: object = {},
  { runAt, jobKey }: JobOptions = {},
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      ${taskName}, ${JSON.stringify(payload)}::json, run_at => ${runAt ?? null}, job_key => ${jobKey ?? null}
    )`.execute(transaction);
}
