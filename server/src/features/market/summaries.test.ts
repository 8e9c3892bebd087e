import { beforeEach, expect, test } from 'vitest';

import { createBar, createQuote, createSecurities, createSecurity } from '../../../test/marketRecords';
import { setUpServerPerTest } from '../../../test/setUpTestServer';

const server = setUpServerPerTest();
const [THURSDAY, FRIDAY, MONDAY] = ['2026-08-06', '2026-08-07', '2026-08-10'];

const CLOSES_BY_SYMBOL = {
  SET: [1614.64, 1612],
  TIEB: [0.04, 0.05],
  TIEA: [4, 5],
  LOWER: [300, 303],
  UPPER: [299.5, 302.5],
  FLAT: [10, 10],
  DOWN: [10, 9],
  ALT: [1, 2],
  BOND: [1, 3],
  GONE: [1, 4],
};

beforeEach(async () => {
  await server.putRecords('securities', [
    ...createSecurities('TIEB', 'TIEA', 'LOWER', 'UPPER', 'FLAT', 'DOWN', 'NEW'),
    createSecurity('ALT', { market: 'alt' }),
    createSecurity('BOND', { type: 'bond' }),
    createSecurity('GONE', { delisted: true }),
  ]);
  const bars = Object.entries(CLOSES_BY_SYMBOL).flatMap(([symbol, [priorClose, close]]) => [
    createBar(symbol, THURSDAY, priorClose),
    createBar(symbol, FRIDAY, close),
  ]);
  await server.putRecords('prices', [...bars, createBar('NEW', FRIDAY, 20)]);
});

const getStat = async () => (await server.visitor.get('/market/stat')).body;
const getRankedSymbols = async (query) =>
  (await server.visitor.get(`/market/top?${query}`)).body.map((rank) => rank.symbol);

test("gainers are one market's listed shares by unrounded percentage, then symbol", async () => {
  expect(await getRankedSymbols('category=gainer')).toEqual(['TIEA', 'TIEB', 'UPPER', 'LOWER']);
});

test('losers hold only shares that fell', async () => {
  expect(await getRankedSymbols('category=loser')).toEqual(['DOWN']);
});

test('the alternative market has its own ranking', async () => {
  expect(await getRankedSymbols('category=value&market=alt')).toEqual(['ALT']);
});

test('the counts omit a share without a prior close', async () => {
  expect(await getStat()).toMatchObject({ level: 1612, change: -2.64, advances: 4, declines: 1, unchanged: 1 });
});

test("the market's estimated value is the sum over its shares", async () => {
  expect(await getStat()).toMatchObject({ value: 649_550, valueEstimated: true });
});

test('a sum of published values is not an estimate', async () => {
  await server.putRecords('quotes', [createQuote('DOWN', 10, 1, { value: 9876.5 })]);
  expect(await getStat()).toMatchObject({ value: 9876.5, valueEstimated: false });
});

test("one share's later bar does not change the ranked day", async () => {
  await server.putRecords('prices', [createBar('TIEA', MONDAY, 1)]);
  const { body } = await server.visitor.get('/market/top?category=gainer');
  expect(body[0]).toMatchObject({ symbol: 'TIEA', last: 5, asOf: `${FRIDAY}T16:40:00+07:00` });
});

test('the first live trade starts a new day', async () => {
  await server.putRecords('quotes', [createQuote('DOWN', 10, 1)]);
  expect(await getStat()).toMatchObject({ tradingDate: '2026-08-12', advances: 1, declines: 0, unchanged: 0 });
});

test('a live quote without volume does not start a new day', async () => {
  await server.putRecords('quotes', [createQuote('DOWN', 9, 0, { volume: 0 })]);
  expect(await getStat()).toMatchObject({ tradingDate: FRIDAY, declines: 1 });
});

test('a share whose prior close is zero is not ranked by percentage', async () => {
  await server.putRecords('quotes', [createQuote('NEW', 5, 5)]);
  expect(await getRankedSymbols('category=gainer')).toEqual([]);
});
