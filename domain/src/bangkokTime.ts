import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** Bangkok has no daylight saving time. A fixed offset also avoids zone look-ups, which Hermes lacks. */
const BANGKOK_OFFSET = '+07:00';
const BANGKOK_OFFSET_MS = 7 * millisecondsInHour;

/** `YYYY-MM-DD`. */
export type CalendarDate = string;

/** A Date, epoch milliseconds, or an ISO 8601 string with an offset. */
export type Instant = Date | number | string;

/** Serializes `instant` as ISO 8601 with Bangkok's offset, the form of every instant in the API. */
export function toBangkokIsoString(instant: Instant): string {
  const shifted = new Date(new Date(instant).getTime() + BANGKOK_OFFSET_MS);
  const suffix = shifted.getUTCMilliseconds() === 0 ? '.000Z' : 'Z';
  return shifted.toISOString().slice(0, -suffix.length) + BANGKOK_OFFSET;
}

export function getBangkokDate(instant: Instant): CalendarDate {
  return toBangkokIsoString(instant).slice(0, 10);
}

/** Returns Bangkok's time of day as `HH:mm`. */
export function getBangkokTime(instant: Instant): string {
  return toBangkokIsoString(instant).slice(11, 16);
}

/** Returns the instant at `time` (`HH:mm`, up to `24:00`) on `date` in Bangkok. */
export function createBangkokInstant(date: CalendarDate, time = '00:00'): Date {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const midnight = Date.parse(`${date}T00:00:00${BANGKOK_OFFSET}`);
  return new Date(midnight + (hours * 60 + minutes) * 60_000);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay() || 7;
}

/** Returns the first day of the month that lies `monthOffset` months from that of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const [year = 0, month = 1] = date.split('-').map(Number);
  return getBangkokDate(Date.UTC(year, month - 1 + monthOffset));
}

export function getCalendarYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}
