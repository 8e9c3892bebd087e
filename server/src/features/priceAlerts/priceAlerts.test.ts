import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { createBar, createQuote, createSecurities } from '../../../test/marketRecords';
import { getInbox } from '../../../test/pushRecorder';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = setUpTestServer();
let member;
let symbol;

beforeEach(async () => {
  symbol = randomUUID().toUpperCase();
  member = await server.signIn();
  await server.putRecords('securities', createSecurities(symbol));
  await server.putRecords('prices', [createBar(symbol, '2026-08-11', 480)]);
});

const createAlert = (direction, price) => member.post('/me/price-alerts', { symbol, direction, price });
const publishPrice = (last) => server.putRecords('quotes', [createQuote(symbol, last, 0)]);

test.each([
  ['above', 500, 499, 0],
  ['above', 500, 500, 1],
  ['below', 450, 451, 0],
  ['below', 450, 449, 1],
])('an alert %s %s at a price of %s notifies %s times', async (direction, price, last, expectedCount) => {
  await createAlert(direction, price);
  await publishPrice(last);
  expect(await getInbox(member)).toHaveLength(expectedCount);
});

test('an alert fires once although the price crosses it again', async () => {
  await createAlert('above', 500);
  for (const last of [501, 490, 502]) await publishPrice(last);
  expect(await getInbox(member)).toHaveLength(1);
});

test('importing older prices does not fire an alert', async () => {
  await createAlert('below', 450);
  await server.putRecords('prices', [createBar(symbol, '2020-01-06', 100)]);
  expect(await getInbox(member)).toEqual([]);
});

test('an old bar does not fire an alert on a security that had no price', async () => {
  symbol = 'UNPRICED';
  await server.putRecords('securities', createSecurities(symbol));
  await createAlert('below', 450);
  await server.putRecords('prices', [createBar(symbol, '2020-01-06', 100)]);
  expect(await getInbox(member)).toEqual([]);
});

describe('a batch of quotes that crosses the target and returns', () => {
  const publishBatch = () =>
    server.putRecords('quotes', [
      createQuote(symbol, 530, 0, { asOf: '2026-08-12T10:59:00+07:00' }),
      createQuote(symbol, 510, 0),
    ]);

  test('fires an alert', async () => {
    await createAlert('above', 520);
    await publishBatch();
    expect(await getInbox(member)).toMatchObject([{ body: expect.stringContaining('530.00') }]);
  });

  test('does not fire a later alert when it is sent again', async () => {
    await publishBatch();
    await createAlert('above', 520);
    await publishBatch();
    expect(await getInbox(member)).toEqual([]);
  });
});

describe('after a split of 1 into 10', () => {
  beforeEach(async () => {
    await createAlert('below', 450);
    await server.putRecords('actions', [{ symbol, type: 'other', exDate: '2026-08-12', splitFactor: 10 }]);
    await publishPrice(49);
  });

  test('the alert waits at the adjusted price', async () => {
    expect((await member.get('/me/price-alerts')).body).toMatchObject([{ price: 45, triggeredAt: null }]);
  });

  test('the alert fires at the adjusted price', async () => {
    await publishPrice(45);
    expect(await getInbox(member)).toHaveLength(1);
  });
});

test('the limit of 50 holds under simultaneous requests', async () => {
  const responses = await Promise.all(Array.from({ length: 55 }, (_, index) => createAlert('above', 500 + index)));
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(50);
});
