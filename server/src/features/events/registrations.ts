import { canCancel, getEventStatus } from '@tonkla/domain/events';
import { sql } from 'kysely';

import type { EventRow } from './queries';
import { lockEvent, reallocateSeats } from './seats';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import type { RegistrationState } from '../../db/schema';
import { ApiError, createNotFoundError } from '../../http/apiError';
import { eventMessages } from '../../locales/events';

interface RegistrationAttempt {
  userId: string;
  eventId: string;
  acceptsWaitlist: boolean;
}

/** Resolves to the state to give the user's registration, or to null if an existing one stays as it is. Throws a refusal. */
async function decideRegistration(
  db: Database,
  { userId, eventId, acceptsWaitlist }: RegistrationAttempt,
  now: Date,
): Promise<'registered' | 'waitlisted' | null> {
  const { rows } = await sql<
    Pick<EventRow, 'status' | 'startsAt' | 'capacity' | 'seatsTaken'> & { currentState: RegistrationState | null }
  >`
    SELECT status, starts_at, capacity, seats_taken, (
      SELECT state FROM registrations WHERE event_id = events.id AND user_id = ${userId} AND state <> 'cancelled'
    ) AS current_state
    FROM events WHERE id = ${eventId}`.execute(db);
  const [event] = rows;
  if (!event) throw createNotFoundError();

  const status = getEventStatus(event, now);
  // Nobody is promoted inside the last 24 hours, so a waitlisted member may claim a free seat like anyone else.
  if (event.currentState === 'waitlisted' && status === 'open') return 'registered';
  if (event.currentState) return null;
  if (status === 'cancelled') throw new ApiError(409, 'event_cancelled', eventMessages.eventCancelled);
  if (status === 'closed') throw new ApiError(409, 'event_closed', eventMessages.eventClosed);
  if (status === 'full' && !acceptsWaitlist) throw new ApiError(409, 'event_full', eventMessages.eventFull);
  return status === 'open' ? 'registered' : 'waitlisted';
}

export async function registerForEvent({ db, clock }: ServerContext, attempt: RegistrationAttempt): Promise<void> {
  const { userId, eventId } = attempt;
  await db.connection().execute(async (connection) => {
    // In a rush most requests are refused here, without queueing for the lock.
    if (!(await decideRegistration(connection, attempt, clock.now()))) return;

    await connection.transaction().execute(async (transaction) => {
      const { seatsTaken } = await lockEvent(transaction, eventId);
      const state = await decideRegistration(transaction, attempt, clock.now());
      if (!state) return;
      await transaction
        .insertInto('registrations')
        .values({ userId, eventId, state, createdAt: clock.now() })
        .onConflict((conflict) =>
          conflict.columns(['eventId', 'userId']).where('state', '<>', sql.lit('cancelled')).doUpdateSet({ state }),
        )
        .execute();
      if (state === 'registered') {
        await transaction
          .updateTable('events')
          .set({ seatsTaken: seatsTaken + 1 })
          .where('id', '=', eventId)
          .execute();
      }
    });
  });
}

export function cancelRegistration(context: ServerContext, userId: string, registrationId: string): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    const ownRegistration = transaction
      .selectFrom('registrations')
      .select(['eventId', 'state'])
      .where('id', '=', registrationId)
      .where('userId', '=', userId);
    const registration = await ownRegistration.executeTakeFirst();
    if (!registration) throw createNotFoundError();

    const event = await lockEvent(transaction, registration.eventId);
    // The state may have changed while this transaction waited for the lock.
    const { state } = await ownRegistration.executeTakeFirstOrThrow();
    if (state === 'cancelled') return;
    if (!canCancel(state, event, context.clock.now())) {
      throw new ApiError(409, 'cancellation_too_late', eventMessages.cancellationTooLate);
    }
    await transaction
      .updateTable('registrations')
      .set({ state: 'cancelled' })
      .where('id', '=', registrationId)
      .execute();
    await reallocateSeats(context, transaction, event.id);
  });
}

/** Ordered by id, so that concurrent callers lock the events in the same order. */
async function listRegisteredEventIds(transaction: Database, userId: string): Promise<string[]> {
  const registrations = await transaction
    .selectFrom('registrations')
    .select('eventId')
    .distinct()
    .where('userId', '=', userId)
    .orderBy('eventId')
    .execute();
  return registrations.map((registration) => registration.eventId);
}

/** Deletes all of a user's registrations, whatever the deadline, and passes their seats on. */
export async function deleteRegistrations(
  context: ServerContext,
  transaction: Database,
  userId: string,
): Promise<void> {
  for (const eventId of await listRegisteredEventIds(transaction, userId)) {
    await lockEvent(transaction, eventId);
    await transaction.deleteFrom('registrations').where('userId', '=', userId).where('eventId', '=', eventId).execute();
    await reallocateSeats(context, transaction, eventId);
  }
}

/** Moves the registrations of `sourceId` to `targetId`. Of several for one event, the most advanced one stays. */
export async function mergeRegistrations(
  context: ServerContext,
  transaction: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  for (const eventId of await listRegisteredEventIds(transaction, sourceId)) {
    await lockEvent(transaction, eventId);
    await sql`
      DELETE FROM registrations WHERE id IN (
        SELECT id FROM registrations WHERE event_id = ${eventId} AND user_id IN (${sourceId}, ${targetId})
        ORDER BY array_position('{attended,registered,waitlisted,cancelled}', state), sequence_number OFFSET 1
      )`.execute(transaction);
    await transaction
      .updateTable('registrations')
      .set({ userId: targetId })
      .where('userId', '=', sourceId)
      .where('eventId', '=', eventId)
      .execute();
    await reallocateSeats(context, transaction, eventId);
  }
}
