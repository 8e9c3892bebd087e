import { WatchItemSchema } from '@tonkla/domain/schemas/watchlist';
import { beforeAll, beforeEach, expect, test } from 'vitest';

import { createSecurities } from '../../../test/marketRecords';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = setUpTestServer();
const SYMBOLS = Array.from({ length: 110 }, (_, index) => `S${index}`);
let member;

beforeAll(() => server.putRecords('securities', createSecurities('S&J', 'GONE', ...SYMBOLS)));
beforeEach(async () => {
  member = await server.signIn();
});

const addSymbol = (symbol) => member.post('/me/watchlist', { symbol });
const getSymbols = async (client = member) => (await client.get('/me/watchlist')).body.map((item) => item.symbol);

test('an item has exactly the documented fields', async () => {
  await addSymbol('S&J');
  const [item] = (await member.get('/me/watchlist')).body;
  expect(WatchItemSchema.parse(item)).toEqual(item);
});

test('symbols are listed in the order added', async () => {
  await addSymbol('S9');
  await addSymbol('s & j');
  expect(await getSymbols()).toEqual(['S9', 'S&J']);
});

test('the limit of 100 holds under simultaneous adds', async () => {
  const responses = await Promise.all(SYMBOLS.map(addSymbol));
  expect(responses.filter(({ body }) => body.code === 'watchlist_full')).toHaveLength(10);
  expect(await getSymbols()).toHaveLength(100);
});

test('adding a followed symbol to a full watchlist succeeds and changes nothing', async () => {
  const [firstResponse] = await Promise.all(SYMBOLS.slice(0, 100).map(addSymbol));
  expect(await addSymbol('S0')).toMatchObject({ status: 200, body: firstResponse.body });
});

test('an unknown symbol is a 404', async () => {
  expect((await addSymbol('UNKNOWN')).status).toBe(404);
});

test('a delisted share stays removable', async () => {
  await addSymbol('GONE');
  await server.putRecords('securities', [{ symbol: 'GONE', delisted: true }]);
  expect(await getSymbols()).toEqual(['GONE']);
  await member.delete('/me/watchlist?symbol=gone');
  expect(await getSymbols()).toEqual([]);
});

test('each member has their own watchlist', async () => {
  await addSymbol('S1');
  expect(await getSymbols(await server.signIn())).toEqual([]);
});
