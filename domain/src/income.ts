import type Big from 'big.js';

import { addCalendarDays, type CalendarDate } from './bangkokTime';
import { type CashDividend, isCashDividend } from './corporateActions';
import { roundDecimal, sumDecimals } from './decimal';
import { getExpectedDate, matchPayments, PAYMENT_WINDOW_DAYS } from './dividendSettlement';
import { TAX_RULES } from './dividendTax';
import { createEntitlementCounter, type Entitlement, type UnitChange } from './entitlement';
import { groupBy } from './groupBy';
import type { CorporateAction } from './schemas/corporateActions';
import type { BenefitPayment, IncomeEntry, IncomeStatus } from './schemas/holder';
import { findPreviousTradingDay, type TradingCalendar } from './tradingCalendar';

/** How long an estimate outlasts its payment date, since the back office imports payments afterwards. */
const IMPORT_GRACE_DAYS = 14;

/** How long a dividend without a payment stays listed after its payment date. */
const OVERDUE_LISTING_DAYS = 365;

interface IncomeSources {
  payments: readonly BenefitPayment[];
  /** In chronological order. */
  unitChanges: readonly UnitChange[];
  actions: readonly CorporateAction[];
  calendar: TradingCalendar;
  today: CalendarDate;
}

interface Claim {
  status: 'estimate' | 'overdue';
  units: Big;
}

function getClaim(dividend: CashDividend, entitlement: Entitlement, today: CalendarDate): Claim | undefined {
  const { reportedUnits, presumedUnits } = entitlement;
  const isWithinDays = (dayCount: number): boolean => today <= addCalendarDays(getExpectedDate(dividend), dayCount);

  if (isWithinDays(dividend.paymentDate ? IMPORT_GRACE_DAYS : PAYMENT_WINDOW_DAYS)) {
    return { status: 'estimate', units: reportedUnits.plus(presumedUnits) };
  }
  return dividend.paymentDate && isWithinDays(OVERDUE_LISTING_DAYS)
    ? { status: 'overdue', units: reportedUnits }
    : undefined;
}

function createUnpaidEntry(dividend: CashDividend, { status, units }: Claim, calendar: TradingCalendar): IncomeEntry {
  const gross = roundDecimal(units.times(dividend.amountPerShare), 2);
  const taxWithheld = roundDecimal(gross.times(TAX_RULES.dividendWithholdingPercent).div(100), 2);
  return {
    id: `estimate:${dividend.id}`,
    symbol: dividend.symbol,
    type: 'dividend',
    status,
    date: getExpectedDate(dividend),
    payDate: dividend.paymentDate,
    lastDayToBuy: findPreviousTradingDay(calendar, dividend.exDate),
    basis: { units: roundDecimal(units, 4).toNumber(), amountPerShare: dividend.amountPerShare },
    gross: gross.toNumber(),
    taxWithheld: taxWithheld.toNumber(),
    net: gross.minus(taxWithheld).toNumber(),
  };
}

function createPaidEntry(
  payment: BenefitPayment,
  dividend: CashDividend | undefined,
  calendar: TradingCalendar,
): IncomeEntry {
  const { id, source, symbol, type, payDate, gross, taxWithheld, net } = payment;
  const lastDayToBuy = dividend && type === 'dividend' ? findPreviousTradingDay(calendar, dividend.exDate) : null;
  return {
    id: `${source}:${id}`,
    symbol,
    type,
    status: 'paid',
    date: payDate,
    payDate,
    lastDayToBuy,
    basis: null,
    gross,
    taxWithheld,
    net,
  };
}

/** Lists, by date, what was paid and what announced dividends on the holdings should still pay. */
export function buildIncomeEntries({ payments, unitChanges, actions, calendar, today }: IncomeSources): IncomeEntry[] {
  const countEntitlement = createEntitlementCounter(unitChanges, actions);
  const paymentsBySymbol = groupBy(payments, (payment) => payment.symbol);
  const dividendsBySymbol = groupBy(actions.filter(isCashDividend), (dividend) => dividend.symbol);

  function listSymbolEntries(symbol: string): IncomeEntry[] {
    const symbolPayments = paymentsBySymbol.get(symbol) ?? [];
    const dividends = dividendsBySymbol.get(symbol) ?? [];
    const claims = dividends.flatMap((dividend) => {
      const claim = getClaim(dividend, countEntitlement(dividend), today);
      return claim?.units.gt(0) ? [{ dividend, claim }] : [];
    });
    const { dividendsByPayDate, unpaidDividends } = matchPayments(
      symbolPayments.filter((payment) => payment.type === 'dividend').map((payment) => payment.payDate),
      dividends,
      claims.map(({ dividend }) => dividend),
    );

    return [
      ...symbolPayments.map((payment) => createPaidEntry(payment, dividendsByPayDate.get(payment.payDate), calendar)),
      ...claims
        .filter(({ dividend }) => unpaidDividends.includes(dividend))
        .map(({ dividend, claim }) => createUnpaidEntry(dividend, claim, calendar)),
    ];
  }

  const symbols = new Set([...paymentsBySymbol.keys(), ...dividendsBySymbol.keys()]);
  return [...symbols].flatMap(listSymbolEntries).sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
}

/** Sums the entries that have one of `statuses`. */
export function sumNetIncome(entries: readonly IncomeEntry[], ...statuses: IncomeStatus[]): Big {
  return sumDecimals(entries.filter((entry) => statuses.includes(entry.status)).map((entry) => entry.net));
}
