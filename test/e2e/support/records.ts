import { getDateFromToday, getInstantFromNow } from '../../../dev/samples/dates';

export { getDateFromToday, getInstantFromNow };

export const createSecurity = (symbol, overrides) => ({
  symbol,
  nameEn: `${symbol} Company`,
  market: 'main',
  ...overrides,
});
export const createQuote = (symbol, last, change = 0) => ({
  symbol,
  last,
  change,
  volume: 120_000,
  asOf: getInstantFromNow(0),
});

/** An always-open market with the index at 1,612 and three shares: AAA at 50, S&J at 33.75 and BANK at 250. */
export async function seedMarket({ putRecords }) {
  await putRecords(
    'trading-hours',
    [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, opensAt: '00:00', closesAt: '24:00' })),
  );
  await putRecords('securities', [
    createSecurity('AAA', { sector: 'Energy' }),
    createSecurity('S&J', { sector: 'Fashion' }),
    createSecurity('BANK', { sector: 'Banking', nameTh: 'ธนาคารกสิกรไทย' }),
  ]);
  await putRecords('quotes', [
    createQuote('SET', 1612, -2.64),
    createQuote('AAA', 50, 0.5),
    createQuote('S&J', 33.75, 1),
    createQuote('BANK', 250, -2),
  ]);
}

/** Equity of 10,000 and a bond of 5,000. */
export function seedHoldings({ putRecords }, { memberId }) {
  const commonFields = { memberId, source: 'Depository', asOf: getInstantFromNow(-1) };
  return putRecords('holdings', [
    { ...commonFields, symbol: 'AAA', assetClass: 'equity', units: 200, marketValue: 10_000 },
    { ...commonFields, symbol: 'LB30A', name: 'Savings bond', assetClass: 'bond', units: 5, marketValue: 5000 },
  ]);
}

export function seedEvent({ putRecords }, { hoursUntilStart = 72, ...overrides } = {}) {
  const times = { startsAt: getInstantFromNow(hoursUntilStart), endsAt: getInstantFromNow(hoursUntilStart + 2) };
  return putRecords('events', [{ id: 'seminar', title: 'First steps', capacity: 50, ...times, ...overrides }]);
}

export function seedFxRates({ putRecords }) {
  return putRecords('fx', [
    { base: 'EUR', quote: 'USD', rate: 1.1794, date: '2026-02-06' },
    { base: 'EUR', quote: 'THB', rate: 37.269, date: '2026-02-06' },
  ]);
}

export const pinShortcuts = (member, serviceKeys) =>
  member.callApi(
    'PUT',
    '/me/shortcuts',
    serviceKeys.map((serviceKey, sortOrder) => ({ serviceKey, sortOrder })),
  );
export const grantConsent = (member) => member.callApi('PUT', '/me/wealth-consent', { granted: true });
export const followSymbol = (member, symbol) => member.callApi('POST', '/me/watchlist', { symbol });
export const getFollowedSymbols = async (member) =>
  (await member.callApi('GET', '/me/watchlist')).map((item) => item.symbol);

export function seedDividend(backend, { memberId }, overrides) {
  const payment = {
    memberId,
    symbol: 'AAA',
    type: 'dividend',
    payDate: '2026-04-20',
    gross: 100_000,
    taxWithheld: 10_000,
    corporateTaxRate: 20,
  };
  return backend.putRecords('payments', [{ ...payment, ...overrides }]);
}
