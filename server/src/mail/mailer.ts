import { isLoopbackHost } from '@tonkla/domain/urls';
import { createTransport } from 'nodemailer';

import type { Config } from '../config';

/** Plain text only, so a member's own words can never become markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8_000;

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const smtpUrl = new URL(config.SMTP_URL);
  if (!isLoopbackHost(smtpUrl.hostname)) smtpUrl.searchParams.set('requireTLS', 'true');
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    smtpUrl.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(smtpUrl.href, { from: config.MAIL_FROM });

  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
