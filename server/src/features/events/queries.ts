import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import { getEventStatus, holdsSeat } from '@tonkla/domain/events';
import type { Language } from '@tonkla/domain/language';
import type { ExchangeEvent, Registration } from '@tonkla/domain/schemas/events';
import { sql, type Selectable } from 'kysely';

import type { ServerContext } from '../../context';
import { localizeColumn } from '../../db/json';
import type { Events } from '../../db/schema';
import { createNotFoundError } from '../../http/apiError';

export type EventRow = Selectable<Events>;

const WAITLIST_POSITION = sql<number | null>`
  CASE WHEN registrations.state = 'waitlisted' THEN (
    SELECT count(*)::integer FROM registrations ahead
    WHERE ahead.event_id = registrations.event_id AND ahead.state = 'waitlisted'
      AND ahead.sequence_number <= registrations.sequence_number
  ) END`;

function toEvent(row: EventRow, language: Language, now: Date): ExchangeEvent {
  return {
    id: row.id,
    title: localizeColumn(row.title, language),
    agenda: localizeColumn(row.agenda, language),
    location: localizeColumn(row.location, language) || null,
    online: row.online,
    startsAt: toBangkokIsoString(row.startsAt),
    endsAt: toBangkokIsoString(row.endsAt),
    capacity: row.capacity,
    seatsTaken: row.seatsTaken,
    status: getEventStatus(row, now),
  };
}

export async function listUpcomingEvents({ db, clock }: ServerContext, language: Language): Promise<ExchangeEvent[]> {
  const now = clock.now();
  const rows = await db
    .selectFrom('events')
    .selectAll()
    .where('endsAt', '>', now)
    .where('isWithdrawn', '=', false)
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => toEvent(row, language, now));
}

export async function getEvent({ db, clock }: ServerContext, id: string, language: Language): Promise<ExchangeEvent> {
  const row = await db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', id)
    .where('isWithdrawn', '=', false)
    .executeTakeFirst();
  if (!row) throw createNotFoundError();
  return toEvent(row, language, clock.now());
}

/** Lists the user's latest registration for each event, or only for `eventId`, by the events' start. */
export async function listRegistrations(
  { db, clock }: ServerContext,
  userId: string,
  language: Language,
  eventId?: string,
): Promise<Registration[]> {
  let query = db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .distinctOn(['startsAt', 'events.id'])
    .selectAll('events')
    .select(['registrations.id as registrationId', 'state', 'createdAt', WAITLIST_POSITION.as('waitlistPosition')])
    .where('userId', '=', userId);
  if (eventId) query = query.where('events.id', '=', eventId);
  const rows = await query.orderBy('startsAt').orderBy('events.id').orderBy('sequenceNumber', 'desc').execute();

  return rows.map((row) => ({
    id: row.registrationId,
    userId,
    eventId: row.id,
    state: row.state,
    createdAt: toBangkokIsoString(row.createdAt),
    waitlistPosition: row.waitlistPosition,
    link: holdsSeat(row.state) ? row.link : null,
    event: toEvent(row, language, clock.now()),
  }));
}
