import { isDeepStrictEqual } from 'node:util';

import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { Language } from '@tonkla/domain/language';
import {
  type OfficeTicket,
  type Ticket,
  type TicketReply,
  type TicketStatus,
  UNFINISHED_TICKET_STATUSES,
} from '@tonkla/domain/schemas/tickets';
import { sql, type Selectable } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { localizeColumn } from '../../db/json';
import type { Tickets } from '../../db/schema';
import { createNotFoundError } from '../../http/apiError';
import { createHourlyLimit } from '../../http/hourlyLimit';
import { composeReceiptMail, describeReply, replyNoticeTitle } from '../../locales/tickets';
import { enqueueMail } from '../../mail/mailQueue';
import { getUser } from '../members/queries';
import { createNotifications } from '../notifications/createNotifications';

const MAX_TICKETS_PER_HOUR = 10;
const MAX_OFFICE_TICKET_COUNT = 500;

function toTicket(row: Selectable<Tickets>, language: Language): Ticket {
  return {
    id: row.id,
    reference: row.reference,
    type: row.type,
    details: row.details as Ticket['details'],
    status: row.status,
    reply: localizeColumn(row.reply, language) || null,
    createdAt: toBangkokIsoString(row.createdAt),
    repliedAt: row.repliedAt && toBangkokIsoString(row.repliedAt),
  };
}

/** Lists the user's tickets of `types`, latest activity first, without any that were made as another member. */
export async function listTickets(
  db: Database,
  userId: string,
  types: readonly Ticket['type'][],
  language: Language,
): Promise<Ticket[]> {
  const { memberId } = await getUser(db, userId);
  const rows = await db
    .selectFrom('tickets')
    .selectAll()
    .where('userId', '=', userId)
    .where(sql<boolean>`(member_id IS NULL OR member_id = ${memberId})`)
    .where('type', 'in', types)
    .orderBy(sql`coalesce(replied_at, created_at)`, 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => toTicket(row, language));
}

/** A repeat of the latest, unanswered ticket, as after a lost response, resolves to that ticket. */
export async function createTicket(
  context: ServerContext,
  userId: string,
  type: Ticket['type'],
  details: Ticket['details'],
): Promise<Ticket> {
  const [latestTicket] = await listTickets(context.db, userId, [type], 'en');
  if (latestTicket?.reply === null && isDeepStrictEqual(latestTicket.details, details)) return latestTicket;

  await createHourlyLimit(context, 'ticket', MAX_TICKETS_PER_HOUR).consume(userId);
  return context.db.transaction().execute(async (transaction) => {
    const { memberId, language } = await getUser(transaction, userId);
    const row = await transaction
      .insertInto('tickets')
      .values({ userId, memberId, type, details, createdAt: context.clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    const ticket = toTicket(row, language);
    await enqueueMail(transaction, [userId], composeReceiptMail(ticket));
    return ticket;
  });
}

/** Lists the oldest tickets that have `status`, or by default those that are not finished. */
export async function listOfficeTickets(db: Database, status?: TicketStatus): Promise<OfficeTicket[]> {
  const rows = await db
    .selectFrom('tickets')
    .innerJoin('users', 'users.id', 'tickets.userId')
    .leftJoin('members', 'members.memberId', 'tickets.memberId')
    .selectAll('tickets')
    .select(['users.email', 'language', 'name', 'phone'])
    .where('status', 'in', status ? [status] : UNFINISHED_TICKET_STATUSES)
    .orderBy('tickets.id')
    .limit(MAX_OFFICE_TICKET_COUNT)
    .execute();
  return rows.map(({ email, name, phone, language, ...row }) => ({
    ...toTicket(row, language),
    memberId: row.memberId,
    email,
    name,
    phone,
    language,
  }));
}

/** Stores the reply and notifies the member. Sending the same reply again changes nothing. */
export async function replyToTicket(
  context: ServerContext,
  transaction: Database,
  reference: string,
  { reply, status }: TicketReply,
): Promise<void> {
  const ticket = await transaction
    .selectFrom('tickets')
    .select(['id', 'reference', 'userId', 'type'])
    .select(sql<boolean | null>`reply = ${reply}::jsonb AND status = ${status}`.as('isUnchanged'))
    .where('reference', '=', reference.toUpperCase())
    .executeTakeFirst();
  if (!ticket) throw createNotFoundError();
  if (ticket.isUnchanged) return;

  const repliedAt = context.clock.now();
  await transaction.updateTable('tickets').set({ reply, status, repliedAt }).where('id', '=', ticket.id).execute();
  await createNotifications(context, transaction, [
    {
      userId: ticket.userId,
      kind: 'reply',
      deduplicationKey: `ticket:${ticket.id}:${repliedAt.getTime()}`,
      title: replyNoticeTitle,
      body: describeReply(ticket.reference),
      path: ticket.type === 'support' ? '/support' : '/holder?segment=requests',
    },
  ]);
}
