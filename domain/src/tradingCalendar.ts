import { subMinutes } from 'date-fns/subMinutes';

import {
  addCalendarDays,
  createBangkokInstant,
  getBangkokDate,
  getIsoWeekday,
  toBangkokIsoString,
  type CalendarDate,
} from './bangkokTime';
import { groupBy } from './groupBy';
import type { MarketPhase, MarketStatus, TradingSession } from './schemas/market';

export const QUOTE_POLL_INTERVAL_MS = 15_000;

/** Polling continues this long after a session ends, so that it receives the closing prices. */
const CLOSING_GRACE_MINUTES = 2;

/** Bounds searches in a calendar that has no trading day. */
const MAX_SEARCH_DAYS = 366;

export interface TradingCalendar {
  sessions: readonly TradingSession[];
  holidays: readonly { date: CalendarDate }[];
}

interface SessionInterval {
  start: Date;
  end: Date;
}

/** Applies until the back office imports its own trading hours. */
export const DEFAULT_TRADING_SESSIONS: TradingSession[] = [1, 2, 3, 4, 5].flatMap((weekday) => [
  { weekday, opensAt: '09:55', closesAt: '12:30' },
  { weekday, opensAt: '13:55', closesAt: '16:40' },
]);

function listSessions(calendar: TradingCalendar, date: CalendarDate): TradingSession[] {
  if (calendar.holidays.some((holiday) => holiday.date === date)) return [];
  const weekday = getIsoWeekday(date);
  return calendar.sessions.filter((session) => session.weekday === weekday);
}

/** Returns the sessions of `date` in chronological order; none if it is not a trading day. */
function getSessionIntervals(calendar: TradingCalendar, date: CalendarDate): SessionInterval[] {
  return listSessions(calendar, date)
    .map(({ opensAt, closesAt }) => ({
      start: createBangkokInstant(date, opensAt),
      end: createBangkokInstant(date, closesAt),
    }))
    .sort((left, right) => left.start.getTime() - right.start.getTime());
}

function isTradingDay(calendar: TradingCalendar, date: CalendarDate): boolean {
  return listSessions(calendar, date).length > 0;
}

/** Returns the instant that a daily bar of `date` counts as of. It always falls within `date`. */
export function getClosingInstant(calendar: TradingCalendar, date: CalendarDate): Date {
  const lastMinute = createBangkokInstant(date, '23:59');
  const close = getSessionIntervals({ ...calendar, holidays: [] }, date).at(-1)?.end ?? lastMinute;
  return close < lastMinute ? close : lastMinute;
}

function findAdjacentTradingDay(calendar: TradingCalendar, date: CalendarDate, step: 1 | -1): CalendarDate | null {
  for (let distance = 1; distance <= MAX_SEARCH_DAYS; distance++) {
    const candidate = addCalendarDays(date, distance * step);
    if (isTradingDay(calendar, candidate)) return candidate;
  }
  return null;
}

export function findPreviousTradingDay(calendar: TradingCalendar, date: CalendarDate): CalendarDate | null {
  return findAdjacentTradingDay(calendar, date, -1);
}

function findNextTradingDay(calendar: TradingCalendar, date: CalendarDate): CalendarDate | null {
  return findAdjacentTradingDay(calendar, date, 1);
}

/** Returns the sessions of the previous trading day, today and the next trading day. */
function getSurroundingIntervals(calendar: TradingCalendar, now: Date): SessionInterval[] {
  const today = getBangkokDate(now);
  return [findPreviousTradingDay(calendar, today), today, findNextTradingDay(calendar, today)].flatMap((date) =>
    date ? getSessionIntervals(calendar, date) : [],
  );
}

function getMarketPhase(calendar: TradingCalendar, now: Date): MarketPhase {
  const intervals = getSessionIntervals(calendar, getBangkokDate(now));
  if (intervals.length === 0) return 'holiday';
  if (intervals.some(({ start, end }) => start <= now && now < end)) return 'open';
  if (intervals.every(({ start }) => now < start)) return 'beforeOpen';
  return intervals.every(({ end }) => end <= now) ? 'closed' : 'intermission';
}

export function getMarketStatus(calendar: TradingCalendar, now: Date): MarketStatus {
  const phase = getMarketPhase(calendar, now);
  const nextChange = getSurroundingIntervals(calendar, now)
    .flatMap(({ start, end }) => [start, end])
    .find((boundary) => boundary > now);
  return { open: phase === 'open', phase, nextChangeAt: nextChange ? toBangkokIsoString(nextChange) : null };
}

/** Tells whether a session or its closing grace period overlaps the time from `fetchedAt` to `now`. */
export function canQuotesHaveChanged(calendar: TradingCalendar, fetchedAt: Date, now: Date): boolean {
  const earliestRelevantEnd = subMinutes(fetchedAt, CLOSING_GRACE_MINUTES);
  return getSurroundingIntervals(calendar, now).some(({ start, end }) => start <= now && end > earliestRelevantEnd);
}

export function shouldPollQuotes(calendar: TradingCalendar, now: Date): boolean {
  return canQuotesHaveChanged(calendar, now, now);
}

interface WeeklyHours {
  firstWeekday: number;
  lastWeekday: number;
  hours: string[];
}

/** Joins consecutive weekdays that have the same sessions. `sessions` must be in order of weekday and time. */
export function summarizeWeeklyHours(sessions: readonly TradingSession[]): WeeklyHours[] {
  const ranges: WeeklyHours[] = [];
  for (const [weekday, daySessions] of groupBy(sessions, (session) => session.weekday)) {
    const hours = daySessions.map(({ opensAt, closesAt }) => `${opensAt}–${closesAt}`);
    const range = ranges.at(-1);
    if (range?.lastWeekday === weekday - 1 && range.hours.join() === hours.join()) range.lastWeekday = weekday;
    else ranges.push({ firstWeekday: weekday, lastWeekday: weekday, hours });
  }
  return ranges;
}
