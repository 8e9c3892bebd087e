import type Big from 'big.js';

import { addCalendarDays, type CalendarDate } from './bangkokTime';
import { type CashDividend, findLastDayToBuy, isCashDividend } from './corporateActions';
import { roundDecimal, sumDecimals } from './decimal';
import { getExpectedDate, matchPayments, type OwedDividend, PAYMENT_WINDOW_DAYS } from './dividendSettlement';
import { TAX_RULES } from './dividendTax';
import { createEntitlementLister, type Entitlement, type UnitChange } from './entitlement';
import { groupBy } from './groupBy';
import type { CorporateAction } from './schemas/corporateActions';
import type { BenefitPayment, IncomeEntry, IncomeStatus } from './schemas/holder';
import type { TradingCalendar } from './tradingCalendar';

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

interface Claim extends OwedDividend {
  status: 'estimate' | 'overdue';
  units: Big;
}

/** Returns what is listed for `dividend` unless it is paid: one claim or none. */
function listClaims(dividend: CashDividend, { source, units, isPresumed }: Entitlement, today: CalendarDate): Claim[] {
  const claim = { dividend, source, units, gross: roundDecimal(units.times(dividend.amountPerShare), 2) };
  const isWithinDays = (dayCount: number): boolean => today <= addCalendarDays(getExpectedDate(dividend), dayCount);

  if (isWithinDays(dividend.paymentDate ? IMPORT_GRACE_DAYS : PAYMENT_WINDOW_DAYS))
    return [{ ...claim, status: 'estimate' }];
  const isOverdue = dividend.paymentDate && !isPresumed && isWithinDays(OVERDUE_LISTING_DAYS);
  return isOverdue ? [{ ...claim, status: 'overdue' }] : [];
}

/** Adds up the `claims` of all sources on `dividend`. */
function createUnpaidEntry(dividend: CashDividend, claims: Claim[], calendar: TradingCalendar): IncomeEntry {
  const status = claims.some((claim) => claim.status === 'overdue') ? 'overdue' : 'estimate';
  const units = sumDecimals(claims.map((claim) => claim.units));
  const gross = sumDecimals(claims.map((claim) => claim.gross));
  const taxWithheld = roundDecimal(gross.times(TAX_RULES.dividendWithholdingPercent).div(100), 2);
  return {
    id: `estimate:${dividend.id}`,
    symbol: dividend.symbol,
    type: 'dividend',
    status,
    date: getExpectedDate(dividend),
    payDate: dividend.paymentDate,
    lastDayToBuy: findLastDayToBuy(dividend, calendar),
    basis: { units: roundDecimal(units, 4).toNumber(), amountPerShare: dividend.amountPerShare },
    gross: gross.toNumber(),
    taxWithheld: taxWithheld.toNumber(),
    net: gross.minus(taxWithheld).toNumber(),
  };
}

export function createPaidEntry(payment: BenefitPayment, lastDayToBuy: CalendarDate | null = null): IncomeEntry {
  const { id, source, symbol, type, payDate, gross, taxWithheld, net } = payment;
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
  const listEntitlements = createEntitlementLister(unitChanges, actions);
  const paymentsBySymbol = groupBy(payments, (payment) => payment.symbol);
  const dividendsBySymbol = groupBy(actions.filter(isCashDividend), (dividend) => dividend.symbol);

  function listSymbolEntries(symbol: string): IncomeEntry[] {
    const symbolPayments = paymentsBySymbol.get(symbol) ?? [];
    const dividends = dividendsBySymbol.get(symbol) ?? [];
    const { dividendsByPayDate, unpaid } = matchPayments(
      symbolPayments.filter((payment) => payment.type === 'dividend'),
      dividends,
      dividends.flatMap((dividend) =>
        listEntitlements(dividend).flatMap((entitlement) => listClaims(dividend, entitlement, today)),
      ),
    );

    const paidEntries = symbolPayments.map((payment) => {
      const dividend = payment.type === 'dividend' ? dividendsByPayDate.get(payment.payDate) : undefined;
      return createPaidEntry(payment, dividend && findLastDayToBuy(dividend, calendar));
    });
    const unpaidEntries = [...groupBy(unpaid, (claim) => claim.dividend)].map(([dividend, claims]) =>
      createUnpaidEntry(dividend, claims, calendar),
    );
    return [...paidEntries, ...unpaidEntries];
  }

  const symbols = new Set([...paymentsBySymbol.keys(), ...dividendsBySymbol.keys()]);
  return [...symbols].flatMap(listSymbolEntries).sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
}

/** Sums the entries that have one of `statuses`. */
export function sumNetIncome(entries: readonly IncomeEntry[], ...statuses: IncomeStatus[]): Big {
  return sumDecimals(entries.filter((entry) => statuses.includes(entry.status)).map((entry) => entry.net));
}
