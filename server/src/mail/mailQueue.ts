import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import type { Feature } from '../features/feature';
import { enqueueJob } from '../jobs/queue';
import type { MailMessage } from './mailer';

/** Sends `message` after `transaction` commits, and retries while the SMTP server is unavailable. */
export function enqueueMail(transaction: Database, message: MailMessage): Promise<void> {
  return enqueueJob(transaction, 'sendMail', message);
}

export function createMailFeature({ mailer }: ServerContext): Feature {
  return { tasks: { sendMail: (payload) => mailer.send(payload as MailMessage) } };
}
