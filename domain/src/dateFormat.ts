import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { th } from 'date-fns/locale/th';
import { parseISO } from 'date-fns/parseISO';

import { getBangkokDate, getBangkokTime, type CalendarDate, type Instant } from './bangkokTime';
import type { Language } from './language';

export const BUDDHIST_ERA_OFFSET = 543;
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
  return language === 'th' ? `${time} น.` : time;
}

export function formatDateTime(instant: Instant, language: Language): string {
  const separator = language === 'th' ? ' ' : ', ';
  return `${formatDate(getBangkokDate(instant), language)}${separator}${formatTime(instant, language)}`;
}
