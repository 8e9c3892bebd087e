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
  const createPayment = (payDate) => ({ id: payDate, symbol: 'AAA', type: 'dividend', payDate, gross: 800, net: 720 });
  const createChange = (date, units, source = 'Depository') => ({
    source,
    symbol: 'AAA',
    units,
    asOf: `${date}T17:00:00+07:00`,
  });
  const FIRST_REPORTS = [createChange('2027-03-10', 600), createChange('2027-03-10', 400, 'Broker')];
  const buildEntries = (actions, payments = [], unitChanges = FIRST_REPORTS) =>
    buildIncomeEntries({
      actions,
      payments,
      unitChanges,
      calendar: { sessions: DEFAULT_TRADING_SESSIONS, holidays: [] },
      today: '2027-03-19',
    });

  test('an announced dividend is estimated on all units, after 10% tax', () => {
    expect(buildEntries([createDividend(MONDAY, '2027-03-22')])).toMatchObject([
      { status: 'estimate', gross: 800, net: 720, lastDayToBuy: '2027-02-26' },
    ]);
  });

  test.each(['2027-03-19', '2027-03-22', null])('a paid dividend announced for %s is counted once', (paymentDate) => {
    const entries = buildEntries([createDividend(MONDAY, paymentDate)], [createPayment('2027-03-19')]);
    expect(entries).toMatchObject([{ status: 'paid' }]);
  });

  test('one payment does not settle a second dividend', () => {
    const dividends = [createDividend(MONDAY, '2027-03-19'), createDividend('2027-03-15', '2027-04-20')];
    expect(buildEntries(dividends, [createPayment('2027-03-19')]).map((entry) => entry.status)).toEqual([
      'paid',
      'estimate',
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
    const estimates = buildEntries(dividends, [createPayment(payDate)]).filter((entry) => entry.status === 'estimate');
    expect(estimates).toMatchObject([{ gross: remainingGross }]);
  });

  test.each([
    ['bought more', 2000],
    ['sold all', 0],
  ])('a member who %s on the ex-date is owed the dividend on the earlier units', (_description, laterUnits) => {
    const changes = [createChange('2027-02-26', 1000), createChange(MONDAY, laterUnits)];
    expect(buildEntries([createDividend(MONDAY, '2027-03-22')], [], changes)).toMatchObject([{ gross: 800 }]);
  });

  test('a share first bought on the ex-date is owed nothing', () => {
    const changes = [{ ...createChange('2027-02-26', 100), symbol: 'BBB' }, createChange(MONDAY, 1000)];
    expect(buildEntries([createDividend(MONDAY, '2027-03-22')], [], changes)).toEqual([]);
  });

  test('a transfer to a new source after the ex-date does not double the dividend', () => {
    const changes = [
      createChange('2027-02-26', 1000),
      createChange('2027-03-10', 0),
      createChange('2027-03-10', 1000, 'Broker'),
    ];
    expect(buildEntries([createDividend(MONDAY, '2027-03-22')], [], changes)).toMatchObject([{ gross: 800 }]);
  });

  test("one source's payment leaves the other source's estimate", () => {
    const entries = buildEntries(
      [createDividend(MONDAY, '2027-03-19')],
      [{ ...createPayment('2027-03-19'), gross: 480 }],
    );
    expect(entries).toMatchObject([{ status: 'paid' }, { status: 'estimate', gross: 320, basis: { units: 400 } }]);
  });

  test("the other source's late payment settles the rest", () => {
    const payments = [
      { ...createPayment('2027-03-08'), gross: 480 },
      { ...createPayment('2027-03-19'), gross: 320 },
    ];
    expect(buildEntries([createDividend(MONDAY, '2027-03-08')], payments)).toMatchObject([
      { status: 'paid' },
      { status: 'paid' },
    ]);
  });

  test('a payment on the announced date replaces an estimate of another amount', () => {
    const entries = buildEntries(
      [createDividend(MONDAY, '2027-03-19')],
      [{ ...createPayment('2027-03-19'), gross: 700 }],
    );
    expect(entries).toMatchObject([{ status: 'paid' }]);
  });

  test('one payment settles two dividends with the same payment date', () => {
    const dividends = [createDividend(MONDAY, '2027-03-19'), createDividend('2027-03-08', '2027-03-19')];
    expect(buildEntries(dividends, [createPayment('2027-03-19')])).toMatchObject([{ status: 'paid' }]);
  });

  test('a payment of another amount on another date settles nothing', () => {
    const entries = buildEntries([createDividend(MONDAY, '2027-04-20', 3)], [createPayment('2027-03-15')]);
    expect(entries).toMatchObject([{ status: 'paid' }, { status: 'estimate', gross: 3000 }]);
  });

  test('an unpaid dividend on reported units is overdue', () => {
    const entries = buildEntries([createDividend('2026-09-01', '2026-09-20')], [], [createChange('2026-08-03', 1000)]);
    expect(entries).toMatchObject([{ status: 'overdue', net: 720 }]);
  });

  test('a reissued payment settles the overdue dividend and not the coming one', () => {
    const dividends = [createDividend('2026-09-01', '2026-09-20'), createDividend(MONDAY, '2027-03-30', 1)];
    const entries = buildEntries(dividends, [createPayment('2027-03-05')], [createChange('2026-08-03', 1000)]);
    expect(entries).toMatchObject([
      { status: 'paid', lastDayToBuy: '2026-08-31' },
      { status: 'estimate', gross: 1000 },
    ]);
  });

  test('a dividend paid weeks before its announced date is counted once', () => {
    expect(buildEntries([createDividend(MONDAY, '2027-04-20')], [createPayment('2027-03-15')])).toMatchObject([
      { status: 'paid' },
    ]);
  });

  test('a dividend that was due before the first report is not listed', () => {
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

  test('counts an annual dividend once when it goes ex earlier than the year before', () => {
    const laterDividends = [...dividends.slice(1, 3), createDividend('2027-03-25', null, 0.8)];
    const quote = { last: 32, asOf: '2027-03-26T11:00:00+07:00' };
    expect(formatPercent(calculateTrailingYield(laterDividends, quote))).toBe('6.56%');
  });

  test('is not inflated by a later split', () => {
    const split = { type: 'other', exDate: '2026-12-01', splitFactor: 10 };
    expect(formatPercent(calculateTrailingYield([...dividends, split], { last: 3.2, asOf }))).toBe('6.56%');
  });
});
