import type { CalendarDate } from '@tonkla/domain/bangkokTime';
import { findPreviousTradingDay, type TradingCalendar } from '@tonkla/domain/tradingCalendar';

/** Below this share of the next day's symbols, a day holds only single-symbol histories and not the market's file. */
const MIN_COVERAGE_RATIO = 0.1;

/** Returns the trading day before `date` if its prices were never imported, and otherwise null. */
export function findMissingPreviousDay(
  calendar: TradingCalendar,
  symbolCountsByDate: Map<CalendarDate, number>,
  date: CalendarDate,
): CalendarDate | null {
  const previousDay = findPreviousTradingDay(calendar, date);
  if (!previousDay) return null;
  const previousCount = symbolCountsByDate.get(previousDay) ?? 0;
  return previousCount < MIN_COVERAGE_RATIO * (symbolCountsByDate.get(date) ?? 1) ? previousDay : null;
}
