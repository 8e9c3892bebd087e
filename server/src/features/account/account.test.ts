import { beforeEach, describe, expect, test } from 'vitest';

import { populateMember } from '../../../test/populateMember';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { TEST_START_TIME } from '../../../test/testServer';

const server = setUpTestServer();
let records;
let member;

beforeEach(async () => {
  records = await populateMember(server);
  member = records.member;
});

const carryOutDeletion = () => server.office.post(`/office/deletions/${member.user.id}`);

/** Scans every table of every schema, the job queue's included. */
async function findTablesMentioningMember() {
  const pattern = [member.user.id, member.user.memberId, member.user.email, records.marker].join('|');
  const { rows: tables } = await server.pool.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const matchingTables = [];
  for (const { name } of tables) {
    const { rowCount } = await server.pool.query(`SELECT FROM ${name} AS entry WHERE entry::text ~ $1`, [pattern]);
    if (rowCount > 0) matchingTables.push(name);
  }
  return matchingTables;
}

test('a member who has not asked cannot be deleted', async () => {
  expect((await carryOutDeletion()).status).toBe(404);
});

describe('after a deletion request', () => {
  let otherDevice;

  beforeEach(async () => {
    otherDevice = await server.signIn({ email: member.user.email });
    await member.post('/me/deletion-request');
  });

  test('every session has ended', async () => {
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  test('a confirmation is mailed', async () => {
    await server.runJobs();
    expect(server.mailbox).toContainEqual(
      expect.objectContaining({ to: member.user.email, subject: 'We received your data deletion request' }),
    );
  });

  test('the back office lists the request', async () => {
    expect((await server.office.get('/office/deletions')).body).toContainEqual(
      expect.objectContaining({ userId: member.user.id, deletionRequestedAt: TEST_START_TIME }),
    );
  });

  test('a withdrawn request cannot be carried out', async () => {
    await (await server.signIn({ email: member.user.email })).delete('/me/deletion-request');
    expect((await carryOutDeletion()).status).toBe(404);
  });

  test('carrying it out leaves nothing of the member in any table', async () => {
    expect((await findTablesMentioningMember()).length).toBeGreaterThanOrEqual(18);
    await carryOutDeletion();
    expect(await findTablesMentioningMember()).toEqual([]);
  });

  test("carrying it out passes the member's seat on", async () => {
    const waitingMember = await server.signIn();
    await waitingMember.post(`/events/${records.eventId}/registrations`, { waitlist: true });
    await carryOutDeletion();
    expect((await waitingMember.get('/me/registrations')).body).toMatchObject([{ state: 'registered' }]);
  });

  test("later imports skip and count the deleted member's rows", async () => {
    await carryOutDeletion();
    const result = await server.putRecords('members', [{ memberId: member.user.memberId, email: member.user.email }]);
    expect(result).toMatchObject({ acceptedCount: 0, skippedCount: 1 });
  });
});

test('a device can be signed out from another one', async () => {
  const otherDevice = await server.signIn({ email: member.user.email });
  await otherDevice.delete(`/me/devices/${records.deviceId}`);
  expect((await member.get('/me')).status).toBe(401);
});

describe('the data export', () => {
  test('has an entry in every section', async () => {
    const { body } = await member.get('/me/export');
    expect(Object.keys(body).filter((section) => Object.keys(body[section] ?? {}).length === 0)).toEqual([]);
    expect(body.holdings).toMatchObject([{ source: records.marker }]);
  });

  test('omits holdings without consent', async () => {
    await member.put('/me/wealth-consent', { granted: false });
    expect((await member.get('/me/export')).body.holdings).toBeNull();
  });
});
