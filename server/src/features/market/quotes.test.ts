import { beforeEach, describe, expect, test } from 'vitest';

import { startMarketCache } from './marketCache';
import { createBar, createQuote, createSecurities } from '../../../test/marketRecords';
import { setUpServerPerTest } from '../../../test/setUpTestServer';

const server = setUpServerPerTest();
const [WEDNESDAY, THURSDAY, FRIDAY] = ['2026-08-05', '2026-08-06', '2026-08-07'];
const UNUSUAL_SYMBOLS = ['S&J', 'M-CHAI', '2S', 'TRUE'];

beforeEach(() => server.putRecords('securities', createSecurities('AAA', 'BBB', ...UNUSUAL_SYMBOLS)));

const getQuotes = (symbols, headers) => server.visitor.get(`/quotes?symbols=${encodeURIComponent(symbols)}`, headers);
const getQuote = async () => (await getQuotes('AAA')).body[0];
const putBars = (...bars) => server.putRecords('prices', bars);
const putQuotes = (...quotes) => server.putRecords('quotes', quotes);
const getHistory = async (range) => (await server.visitor.get(`/history?symbol=AAA&range=${range}`)).body;

describe('live quotes', () => {
  test('changePct follows from the change', async () => {
    await putQuotes(createQuote('AAA', 50.25, 0.5));
    expect(await getQuote()).toMatchObject({ last: 50.25, change: 0.5, changePct: 1.01 });
  });

  test('a volume above 2^32 is exact', async () => {
    await putQuotes(createQuote('AAA', 1, 0, { volume: 10_493_641_484 }));
    expect((await getQuote()).volume).toBe(10_493_641_484);
  });

  test.each([
    ['an older quote is ignored', '2026-08-12T10:59:59+07:00', 50],
    ['a quote with an equal time is a correction', '2026-08-12T04:00:00Z', 51],
  ])('%s', async (_description, asOf, expectedLast) => {
    await putQuotes(createQuote('AAA', 50, 0));
    await putQuotes(createQuote('AAA', 51, 1, { asOf }));
    expect((await getQuote()).last).toBe(expectedLast);
  });

  test('a quote from the future is refused', async () => {
    const quote = createQuote('AAA', 50, 0, { asOf: '2026-08-12T11:00:00Z' });
    expect((await server.office.put('/office/quotes', [quote])).status).toBe(422);
  });

  test('case and spaces in symbols are ignored, and unknown symbols are omitted', async () => {
    await putQuotes(...UNUSUAL_SYMBOLS.map((symbol) => createQuote(symbol, 10, 0)));
    const { body } = await getQuotes('s & j, m-chai,2s,UNKNOWN,true');
    expect(body.map((quote) => quote.symbol)).toEqual(UNUSUAL_SYMBOLS);
  });

  test('more than 100 symbols is a 422', async () => {
    expect((await getQuotes(Array.from({ length: 101 }, (_, index) => `S${index}`))).status).toBe(422);
  });

  test.each([
    ['another symbol', 'BBB', 304],
    ['a requested symbol', 'AAA', 200],
  ])('a poll after %s changed', async (_description, changedSymbol, expectedStatus) => {
    await putQuotes(createQuote('AAA', 50, 0));
    const { etag } = (await getQuotes('AAA')).headers;
    await putQuotes(createQuote(changedSymbol, 51, 1));
    expect((await getQuotes('AAA', { 'if-none-match': etag })).status).toBe(expectedStatus);
  });

  test('a poll reveals a new halt sign', async () => {
    await putQuotes(createQuote('AAA', 50, 0));
    const { etag } = (await getQuotes('AAA')).headers;
    await server.putRecords('securities', [{ symbol: 'AAA', signs: ['H'] }]);
    expect((await getQuotes('AAA', { 'if-none-match': etag })).body[0].signs).toEqual(['H']);
  });

  test("another process's cache receives a published quote", async ({ onTestFinished }) => {
    const otherCache = await startMarketCache(server.context);
    onTestFinished(otherCache.close);
    await putQuotes(createQuote('AAA', 50, 0));
    await expect.poll(() => otherCache.getState().findQuote('AAA')?.last, { timeout: 4000 }).toBe(50);
  });
});

