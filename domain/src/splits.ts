import Big from 'big.js';

import type { CalendarDate } from './bangkokTime';
import { roundDecimal, type DecimalInput } from './decimal';

export interface Split {
  exDate: CalendarDate;
  /** New shares per old share: 10 for a split of 1 into 10, and 0.1 for the reverse. */
  splitFactor: number;
}

/** Returns how many shares on `toDate` correspond to one share on `fromDate`. */
export function getCumulativeSplitFactor(splits: readonly Split[], fromDate: CalendarDate, toDate: CalendarDate): Big {
  return splits
    .filter(({ exDate }) => fromDate < exDate && exDate <= toDate)
    .reduce((product, split) => product.times(split.splitFactor), new Big(1));
}

/** Converts a per-share amount of `fromDate` to shares of `toDate`. */
export function adjustPriceForSplits(
  price: DecimalInput,
  splits: readonly Split[],
  fromDate: CalendarDate,
  toDate: CalendarDate,
): Big {
  return roundDecimal(new Big(price).div(getCumulativeSplitFactor(splits, fromDate, toDate)), 8);
}
