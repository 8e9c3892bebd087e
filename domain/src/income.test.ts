import { describe, expect, test } from 'vitest';

import { calculateTrailingYield } from './corporateActions';
import { buildIncomeEntries } from './income';
import { formatPercent } from './numberFormat';
import { DEFAULT_TRADING_SESSIONS } from './tradingCalendar';

const createDividend = (exDate, paymentDate, amountPerShare = 0.8) => ({
  id: exDate,
  symbol: 'AAA',
  type: 'XD',
  splitFactor: null,
  exDate,
  paymentDate,
  amountPerShare,
});

describe('income entries', () => {
  const MONDAY = '2027-03-01';
  const createPayment = (payDate) => ({ id: payDate, symbol: 'AAA', type: 'dividend', payDate, net: 720 });
  const buildEntries = (actions, payments = []) =>
    buildIncomeEntries({
      actions,
      payments,
      holdings: [600, 400].map((units) => ({ symbol: 'AAA', units, asOf: '2027-03-10T17:00:00+07:00' })),
      calendar: { sessions: DEFAULT_TRADING_SESSIONS, holidays: [] },
      today: '2027-03-19',
    });

  test('an announced dividend is estimated on all units, after 10% tax', () => {
    expect(buildEntries([createDividend(MONDAY, '2027-03-22')])).toMatchObject([
      { isEstimate: true, gross: 800, net: 720, lastDayToBuy: '2027-02-26' },
    ]);
  });

  test.each(['2027-03-19', '2027-03-22', null])('a paid dividend announced for %s is counted once', (paymentDate) => {
    const entries = buildEntries([createDividend(MONDAY, paymentDate)], [createPayment('2027-03-19')]);
    expect(entries).toMatchObject([{ isEstimate: false }]);
  });

  test('one payment does not settle a second dividend', () => {
    const dividends = [createDividend(MONDAY, '2027-03-19'), createDividend('2027-03-15', '2027-04-20')];
    expect(buildEntries(dividends, [createPayment('2027-03-19')]).map((entry) => entry.isEstimate)).toEqual([
      false,
      true,
    ]);
  });

  test.each([
    ['after the holdings and before the ex-date', '2027-03-12', '2027-03-15', 8000],
    ['after the ex-date and before the holdings', '2027-03-05', MONDAY, 80],
    ['after both', '2027-03-17', '2027-03-15', 800],
    ['before both', '2027-02-01', MONDAY, 800],
  ])('the estimate follows a split of 1 into 10 %s', (_description, splitDate, exDate, gross) => {
    const split = { symbol: 'AAA', type: 'other', exDate: splitDate, splitFactor: 10 };
    expect(buildEntries([split, createDividend(exDate, '2027-03-30')])).toMatchObject([{ gross }]);
  });

  test.each([
    ['2027-03-05', 1],
    ['2027-03-04', 0],
  ])('on 19 March, a dividend due on %s and not imported leaves %s estimates', (paymentDate, expectedCount) => {
    expect(buildEntries([createDividend(MONDAY, paymentDate)])).toHaveLength(expectedCount);
  });

  test.each([
    ['2027-03-07', 'without a payment date', 3000],
    ['2027-03-29', 'announced for 28 March', 1000],
  ])('a payment on %s settles the dividend %s', (payDate, _description, remainingGross) => {
    const dividends = [createDividend('2027-02-05', null, 1), createDividend('2027-03-05', '2027-03-28', 3)];
    const estimates = buildEntries(dividends, [createPayment(payDate)]).filter((entry) => entry.isEstimate);
    expect(estimates).toMatchObject([{ gross: remainingGross }]);
  });

  test('a past dividend that the member did not receive is not estimated', () => {
    expect(buildEntries([createDividend('2026-09-01', '2026-09-20')])).toEqual([]);
  });
});

describe('trailing yield', () => {
  const dividends = [
    createDividend('2026-01-08', null, 5),
    createDividend('2026-04-01', null, 0.8),
    createDividend('2026-09-01', null, 1.3),
    createDividend('2027-02-01', null, 5),
  ];
  const asOf = '2027-01-08T11:00:00+07:00';

  test('counts the dividends of the last 12 months', () => {
    expect(formatPercent(calculateTrailingYield(dividends, { last: 32, asOf }))).toBe('6.56%');
  });

  test('is not inflated by a later split', () => {
    const split = { type: 'other', exDate: '2026-12-01', splitFactor: 10 };
    expect(formatPercent(calculateTrailingYield([...dividends, split], { last: 3.2, asOf }))).toBe('6.56%');
  });
});
