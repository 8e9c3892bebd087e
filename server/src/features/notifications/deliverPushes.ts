import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { localizeColumn } from '../../db/json';
import { createRecordset, upsertRows } from '../../db/recordset';
import { enqueueJob } from '../../jobs/queue';
import type { PushSender } from '../../pushSender';

const BATCH_SIZE = 500;
const FIRST_RETRY_DELAY_SECONDS = 5;

/** The delay doubles after each failure, so the last attempt comes about a day after the first. */
const MAX_ATTEMPT_COUNT = 15;

/** Resolves to the number of deliveries attempted. The rows stay locked meanwhile, so no other worker sends them. */
async function deliverBatch(
  { clock, logger }: ServerContext,
  transaction: Database,
  push: PushSender,
): Promise<number> {
  const now = clock.now();
  const deliveries = await transaction
    .selectFrom('pushDeliveries')
    .innerJoin('notifications', 'notifications.id', 'pushDeliveries.notificationId')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'pushDeliveries.sessionId')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select([
      'notificationId',
      'pushDeliveries.sessionId',
      'attemptCount',
      'token',
      'language',
      'title',
      'body',
      'path',
    ])
    .where('nextAttemptAt', '<=', now)
    .orderBy('nextAttemptAt')
    .limit(BATCH_SIZE)
    .forUpdate('pushDeliveries')
    .skipLocked()
    .execute();
  if (deliveries.length === 0) return 0;

  const results = await Promise.allSettled(
    deliveries.map(async ({ token, notificationId, title, body, path, language }) =>
      push.send(token, {
        id: notificationId,
        title: localizeColumn(title, language),
        body: localizeColumn(body, language),
        path,
      }),
    ),
  );
  const retries = deliveries
    .filter(({ attemptCount }, index) => results[index]?.status === 'rejected' && attemptCount + 1 < MAX_ATTEMPT_COUNT)
    .map((delivery) => ({
      ...delivery,
      attemptCount: delivery.attemptCount + 1,
      nextAttemptAt: addSeconds(now, FIRST_RETRY_DELAY_SECONDS * 2 ** delivery.attemptCount),
    }));

  const key = { notificationId: 'bigint', sessionId: 'uuid' };
  await sql`
    DELETE FROM push_deliveries
    WHERE (notification_id, session_id) IN (SELECT * FROM ${createRecordset(deliveries, key)})`.execute(transaction);
  if (retries.length > 0) {
    logger.warn({ retryCount: retries.length }, 'The push gateway rejected messages');
    const values = { attemptCount: 'integer', nextAttemptAt: 'timestamptz' };
    await upsertRows(transaction, 'pushDeliveries', retries, { key, values });
    await enqueueJob(transaction, 'deliverPushes', min(retries.map((retry) => retry.nextAttemptAt)));
  }
  return deliveries.length;
}

/** Sends every due push. After a crash a batch is sent again under the same ids, by which phones drop the repeats. */
export async function deliverPushes(context: ServerContext): Promise<void> {
  const { db, push } = context;
  if (!push) return;
  let attemptedCount: number;
  do {
    attemptedCount = await db.transaction().execute((transaction) => deliverBatch(context, transaction, push));
  } while (attemptedCount === BATCH_SIZE);
}
