import { beforeEach, describe, expect, test } from 'vitest';

import { createSecurities } from '../../../test/marketRecords';
import { setUpPushRecorder } from '../../../test/pushRecorder';
import { setUpServerPerTest } from '../../../test/setUpTestServer';

const push = setUpPushRecorder();
const server = setUpServerPerTest({ push });
const TOMORROW = '2026-08-13';

beforeEach(() => server.putRecords('securities', createSecurities('AAA', 'BBB', 'CCC')));

const createAction = (overrides) => ({ symbol: 'AAA', type: 'XD', exDate: TOMORROW, ...overrides });
const putActions = (...overrides) => server.office.put('/office/actions', overrides.map(createAction));

describe('the calendar', () => {
  const getActions = async () => (await server.visitor.get('/calendar?from=2026-08-01&to=2026-08-31')).body;

  test('a corrected action without an id replaces the first', async () => {
    await putActions({ amountPerShare: 1 });
    await putActions({ amountPerShare: 0.1425 });
    expect(await getActions()).toMatchObject([{ exDate: TOMORROW, amountPerShare: 0.1425 }]);
  });

  test('a symbol can have two marks on one day', async () => {
    await putActions({}, { type: 'XM' });
    expect((await getActions()).map((action) => action.type)).toEqual(['XD', 'XM']);
  });

  test('an action paid before its ex-date is refused', async () => {
    expect((await putActions({ paymentDate: '2026-08-12' })).status).toBe(422);
  });
});

describe('ex-date reminders', () => {
  let member;

  beforeEach(async () => {
    member = await server.signIn();
    await member.put('/me/push-token', { token: 'phone' });
    for (const symbol of ['AAA', 'BBB']) await member.post('/me/watchlist', { symbol });
  });

  test('a member who turns reminders on is reminded by the next run', async () => {
    await putActions({});
    for (const enabled of [false, true]) {
      await member.put('/me/notification-prefs', [{ category: 'xdReminder', enabled }]);
      await server.runTask('sendExDateReminders');
    }
    expect(push.delivered).toHaveLength(1);
  });

  const runReminderJob = () => server.runTask('sendExDateReminders');
  const getPushedBodies = () => push.delivered.map((message) => message.body);

  test("one message holds tomorrow's ex-dates of followed symbols", async () => {
    await putActions({}, { symbol: 'BBB', type: 'XR' }, { symbol: 'CCC' }, { type: 'XM', exDate: '2026-08-14' });
    await runReminderJob();
    expect(getPushedBodies()).toEqual(['AAA XD on 13 Aug (buy by 12 Aug), BBB XR on 13 Aug (buy by 12 Aug)']);
  });

  test('two workers at once and a later run repeat nothing', async () => {
    await putActions({});
    await Promise.all([runReminderJob(), runReminderJob()]);
    await runReminderJob();
    expect(push.delivered).toHaveLength(1);
  });

  test('an action added during the day is told without repeating the others', async () => {
    await putActions({});
    await runReminderJob();
    await putActions({ symbol: 'BBB' });
    await runReminderJob();
    expect(getPushedBodies()).toEqual(['AAA XD on 13 Aug (buy by 12 Aug)', 'BBB XD on 13 Aug (buy by 12 Aug)']);
  });

  test.each([
    ['Thursday', '2026-08-13', 0],
    ['Friday', '2026-08-14', 1],
    ['Saturday', '2026-08-15', 0],
    ['Sunday', '2026-08-16', 1],
  ])("on %s, Monday's ex-date", async (_weekday, date, expectedCount) => {
    await putActions({ exDate: '2026-08-17' });
    server.clock.setTime(`${date}T08:00:00+07:00`);
    await runReminderJob();
    expect(push.delivered).toHaveLength(expectedCount);
  });

  test('nothing is sent when xdReminder is off', async () => {
    await member.put('/me/notification-prefs', [{ category: 'xdReminder', enabled: false }]);
    await putActions({});
    await runReminderJob();
    expect(push.delivered).toEqual([]);
  });
});
