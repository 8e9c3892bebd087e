import type { Translations } from '@tonkla/domain/language';
import { sql } from 'kysely';
import { z } from 'zod';

import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { deleteById } from '../db/deleteById';
import { localizeColumn } from '../db/json';
import type { Feature } from '../features/feature';

export type MemberMail = Record<'subject' | 'text', Translations>;

const MailJobSchema = z.object({ mailId: z.string() });

/** Mails each user in their language after `transaction` commits. The job retries while SMTP is unavailable. */
export async function enqueueMail(transaction: Database, userIds: string[], mail: MemberMail): Promise<void> {
  await sql`
    WITH queued AS (
      INSERT INTO outgoing_mail (user_id, subject, text)
      SELECT unnest(${userIds}::uuid[]), ${mail.subject}::jsonb, ${mail.text}::jsonb
      RETURNING id
    )
    SELECT graphile_worker.add_job('sendMail', json_build_object('mailId', id::text)) FROM queued`.execute(transaction);
}

async function sendQueuedMail({ db, mailer }: ServerContext, mailId: string): Promise<void> {
  const mail = await db
    .selectFrom('outgoingMail')
    .innerJoin('users', 'users.id', 'outgoingMail.userId')
    .select(['email', 'language', 'subject', 'text'])
    .where('outgoingMail.id', '=', mailId)
    .executeTakeFirst();
  if (!mail) return;

  await mailer.send({
    to: mail.email,
    subject: localizeColumn(mail.subject, mail.language),
    text: localizeColumn(mail.text, mail.language),
  });
  await deleteById(db, 'outgoingMail', mailId);
}

export function createMailFeature(context: ServerContext): Feature {
  return { tasks: { sendMail: (payload) => sendQueuedMail(context, MailJobSchema.parse(payload).mailId) } };
}
