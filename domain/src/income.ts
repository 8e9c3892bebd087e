import type Big from 'big.js';

import { addCalendarDays, type CalendarDate } from './bangkokTime';
import { isCashDividend, type CashDividend } from './corporateActions';
import { roundDecimal, sumDecimals } from './decimal';
import { TAX_RULES } from './dividendTax';
import { groupBy } from './groupBy';
import type { CorporateAction } from './schemas/corporateActions';
import type { BenefitPayment, IncomeEntry } from './schemas/holder';
import type { Holding } from './schemas/wealth';
import { findPreviousTradingDay, type TradingCalendar } from './tradingCalendar';

/** The longest expected gap from an ex-date without a payment date, or from an announced to the actual payment. */
const PAYMENT_WINDOW_DAYS = 60;

interface IncomeSources {
  payments: readonly BenefitPayment[];
  holdings: readonly Pick<Holding, 'symbol' | 'units'>[];
  actions: readonly CorporateAction[];
  calendar: TradingCalendar;
  today: CalendarDate;
}

function getExpectedDate(dividend: CashDividend): CalendarDate {
  return dividend.paymentDate ?? dividend.exDate;
}

/** Finds the dividend that `payment` settles: the one past its ex-date whose expected date is nearest. */
function findSettledDividend(payment: BenefitPayment, dividends: CashDividend[]): CashDividend | undefined {
  if (payment.type !== 'dividend') return undefined;
  const getDistance = (dividend: CashDividend): number =>
    Math.abs(Date.parse(getExpectedDate(dividend)) - Date.parse(payment.payDate));
  const earliestExpectedDate = addCalendarDays(payment.payDate, -PAYMENT_WINDOW_DAYS);
  return dividends
    .filter((dividend) => dividend.exDate <= payment.payDate && getExpectedDate(dividend) >= earliestExpectedDate)
    .sort((left, right) => getDistance(left) - getDistance(right))[0];
}

function isAwaitingPayment(dividend: CashDividend, today: CalendarDate): boolean {
  return today <= (dividend.paymentDate ?? addCalendarDays(dividend.exDate, PAYMENT_WINDOW_DAYS));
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
    const units = sumDecimals(symbolHoldings.map((holding) => holding.units));
    for (const dividend of dividendsBySymbol.get(symbol) ?? []) {
      if (isAwaitingPayment(dividend, today) && !settledKeys.has(getSettlementKey(dividend))) {
        entries.push(estimateDividend(dividend, units, calendar));
      }
    }
  }
  return entries.sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
}

export function sumNetIncome(entries: readonly IncomeEntry[]): Big {
  return sumDecimals(entries.map((entry) => entry.net));
}
