import { systemClock } from './clock';
import { parseConfig } from './config';
import { connectDatabase } from './db/connection';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { startServer } from './server';

try {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const connection = connectDatabase(config.DATABASE_URL, logger);
  await connection.pool.query('SELECT 1').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });

  const mailer = createSmtpMailer(config);
  const server = await startServer({ ...connection, config, logger, mailer, clock: systemClock });

  // The handlers stay installed because npm forwards a signal that the process group has already received.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stop();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
