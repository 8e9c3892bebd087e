import { expect, test } from 'vitest';

import { calculateDeclarationBenefit, getCurrentTaxYear, summarizeDividendsByYear } from './dividendTax';

const createPayment = (overrides) => ({
  symbol: 'AAA',
  type: 'dividend',
  payDate: '2026-04-20',
  gross: 100_000,
  taxWithheld: 10_000,
  corporateTaxRate: 20,
  ...overrides,
});
const getTotal = (...payments) => summarizeDividendsByYear(payments)[0].total;

test.each([
  [0, 35_000],
  [400_000, 21_250],
  [3_000_000, -2500],
])('with other net income of %s, declaring 100,000 brings back %s', (otherIncome, expected) => {
  expect(calculateDeclarationBenefit(getTotal(createPayment()), otherIncome).toNumber()).toBe(expected);
});

test.each([
  [20, 25_000, false],
  [0, 0, false],
  [null, 0, true],
])('a corporate tax rate of %s gives a credit of %s', (corporateTaxRate, expectedCredit, expectedFlag) => {
  const total = getTotal(createPayment({ corporateTaxRate }));
  expect([total.taxCredit.toNumber(), total.hasUnknownRate]).toEqual([expectedCredit, expectedFlag]);
});

test('interest is not part of the summary', () => {
  expect(getTotal(createPayment(), createPayment({ type: 'interest' })).gross.toNumber()).toBe(100_000);
});

test('the tax year is the year of payment', () => {
  const payments = ['2025-12-31', '2026-01-01'].map((payDate) => createPayment({ payDate }));
  expect(summarizeDividendsByYear(payments).map((summary) => summary.year)).toEqual([2026, 2025]);
});

test('unused allowances of 60,000 raise the refund on dividends of 200,000 by 3,000', () => {
  const total = getTotal(createPayment(), createPayment());
  expect([0, -60_000].map((income) => calculateDeclarationBenefit(total, income).toNumber())).toEqual([65_000, 68_000]);
});

test.each([
  ['2027-01-01', 2026],
  ['2027-04-08', 2026],
  ['2027-04-09', 2027],
])('on %s the tax year of interest is %s', (today, expectedYear) => {
  expect(getCurrentTaxYear(today)).toBe(expectedYear);
});
