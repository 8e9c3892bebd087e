import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { th } from 'date-fns/locale/th';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, getBangkokDate, getBangkokTime, type CalendarDate, type Instant } from './bangkokTime';
import type { Language } from './language';

export const BUDDHIST_ERA_OFFSET = 543;
const NO_BREAK_SPACE = '\u00A0';

export const DATE_LOCALES = { th, en: enUS };

export function formatYear(gregorianYear: number, language: Language): string {
  return String(language === 'th' ? gregorianYear + BUDDHIST_ERA_OFFSET : gregorianYear);
}

/** Formats `date` with a date-fns `pattern`, in which `yyyy` is the Buddhist year for Thai. */
export function formatDatePattern(date: CalendarDate, pattern: string, language: Language): string {
  const localDate = parseISO(date);
  // Only the label changes era: adding 543 years to the date itself would lose 29 February.
  const quotedYear = `'${formatYear(localDate.getFullYear(), language)}'`;
  return format(localDate, pattern.replace('yyyy', quotedYear), { locale: DATE_LOCALES[language] });
}

export function formatDate(date: CalendarDate, language: Language): string {
  return formatDatePattern(date, 'd MMM yyyy', language);
}

export function formatTime(instant: Instant, language: Language): string {
  const time = getBangkokTime(instant);
  return language === 'th' ? `${time}${NO_BREAK_SPACE}น.` : time;
}

export function formatDateTime(instant: Instant, language: Language): string {
  const separator = language === 'th' ? ' ' : ', ';
  return `${formatDate(getBangkokDate(instant), language)}${separator}${formatTime(instant, language)}`;
}

/** Returns the shortest label that tells how old `instant` is: its time today, and otherwise its date. */
export function formatTimeOrDate(instant: Instant, now: Date, language: Language): string {
  const date = getBangkokDate(instant);
  const today = getBangkokDate(now);
  if (date === today) return getBangkokTime(instant);
  return formatDatePattern(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy', language);
}

/** `weekday` is 1 for Monday. Both 0 and 7 are Sunday. */
export function formatWeekday(weekday: number, pattern: 'EEEE' | 'EEEEEE', language: Language): string {
  const knownSunday = '2023-01-01';
  return formatDatePattern(addCalendarDays(knownSunday, weekday), pattern, language);
}

/** Returns two lines, so that a narrow row breaks neither a date nor a time. */
export function formatTimeRange(start: Instant, end: Instant, language: Language): string {
  const date = getBangkokDate(start);
  if (date !== getBangkokDate(end)) return `${formatDateTime(start, language)} –\n${formatDateTime(end, language)}`;
  return `${formatDatePattern(date, 'EEEE d MMM yyyy', language)}\n${getBangkokTime(start)}–${formatTime(end, language)}`;
}

/** Formats a video's length as `m:ss` or `h:mm:ss`. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
