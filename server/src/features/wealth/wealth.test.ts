import { beforeEach, expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/setUpTestServer';

const server = setUpTestServer();
const AS_OF = '2026-08-10T17:00:00+07:00';
let member;

beforeEach(async () => {
  member = await server.signInMember();
  await member.put('/me/wealth-consent', { granted: true });
});

const createHolding = (overrides) => ({
  memberId: member.user.memberId,
  symbol: 'AAA',
  assetClass: 'equity',
  units: 200,
  marketValue: 10_000,
  source: 'Depository',
  asOf: AS_OF,
  ...overrides,
});
const putHoldings = (...overrides) => server.office.put('/office/holdings', overrides.map(createHolding));
const getPortfolio = async () => (await member.get('/me/holdings')).body;
const getSymbols = async () => (await getPortfolio()).holdings.map((holding) => holding.symbol);

test('the total sums all sources and is as of the oldest', async () => {
  const bond = { symbol: 'LB30', assetClass: 'bond', marketValue: 5000, source: 'Registrar' };
  await putHoldings({}, { ...bond, asOf: '2026-08-09T03:00:00Z' });
  expect(await getPortfolio()).toMatchObject({ total: 15_000, asOf: '2026-08-09T10:00:00+07:00' });
});

test('holdings are refused before consent is given', async () => {
  const newMember = await server.signInMember();
  expect(await newMember.get('/me/holdings')).toMatchObject({ status: 403, body: { code: 'consent_required' } });
});

test('holdings are refused after consent is revoked', async () => {
  await member.put('/me/wealth-consent', { granted: false });
  expect((await member.get('/me/holdings')).status).toBe(403);
});

test("a member does not see another member's holdings", async () => {
  const { user } = await server.signInMember();
  await putHoldings({ memberId: user.memberId });
  expect(await getPortfolio()).toEqual({ total: 0, asOf: null, holdings: [] });
});

test.each([AS_OF, '2026-08-11T17:00:00+07:00'])('a snapshot as of %s replaces only its source', async (asOf) => {
  await putHoldings({}, { symbol: 'LB30', source: 'Registrar' });
  await putHoldings({ symbol: 'BBB', asOf });
  expect(await getSymbols()).toEqual(['BBB', 'LB30']);
});

test.each([
  ['an older', '2026-08-09T17:00:00+07:00', 409],
  ['a future', '2026-08-13T17:00:00+07:00', 422],
])('%s snapshot is refused and changes nothing', async (_description, asOf, expectedStatus) => {
  await putHoldings({});
  expect((await putHoldings({ symbol: 'BBB', asOf })).status).toBe(expectedStatus);
  expect(await getSymbols()).toEqual(['AAA']);
});

test('a row of 0 units empties the snapshot', async () => {
  await putHoldings({}, { symbol: 'BBB' });
  await putHoldings({ units: 0, marketValue: 0 });
  expect(await getSymbols()).toEqual([]);
});

test('a repeated symbol without ids is refused', async () => {
  expect((await putHoldings({}, {})).body.issues).toEqual([
    { index: 1, message: expect.stringContaining('Duplicate') },
  ]);
});

test('two lots with their own ids both count', async () => {
  await putHoldings({ id: 'lot-1' }, { id: 'lot-2' });
  expect((await getPortfolio()).total).toBe(20_000);
});

test('an unknown member is refused by id', async () => {
  expect((await putHoldings({ memberId: 'M404' })).body.message).toContain('Unknown member M404');
});

test("a holding's name follows Accept-Language", async () => {
  await putHoldings({ name: { th: 'พันธบัตรรัฐบาล', en: 'Government bond' } });
  const { body } = await member.get('/me/holdings', { 'accept-language': 'th' });
  expect(body.holdings[0].name).toBe('พันธบัตรรัฐบาล');
});

test('a source in another case is the same source', async () => {
  await putHoldings({});
  await putHoldings({ source: 'DEPOSITORY' });
  expect(await getPortfolio()).toMatchObject({ total: 10_000, holdings: [{ source: 'Depository' }] });
});
