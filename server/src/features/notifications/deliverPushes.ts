import { once } from 'node:events';

import type { PushMessage } from '@tonkla/domain/push';
import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { localizeColumn } from '../../db/json';
import { createRecordset } from '../../db/recordset';
import { enqueueJob } from '../../jobs/queue';
import type { PushSender } from '../../pushSender';

const BATCH_SIZE = 500;
const FIRST_RETRY_DELAY_SECONDS = 5;

/** The delay doubles after each failure, so the last attempt comes about a day after the first. */
const MAX_ATTEMPT_COUNT = 15;

const SEND_TIMEOUT_MS = 10_000;

/** Longer than the send timeout, so that a lease expires only if its worker has crashed. */
const LEASE_SECONDS = 60;

const KEY_COLUMNS = { notificationId: 'bigint', sessionId: 'uuid' };

interface Delivery {
  notificationId: string;
  sessionId: string;
  attemptCount: number;
  nextAttemptAt: Date;
  token: string;
  message: PushMessage;
}

/** An update, not an upsert: a delivery whose session has ended in the meantime stays deleted. */
async function rescheduleDeliveries(db: Database, deliveries: Delivery[]): Promise<void> {
  await sql`
    UPDATE push_deliveries SET attempt_count = input."attemptCount", next_attempt_at = input."nextAttemptAt"
    FROM ${createRecordset(deliveries, { ...KEY_COLUMNS, attemptCount: 'integer', nextAttemptAt: 'timestamptz' })}
    WHERE notification_id = input."notificationId" AND session_id = input."sessionId"`.execute(db);
}

/** Postpones a batch of due deliveries, which hides it from other workers without holding locks during the send. */
async function leaseDeliveries(transaction: Database, now: Date): Promise<Delivery[]> {
  const rows = await transaction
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
  const deliveries = rows.map(({ title, body, path, language, ...row }) => ({
    ...row,
    nextAttemptAt: addSeconds(now, LEASE_SECONDS),
    message: {
      id: row.notificationId,
      title: localizeColumn(title, language),
      body: localizeColumn(body, language),
      path,
    },
  }));
  await rescheduleDeliveries(transaction, deliveries);
  return deliveries;
}

/** Resolves to whether another batch should follow at once. After a timeout it should not, so other jobs can run. */
async function deliverBatch({ db, clock, logger }: ServerContext, push: PushSender): Promise<boolean> {
  const deliveries = await db.transaction().execute((transaction) => leaseDeliveries(transaction, clock.now()));
  if (deliveries.length === 0) return false;

  const timeoutSignal = AbortSignal.timeout(SEND_TIMEOUT_MS);
  const timeout = once(timeoutSignal, 'abort').then(() => timeoutSignal.throwIfAborted());
  const results = await Promise.allSettled(
    deliveries
      .map(async ({ token, message }) => push.send(token, message))
      .map((send) => Promise.race([send, timeout])),
  );
  const needsRetry = ({ attemptCount }: Delivery, index: number): boolean =>
    results[index]?.status === 'rejected' && attemptCount + 1 < MAX_ATTEMPT_COUNT;

  const finished = deliveries.filter((delivery, index) => !needsRetry(delivery, index));
  await sql`
    DELETE FROM push_deliveries
    WHERE (notification_id, session_id) IN (SELECT * FROM ${createRecordset(finished, KEY_COLUMNS)})`.execute(db);

  const retries = deliveries.filter(needsRetry).map((delivery) => ({
    ...delivery,
    attemptCount: delivery.attemptCount + 1,
    nextAttemptAt: addSeconds(clock.now(), FIRST_RETRY_DELAY_SECONDS * 2 ** delivery.attemptCount),
  }));
  if (retries.length > 0) {
    logger.warn({ retryCount: retries.length }, 'The push gateway rejected messages or timed out');
    await rescheduleDeliveries(db, retries);
    await enqueueJob(db, 'deliverPushes', min(retries.map((retry) => retry.nextAttemptAt)));
  }
  return deliveries.length === BATCH_SIZE && !timeoutSignal.aborted;
}

/** Sends every due push. After a crash a batch is sent again under the same ids, by which phones drop the repeats. */
export async function deliverPushes(context: ServerContext): Promise<void> {
  const { push } = context;
  if (!push) return;
  let shouldContinue: boolean;
  do {
    shouldContinue = await deliverBatch(context, push);
  } while (shouldContinue);
}
