import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sumDecimals } from './decimal';
import {
  calculateLedger,
  DEMO_STARTING_CASH,
  findOrderRefusal,
  getAverageCost,
  getUnrealizedProfit,
} from './demoTrading';
import { formatAmount, formatSignedAmount } from './numberFormat';

const createOrder = (side, qty, price, priceDate = '2027-01-06') => ({ symbol: 'AAA', side, qty, price, priceDate });
const replayOrders = (...orders) => calculateLedger(orders, { splits: [], quotes: [] });
const createQuote = (last, signs = []) => ({ symbol: 'AAA', last, signs });

test.each([
  ['buy', 20_000, createQuote(50), null],
  ['buy', 20_100, createQuote(50), 'insufficientCash'],
  ['buy', 150, createQuote(50), 'invalidBuyQuantity'],
  ['buy', 0, createQuote(50), 'invalidBuyQuantity'],
  ['buy', 100, undefined, 'noPrice'],
  ['buy', 100, createQuote(0), 'noPrice'],
  ['buy', 100, createQuote(50, ['SP']), 'halted'],
  ['sell', 1.5, createQuote(50), 'invalidSellQuantity'],
  ['sell', 1, createQuote(50), 'insufficientShares'],
])('on a fresh account, %s %s at %j is refused with %s', (side, qty, quote, expected) => {
  expect(findOrderRefusal(replayOrders(), side, qty, quote)).toBe(expected);
});

test('the last baht can be spent', () => {
  const ledger = replayOrders(createOrder('buy', 18_900, 50));
  expect(findOrderRefusal(ledger, 'buy', 50_000, createQuote(1.1))).toBeNull();
});

describe('after buying 100 at 50 and 200 at 51.25', () => {
  const purchases = [createOrder('buy', 100, 50), createOrder('buy', 200, 51.25)];

  test('the position has a weighted average and an exact profit', () => {
    const [position] = replayOrders(...purchases).positions;
    expect(formatAmount(getAverageCost(position))).toBe('50.83');
    expect(getUnrealizedProfit(position, 52).toNumber()).toBe(350);
  });

  test('selling 100 at 52 realizes 116.67', () => {
    const ledger = replayOrders(...purchases, createOrder('sell', 100, 52));
    expect([ledger.realizedProfit, ledger.cash].map(Number)).toEqual([116.67, 989_950]);
  });
});

test('a closed position does not affect the next average', () => {
  const ledger = replayOrders(createOrder('buy', 100, 50), createOrder('sell', 100, 60), createOrder('buy', 100, 80));
  expect([getAverageCost(ledger.positions[0]), ledger.realizedProfit, ledger.cash].map(Number)).toEqual([
    80, 1000, 993_000,
  ]);
});

test('a position at its average price shows no profit', () => {
  const [position] = replayOrders(createOrder('buy', 100, 1.1), createOrder('buy', 100, 1.2)).positions;
  expect(formatSignedAmount(getUnrealizedProfit(position, 1.15))).toBe('0.00');
});

describe('100 shares bought at 480 before a split of 1 into 10', () => {
  const splits = [{ symbol: 'AAA', exDate: '2027-01-07', splitFactor: 10 }];
  const purchase = createOrder('buy', 100, 480);
  const getLedger = (quoteDate, ...laterOrders) =>
    calculateLedger([purchase, ...laterOrders], {
      splits,
      quotes: [{ symbol: 'AAA', asOf: `${quoteDate}T11:00:00+07:00` }],
    });

  test('become 1,000 with a profit of 1,000 at 49', () => {
    const [position] = getLedger('2027-01-07').positions;
    expect([position.quantity, getUnrealizedProfit(position, 49)].map(Number)).toEqual([1000, 1000]);
  });

  test('stay 100 while the quote is from before the ex-date', () => {
    expect(getLedger('2027-01-06').positions[0].quantity.toNumber()).toBe(100);
  });

  test('can be sold as 1,000', () => {
    const ledger = getLedger('2027-01-07', createOrder('sell', 1000, 49, '2027-01-07'));
    expect([ledger.positions.length, ledger.realizedProfit.toNumber()]).toEqual([0, 1000]);
  });
});

test.each([
  [100, 0.001, [], 1_000_000],
  [1500, 0.001, [[1, 1000]], 999_000],
  [300, 0.333333, [[100, 300]], 999_700],
])('%s shares at 1.00 split by %s leave the quantity and cost %j, and cash %s', (qty, splitFactor, held, cash) => {
  const ledger = calculateLedger([createOrder('buy', qty, 1)], {
    splits: [{ symbol: 'AAA', exDate: '2027-01-07', splitFactor }],
    quotes: [{ symbol: 'AAA', asOf: '2027-01-07T11:00:00+07:00' }],
  });
  expect(ledger.positions.map(({ quantity, cost }) => [quantity, cost].map(Number))).toEqual(held);
  expect([ledger.cash, ledger.realizedProfit].map(Number)).toEqual([cash, 0]);
});

test('no sequence of orders makes or loses money by rounding', () => {
  const orderRequest = fc.record({
    side: fc.constantFrom('buy', 'sell'),
    size: fc.integer({ min: 1, max: 30 }),
    priceInSatang: fc.integer({ min: 1, max: 20_000 }),
  });
  const property = fc.property(fc.array(orderRequest, { maxLength: 40, size: 'max' }), (requests) => {
    const orders = [];
    let expectedCashInSatang = DEMO_STARTING_CASH * 100;
    for (const { side, size, priceInSatang } of requests) {
      const order = createOrder(side, side === 'buy' ? size * 100 : size * 37, priceInSatang / 100);
      if (findOrderRefusal(replayOrders(...orders), side, order.qty, createQuote(order.price))) continue;
      orders.push(order);
      expectedCashInSatang += (side === 'buy' ? -1 : 1) * order.qty * priceInSatang;
    }

    const { cash, positions, realizedProfit } = replayOrders(...orders);
    const heldCost = sumDecimals(positions.map((position) => position.cost));
    expect(cash.times(100).toNumber()).toBe(expectedCashInSatang);
    expect(cash.plus(heldCost).minus(realizedProfit).toString()).toBe(String(DEMO_STARTING_CASH));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
