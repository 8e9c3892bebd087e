import { addCalendarDays, createBangkokInstant, getBangkokDate, type CalendarDate } from './bangkokTime';
import { findLastDayToBuy, getActionMark } from './corporateActions';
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

const FIRST_DELIVERY_TIME = '08:00';
const LAST_DELIVERY_TIME = '20:00';
/** Lets several follows in a row share one notification. */
const MIN_DELIVERY_DELAY_MS = 60_000;

const EX_DATE_PREFIX: Translations = { th: 'วันที่', en: 'on' };
const DEADLINE_PREFIX: Translations = { th: 'ซื้อภายใน', en: 'buy by' };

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

export function describeExDate(action: CorporateAction, calendar: TradingCalendar, language: Language): string {
  const mark = getActionMark(action);
  const formatDay = (date: CalendarDate): string => formatDatePattern(date, 'd MMM', language);
  const description = `${action.symbol} ${MARK_NAMES[mark]?.[language] ?? mark} ${EX_DATE_PREFIX[language]} ${formatDay(action.exDate)}`;
  const lastDayToBuy = findLastDayToBuy(action, calendar);
  return lastDayToBuy ? `${description} (${DEADLINE_PREFIX[language]} ${formatDay(lastDayToBuy)})` : description;
}

export function getReminderPath(exDate: CalendarDate): string {
  return `/ex-dates/${exDate}`;
}

/** Epoch milliseconds by `<reminder date>:<action id>`. */
export type DeliveryTimes = Record<string, number>;

interface ReminderPlan {
  notifications: ScheduledNotification[];
  /** The next plan's `previousTimes`. */
  deliveryTimes: DeliveryTimes;
}

/** Returns undefined once the delivery hours of `date` are over. */
function chooseDeliveryTime(date: CalendarDate, now: Date): number | undefined {
  if (now > createBangkokInstant(date, LAST_DELIVERY_TIME)) return undefined;
  return Math.max(createBangkokInstant(date, FIRST_DELIVERY_TIME).getTime(), now.getTime() + MIN_DELIVERY_DELAY_MS);
}

/**
 * Plans the coming reminders of `actions`, which must be in order of ex-date. One whose time in `previousTimes` has
 * passed counts as delivered, and is not repeated.
 */
export function planReminders(
  actions: readonly CorporateAction[],
  calendar: TradingCalendar,
  language: Language,
  now: Date,
  previousTimes: DeliveryTimes,
): ReminderPlan {
  const deliveredToday = Object.fromEntries(
    Object.entries(previousTimes).filter(
      ([, time]) => time <= now.getTime() && getBangkokDate(time) === getBangkokDate(now),
    ),
  );
  const reminders = actions.flatMap((action) =>
    getReminderDates(calendar, action.exDate).flatMap((date) => {
      const key = `${date}:${action.id}`;
      const time = chooseDeliveryTime(date, now);
      return time === undefined || key in deliveredToday ? [] : [{ key, time, action }];
    }),
  );
  const notifications = [...groupBy(reminders, (reminder) => reminder.time)].map(([time, dueReminders]) => ({
    id: `ex-date:${time}`,
    deliverAt: new Date(time),
    title: EX_DATE_REMINDER_TITLE[language],
    body: dueReminders.map(({ action }) => describeExDate(action, calendar, language)).join(EX_DATE_REMINDER_SEPARATOR),
    path: getReminderPath(dueReminders[0]?.action.exDate ?? getBangkokDate(time)),
  }));
  const plannedTimes = Object.fromEntries(reminders.map(({ key, time }) => [key, time]));
  return { notifications, deliveryTimes: { ...deliveredToday, ...plannedTimes } };
}
