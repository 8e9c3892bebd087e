import {
  addCalendarDays,
  createBangkokInstant,
  getBangkokDate,
  toBangkokIsoString,
  type CalendarDate,
} from '@tonkla/domain/bangkokTime';
import { addMinutes } from 'date-fns/addMinutes';

export function getDateFromToday(dayOffset: number): CalendarDate {
  return addCalendarDays(getBangkokDate(new Date()), dayOffset);
}

export function getInstantFromToday(dayOffset: number, time: string): string {
  return toBangkokIsoString(createBangkokInstant(getDateFromToday(dayOffset), time));
}

export function getInstantFromNow(hourOffset: number): string {
  return toBangkokIsoString(addMinutes(new Date(), hourOffset * 60));
}
