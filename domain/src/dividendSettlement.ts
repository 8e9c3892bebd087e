import type Big from 'big.js';
import { millisecondsInDay } from 'date-fns/constants';

import type { CalendarDate } from './bangkokTime';
import type { CashDividend } from './corporateActions';
import { sumDecimals } from './decimal';
import { groupBy } from './groupBy';
import type { BenefitPayment } from './schemas/holder';

/** The longest expected gap from an ex-date to a payment whose date was not announced. */
export const PAYMENT_WINDOW_DAYS = 60;

/** A payment this close to an announced payment date belongs to that dividend. */
const PAYMENT_TOLERANCE_DAYS = 7;

/** Allows for each source's rounding. */
const AMOUNT_TOLERANCE_BAHT = 1;

/** What is owed on the units at one source of holdings. */
export interface OwedDividend {
  dividend: CashDividend;
  source: string;
  gross: Big;
}

interface Settlement<Owed> {
  dividendsByPayDate: Map<CalendarDate, CashDividend>;
  unpaid: Owed[];
}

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

/** Dividends that are due together, such as a regular and a special one, are paid as one sum. */
function getSettlementKey({ paymentDate, exDate }: CashDividend): string {
  return paymentDate ?? `after ${exDate}`;
}

function haveEqualGross(owed: OwedDividend[], payments: BenefitPayment[]): boolean {
  const difference = sumDecimals([...owed.map(({ gross }) => gross), ...payments.map(({ gross }) => -gross)]);
  return difference.abs().lt(AMOUNT_TOLERANCE_BAHT);
}

/** Returns what `payments` leave of `owed` if they equal all of it or some sources' parts, and otherwise undefined. */
function findRemainder<Owed extends OwedDividend>(owed: Owed[], payments: BenefitPayment[]): Owed[] | undefined {
  if (haveEqualGross(owed, payments)) return [];

  const parts = [...groupBy(owed, ({ source }) => source).values()];
  for (const payment of payments) {
    const index = parts.findIndex((part) => haveEqualGross(part, [payment]));
    if (index === -1) return undefined;
    parts.splice(index, 1);
  }
  return parts.flat();
}

/** Matches one symbol's dividend `payments` to its `dividends`, and finds which of the `owed` ones are unpaid. */
export function matchPayments<Owed extends OwedDividend>(
  payments: readonly BenefitPayment[],
  dividends: CashDividend[],
  owed: Owed[],
): Settlement<Owed> {
  const paymentsByDate = groupBy(payments, (payment) => payment.payDate);
  const unpaidByKey = groupBy(owed, ({ dividend }) => getSettlementKey(dividend));
  const dividendsByPayDate = new Map<CalendarDate, CashDividend>();

  function settleDividend(payDate: CalendarDate, dividend: CashDividend | undefined): void {
    if (!dividend) return;
    dividendsByPayDate.set(payDate, dividend);
    // An amount that fits no part means that the estimate was wrong, so nothing is left of it.
    const key = getSettlementKey(dividend);
    unpaidByKey.set(key, findRemainder(unpaidByKey.get(key) ?? [], paymentsByDate.get(payDate) ?? []) ?? []);
  }

  for (const payDate of paymentsByDate.keys()) settleDividend(payDate, findDueDividend(dividends, payDate));

  // Any other payment is a reissue or an early one, which only its amount identifies.
  for (const [payDate, datePayments] of paymentsByDate) {
    if (dividendsByPayDate.has(payDate)) continue;
    const candidates = [...unpaidByKey.values()].filter((group) => findRemainder(group, datePayments)).flat();
    settleDividend(
      payDate,
      findNearestDividend(
        candidates.map(({ dividend }) => dividend),
        payDate,
      ),
    );
  }
  return { dividendsByPayDate, unpaid: [...unpaidByKey.values()].flat() };
}