describe('daily bars', () => {
  test('days imported in reverse order give the latest close and its change', async () => {
    await putBars(createBar('AAA', FRIDAY, 7.75));
    await putBars(createBar('AAA', THURSDAY, 8));
    expect(await getQuote()).toMatchObject({ change: -0.25, changePct: -3.13, asOf: `${FRIDAY}T16:40:00+07:00` });
  });

  test('a share that did not trade on the previous day uses its last close', async () => {
    await putBars(createBar('AAA', WEDNESDAY, 10), createBar('BBB', THURSDAY, 1), createBar('AAA', FRIDAY, 11));
    expect((await getQuote()).change).toBe(1);
  });

  test('a missing previous trading day gives no change, and a warning', async () => {
    const { warnings } = await putBars(createBar('AAA', WEDNESDAY, 10), createBar('AAA', FRIDAY, 11));
    expect(await getQuote()).toMatchObject({ change: null, changePct: null });
    expect(warnings).toEqual([expect.stringContaining(THURSDAY)]);
  });

  test('importing the missing day as a holiday restores the change', async () => {
    await putBars(createBar('AAA', WEDNESDAY, 10), createBar('AAA', FRIDAY, 11));
    await server.putRecords('holidays', [{ date: THURSDAY }]);
    expect((await getQuote()).change).toBe(1);
  });

  test('a missing traded value is estimated and marked', async () => {
    await putBars(createBar('AAA', FRIDAY, 1.1, { volume: 50_000 }));
    expect(await getQuote()).toMatchObject({ value: 55_000, valueEstimated: true });
  });

  test('unknown symbols are skipped and counted', async () => {
    const result = await putBars(createBar('SET', FRIDAY, 1612), createBar('AAA-W1', FRIDAY, 1));
    expect(result).toMatchObject({ acceptedCount: 1, skippedCount: 1 });
  });

  test('a request without a known symbol is refused', async () => {
    expect((await server.office.put('/office/prices', [createBar('ZZZ', FRIDAY, 1)])).status).toBe(422);
  });

  test('two different bars for one symbol and day are refused', async () => {
    const bars = [createBar('AAA', FRIDAY, 1), createBar('AAA', FRIDAY, 2)];
    expect((await server.office.put('/office/prices', bars)).status).toBe(422);
  });
});

describe('a split of 1 into 10', () => {
  beforeEach(async () => {
    await putBars(createBar('AAA', THURSDAY, 480), createBar('AAA', FRIDAY, 49));
    await server.putRecords('actions', [
      { id: 'split', symbol: 'AAA', type: 'other', exDate: FRIDAY, splitFactor: 10 },
    ]);
  });

  test('adjusts the prior close', async () => {
    expect(await getQuote()).toMatchObject({ change: 1, changePct: 2.08 });
  });

  test('adjusts the chart', async () => {
    expect(await getHistory('1M')).toMatchObject([
      { close: 48, volume: 10_000 },
      { close: 49, volume: 1000 },
    ]);
  });

  test('leaves the bars raw, so withdrawing it restores them', async () => {
    await server.office.delete('/office/actions/split');
    expect((await getQuote()).change).toBe(-431);
  });
});

test("the 1D history holds the last quote of each of the latest day's minutes", async () => {
  await putQuotes(
    createQuote('AAA', 9, 0, { asOf: '2026-08-11T16:00:00+07:00' }),
    createQuote('AAA', 10, 1, { asOf: '2026-08-12T10:00:10+07:00', volume: 100 }),
    createQuote('AAA', 11, 2, { asOf: '2026-08-12T10:00:50+07:00', volume: 300 }),
    createQuote('AAA', 12, 3, { asOf: '2026-08-12T10:01:00+07:00', volume: 700 }),
  );
  expect(await getHistory('1D')).toEqual([
    { at: '2026-08-12T10:00:50+07:00', close: 11, volume: 300 },
    { at: '2026-08-12T10:01:00+07:00', close: 12, volume: 400 },
  ]);
});

describe('import results', () => {
  test.each([
    ['16:39:59', 422],
    ['16:40:00', 200],
  ])("today's bar at %s is answered with %s", async (time, expectedStatus) => {
    server.clock.setTime(`${FRIDAY}T${time}+07:00`);
    expect((await server.office.put('/office/prices', [createBar('AAA', FRIDAY, 50)])).status).toBe(expectedStatus);
  });

  const createFridayQuote = (time) => createQuote('AAA', 50, 0, { asOf: `${FRIDAY}T${time}:00+07:00` });
  const SKIPPED = {
    acceptedCount: 0,
    skippedCount: 1,
    warnings: expect.arrayContaining([expect.stringContaining('older')]),
  };

  test('a quote older than the stored one is skipped', async () => {
    await putQuotes(createFridayQuote('11:00'));
    expect(await putQuotes(createFridayQuote('10:59'))).toEqual(SKIPPED);
  });

  test('a bar older than the stored quote is skipped', async () => {
    await putQuotes(createFridayQuote('16:41'));
    expect(await putBars(createBar('AAA', FRIDAY, 51))).toEqual(SKIPPED);
  });

  test('a batch of quotes sent again is accepted', async () => {
    const quotes = ['10:59', '11:00'].map(createFridayQuote);
    await putQuotes(...quotes);
    expect(await putQuotes(...quotes)).toEqual({ acceptedCount: 2, skippedCount: 0, warnings: [] });
  });
});
