import { expect, test } from 'vitest';

import {
  canQuotesHaveChanged,
  DEFAULT_TRADING_SESSIONS,
  findPreviousTradingDay,
  getMarketStatus,
  shouldPollQuotes,
  summarizeWeeklyHours,
} from './tradingCalendar';

const FRIDAY = '2027-02-19';
const MONDAY_HOLIDAY = '2027-02-22';
const calendar = { sessions: DEFAULT_TRADING_SESSIONS, holidays: [{ date: MONDAY_HOLIDAY }] };

const createInstant = (time, date = FRIDAY) => new Date(`${date}T${time}+07:00`);

test.each([
  ['09:54:59', false, 'beforeOpen'],
  ['09:55:00', true, 'open'],
  ['12:30:00', false, 'intermission'],
  ['13:55:00', true, 'open'],
  ['16:39:59', true, 'open'],
  ['16:40:00', false, 'closed'],
])('at %s on a trading day, open is %s', (time, open, phase) => {
  expect(getMarketStatus(calendar, createInstant(time))).toMatchObject({ open, phase });
});

test('the market is closed on a holiday', () => {
  expect(getMarketStatus(calendar, createInstant('11:00:00', MONDAY_HOLIDAY)).phase).toBe('holiday');
});

test('the next opening skips the weekend and holidays', () => {
  expect(getMarketStatus(calendar, createInstant('17:00:00')).nextChangeAt).toBe('2027-02-23T09:55:00+07:00');
});

test('a calendar without sessions has no next change', () => {
  expect(getMarketStatus({ sessions: [], holidays: [] }, createInstant('11:00:00')).nextChangeAt).toBeNull();
});

test('the previous trading day skips the weekend and holidays', () => {
  expect(findPreviousTradingDay(calendar, '2027-02-23')).toBe(FRIDAY);
});

test.each([
  ['09:54:59', false],
  ['16:41:59', true],
  ['16:42:00', false],
])('polling at %s is %s', (time, expected) => {
  expect(shouldPollQuotes(calendar, createInstant(time))).toBe(expected);
});

test.each([
  ['16:00:00', true],
  ['16:42:00', false],
])('on Sunday, quotes fetched on Friday at %s can have changed: %s', (time, expected) => {
  expect(canQuotesHaveChanged(calendar, createInstant(time), createInstant('11:00:00', '2027-02-21'))).toBe(expected);
});

test('weekdays with the same sessions are summarized as one range', () => {
  const sessions = [...DEFAULT_TRADING_SESSIONS, { weekday: 6, opensAt: '10:00', closesAt: '12:00' }];
  expect(summarizeWeeklyHours(sessions)).toEqual([
    { firstWeekday: 1, lastWeekday: 5, hours: ['09:55–12:30', '13:55–16:40'] },
    { firstWeekday: 6, lastWeekday: 6, hours: ['10:00–12:00'] },
  ]);
});
