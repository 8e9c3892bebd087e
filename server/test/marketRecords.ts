import { TEST_START_TIME } from './testServer';

export const createSecurity = (symbol, overrides) => ({
  symbol,
  nameEn: `${symbol} Public Company Limited`,
  market: 'main',
  ...overrides,
});

export const createSecurities = (...symbols) => symbols.map((symbol) => createSecurity(symbol));

export const createBar = (symbol, date, close, overrides) => ({ symbol, date, close, volume: 1000, ...overrides });

export const createQuote = (symbol, last, change, overrides) => ({
  symbol,
  last,
  change,
  volume: 1000,
  asOf: TEST_START_TIME,
  ...overrides,
});
