import { createOfficeClient, type OfficeClient } from '@tonkla/server/cli/officeClient';
import { systemClock } from '@tonkla/server/clock';
import { parseConfig } from '@tonkla/server/config';
import type { ServerContext } from '@tonkla/server/context';
import { connectDatabase } from '@tonkla/server/db/connection';
import { createLogger } from '@tonkla/server/logger';
import { createSmtpMailer, type MailMessage } from '@tonkla/server/mail/mailer';
import { startServer } from '@tonkla/server/server';

import { startGateway } from './gateway';
import { startMailCatcher } from './mailCatcher';

interface DevServerOptions {
  databaseUrl: string;
  /** The origins from which browsers open the app. */
  appUrls: string[];
  onMail(message: MailMessage): void;
  /** Each defaults to any free port. */
  apiPort?: number;
  gatewayPort?: number;
}

export interface DevServer {
  apiUrl: string;
  pushUrl: string;
  mediaUrl: string;
  context: ServerContext;
  office: OfficeClient;
  stop(): Promise<void>;
}

/** The server's dev entry: the production server with a mail catcher and the local push gateway handed in. */
export async function startDevServer({
  databaseUrl,
  appUrls,
  onMail,
  apiPort = 0,
  gatewayPort = 0,
}: DevServerOptions): Promise<DevServer> {
  const mailCatcher = await startMailCatcher(onMail);
  const gateway = await startGateway(gatewayPort);
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    PORT: String(apiPort),
    PUBLIC_URL: `http://127.0.0.1:${apiPort}`,
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'Tonkla <no-reply@tonkla.example>',
    SESSION_SECRET: process.env.SESSION_SECRET || 'development-only-session-secret-000',
    OFFICE_KEY: process.env.OFFICE_KEY || 'development-only-office-key-0000000',
    REDIRECT_URIS: [...appUrls.map((url) => `${url}/sign-in`), 'app.tonkla.investor://sign-in'].join(),
    LOG_LEVEL: 'error',
  });
  const logger = createLogger(config.LOG_LEVEL);
  const context = {
    ...connectDatabase(databaseUrl, logger),
    config,
    logger,
    mailer: createSmtpMailer(config),
    clock: systemClock,
    push: gateway,
  };
  const server = await startServer(context);

  return {
    apiUrl: server.url,
    pushUrl: `${gateway.url}/push`,
    mediaUrl: gateway.url,
    context,
    office: createOfficeClient({ API_URL: server.url, OFFICE_KEY: config.OFFICE_KEY }),
    async stop() {
      await server.stop();
      await Promise.all([gateway.stop(), mailCatcher.stop()]);
    },
  };
}
