import { millisecondsInDay } from 'date-fns/constants';

import type { CalendarDate } from './bangkokTime';
import type { CashDividend } from './corporateActions';

/** The longest expected gap from an ex-date to a payment whose date was not announced. */
export const PAYMENT_WINDOW_DAYS = 60;

/** A payment this close to an announced payment date belongs to that dividend. */
const PAYMENT_TOLERANCE_DAYS = 7;

export function getExpectedDate(dividend: CashDividend): CalendarDate {
  return dividend.paymentDate ?? dividend.exDate;
}

/** Positive if `payDate` is after the expected date of `dividend`. */
function countDaysLate(dividend: CashDividend, payDate: CalendarDate): number {
  return (Date.parse(payDate) - Date.parse(getExpectedDate(dividend))) / millisecondsInDay;
}

function findNearestDividend(dividends: CashDividend[], payDate: CalendarDate): CashDividend | undefined {
  return dividends
    .filter((dividend) => dividend.exDate <= payDate)
    .sort((left, right) => Math.abs(countDaysLate(left, payDate)) - Math.abs(countDaysLate(right, payDate)))[0];
}

/** Finds the dividend that was announced for about `payDate`, or else a recent one without a payment date. */
function findDueDividend(dividends: CashDividend[], payDate: CalendarDate): CashDividend | undefined {
  const announcedDividends = dividends.filter(
    (dividend) => dividend.paymentDate && Math.abs(countDaysLate(dividend, payDate)) <= PAYMENT_TOLERANCE_DAYS,
  );
  const undatedDividends = dividends.filter(
    (dividend) => !dividend.paymentDate && countDaysLate(dividend, payDate) <= PAYMENT_WINDOW_DAYS,
  );
  return findNearestDividend(announcedDividends, payDate) ?? findNearestDividend(undatedDividends, payDate);
}

/** Dividends with the same dates, such as a regular and a special one, are paid as one sum. */
function excludeSettled(dividends: CashDividend[], settled: CashDividend): CashDividend[] {
  return dividends.filter(
    ({ exDate, paymentDate }) => exDate !== settled.exDate || paymentDate !== settled.paymentDate,
  );
}

/**
 * Matches one symbol's `payDates` to its `dividends`. A payment that fits none is a reissue or an early payment, and
 * settles one of the `owedDividends`.
 */
export function matchPayments(
  payDates: readonly CalendarDate[],
  dividends: CashDividend[],
  owedDividends: CashDividend[],
): { dividendsByPayDate: Map<CalendarDate, CashDividend>; unpaidDividends: CashDividend[] } {
  const dividendsByPayDate = new Map<CalendarDate, CashDividend>();
  let unpaidDividends = owedDividends;

  function settleDividends(findDividend: (payDate: CalendarDate) => CashDividend | undefined): void {
    for (const payDate of payDates) {
      const dividend = !dividendsByPayDate.has(payDate) && findDividend(payDate);
      if (!dividend) continue;
      dividendsByPayDate.set(payDate, dividend);
      unpaidDividends = excludeSettled(unpaidDividends, dividend);
    }
  }

  settleDividends((payDate) => findDueDividend(dividends, payDate));
  settleDividends((payDate) => {
    const lateDividends = unpaidDividends.filter((dividend) => countDaysLate(dividend, payDate) > 0);
    return findNearestDividend(lateDividends, payDate) ?? findNearestDividend(unpaidDividends, payDate);
  });
  return { dividendsByPayDate, unpaidDividends };
}
