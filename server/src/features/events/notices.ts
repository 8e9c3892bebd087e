import { addCalendarDays, createBangkokInstant, getBangkokDate } from '@tonkla/domain/bangkokTime';
import type { LocalizedText } from '@tonkla/domain/language';

import type { EventRow } from './queries';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { composeCancellationText, describeEvent, eventNoticeTitles } from '../../locales/events';
import { enqueueMail } from '../../mail/mailQueue';
import { createNotifications } from '../notifications/createNotifications';

function getEventPath(eventId: string): string {
  return `/event/${encodeURIComponent(eventId)}`;
}

/** Notifies the owner of each of `registrations` once per `notice` and start time. A cancellation is also mailed. */
export async function sendEventNotice(
  context: ServerContext,
  transaction: Database,
  notice: keyof typeof eventNoticeTitles,
  event: EventRow,
  registrations: { id: string; userId: string }[],
): Promise<void> {
  const title = eventNoticeTitles[notice];
  const body = describeEvent(event.title as LocalizedText, event.startsAt);
  await createNotifications(
    context,
    transaction,
    registrations.map(({ id, userId }) => ({
      userId,
      kind: notice === 'cancelled' ? 'eventCancellation' : 'events',
      deduplicationKey: `event:${notice}:${id}:${event.startsAt.getTime()}`,
      title,
      body,
      path: getEventPath(event.id),
    })),
  );
  if (notice === 'cancelled') {
    const userIds = registrations.map((registration) => registration.userId);
    await enqueueMail(transaction, userIds, { subject: title, text: composeCancellationText(body) });
  }
}

export function sendEventReminders(context: ServerContext): Promise<void> {
  const today = getBangkokDate(context.clock.now());
  return context.db.transaction().execute(async (transaction) => {
    const eventsTomorrow = await transaction
      .selectFrom('events')
      .selectAll()
      .where('startsAt', '>=', createBangkokInstant(addCalendarDays(today, 1)))
      .where('startsAt', '<', createBangkokInstant(addCalendarDays(today, 2)))
      .orderBy('id')
      .execute();
    for (const event of eventsTomorrow) {
      const registrations = await transaction
        .selectFrom('registrations')
        .select(['id', 'userId'])
        .where('eventId', '=', event.id)
        .where('state', '=', 'registered')
        .orderBy('id')
        .execute();
      await sendEventNotice(context, transaction, 'reminder', event, registrations);
    }
  });
}

/** A withdrawn event has no screen, so its notifications open the list of events. */
export async function redirectEventNotices(transaction: Database, eventId: string): Promise<void> {
  await transaction
    .updateTable('notifications')
    .set({ path: '/events' })
    .where('userId', 'in', transaction.selectFrom('registrations').select('userId').where('eventId', '=', eventId))
    .where('path', '=', getEventPath(eventId))
    .execute();
}
