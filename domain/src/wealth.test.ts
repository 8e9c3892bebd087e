import fc from 'fast-check';
import { expect, test } from 'vitest';

import { allocatePercentages, sumDecimals } from './decimal';
import { buildPortfolio, calculateAssetClassTotals } from './wealth';

const createHolding = (overrides) => ({
  assetClass: 'equity',
  marketValue: 10_000,
  asOf: '2027-01-06T09:00:00+07:00',
  ...overrides,
});

test('the total is an exact decimal sum', () => {
  const holdings = [0.1, 0.2].map((marketValue) => createHolding({ marketValue }));
  expect(buildPortfolio(holdings).total).toBe(0.3);
});

test('the total is as of the oldest instant, whatever its offset', () => {
  const holdings = ['2027-01-06T03:00:00Z', '2027-01-06T09:00:00+07:00'].map((asOf) => createHolding({ asOf }));
  expect(buildPortfolio(holdings).asOf).toBe('2027-01-06T09:00:00+07:00');
});

test('three equal asset classes add up to 100.00', () => {
  const holdings = ['equity', 'bond', 'taxFund'].map((assetClass) => createHolding({ assetClass }));
  expect(calculateAssetClassTotals(holdings).map((total) => total.percentage)).toEqual([33.34, 33.33, 33.33]);
});

test('percentages of any positive values add up to 100.00', () => {
  const values = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(values, (amounts) => {
      expect(sumDecimals(allocatePercentages(amounts)).toNumber()).toBe(100);
    }),
    { seed: 1 },
  );
});
