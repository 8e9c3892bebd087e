import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';

import { systemClock } from './clock';
import { enqueueJob } from './jobs/queue';
import { startDatabaseProxy } from '../test/databaseProxy';
import { createBar, createQuote, createSecurities } from '../test/marketRecords';
import { APPLICATION_NAME, startProductionProcess } from '../test/productionProcess';
import { setUpServerPerTest } from '../test/setUpTestServer';

const server = setUpServerPerTest({ clock: systemClock });

const waitUntil = (condition) => vi.waitUntil(condition, { timeout: 30_000, interval: 20 });

const selectRows = async (query) => (await query.execute(server.db)).rows;

const listConnections = () =>
  selectRows(sql`
    SELECT wait_event_type FROM pg_stat_activity
    WHERE application_name = ${APPLICATION_NAME} AND datname = current_database()`);

const waitUntilBlocked = () =>
  waitUntil(async () => (await listConnections()).some((row) => row.waitEventType === 'Lock'));

async function prepareEvent({ capacity, memberCount }) {
  await server.putRecords('events', [
    { id: 'seminar', title: 'Seminar', startsAt: '2100-01-01T10:00:00Z', endsAt: '2100-01-01T11:00:00Z', capacity },
  ]);
  return Promise.all(Array.from({ length: memberCount }, () => server.signIn()));
}

const registerMember = (serverProcess, member) =>
  serverProcess.sendRequest('POST', '/events/seminar/registrations', member.accessToken);

const publishQuote = (last) =>
  server.putRecords('quotes', [createQuote('AAA', last, 0, { asOf: new Date().toISOString() })]);

const getLastPrice = async (serverProcess) =>
  (await serverProcess.sendRequest('GET', '/quotes?symbols=AAA')).body[0]?.last;

describe('two processes', () => {
  const startTwoProcesses = () => Promise.all([startProductionProcess(server), startProductionProcess(server)]);

  test('200 members asking at once for 50 seats get exactly 50', async () => {
    const members = await prepareEvent({ capacity: 50, memberCount: 200 });
    const processes = await startTwoProcesses();
    const responses = await Promise.all(members.map((member, index) => registerMember(processes[index % 2], member)));

    expect(responses.filter(({ body }) => body.state === 'registered')).toHaveLength(50);
    expect(responses.filter(({ body }) => body.code === 'event_full')).toHaveLength(150);
    expect(await selectRows(sql`SELECT id FROM registrations`)).toHaveLength(50);
  });

  test('a published quote is served by both', async () => {
    await server.putRecords('securities', createSecurities('AAA'));
    const processes = await startTwoProcesses();
    await publishQuote(12.5);
    await expect.poll(() => Promise.all(processes.map(getLastPrice)), { timeout: 30_000 }).toEqual([12.5, 12.5]);
  });
});

describe('a killed process', () => {
  test('loses no acknowledged registration', async () => {
    const members = await prepareEvent({ capacity: 500, memberCount: 200 });
    const serverProcess = await startProductionProcess(server);
    const acknowledgedIds = [];
    const results = await Promise.allSettled(
      Array.from({ length: 10 }, async () => {
        while (members.length > 0) {
          acknowledgedIds.push((await registerMember(serverProcess, members.pop())).body.id);
          if (acknowledgedIds.length === 30) await serverProcess.stop('SIGKILL');
        }
      }),
    );

    const [{ seatsTaken, storedIds }] = await selectRows(
      sql`SELECT seats_taken, ARRAY(SELECT id FROM registrations) AS stored_ids FROM events`,
    );
    expect(results.map((result) => result.status)).toContain('rejected');
    expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
    expect(seatsTaken).toBe(storedIds.length);
  });

  test('leaves nothing of an unfinished import', async () => {
    await server.putRecords('securities', createSecurities('AAA'));
    const serverProcess = await startProductionProcess(server);

    // An import writes daily_prices before price_dates, so this lock suspends it halfway.
    await server.db.transaction().execute(async (transaction) => {
      await sql`LOCK price_dates IN EXCLUSIVE MODE`.execute(transaction);
      const bars = [createBar('AAA', '2026-08-10', 10)];
      const settled = Promise.allSettled([
        serverProcess.sendRequest('PUT', '/office/prices', server.config.OFFICE_KEY, bars),
      ]);
      await waitUntilBlocked();
      await Promise.all([serverProcess.stop('SIGKILL'), settled]);
    });
    await waitUntil(async () => (await listConnections()).length === 0);

    expect(await selectRows(sql`SELECT date FROM daily_prices UNION ALL SELECT date FROM price_dates`)).toEqual([]);
  });
});

describe('lost database connections', () => {
  /** Starts a process that serves AAA at 10 and reaches the database through a proxy. */
  async function startProxiedProcess() {
    await server.putRecords('securities', createSecurities('AAA'));
    await publishQuote(10);
    const proxy = await startDatabaseProxy(server.config.DATABASE_URL);
    const serverProcess = await startProductionProcess({ config: { ...server.config, DATABASE_URL: proxy.url } });
    return { ...serverProcess, setDatabaseReachable: proxy.setReachable };
  }

  test('market reads go on from memory', async () => {
    const serverProcess = await startProxiedProcess();
    serverProcess.setDatabaseReachable(false);
    expect((await serverProcess.sendRequest('GET', '/ready')).status).toBe(503);
    expect(await getLastPrice(serverProcess)).toBe(10);
  });

  test('the process catches up once the database is back', async () => {
    const serverProcess = await startProxiedProcess();
    serverProcess.setDatabaseReachable(false);
    await publishQuote(11);
    serverProcess.setDatabaseReachable(true);
    await expect.poll(() => getLastPrice(serverProcess), { timeout: 30_000 }).toBe(11);
  });

  test('a job in progress does not crash the process', async () => {
    const serverProcess = await startProxiedProcess();
    await server.db.transaction().execute(async (transaction) => {
      await sql`LOCK sessions`.execute(transaction);
      await enqueueJob(server.db, 'deleteExpiredSessions');
      await waitUntilBlocked();
      serverProcess.setDatabaseReachable(false);
    });
    await publishQuote(11);
    serverProcess.setDatabaseReachable(true);
    await expect.poll(() => getLastPrice(serverProcess), { timeout: 30_000 }).toBe(11);
  });

  test('jobs run again once the database is back', async () => {
    const serverProcess = await startProxiedProcess();
    serverProcess.setDatabaseReachable(false);
    const member = await server.signIn();
    await member.post('/me/deletion-request');
    await serverProcess.sendRequest('GET', '/ready');
    serverProcess.setDatabaseReachable(true);
    await expect.poll(() => server.mailbox, { timeout: 30_000 }).toMatchObject([{ to: member.user.email }]);
  });
});
