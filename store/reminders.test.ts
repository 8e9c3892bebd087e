import { planReminders } from '@tonkla/domain/exDateReminders';
import { DEFAULT_TRADING_SESSIONS } from '@tonkla/domain/tradingCalendar';

const CALENDAR = { sessions: DEFAULT_TRADING_SESSIONS, holidays: [] };

const createInstant = (time) => new Date(`2027-03-02T${time}:00+07:00`);

function planDayBefore(time, symbols, previousPlan) {
  const actions = symbols.map((symbol) => ({
    id: symbol,
    symbol,
    type: 'XD',
    splitFactor: null,
    exDate: '2027-03-03',
  }));
  return planReminders(actions, CALENDAR, 'en', createInstant(time), previousPlan?.deliveryTimes ?? {});
}

test.each([
  ['07:00', ['08:00']],
  ['10:00', ['10:01']],
  ['20:01', []],
])('a follow at %s on the day before the ex-date is reminded at %j', (time, expected) => {
  const { notifications } = planDayBefore(time, ['AAA']);
  expect(notifications.map(({ deliverAt }) => deliverAt)).toEqual(expected.map(createInstant));
});

test('a later follow does not repeat a delivered reminder', () => {
  const plan = planDayBefore('10:00', ['AAA', 'BBB'], planDayBefore('07:00', ['AAA']));
  expect(plan.notifications).toMatchObject([{ body: 'BBB XD on 3 Mar (buy by 2 Mar)' }]);
});

test('following again does not repeat a delivered reminder', () => {
  const unfollowedPlan = planDayBefore('09:00', [], planDayBefore('07:00', ['AAA']));
  expect(planDayBefore('10:00', ['AAA'], unfollowedPlan).notifications).toEqual([]);
});
