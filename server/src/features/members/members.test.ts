import { MAX_WATCHLIST_SIZE } from '@tonkla/domain/schemas/watchlist';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { createSecurities } from '../../../test/marketRecords';
import { populateMember } from '../../../test/populateMember';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { hashToken } from '../../secrets';
import { consumeAuthorizationCode, createAuthorizationCode } from '../identity/authorizationCodes';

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
  const movedAccount = await server.signIn({ email: 'changed-2@example.com' });
  expect((await movedAccount.get('/me/wealth-consent')).body.granted).toBe(false);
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
  expect((await server.signIn({ email: first.email })).user).toMatchObject({
    id: second.id,
    memberId: second.memberId,
  });
});

test('a chosen display name survives a later import', async () => {
  const member = await server.signInMember();
  await member.patch('/me', { displayName: ' Nok ' });
  await server.putRecords('members', [{ ...member.user, displayName: 'Imported' }]);
  expect((await member.get('/me')).body.displayName).toBe('Nok');
});

const getExport = async (email) => (await (await server.signIn({ email })).get('/me/export')).body;
const changeEmail = ({ user }, email) => server.putRecords('members', [{ memberId: user.memberId, email }]);

test("changing a member's address invalidates their authorization codes", async () => {
  const member = await server.signInMember();
  const code = await createAuthorizationCode(server.context, member.user.id, hashToken('verifier'));
  await changeEmail(member, `new-${member.user.email}`);
  expect(await consumeAuthorizationCode(server.context, code, 'verifier')).toBeUndefined();
});

describe("when a member's old address goes to another member", () => {
  let member;
  let newEmail;

  beforeEach(async () => {
    ({ member } = await populateMember(server));
    newEmail = `new-${member.user.email}`;
  });

  const reassignEmail = () =>
    server.putRecords('members', [
      { memberId: member.user.memberId, email: newEmail },
      { memberId: `next-${member.user.id}`, email: member.user.email },
    ]);
  const RECORD_LISTS = ['holderRequests', 'watchlist', 'eventRegistrations', 'notifications'];

  test.each(RECORD_LISTS)('the member keeps their %s', async (listName) => {
    await reassignEmail();
    expect((await getExport(newEmail))[listName]).toHaveLength(1);
  });

  test.each(RECORD_LISTS)('the other member sees none of their %s', async (listName) => {
    await reassignEmail();
    expect((await getExport(member.user.email))[listName]).toEqual([]);
  });

  test('a pending deletion deletes the member who asked for it', async () => {
    await member.post('/me/deletion-request');
    await reassignEmail();
    await server.office.post(`/office/deletions/${member.user.id}`);
    expect((await getExport(newEmail)).user.memberId).toBeNull();
    expect((await getExport(member.user.email)).user.memberId).toBe(`next-${member.user.id}`);
  });
});

describe('when the new address already has an account', () => {
  let member;
  let eventId;
  let existingAccount;

  beforeEach(async () => {
    ({ member, eventId } = await populateMember(server));
    existingAccount = await server.signIn();
  });

  async function mergeAccounts() {
    await changeEmail(member, existingAccount.user.email);
    return getExport(existingAccount.user.email);
  }

  async function followSymbols(symbols) {
    await server.putRecords('securities', createSecurities(...symbols));
    for (const symbol of symbols) await existingAccount.post('/me/watchlist', { symbol });
  }

  test('its sessions end', async () => {
    await mergeAccounts();
    expect((await existingAccount.get('/me')).status).toBe(401);
  });

  test('the watchlists merge', async () => {
    await followSymbols(['AAA', 'BBB']);
    expect((await mergeAccounts()).watchlist.map((item) => item.symbol).sort()).toEqual(['AAA', 'BBB']);
  });

  test('symbols beyond the watchlist limit are reported', async () => {
    await followSymbols(Array.from({ length: MAX_WATCHLIST_SIZE }, (_, index) => `S${index}`));
    const { warnings } = await changeEmail(member, existingAccount.user.email);
    expect(warnings).toContainEqual(expect.stringMatching(/no room for S\d+$/));
  });

  test('the requests of both remain', async () => {
    await existingAccount.post('/me/holder/requests', {
      type: 'addressChange',
      address: '1 River Road',
      postcode: '10110',
    });
    expect((await mergeAccounts()).holderRequests).toHaveLength(2);
  });

  test('a seat is preferred to a waitlist entry for the same event', async () => {
    await existingAccount.post(`/events/${eventId}/registrations`, { waitlist: true });
    expect((await mergeAccounts()).eventRegistrations).toMatchObject([
      { state: 'registered', event: { seatsTaken: 1 } },
    ]);
  });

  test('its deletion request stays pending', async () => {
    await existingAccount.post('/me/deletion-request');
    expect((await mergeAccounts()).user.deletionRequestedAt).not.toBeNull();
  });
});

test('a deleted member stays deleted after SESSION_SECRET is rotated', async () => {
  const member = await server.signInMember();
  await member.post('/me/deletion-request');
  await server.office.post(`/office/deletions/${member.user.id}`);

  const { SESSION_SECRET } = server.config;
  onTestFinished(() => Object.assign(server.config, { SESSION_SECRET }));
  server.config.SESSION_SECRET = `rotated-${SESSION_SECRET}`;
  expect(await changeEmail(member, member.user.email)).toMatchObject({ acceptedCount: 0, skippedCount: 1 });
});
