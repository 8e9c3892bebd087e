import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';

import { MIGRATIONS_DIRECTORY } from '../paths';
import type { DatabaseConnection } from './connection';

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  for (const fileName of fileNames) {
    const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      up: async (db) => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations of the job queue and the application. Safe to run from several processes at once. */
export async function migrateDatabase({ db, pool }: DatabaseConnection): Promise<void> {
  await runMigrations({ pgPool: pool });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
