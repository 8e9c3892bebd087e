import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { MailMessage } from '@tonkla/server/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailCatcher {
  url: string;
  stop(): Promise<void>;
}

/** Starts a loopback SMTP server that passes each message to `onMessage` and delivers nothing. Port 0 is any free port. */
export async function startMailCatcher(onMessage: (message: MailMessage) => void, port = 0): Promise<MailCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const recipient of envelope.rcptTo) onMessage({ to: recipient.address, subject, text });
        done();
      }, done);
    },
  });
  // A client that disconnects mid-message emits 'error', which would otherwise end the process.
  smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
