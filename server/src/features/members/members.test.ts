import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/setUpTestServer';

const server = setUpTestServer();

test('a member imported first joins the account with the same address', async () => {
  await server.putRecords('members', [{ memberId: 'M1', email: ' First@Example.com ', name: 'Malee Suksai' }]);
  const { user } = await server.signIn({ email: 'first@example.com' });
  expect(user).toMatchObject({ memberId: 'M1', displayName: 'Malee Suksai' });
});

test('a member imported later joins the existing account', async () => {
  const client = await server.signIn({ email: 'later@example.com' });
  await server.putRecords('members', [{ memberId: 'M2', email: 'LATER@example.com' }]);
  expect((await client.get('/me')).body.memberId).toBe('M2');
});

test("changing a member's address ends their sessions", async () => {
  const member = await server.signInMember();
  await server.putRecords('members', [{ memberId: member.user.memberId, email: 'changed-1@example.com' }]);
  expect((await member.get('/me')).status).toBe(401);
});

test("changing a member's address revokes their consent", async () => {
  const member = await server.signInMember();
  await member.put('/me/wealth-consent', { granted: true });
  await server.putRecords('members', [{ memberId: member.user.memberId, email: 'changed-2@example.com' }]);
  const previousAccount = await server.signIn({ email: member.user.email });
  expect((await previousAccount.get('/me/wealth-consent')).body.granted).toBe(false);
});

test('importing a member again without optional fields keeps them and the session', async () => {
  const member = await server.signInMember({ phone: '081 234 5678' });
  await server.putRecords('members', [{ memberId: member.user.memberId, email: member.user.email }]);
  expect((await member.get('/me')).body.phone).toBe('081 234 5678');
});

test("another member's address is a conflict", async () => {
  const { user } = await server.signInMember();
  expect((await server.office.put('/office/members', [{ memberId: 'M3', email: user.email }])).status).toBe(409);
});

test('one import can exchange the addresses of two members', async () => {
  const [first, second] = [(await server.signInMember()).user, (await server.signInMember()).user];
  await server.putRecords('members', [
    { memberId: first.memberId, email: second.email },
    { memberId: second.memberId, email: first.email },
  ]);
  expect((await server.signIn({ email: first.email })).user.memberId).toBe(second.memberId);
});

test('a chosen display name survives a later import', async () => {
  const member = await server.signInMember();
  await member.patch('/me', { displayName: ' Nok ' });
  await server.putRecords('members', [{ ...member.user, displayName: 'Imported' }]);
  expect((await member.get('/me')).body.displayName).toBe('Nok');
});
