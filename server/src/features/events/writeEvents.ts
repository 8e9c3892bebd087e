import type { EventRecord } from '@tonkla/domain/schemas/events';
import { sql } from 'kysely';

import { redirectEventNotices, sendEventNotice } from './notices';
import type { EventRow } from './queries';
import { lockEvent, reallocateSeats } from './seats';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { deleteById } from '../../db/deleteById';
import { upsertRows } from '../../db/recordset';
import type { WriteOutcome } from '../office/officeKind';
import { assertNoRecordConflicts, deduplicateById, type Indexed } from '../office/recordErrors';

async function cancelEvent(context: ServerContext, transaction: Database, event: EventRow): Promise<void> {
  const registrations = await transaction
    .updateTable('registrations')
    .set({ state: 'cancelled' })
    .where('eventId', '=', event.id)
    .where('state', '!=', 'cancelled')
    .returning(['id', 'userId'])
    .execute();
  await transaction
    .updateTable('events')
    .set({ status: 'cancelled', seatsTaken: 0 })
    .where('id', '=', event.id)
    .execute();
  await sendEventNotice(context, transaction, 'cancelled', event, registrations);
}

/** Tells registrants of a new start time, and hands out any seats that the change added. */
async function applyEventChange(context: ServerContext, transaction: Database, previous: EventRow): Promise<void> {
  const event = await lockEvent(transaction, previous.id);
  if (event.startsAt.getTime() !== previous.startsAt.getTime()) {
    const registrations = await transaction
      .selectFrom('registrations')
      .select(['id', 'userId'])
      .where('eventId', '=', event.id)
      .where('state', 'in', ['registered', 'waitlisted'])
      .execute();
    await sendEventNotice(context, transaction, 'rescheduled', event, registrations);
  }
  await reallocateSeats(context, transaction, event.id);
}

export async function writeEvents(
  context: ServerContext,
  transaction: Database,
  allRecords: Indexed<EventRecord>[],
): Promise<WriteOutcome> {
  const uniqueRecords = deduplicateById(allRecords);
  const storedEvents = await transaction
    .selectFrom('events')
    .selectAll()
    .where('id', '=', sql<string>`ANY(${uniqueRecords.map((record) => record.id)})`)
    .orderBy('id')
    .forUpdate()
    .execute();
  const storedById = new Map(storedEvents.map((event) => [event.id, event]));

  const isReopening = ({ id, status }: EventRecord): boolean =>
    storedById.get(id)?.status === 'cancelled' && status !== 'cancelled';
  const warnings = uniqueRecords.filter(isReopening).map(({ id }) => `Event ${id} stays cancelled`);
  const records = uniqueRecords.filter((record) => !isReopening(record));

  assertNoRecordConflicts(
    records.flatMap(({ id, index, capacity, status }) => {
      const seatsTaken = storedById.get(id)?.seatsTaken ?? 0;
      const isTooSmall = status !== 'cancelled' && capacity < seatsTaken;
      return isTooSmall ? [{ index, message: `capacity: ${capacity} is below the ${seatsTaken} seats taken` }] : [];
    }),
  );

  for (const { id, status } of records) {
    const storedEvent = storedById.get(id);
    if (storedEvent && status === 'cancelled') await cancelEvent(context, transaction, storedEvent);
  }
  const rows = records.map((record) => ({
    ...record,
    status: record.status === 'full' ? 'open' : record.status,
    isWithdrawn: false,
  }));
  await upsertRows(transaction, 'events', rows, {
    key: { id: 'text' },
    values: {
      title: 'jsonb',
      agenda: 'jsonb',
      location: 'jsonb',
      online: 'boolean',
      link: 'text',
      startsAt: 'timestamptz',
      endsAt: 'timestamptz',
      capacity: 'integer',
      status: 'event_status',
      isWithdrawn: 'boolean',
    },
  });
  for (const storedEvent of storedEvents) await applyEventChange(context, transaction, storedEvent);

  return { skippedCount: warnings.length, warnings };
}

/** Deletes an event that nobody registered for. Any other is unlisted and, unless it has ended, cancelled. */
export async function withdrawEvent(context: ServerContext, transaction: Database, id: string): Promise<boolean> {
  const event = await lockEvent(transaction, id);
  const registration = await transaction
    .selectFrom('registrations')
    .select('id')
    .where('eventId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (!registration) return deleteById(transaction, 'events', id);

  if (event.endsAt > context.clock.now()) await cancelEvent(context, transaction, event);
  await transaction.updateTable('events').set({ isWithdrawn: true }).where('id', '=', id).execute();
  await redirectEventNotices(transaction, id);
  return true;
}
