import { randomBytes } from 'node:crypto';

import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/tonkla_dev';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the maintenance database of the server that DATABASE_URL names. */
async function executeAdminQuery(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(DEV_DATABASE_URL).host} (${error.message || error.code}).\n` +
        'Start a PostgreSQL server there, or set DATABASE_URL to one whose user may create databases.',
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseName: string): Promise<void> {
  await executeAdminQuery(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`);
}

export async function ensureDevDatabase(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const { rowCount } = await executeAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) await createDatabase(databaseName);
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `tonkla_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  return {
    url: getDatabaseUrl(databaseName),
    async drop() {
      await executeAdminQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
