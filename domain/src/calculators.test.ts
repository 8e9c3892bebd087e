import { describe, expect, test } from 'vitest';

import { calculateAverageCost, calculateDividendYield, convertCurrency } from './calculators';
import { deriveFxRate } from './fx';
import { formatAmount, formatPercent } from './numberFormat';

test.each([
  [0.145, 2, 8, '3.63%'],
  [0.1425, 2, 5, '5.70%'],
])('the yield of %s paid %s times at %s is %s', (amount, paymentCount, price, expected) => {
  expect(formatPercent(calculateDividendYield(amount, paymentCount, price))).toBe(expected);
});

test('the average cost is weighted by quantity', () => {
  const purchases = [
    { quantity: 100, price: 50 },
    { quantity: 200, price: 51.25 },
  ];
  expect(formatAmount(calculateAverageCost(purchases).averageCost)).toBe('50.83');
});

test('a conversion rounds half away from zero', () => {
  expect(formatAmount(convertCurrency(50, 34.5601))).toBe('1,728.01');
});

describe('deriveFxRate', () => {
  const rates = [
    { base: 'EUR', quote: 'USD', rate: 1.1794, date: '2026-02-06' },
    { base: 'EUR', quote: 'THB', rate: 37.269, date: '2026-02-06' },
    { base: 'EUR', quote: 'INR', rate: 106.9265, date: '2026-02-06' },
    { base: 'USD', quote: 'THB', rate: 33, date: '2026-01-05' },
    { base: 'EUR', quote: 'RUB', rate: 117, date: '2022-03-01' },
  ];

  test.each([
    ['a published rate keeps its digits', 'EUR', 'INR', 106.9265],
    ['an inverse rate has 6 significant digits', 'THB', 'EUR', 0.026832],
    ['a newer cross rate is preferred to an older published one', 'USD', 'THB', 31.6],
    ['a currency converts to itself at 1', 'THB', 'THB', 1],
  ])('%s', (_description, base, quote, rate) => {
    expect(deriveFxRate(rates, { base, quote })).toEqual({ base, quote, rate, date: '2026-02-06' });
  });

  test('a cross rate does not mix two days', () => {
    expect(deriveFxRate(rates, { base: 'RUB', quote: 'THB' })).toBeNull();
  });
});
