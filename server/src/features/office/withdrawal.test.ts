import { beforeEach, expect, test } from 'vitest';

import { createBar, createSecurities } from '../../../test/marketRecords';
import { setUpServerPerTest } from '../../../test/setUpTestServer';

const server = setUpServerPerTest();
const MEMBER = { memberId: 'M1', email: 'member@example.com' };
const POSITION = { memberId: 'M1', symbol: 'AAA', units: 100 };
const HOLDING = {
  ...POSITION,
  assetClass: 'equity',
  marketValue: 5000,
  source: 'TSD',
  asOf: '2026-08-11T17:00:00+07:00',
};
const PAYMENT = { ...POSITION, type: 'dividend', payDate: '2026-04-20', gross: 100, taxWithheld: 10 };
let member;

beforeEach(async () => {
  await server.putRecords('securities', createSecurities('AAA'));
  member = await server.signInMember(MEMBER);
});

const withdrawRecords = (kind, records) => server.office.delete(`/office/${kind}`, records);

test.each([
  ['payments', PAYMENT, '/me/holder/payments'],
  ['holder-registrations', POSITION, '/me/holder/registrations'],
  ['actions', { symbol: 'AAA', type: 'XD', exDate: '2026-08-20' }, '/calendar?from=2026-08-01&to=2026-08-31'],
  ['prices', createBar('AAA', '2026-08-11', 50), '/quotes?symbols=AAA'],
  ['fx', { base: 'USD', quote: 'THB', rate: 34, date: '2026-08-11' }, '/fx/currencies'],
])('withdrawn %s are no longer served', async (kind, record, url) => {
  await server.putRecords(kind, [record]);
  expect((await withdrawRecords(kind, [record])).body).toMatchObject({ acceptedCount: 1, skippedCount: 0 });
  expect((await member.get(url)).body).toEqual([]);
});

test('withdrawing a holiday opens the market again', async () => {
  await server.putRecords('holidays', [{ date: '2026-08-12' }]);
  await withdrawRecords('holidays', [{ date: '2026-08-12' }]);
  expect((await member.get('/market/status')).body.open).toBe(true);
});

test('withdrawing the latest day restores the rankings of the day before', async () => {
  const mistakenBar = createBar('AAA', '2026-08-08', 500);
  await server.putRecords('prices', [
    createBar('AAA', '2026-08-06', 49),
    createBar('AAA', '2026-08-07', 50),
    mistakenBar,
  ]);
  await withdrawRecords('prices', [mistakenBar]);
  expect((await member.get('/market/top?category=gainer')).body).toMatchObject([
    { symbol: 'AAA', last: 50, change: 1 },
  ]);
});

test('a record that is not stored is skipped, and the others stay', async () => {
  await server.putRecords('payments', [PAYMENT]);
  expect((await withdrawRecords('payments', [{ ...PAYMENT, payDate: '2026-04-21' }])).body.skippedCount).toBe(1);
  expect((await member.get('/me/holder/payments')).body).toHaveLength(1);
});

test('after a snapshot is withdrawn, an older one is accepted', async () => {
  await server.putRecords('holdings', [HOLDING]);
  await withdrawRecords('holdings', [HOLDING]);
  const { status } = await server.office.put('/office/holdings', [{ ...HOLDING, asOf: '2026-08-10T17:00:00+07:00' }]);
  expect(status).toBe(200);
});

test('withdrawing an old file leaves the newer snapshot', async () => {
  await server.putRecords('holdings', [HOLDING]);
  expect(
    (await withdrawRecords('holdings', [{ ...HOLDING, asOf: '2026-08-10T17:00:00+07:00' }])).body.acceptedCount,
  ).toBe(0);
});

test('after a member is withdrawn, their address can take another member id', async () => {
  await withdrawRecords('members', [MEMBER]);
  await server.putRecords('members', [{ ...MEMBER, memberId: '0001' }]);
  expect((await server.signIn(MEMBER)).user.memberId).toBe('0001');
});

test('a withdrawn member keeps their support messages', async () => {
  await member.post('/me/support', { subject: 'Wrong id', message: 'My member id is wrong.' });
  await withdrawRecords('members', [MEMBER]);
  const returningMember = await server.signIn(MEMBER);
  expect((await returningMember.get('/me/support')).body).toHaveLength(1);
});

test('a member with records cannot be withdrawn', async () => {
  await server.putRecords('payments', [PAYMENT]);
  expect((await withdrawRecords('members', [MEMBER])).status).toBe(409);
});

test("withdrawing a member ends their account's sessions", async () => {
  await withdrawRecords('members', [MEMBER]);
  expect((await member.get('/me')).status).toBe(401);
});

test.each([
  ['payments', PAYMENT, { gross: 600 }],
  ['prices', createBar('AAA', '2026-08-11', 50), { close: 51 }],
  ['holdings', HOLDING, { marketValue: 500 }],
  ['members', MEMBER, { email: 'corrected@example.com' }],
])('withdrawing %s leaves a record that has been corrected since', async (kind, record, correction) => {
  await server.putRecords(kind, [{ ...record, ...correction }]);
  expect((await withdrawRecords(kind, [record])).body).toMatchObject({ acceptedCount: 0, skippedCount: 1 });
});

test('a withdrawn snapshot leaves the earlier units on which a dividend is owed', async () => {
  await member.put('/me/wealth-consent', { granted: true });
  await server.putRecords('actions', [{ symbol: 'AAA', type: 'XD', exDate: '2026-08-03', amountPerShare: 1 }]);
  await server.putRecords('holdings', [{ ...HOLDING, units: 1000, asOf: '2026-03-02T17:00:00+07:00' }]);
  await server.putRecords('holdings', [HOLDING]);
  await withdrawRecords('holdings', [HOLDING]);
  await server.putRecords('holdings', [{ ...HOLDING, units: 5000 }]);
  expect((await member.get('/me/income')).body).toMatchObject([{ gross: 1000 }]);
});
