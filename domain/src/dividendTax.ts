import Big from 'big.js';

import { type CalendarDate, getCalendarYear } from './bangkokTime';
import { roundDecimal, sumDecimals, type DecimalInput } from './decimal';
import type { BenefitPayment } from './schemas/holder';

/** Thailand's personal income tax for residents. Each rate applies to the net income above its threshold. */
export const TAX_RULES = {
  year: 2026,
  dividendWithholdingPercent: 10,
  /** The last day to file the previous year's return online, as `MM-DD`. */
  filingDeadline: '04-08',
  bands: [
    { threshold: 150_000, ratePercent: 5 },
    { threshold: 300_000, ratePercent: 10 },
    { threshold: 500_000, ratePercent: 15 },
    { threshold: 750_000, ratePercent: 20 },
    { threshold: 1_000_000, ratePercent: 25 },
    { threshold: 2_000_000, ratePercent: 30 },
    { threshold: 5_000_000, ratePercent: 35 },
  ],
};

export interface DividendTotals {
  gross: Big;
  taxWithheld: Big;
  taxCredit: Big;
  /** True if a payment got no credit because its corporate tax rate is unknown. */
  hasUnknownRate: boolean;
}

export interface DividendTaxSummary {
  year: number;
  securities: (DividendTotals & { symbol: string })[];
  total: DividendTotals;
  /** Oldest first. */
  payments: (BenefitPayment & { taxCredit: Big })[];
}

function calculateTaxCredit({ gross, corporateTaxRate }: BenefitPayment): Big {
  const rate = new Big(corporateTaxRate ?? 0);
  return roundDecimal(rate.times(gross).div(new Big(100).minus(rate)), 2);
}

function sumDividends(payments: BenefitPayment[]): DividendTotals {
  return {
    gross: sumDecimals(payments.map((payment) => payment.gross)),
    taxWithheld: sumDecimals(payments.map((payment) => payment.taxWithheld)),
    taxCredit: sumDecimals(payments.map(calculateTaxCredit)),
    hasUnknownRate: payments.some((payment) => payment.corporateTaxRate === null),
  };
}

function getPaymentYear(payment: BenefitPayment): number {
  return getCalendarYear(payment.payDate);
}

/** Returns one summary for each tax year that has dividends, newest first. */
export function summarizeDividendsByYear(payments: readonly BenefitPayment[]): DividendTaxSummary[] {
  const dividends = payments.filter((payment) => payment.type === 'dividend');
  const years = [...new Set(dividends.map(getPaymentYear))].sort((left, right) => right - left);
  return years.map((year) => {
    const yearDividends = dividends.filter((payment) => getPaymentYear(payment) === year);
    const symbols = [...new Set(yearDividends.map((payment) => payment.symbol))].sort();
    const securities = symbols.map((symbol) => ({
      symbol,
      ...sumDividends(yearDividends.filter((payment) => payment.symbol === symbol)),
    }));
    const yearPayments = yearDividends
      .map((payment) => ({ ...payment, taxCredit: calculateTaxCredit(payment) }))
      .sort((left, right) => Date.parse(left.payDate) - Date.parse(right.payDate));
    return { year, securities, total: sumDividends(yearDividends), payments: yearPayments };
  });
}

/** Returns the previous year while its return can be filed, and then the current one. */
export function getCurrentTaxYear(today: CalendarDate): number {
  return getCalendarYear(today) - (today.slice(5) <= TAX_RULES.filingDeadline ? 1 : 0);
}

function calculateIncomeTax(netIncome: Big): Big {
  const bandTaxes = TAX_RULES.bands.map(({ threshold, ratePercent }, index) => {
    const nextThreshold = TAX_RULES.bands[index + 1]?.threshold;
    const cappedIncome = nextThreshold && netIncome.gt(nextThreshold) ? new Big(nextThreshold) : netIncome;
    return cappedIncome.gt(threshold) ? cappedIncome.minus(threshold).times(ratePercent).div(100) : 0;
  });
  return sumDecimals(bandTaxes);
}

/**
 * Returns what declaring the dividends brings back. A negative result is what declaring costs. `otherNetIncome` is
 * negative if allowances exceed the other income.
 */
export function calculateDeclarationBenefit(dividends: DividendTotals, otherNetIncome: DecimalInput): Big {
  const otherIncome = new Big(otherNetIncome);
  const declaredIncome = otherIncome.plus(dividends.gross).plus(dividends.taxCredit);
  const additionalTax = calculateIncomeTax(declaredIncome).minus(calculateIncomeTax(otherIncome));
  return dividends.taxCredit.plus(dividends.taxWithheld).minus(additionalTax);
}
