import { beforeEach, expect, test } from 'vitest';

import { setUpServerPerTest } from '../../../test/setUpTestServer';

const server = setUpServerPerTest();

const putRate = (date, quote, rate, base = 'EUR') => server.putRecords('fx', [{ date, base, quote, rate }]);
const getRate = async (base, quote) => (await server.visitor.get(`/fx?base=${base}&quote=${quote}`)).body;

beforeEach(async () => {
  await putRate('2026-08-11', 'USD', 1.6);
  await putRate('2026-08-10', 'USD', 1.25);
  await putRate('2026-08-10', 'THB', 40);
});

test('a cross rate comes from the latest date that has both currencies', async () => {
  expect(await getRate('USD', 'THB')).toMatchObject({ rate: 32, date: '2026-08-10' });
});

test('a date on which no currency links the two is ignored', async () => {
  await putRate('2026-08-11', 'THB', 0.22, 'JPY');
  expect(await getRate('USD', 'THB')).toMatchObject({ date: '2026-08-10' });
});

test('an inverse rate comes from the latest date of its pair', async () => {
  expect(await getRate('USD', 'EUR')).toMatchObject({ rate: 0.625, date: '2026-08-11' });
});

test('a currency without rates is unavailable', async () => {
  expect(await getRate('USD', 'GBP')).toMatchObject({ code: 'rate_unavailable' });
});
