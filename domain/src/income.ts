import Big from 'big.js';

import { addCalendarDays, getBangkokDate, type CalendarDate } from './bangkokTime';
import { isCashDividend, isSplit, type CashDividend } from './corporateActions';
import { roundDecimal, sumDecimals } from './decimal';
import { TAX_RULES } from './dividendTax';
import { groupBy } from './groupBy';
import type { CorporateAction } from './schemas/corporateActions';
import type { BenefitPayment, IncomeEntry } from './schemas/holder';
import type { Holding } from './schemas/wealth';
import { getCumulativeSplitFactor, type Split } from './splits';
import { findPreviousTradingDay, type TradingCalendar } from './tradingCalendar';

/** The longest expected gap from an ex-date without a payment date, or from an announced to the actual payment. */
const PAYMENT_WINDOW_DAYS = 60;

/** A payment this close to an announced payment date belongs to that dividend. */
const PAYMENT_TOLERANCE_DAYS = 7;

/** How long an estimate outlasts its payment date, since the back office imports payments afterwards. */
const IMPORT_GRACE_DAYS = 14;

type HeldUnits = Pick<Holding, 'symbol' | 'units' | 'asOf'>;

interface IncomeSources {
  payments: readonly BenefitPayment[];
  holdings: readonly HeldUnits[];
  actions: readonly CorporateAction[];
  calendar: TradingCalendar;
  today: CalendarDate;
}

function getExpectedDate(dividend: CashDividend): CalendarDate {
  return dividend.paymentDate ?? dividend.exDate;
}

/** Lower is likelier: a dividend announced for about `payDate`, one without a payment date, then any other. */
function getMatchRank({ paymentDate }: CashDividend, payDate: CalendarDate): number {
  if (!paymentDate) return 1;
  const isNear =
    payDate >= addCalendarDays(paymentDate, -PAYMENT_TOLERANCE_DAYS) &&
    payDate <= addCalendarDays(paymentDate, PAYMENT_TOLERANCE_DAYS);
  return isNear ? 0 : 2;
}

/** Finds the dividend that `payment` settles: of those past their ex-date, the best ranked and then the nearest. */
function findSettledDividend(payment: BenefitPayment, dividends: CashDividend[]): CashDividend | undefined {
  if (payment.type !== 'dividend') return undefined;
  const getDistance = (dividend: CashDividend): number =>
    Math.abs(Date.parse(getExpectedDate(dividend)) - Date.parse(payment.payDate));
  const earliestExpectedDate = addCalendarDays(payment.payDate, -PAYMENT_WINDOW_DAYS);
  return dividends
    .filter((dividend) => dividend.exDate <= payment.payDate && getExpectedDate(dividend) >= earliestExpectedDate)
    .sort(
      (left, right) =>
        getMatchRank(left, payment.payDate) - getMatchRank(right, payment.payDate) ||
        getDistance(left) - getDistance(right),
    )[0];
}

function isAwaitingPayment(dividend: CashDividend, today: CalendarDate): boolean {
  const dayCount = dividend.paymentDate ? IMPORT_GRACE_DAYS : PAYMENT_WINDOW_DAYS;
  return today <= addCalendarDays(getExpectedDate(dividend), dayCount);
}

/** Converts the units of `holding` to shares of `date`, which may be before or after its `asOf`. */
function getUnitsOnDate(holding: HeldUnits, splits: readonly Split[], date: CalendarDate): Big {
  const holdingDate = getBangkokDate(holding.asOf);
  return new Big(holding.units)
    .times(getCumulativeSplitFactor(splits, holdingDate, date))
    .div(getCumulativeSplitFactor(splits, date, holdingDate));
}

/** Dividends of one symbol with the same dates, such as a regular and a special one, are paid as one sum. */
function getSettlementKey(dividend: CashDividend): string {
  return `${dividend.symbol} ${dividend.exDate} ${dividend.paymentDate}`;
}

function estimateDividend(dividend: CashDividend, units: Big, calendar: TradingCalendar): IncomeEntry {
  const gross = roundDecimal(units.times(dividend.amountPerShare), 2);
  const taxWithheld = roundDecimal(gross.times(TAX_RULES.dividendWithholdingPercent).div(100), 2);
  return {
    id: `estimate:${dividend.id}`,
    symbol: dividend.symbol,
    type: 'dividend',
    isEstimate: true,
    date: getExpectedDate(dividend),
    payDate: dividend.paymentDate,
    lastDayToBuy: findPreviousTradingDay(calendar, dividend.exDate),
    gross: gross.toNumber(),
    taxWithheld: taxWithheld.toNumber(),
    net: gross.minus(taxWithheld).toNumber(),
  };
}

/** Lists, by date, what was paid and what announced dividends on the holdings should still pay. */
export function buildIncomeEntries({ payments, holdings, actions, calendar, today }: IncomeSources): IncomeEntry[] {
  const dividendsBySymbol = groupBy(actions.filter(isCashDividend), (dividend) => dividend.symbol);
  const splitsBySymbol = groupBy(actions.filter(isSplit), (split) => split.symbol);
  const settledKeys = new Set<string>();
  const entries: IncomeEntry[] = [];

  for (const payment of payments) {
    const { id, source, symbol, type, payDate, gross, taxWithheld, net } = payment;
    const dividend = findSettledDividend(payment, dividendsBySymbol.get(symbol) ?? []);
    if (dividend) settledKeys.add(getSettlementKey(dividend));
    const lastDayToBuy = dividend ? findPreviousTradingDay(calendar, dividend.exDate) : null;
    entries.push({
      id: `${source}:${id}`,
      symbol,
      type,
      isEstimate: false,
      date: payDate,
      payDate,
      lastDayToBuy,
      gross,
      taxWithheld,
      net,
    });
  }

  for (const [symbol, symbolHoldings] of groupBy(holdings, (holding) => holding.symbol)) {
    const splits = splitsBySymbol.get(symbol) ?? [];
    for (const dividend of dividendsBySymbol.get(symbol) ?? []) {
      if (isAwaitingPayment(dividend, today) && !settledKeys.has(getSettlementKey(dividend))) {
        const units = sumDecimals(symbolHoldings.map((holding) => getUnitsOnDate(holding, splits, dividend.exDate)));
        entries.push(estimateDividend(dividend, units, calendar));
      }
    }
  }
  return entries.sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
}

export function sumNetIncome(entries: readonly IncomeEntry[]): Big {
  return sumDecimals(entries.map((entry) => entry.net));
}
