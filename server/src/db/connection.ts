import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { DB } from './schema';

/** The connection pool or a transaction. */
export type Database = Kysely<DB>;

export interface DatabaseConnection {
  db: Database;
  /** The pool behind `db`, for libraries that take a pg client. */
  pool: pg.Pool;
}

const CONNECTION_TIMEOUT_MS = 10_000;

// The default parser makes a DATE a local-time Date, which shifts the day in other time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

export function connectDatabase(databaseUrl: string, logger: Logger): DatabaseConnection {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });

  // An unhandled 'error' event ends the process. The pool emits it for idle clients, a client while checked out.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
