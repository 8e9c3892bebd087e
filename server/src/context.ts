import type { Logger } from 'pino';

import type { Clock } from './clock';
import type { Config } from './config';
import type { DatabaseConnection } from './db/connection';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './pushSender';

/** Everything that an entry point hands to the server. */
export interface ServerContext extends DatabaseConnection {
  config: Config;
  logger: Logger;
  mailer: Mailer;
  clock: Clock;
  /** Without a gateway, notifications reach members through the inbox and by mail only. */
  push?: PushSender;
}
