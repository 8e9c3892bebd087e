import type pg from 'pg';

/** The tables that hold rows as soon as the migrations have run. */
const BOOKKEEPING_TABLES = ['kysely_migration', 'kysely_migration_lock', 'market_revision'];

async function holdsData(pool: pg.Pool): Promise<boolean> {
  const { rows: tables } = await pool.query<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema', 'graphile_worker') AND tablename <> ALL($1)`,
    [BOOKKEEPING_TABLES],
  );
  const { rowCount } = await pool.query(
    `${tables.map(({ name }) => `SELECT FROM ${name}`).join(' UNION ALL ')} LIMIT 1`,
  );
  return rowCount !== 0;
}

/** Runs `loadSamples` once, and never in a database that holds other data. Resolves to whether it holds samples. */
export async function ensureSamples(pool: pg.Pool, loadSamples: () => Promise<void>): Promise<boolean> {
  const { rowCount: markerCount } = await pool.query(`SELECT FROM pg_tables WHERE tablename = 'dev_samples'`);
  if (markerCount === 0) {
    if (await holdsData(pool)) return false;
    // The table marks the database as one for samples. Its row marks a load that was not interrupted.
    await pool.query('CREATE TABLE dev_samples (loaded_at timestamptz NOT NULL)');
  }

  const { rowCount: loadCount } = await pool.query('SELECT FROM dev_samples');
  if (loadCount === 0) {
    await loadSamples();
    await pool.query('INSERT INTO dev_samples VALUES (now())');
  }
  return true;
}
