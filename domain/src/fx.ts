import Big from 'big.js';

import type { CurrencyPair, FxRate } from './schemas/fx';

const DERIVED_RATE_SIGNIFICANT_DIGITS = 6;

/** Returns the unrounded rate from a published rate of the pair or of its inverse. */
function findExactRate(rates: readonly FxRate[], base: string, quote: string): Big | undefined {
  if (base === quote) return new Big(1);
  const direct = rates.find((rate) => rate.base === base && rate.quote === quote);
  if (direct) return new Big(direct.rate);
  const inverse = rates.find((rate) => rate.base === quote && rate.quote === base);
  return inverse && new Big(1).div(inverse.rate);
}

function findRateOfDay(rates: readonly FxRate[], { base, quote }: CurrencyPair): number | undefined {
  const published = rates.find((rate) => rate.base === base && rate.quote === quote);
  if (published) return published.rate;

  const currencies = new Set(rates.flatMap((rate) => [rate.base, rate.quote]));
  if (!currencies.has(base)) return undefined;
  // With `base` as the pivot, the product is the inverse rate, which is preferred to a cross rate.
  for (const pivot of [base, ...currencies]) {
    const firstLeg = findExactRate(rates, base, pivot);
    const secondLeg = findExactRate(rates, pivot, quote);
    if (firstLeg && secondLeg) return firstLeg.times(secondLeg).prec(DERIVED_RATE_SIGNIFICANT_DIGITS).toNumber();
  }
  return undefined;
}

/** Returns the latest published, inverse or cross rate of `pair`. A cross rate never mixes two days. */
export function deriveFxRate(rates: readonly FxRate[], pair: CurrencyPair): FxRate | null {
  const datesNewestFirst = [...new Set(rates.map((rate) => rate.date))].sort().reverse();
  for (const date of datesNewestFirst) {
    const ratesOfDay = rates.filter((rate) => rate.date === date);
    const rate = findRateOfDay(ratesOfDay, pair);
    if (rate !== undefined) return { ...pair, rate, date };
  }
  return null;
}
