// Writes server/src/db/schema.ts from the migrations. With --verify, fails if that file is out of date.
import { spawnSync } from 'node:child_process';

import { connectDatabase } from '@tonkla/server/db/connection';
import { migrateDatabase } from '@tonkla/server/db/migrate';
import { createLogger } from '@tonkla/server/logger';

import { createTemporaryDatabase } from '../server/databases';

const database = await createTemporaryDatabase().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
const connection = connectDatabase(database.url, createLogger('error'));
try {
  await migrateDatabase(connection);
  const { status } = spawnSync(
    'kysely-codegen',
    [
      `--url=${database.url}`,
      '--dialect=postgres',
      '--camel-case',
      '--date-parser=string',
      '--include-pattern=public.*',
      '--log-level=error',
      '--out-file=server/src/db/schema.ts',
      ...process.argv.slice(2),
    ],
    { stdio: 'inherit', shell: process.platform === 'win32' },
  );
  process.exitCode = status ?? 1;
} finally {
  await connection.pool.end();
  await database.drop();
}
