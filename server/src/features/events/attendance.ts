import { getBangkokDate, toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { Registrant } from '@tonkla/domain/schemas/events';

import { lockEvent } from './seats';
import type { Database } from '../../db/connection';
import { createInvalidInputError, createNotFoundError } from '../../http/apiError';
import { assertNoRecordConflicts } from '../office/recordErrors';

export async function listRegistrants(db: Database, eventId: string): Promise<Registrant[]> {
  const event = await db.selectFrom('events').select('id').where('id', '=', eventId).executeTakeFirst();
  if (!event) throw createNotFoundError();

  const rows = await db
    .selectFrom('registrations')
    .innerJoin('users', 'users.id', 'registrations.userId')
    .leftJoin('members', 'members.email', 'users.email')
    .select(['registrations.id', 'state', 'registrations.createdAt', 'memberId', 'users.email'])
    .select((eb) => eb.fn.coalesce('name', 'users.displayName', 'members.displayName').as('name'))
    .where('eventId', '=', eventId)
    .orderBy('sequenceNumber')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: toBangkokIsoString(row.createdAt) }));
}

/** Refuses the whole request if any of `registrationIds` does not hold a seat at the event. */
export async function markAttendance(
  transaction: Database,
  eventId: string,
  registrationIds: string[],
  now: Date,
): Promise<void> {
  const eventDate = getBangkokDate((await lockEvent(transaction, eventId)).startsAt);
  if (getBangkokDate(now) < eventDate) throw createInvalidInputError(`Event ${eventId} is not until ${eventDate}`);

  const markedRows = await transaction
    .updateTable('registrations')
    .set({ state: 'attended' })
    .where('eventId', '=', eventId)
    .where('id', 'in', registrationIds)
    .where('state', 'in', ['registered', 'attended'])
    .returning('id')
    .execute();
  const markedIds = new Set(markedRows.map((row) => row.id));
  assertNoRecordConflicts(
    registrationIds.flatMap((id, index) =>
      markedIds.has(id) ? [] : [{ index, message: `Registration ${id} holds no seat at event ${eventId}` }],
    ),
  );
}
