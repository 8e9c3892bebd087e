import { beforeAll, describe, expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/setUpTestServer';

const server = setUpTestServer();

beforeAll(async () => {
  const addMarket = (record) => ({ market: 'main', ...record });
  const thaiList = [
    { symbol: 'KBANK', nameTh: 'ธนาคารกสิกรไทย จำกัด (มหาชน)', sector: 'ธนาคาร' },
    { symbol: 'THONLY', nameTh: 'ธนาคารน้ำใจ', sector: 'ธนาคาร' },
    { symbol: 'S&J', nameTh: 'เอส แอนด์ เจ', sector: 'แฟชั่น' },
  ];
  const englishList = [
    { symbol: 'KBANK', nameEn: 'Kasikornbank', nameTh: '', sector: 'Banking' },
    { symbol: 'S & J', nameEn: 'S & J International', sector: 'Fashion' },
    { symbol: 'BANK', nameEn: 'River Transport', sector: 'Transport' },
    { symbol: 'ABANK', nameEn: 'Delisted Company', delisted: true },
  ];
  await server.putRecords('securities', thaiList.map(addMarket));
  await server.putRecords('securities', englishList.map(addMarket));
});

const getPage = async (params) => (await server.visitor.get(`/securities?${new URLSearchParams(params)}`)).body;
const searchSymbols = async (params) => (await getPage(params)).items.map((security) => security.symbol);

test('the Thai and English lists merge into one security', async () => {
  const { body } = await server.visitor.get('/securities/s%26j');
  expect(body).toMatchObject({ symbol: 'S&J', nameTh: 'เอส แอนด์ เจ', nameEn: 'S & J International' });
});

test.each([
  ['กสิกร', ['KBANK']],
  ['KASI korn', ['KBANK']],
  ['ｓ＆ｊ', ['S&J']],
  ['น้\u0E4D\u0E32ใจ', ['THONLY']],
  ['%', []],
])('searching for %s', async (q, expected) => {
  expect(await searchSymbols({ q })).toEqual(expected);
});

test('the exact symbol comes first, and delisted securities are omitted', async () => {
  expect(await searchSymbols({ q: 'bank' })).toEqual(['BANK', 'KBANK']);
});

test('a sector includes companies that only the other list names', async () => {
  expect(await searchSymbols({ sector: 'Banking' })).toEqual(['KBANK', 'THONLY']);
});

test("a sector's id is the same in Thai", async () => {
  const { body } = await server.visitor.get('/sectors', { 'accept-language': 'th' });
  expect(body).toContainEqual({ id: 'Banking', name: 'ธนาคาร' });
});

test('the cursor continues where the page ended', async () => {
  const { nextCursor } = await getPage({ limit: 3 });
  expect(await getPage({ limit: 3, cursor: nextCursor })).toMatchObject({
    items: [{ symbol: 'THONLY' }],
    nextCursor: null,
  });
});

test('a new security without a name is refused', async () => {
  expect((await server.office.put('/office/securities', [{ symbol: 'NEW', market: 'main' }])).status).toBe(422);
});

describe('trading hours', () => {
  const getStatus = async () => (await server.visitor.get('/market/status')).body;

  test('imported hours replace the default ones', async () => {
    await server.putRecords('trading-hours', [{ weekday: 3, opensAt: '14:00', closesAt: '15:00' }]);
    expect(await getStatus()).toEqual({ open: false, phase: 'beforeOpen', nextChangeAt: '2026-08-12T14:00:00+07:00' });
  });

  test('overlapping sessions are refused', async () => {
    const sessions = ['10:00', '11:00'].map((opensAt) => ({ weekday: 1, opensAt, closesAt: '12:00' }));
    expect((await server.office.put('/office/trading-hours', sessions)).status).toBe(422);
  });
});
