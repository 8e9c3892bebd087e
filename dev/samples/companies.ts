import type { Translations } from '@tonkla/domain/language';
import type { Market } from '@tonkla/domain/schemas/market';
import type { SecurityRecord } from '@tonkla/domain/schemas/marketRecords';

import { BRANDS, BUSINESSES } from './companyNames';
import { createRandom } from './random';

export interface SampleCompany {
  symbol: string;
  name: Translations;
  sector: Translations;
  market: Market;
  /** Yesterday's close. */
  price: number;
  /** The typical traded value of a day, in baht. */
  dailyValue: number;
}

/** The large companies that the sample member holds and the sample news is about. */
const FEATURED_PRICES: Record<string, number> = {
  RUAME: 34.25,
  NAVAB: 148.5,
  ARUNF: 22.4,
  THART: 268,
  PLOYH: 25.75,
  KHAMR: 52.5,
};
export const HALTED_SYMBOL = 'MORAP';
export const CAUTIONED_SYMBOL = 'DAOM';

const TICK_SIZES = [
  { minPrice: 400, tickSize: 2 },
  { minPrice: 200, tickSize: 1 },
  { minPrice: 100, tickSize: 0.5 },
  { minPrice: 25, tickSize: 0.25 },
  { minPrice: 10, tickSize: 0.1 },
  { minPrice: 5, tickSize: 0.05 },
  { minPrice: 2, tickSize: 0.02 },
];

export function roundToTick(price: number): number {
  const tickSize = TICK_SIZES.find(({ minPrice }) => price >= minPrice)?.tickSize ?? 0.01;
  return Number((Math.max(1, Math.round(price / tickSize)) * tickSize).toFixed(2));
}

function createCompanies(): SampleCompany[] {
  const random = createRandom(7);
  return BRANDS.flatMap((brand) =>
    BUSINESSES.map((business): SampleCompany => {
      const symbol = brand.code + business.code;
      const size = symbol in FEATURED_PRICES ? 1 : random.nextBetween(0, 1) ** 2;
      return {
        symbol,
        name: { th: `${brand.th} ${business.th}`, en: `${brand.en} ${business.en}` },
        sector: business.sector,
        market: size < 0.06 ? 'alt' : 'main',
        price: FEATURED_PRICES[symbol] ?? roundToTick(10 ** (random.nextBetween(0, 1) + 1.2 * size)),
        dailyValue: 10 ** (random.nextBetween(5.8, 6.2) + 3.1 * size ** 2),
      };
    }),
  );
}

export const COMPANIES = createCompanies();
export const FEATURED_COMPANIES = COMPANIES.filter((company) => company.symbol in FEATURED_PRICES);

export function createSecurityRecords(): SecurityRecord[] {
  const signsBySymbol: Record<string, SecurityRecord['signs']> = {
    [HALTED_SYMBOL]: ['H'],
    [CAUTIONED_SYMBOL]: ['CB', 'NP'],
  };
  return COMPANIES.map(({ symbol, name, sector, market }) => ({
    symbol,
    nameTh: `บริษัท ${name.th} จำกัด (มหาชน)`,
    nameEn: `${name.en} Public Company Limited`,
    sector,
    market,
    signs: signsBySymbol[symbol],
  }));
}
