import { canPromoteWaitlist } from '@tonkla/domain/events';
import { sql } from 'kysely';

import { sendEventNotice } from './notices';
import type { EventRow } from './queries';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createNotFoundError } from '../../http/apiError';

/** Every change to an event's registrations takes this lock first, so seats are counted one change at a time. */
export async function lockEvent(transaction: Database, eventId: string): Promise<EventRow> {
  const event = await transaction
    .selectFrom('events')
    .selectAll()
    .where('id', '=', eventId)
    .forUpdate()
    .executeTakeFirst();
  if (!event) throw createNotFoundError();
  return event;
}

function recountSeats(transaction: Database, eventId: string): Promise<EventRow> {
  const seatCount = sql<number>`(
    SELECT count(*) FROM registrations WHERE event_id = events.id AND state IN ('registered', 'attended')
  )`;
  return transaction
    .updateTable('events')
    .set({ seatsTaken: seatCount })
    .where('id', '=', eventId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Recounts the seats of a locked event and gives the free ones to the first members on its waitlist. */
export async function reallocateSeats(context: ServerContext, transaction: Database, eventId: string): Promise<void> {
  const event = await recountSeats(transaction, eventId);
  if (!canPromoteWaitlist(event, context.clock.now())) return;

  const firstInLine = transaction
    .selectFrom('registrations')
    .select('id')
    .where('eventId', '=', eventId)
    .where('state', '=', 'waitlisted')
    .orderBy('sequenceNumber')
    .limit(event.capacity - event.seatsTaken);
  const promoted = await transaction
    .updateTable('registrations')
    .set({ state: 'registered' })
    .where('id', '=', sql<string>`ANY(ARRAY${firstInLine})`)
    .returning(['id', 'userId'])
    .execute();
  if (promoted.length === 0) return;
  await recountSeats(transaction, eventId);
  await sendEventNotice(context, transaction, 'seatWon', event, promoted);
}
