import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/setUpTestServer';
import { TEST_START_TIME } from '../../../test/testServer';

const server = setUpTestServer();

const createMember = (memberId) => ({ memberId, email: `${memberId}@example.com` });
const findMember = (memberId) =>
  server.db.selectFrom('members').selectAll().where('memberId', '=', memberId).executeTakeFirst();

test("a member's token does not open the back office", async () => {
  const member = await server.signIn();
  expect((await member.put('/office/members', [])).status).toBe(401);
});

test('an invalid record is reported by index and field', async () => {
  const { status, body } = await server.office.put('/office/members', [createMember('a'), { memberId: 'b' }]);
  expect(status).toBe(422);
  expect(body.issues).toEqual([{ index: 1, message: expect.stringMatching(/^email: /) }]);
});

test('one invalid record prevents the whole write', async () => {
  await server.office.put('/office/members', [createMember('valid'), { memberId: 'invalid' }]);
  expect(await findMember('valid')).toBeUndefined();
});

test('a dry run reports its result and writes nothing', async () => {
  const { body } = await server.office.put('/office/members?dryRun=true', [createMember('dry')]);
  expect(body.acceptedCount).toBe(1);
  expect(await findMember('dry')).toBeUndefined();
});

test('a body that is not an array is a 422', async () => {
  expect((await server.office.put('/office/members', createMember('single'))).status).toBe(422);
});

test('a write is recorded with its time, kind and count', async () => {
  await server.putRecords('members', [createMember('c'), createMember('d')]);
  const { body } = await server.office.get('/office/writes?limit=1');
  expect(body).toEqual([{ writtenAt: TEST_START_TIME, kind: 'members', operation: 'put', recordCount: 2 }]);
});

test.each([
  ['news', { symbols: ['PTTT'] }, 'Unknown symbols: PTTT'],
  ['content', { type: 'article', topics: ['T99'] }, 'Unknown topics: T99'],
  ['playlists', { contentIds: ['C99'] }, 'Unknown content: C99'],
])('a reference of %s to a record that is not stored is reported', async (kind, fields, expectedWarning) => {
  const { warnings } = await server.putRecords(kind, [
    { id: '1', title: 'Title', publishedAt: TEST_START_TIME, ...fields },
  ]);
  expect(warnings).toEqual([expectedWarning]);
});
