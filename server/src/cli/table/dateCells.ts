import { getBangkokDate, type CalendarDate } from '@tonkla/domain/bangkokTime';
import { BUDDHIST_ERA_OFFSET, DATE_LOCALES } from '@tonkla/domain/dateFormat';
import { detectLanguage } from '@tonkla/domain/language';
import { normalizeDigits } from '@tonkla/domain/numberInput';
import { CalendarDateSchema, InstantSchema } from '@tonkla/domain/schemas/common';
import { format } from 'date-fns/format';

import { FileError } from './fileError';

export type DateOrder = 'dayFirst' | 'monthFirst';

const TIME_PATTERN =
  /(?:^|[T,\s]+)(\d{1,2}):(\d\d)(?::(\d\d(?:\.\d+)?))?\s*(am|pm|น\.)?\s*(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
const WEEKDAY_PREFIX_PATTERN = /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|วัน\S+)\s+/i;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d\d)(\d\d))$/;
// A spreadsheet takes 20260807 for a number, and may save it as 20,260,807 or 20260807.0.
const NUMBER_FORMATTED_DATE_PATTERN = /^(\d\d)[,. ]?(\d{3})[,. ]?(\d{3})(?:\.0+)?$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})(?!\d)/;
const DAY_THEN_NAME_PATTERN =
  /^(?<day>\d{1,2})(?:st|nd|rd|th)?[-/\s]*(?<name>[^-/\d\s,]+)[-/,\s]*(?:พ\.ศ\.\s*)?(?<year>\d{4}|\d\d)$/i;
const NAME_THEN_DAY_PATTERN = /^(?<name>[^-/\d\s,]+)[-/\s]*(?<day>\d{1,2})(?:st|nd|rd|th)?[-/,\s]+(?<year>\d{4})$/i;

/** How far from the present a two-digit year may be. Beyond that, it is probably of the other era. */
const MAX_PAST_YEARS = 30;
const MAX_FUTURE_YEARS = 10;

/** Thai share trading began in this year. Excel reads the Buddhist year 69, for 2569, as 1969. */
const FIRST_TRADING_YEAR = 1975;

function normalizeMonthName(name: string): string {
  return name.replaceAll('.', '').toLowerCase();
}

const MONTHS_BY_NAME = new Map([['sept', 9]]);
for (let month = 1; month <= 12; month++) {
  for (const locale of Object.values(DATE_LOCALES)) {
    for (const pattern of ['MMM', 'MMMM']) {
      MONTHS_BY_NAME.set(normalizeMonthName(format(new Date(2000, month - 1), pattern, { locale })), month);
    }
  }
}

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** Infers day first from a day above 12. Month first is never inferred, because one typo would transpose every date. */
export function inferDateOrder(texts: Iterable<string>): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  for (const text of texts) {
    const [, first, second] = YEAR_LAST_PATTERN.exec(normalizeDigits(text)) ?? [];
    if (Number(first) > 12) orders.add('dayFirst');
    else if (Number(second) > 12) orders.add('monthFirst');
  }
  return orders.has('dayFirst') && !orders.has('monthFirst') ? 'dayFirst' : undefined;
}

/** A two-digit year is Buddhist beside a Thai month and Gregorian beside an English one. */
function expandTwoDigitYear(digits: string, monthName: string): number {
  const year = Number(digits) + (detectLanguage(monthName) === 'th' ? 2500 - BUDDHIST_ERA_OFFSET : 2000);
  const currentYear = new Date().getFullYear();
  if (year < currentYear - MAX_PAST_YEARS || year > currentYear + MAX_FUTURE_YEARS) {
    throw new FileError(`The year "${digits}" beside "${monthName}" would be ${year}. Write it with four digits`);
  }
  return year;
}

/** Returns `[year, month, day]`, or an empty array if `text` has no known layout. */
function splitDate(text: string, dateOrder: DateOrder | undefined): number[] {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text.replace(NUMBER_FORMATTED_DATE_PATTERN, '$1$2$3'));
  if (yearFirstMatch) return yearFirstMatch.slice(1).filter(Boolean).map(Number);

  const yearLastMatch = YEAR_LAST_PATTERN.exec(text);
  if (yearLastMatch?.[0] === text) {
    const [first = 0, second = 0, year = 0] = yearLastMatch.slice(1).map(Number);
    if (!dateOrder && first !== second) {
      throw new FileError(
        `Cannot tell whether this file's dates, such as "${text}", are day first or month first. Pass --date-format dmy or mdy`,
      );
    }
    return dateOrder === 'monthFirst' ? [year, first, second] : [year, second, first];
  }

  const {
    day,
    name = '',
    year = '',
  } = (DAY_THEN_NAME_PATTERN.exec(text) ?? NAME_THEN_DAY_PATTERN.exec(text))?.groups ?? {};
  const month = MONTHS_BY_NAME.get(normalizeMonthName(name));
  if (!month) return [];
  return [year.length === 2 ? expandTwoDigitYear(year, name) : Number(year), month, Number(day)];
}

/** Returns `HH:mm` for the time at the end of `text`, or undefined if there is none. */
export function extractTimeOfDay(text: string): string | undefined {
  const [, hours, minutes, , suffix = ''] = TIME_PATTERN.exec(text) ?? [];
  if (!hours) return undefined;
  const isTwelveHourClock = /m$/i.test(suffix);
  const afternoonOffset = /^p/i.test(suffix) ? 12 : 0;
  return `${padNumber(isTwelveHourClock ? (Number(hours) % 12) + afternoonOffset : hours)}:${minutes}`;
}

function normalizeOffset(offset: string): string {
  if (/^(z|utc)$/i.test(offset)) return 'Z';
  return `${offset.slice(0, 3)}:${offset.slice(3).replace(':', '') || '00'}`;
}

/** Parses a date with an optional time and offset. The defaults are midnight and Bangkok. */
export function parseInstantCell(cellText: string, dateOrder: DateOrder | undefined): string {
  const text = normalizeDigits(cellText).replace(WEEKDAY_PREFIX_PATTERN, '');
  const [, , , seconds = '00', , offset = '+07:00'] = TIME_PATTERN.exec(text) ?? [];
  const [year = 0, month = 0, day = 0] = splitDate(text.replace(TIME_PATTERN, ''), dateOrder);

  const date = `${year > 2400 ? year - BUDDHIST_ERA_OFFSET : year}-${padNumber(month)}-${padNumber(day)}`;
  if (!CalendarDateSchema.safeParse(date).success) {
    throw new FileError(`"${cellText}" is not a date such as 2026-08-07, 7/8/2569 or 7 Aug 2026`);
  }
  if (year < FIRST_TRADING_YEAR) {
    throw new FileError(`"${cellText}" is before ${FIRST_TRADING_YEAR}. Enter a Buddhist year with four digits`);
  }
  const instant = `${date}T${extractTimeOfDay(text) ?? '00:00'}:${seconds}${normalizeOffset(offset)}`;
  if (!InstantSchema.safeParse(instant).success) throw new FileError(`"${cellText}" has an invalid time`);
  return instant;
}

export function parseDateCell(cellText: string, dateOrder: DateOrder | undefined): CalendarDate {
  return getBangkokDate(parseInstantCell(cellText, dateOrder));
}
