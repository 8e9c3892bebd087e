import type Big from 'big.js';

import { addCalendarDays, type CalendarDate, getBangkokDate } from './bangkokTime';
import { calculateDividendYield } from './calculators';
import { sumDecimals } from './decimal';
import type { CorporateAction } from './schemas/corporateActions';
import type { Quote } from './schemas/market';
import { adjustPriceForSplits } from './splits';
import { findPreviousTradingDay, type TradingCalendar } from './tradingCalendar';

export const ACTION_MARKS = ['XD', 'XR', 'XM', 'XW', 'XN', 'split', 'other'] as const;
export type ActionMark = (typeof ACTION_MARKS)[number];

/** An annual dividend that goes ex up to three weeks earlier than the year before still replaces that one. */
const MIN_ANNUAL_INTERVAL_DAYS = 344;

export type CashDividend = CorporateAction & { amountPerShare: number };

export function isCashDividend(action: CorporateAction): action is CashDividend {
  return action.type === 'XD' && Boolean(action.amountPerShare);
}

export function isSplit(action: CorporateAction): action is CorporateAction & { splitFactor: number } {
  return action.splitFactor !== null;
}

/** Returns the most specific name of `action`. */
export function getActionMark(action: CorporateAction): ActionMark {
  return action.splitFactor === null ? (action.mark ?? action.type) : 'split';
}

/** Returns null for a split, which gives a buyer no right. */
export function findLastDayToBuy(action: CorporateAction, calendar: TradingCalendar): CalendarDate | null {
  return isSplit(action) ? null : findPreviousTradingDay(calendar, action.exDate);
}

/** Returns the yield of the dividends that went ex in the 12 months up to `quote`, or null if there were none. */
export function calculateTrailingYield(
  actions: readonly CorporateAction[],
  quote: Pick<Quote, 'last' | 'asOf'>,
): Big | null {
  const quoteDate = getBangkokDate(quote.asOf);
  const yearEarlier = addCalendarDays(quoteDate, -365);
  const splits = actions.filter(isSplit);
  const dividends = actions.filter(isCashDividend).filter(({ exDate }) => yearEarlier < exDate && exDate <= quoteDate);
  const isSuperseded = ({ exDate }: CashDividend): boolean =>
    dividends.some((dividend) => dividend.exDate >= addCalendarDays(exDate, MIN_ANNUAL_INTERVAL_DAYS));
  const adjustedAmounts = dividends
    .filter((dividend) => !isSuperseded(dividend))
    .map(({ amountPerShare, exDate }) => adjustPriceForSplits(amountPerShare, splits, exDate, quoteDate));
  return adjustedAmounts.length > 0 ? calculateDividendYield(sumDecimals(adjustedAmounts), 1, quote.last) : null;
}
