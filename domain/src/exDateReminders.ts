import { addCalendarDays, createBangkokInstant, type CalendarDate } from './bangkokTime';
import { getActionMark } from './corporateActions';
import { formatDatePattern } from './dateFormat';
import { groupBy } from './groupBy';
import type { Language, Translations } from './language';
import type { ScheduledNotification } from './push';
import type { CorporateAction } from './schemas/corporateActions';
import { findPreviousTradingDay, type TradingCalendar } from './tradingCalendar';

// The server's job and the phone's local schedule both build their reminders from this module.

export const EX_DATE_REMINDER_TITLE: Translations = { th: 'ใกล้ถึงวันขึ้นเครื่องหมาย', en: 'Ex-date coming up' };
export const EX_DATE_REMINDER_SEPARATOR = ', ';

/** Longer than any run of holidays. */
export const REMINDER_LOOKAHEAD_DAYS = 30;

const MARK_NAMES: Record<string, Translations> = {
  split: { th: 'เปลี่ยนพาร์', en: 'split' },
  other: { th: 'สิทธิอื่น', en: 'corporate action' },
};

/** Returns the day before `exDate` and, if that is not a trading day, also the last day to buy. */
export function getReminderDates(calendar: TradingCalendar, exDate: CalendarDate): CalendarDate[] {
  const dayBefore = addCalendarDays(exDate, -1);
  const lastDayToBuy = findPreviousTradingDay(calendar, exDate);
  return lastDayToBuy && lastDayToBuy !== dayBefore ? [lastDayToBuy, dayBefore] : [dayBefore];
}

export function describeExDate(action: CorporateAction, language: Language): string {
  const mark = getActionMark(action);
  const date = formatDatePattern(action.exDate, 'd MMM', language);
  return `${action.symbol} ${MARK_NAMES[mark]?.[language] ?? mark} ${language === 'th' ? 'วันที่' : 'on'} ${date}`;
}

export function getReminderPath(exDate: CalendarDate): string {
  return `/ex-dates/${exDate}`;
}

/** Plans one notification for each coming reminder date of `actions`, which must be in order of ex-date. */
export function planReminders(
  actions: readonly CorporateAction[],
  calendar: TradingCalendar,
  language: Language,
  now: Date,
): ScheduledNotification[] {
  const reminders = actions.flatMap((action) =>
    getReminderDates(calendar, action.exDate).map((date) => ({ date, action })),
  );
  return [...groupBy(reminders, (reminder) => reminder.date)]
    .map(([date, dueReminders]) => ({
      id: `ex-date:${date}`,
      deliverAt: createBangkokInstant(date, '08:00'),
      title: EX_DATE_REMINDER_TITLE[language],
      body: dueReminders.map(({ action }) => describeExDate(action, language)).join(EX_DATE_REMINDER_SEPARATOR),
      path: getReminderPath(dueReminders[0]?.action.exDate ?? date),
    }))
    .filter(({ deliverAt }) => deliverAt > now);
}
