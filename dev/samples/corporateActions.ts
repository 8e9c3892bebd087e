import type { CorporateActionRecord } from '@tonkla/domain/schemas/corporateActions';

import { COMPANIES, FEATURED_COMPANIES, type SampleCompany } from './companies';
import { getDateFromToday } from './dates';

const DAYS_BETWEEN_DIVIDENDS = 183;
const DAYS_UNTIL_PAYMENT = 18;

export type SampleDividend = CorporateActionRecord & { paymentDate: string; amountPerShare: number };

/** Two years of half-yearly dividends, the last of which goes ex in `nextDayOffset` days. */
function createDividends({ symbol, price }: SampleCompany, nextDayOffset: number): SampleDividend[] {
  return [0, 1, 2, 3, 4].map((age) => {
    const dayOffset = nextDayOffset - age * DAYS_BETWEEN_DIVIDENDS;
    return {
      symbol,
      type: 'XD',
      exDate: getDateFromToday(dayOffset),
      paymentDate: getDateFromToday(dayOffset + DAYS_UNTIL_PAYMENT),
      amountPerShare: Number((price * (0.024 - 0.002 * age)).toFixed(price < 10 ? 4 : 2)),
    };
  });
}

export function createFeaturedDividends(): SampleDividend[] {
  return FEATURED_COMPANIES.flatMap((company, index) => createDividends(company, 1 + 11 * index));
}

const OTHER_ACTIONS: Partial<CorporateActionRecord>[] = [
  { type: 'XM' },
  { type: 'XR', ratio: '4 : 1' },
  { type: 'XM' },
  { type: 'other', mark: 'XW', ratio: '5 : 1' },
];

export function createCorporateActions(): Partial<CorporateActionRecord>[] {
  const otherCompanies = COMPANIES.filter((company) => !FEATURED_COMPANIES.includes(company));
  const marketActions = otherCompanies.flatMap((company, index): Partial<CorporateActionRecord>[] => {
    const dayOffset = ((index * 37) % 181) - 30;
    if (index % 7 === 0) return createDividends(company, dayOffset);
    if (index % 7 !== 1) return [];
    return [
      { ...OTHER_ACTIONS[index % OTHER_ACTIONS.length], symbol: company.symbol, exDate: getDateFromToday(dayOffset) },
    ];
  });
  return [
    ...createFeaturedDividends(),
    ...marketActions,
    { symbol: 'SAILD', type: 'other', exDate: getDateFromToday(45), splitFactor: 10 },
  ];
}
