import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { getInbox } from '../../../test/pushRecorder';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = setUpTestServer();
const STARTS_AT = '2026-08-20T10:00:00+07:00';
const DEADLINE = '2026-08-19T10:00:00+07:00';
const AFTER_DEADLINE = '2026-08-19T10:00:01+07:00';
const LINK = 'https://meet.tonkla.example/room';

let eventId;
let seated;
let firstWaiting;
let secondWaiting;

const putEvent = (overrides) =>
  server.office.put('/office/events', [
    {
      id: eventId,
      title: 'Seminar',
      startsAt: STARTS_AT,
      endsAt: '2026-08-20T12:00:00+07:00',
      online: true,
      link: LINK,
      capacity: 1,
      ...overrides,
    },
  ]);
const registerMember = (member, body) => member.post(`/events/${eventId}/registrations`, body);
const getRegistration = async (member) => (await member.get('/me/registrations')).body[0];
const cancelRegistration = async (member) => member.delete(`/registrations/${(await getRegistration(member)).id}`);
const getEvent = async () => (await server.visitor.get(`/events/${eventId}`)).body;
const getStates = async () =>
  (await Promise.all([seated, firstWaiting, secondWaiting].map(getRegistration))).map(({ state }) => state);
const getNoticeTitles = async (member) => (await getInbox(member)).map((item) => item.title);

beforeEach(async () => {
  eventId = randomUUID();
  await putEvent();
  [seated, firstWaiting, secondWaiting] = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
  for (const member of [seated, firstWaiting, secondWaiting]) await registerMember(member, { waitlist: true });
});

describe('registering', () => {
  test('the status is full when the seats are taken', async () => {
    expect(await getEvent()).toMatchObject({ status: 'full', seatsTaken: 1 });
  });

  test('a full event refuses a member who did not ask for the waitlist', async () => {
    expect(await registerMember(await server.signIn())).toMatchObject({ status: 409, body: { code: 'event_full' } });
  });

  test('a waitlisted member sees their position', async () => {
    expect(await getRegistration(secondWaiting)).toMatchObject({ state: 'waitlisted', waitlistPosition: 2 });
  });

  test('asking twice at once counts once', async () => {
    await putEvent({ capacity: 10 });
    const member = await server.signIn();
    const [first, second] = await Promise.all([registerMember(member), registerMember(member)]);
    expect(second.body.id).toBe(first.body.id);
    expect((await getEvent()).seatsTaken).toBe(4);
  });

  test('registration closes at the start', async () => {
    server.clock.setTime(STARTS_AT);
    expect((await registerMember(await server.signIn(), { waitlist: true })).body.code).toBe('event_closed');
  });

  test('the link goes only to a member with a seat', async () => {
    expect((await getRegistration(seated)).link).toBe(LINK);
    expect(JSON.stringify([await getRegistration(firstWaiting), await getEvent()])).not.toContain(LINK);
  });
});

describe('cancelling', () => {
  test.each([
    [DEADLINE, 204],
    [AFTER_DEADLINE, 409],
  ])('a seat at %s answers %s', async (time, expectedStatus) => {
    await server.setTimeKeepingSessions(time);
    expect((await cancelRegistration(seated)).status).toBe(expectedStatus);
  });

  test('leaving the waitlist is allowed after the deadline', async () => {
    await server.setTimeKeepingSessions(AFTER_DEADLINE);
    expect((await cancelRegistration(firstWaiting)).status).toBe(204);
  });

  test('cancelling twice frees one seat, for the first in line', async () => {
    await Promise.all([cancelRegistration(seated), cancelRegistration(seated)]);
    expect(await getStates()).toEqual(['cancelled', 'registered', 'waitlisted']);
  });

  test('registering again after cancelling joins the end of the line', async () => {
    await cancelRegistration(seated);
    expect((await registerMember(seated, { waitlist: true })).body.waitlistPosition).toBe(2);
  });
});

describe('back-office changes', () => {
  test('an added seat goes to the first in line, who is told once', async () => {
    await putEvent({ capacity: 2 });
    await putEvent({ capacity: 2 });
    expect(await getStates()).toEqual(['registered', 'registered', 'waitlisted']);
    expect(await getNoticeTitles(firstWaiting)).toEqual(['You have a seat']);
  });

  test('nobody is moved up inside the last 24 hours', async () => {
    await server.setTimeKeepingSessions(AFTER_DEADLINE);
    await putEvent({ capacity: 2 });
    expect(await getStates()).toEqual(['registered', 'waitlisted', 'waitlisted']);
  });

  test('capacity cannot go below the seats taken', async () => {
    expect((await putEvent({ capacity: 0 })).status).toBe(409);
  });

  test('a new start time is told to registrants', async () => {
    await putEvent({ startsAt: '2026-08-20T11:00:00+07:00' });
    expect(await getNoticeTitles(seated)).toEqual(['Your event has a new time']);
  });

  test('cancelling the event cancels every registration', async () => {
    await putEvent({ status: 'cancelled' });
    expect(await getStates()).toEqual(['cancelled', 'cancelled', 'cancelled']);
  });

  test('a cancellation is told once by inbox and mail, even with event notifications off', async () => {
    await seated.put('/me/notification-prefs', [{ category: 'events', enabled: false }]);
    await putEvent({ status: 'cancelled' });
    await putEvent({ status: 'cancelled' });
    await server.runJobs();
    expect(await getNoticeTitles(seated)).toEqual(['Event cancelled']);
    expect(server.mailbox.filter((mail) => mail.to === seated.user.email)).toMatchObject([
      { subject: 'Event cancelled' },
    ]);
  });

  test('a cancelled event stays cancelled', async () => {
    await putEvent({ status: 'cancelled' });
    await putEvent({ status: 'open' });
    expect((await getEvent()).status).toBe('cancelled');
  });

  test('withdrawing an event tells its registrants', async () => {
    await server.office.delete(`/office/events/${eventId}`);
    expect(await getNoticeTitles(firstWaiting)).toEqual(['Event cancelled']);
  });

  test.each([
    [STARTS_AT, 'attended'],
    ['2026-08-19T23:59:00+07:00', 'registered'],
  ])('attendance marked at %s leaves the state %s', async (markedAt, expectedState) => {
    await server.setTimeKeepingSessions(markedAt);
    const { body: registrants } = await server.office.get(`/office/events/${eventId}/registrations`);
    await server.office.post(`/office/events/${eventId}/attendance`, { registrationIds: [registrants[0].id] });
    expect(await getStates()).toEqual([expectedState, 'waitlisted', 'waitlisted']);
  });
});

test('members with a seat are reminded once on the day before', async () => {
  await server.setTimeKeepingSessions('2026-08-19T08:00:00+07:00');
  await server.runTask('sendEventReminders');
  await server.runTask('sendEventReminders');
  expect(await getNoticeTitles(seated)).toEqual(['Your event is tomorrow']);
  expect(await getNoticeTitles(firstWaiting)).toEqual([]);
});

test('a seat added inside the last 24 hours goes to the waitlisted member who asks first', async () => {
  await server.setTimeKeepingSessions(AFTER_DEADLINE);
  await putEvent({ capacity: 2 });
  for (const member of [secondWaiting, secondWaiting, firstWaiting]) await registerMember(member);
  expect(await getStates()).toEqual(['registered', 'waitlisted', 'registered']);
  expect((await getEvent()).seatsTaken).toBe(2);
});

describe('a withdrawn event', () => {
  const withdrawEvent = () => server.office.delete(`/office/events/${eventId}`);

  test('is a 404', async () => {
    await withdrawEvent();
    expect((await server.visitor.get(`/events/${eventId}`)).status).toBe(404);
  });

  test('has notifications that open the list of events', async () => {
    await withdrawEvent();
    expect(await getInbox(firstWaiting)).toMatchObject([{ path: '/events' }]);
  });

  test('keeps its registrants for the back office', async () => {
    await withdrawEvent();
    expect((await server.office.get(`/office/events/${eventId}/registrations`)).body).toHaveLength(3);
  });

  test('that had ended is listed again when it is sent again', async () => {
    server.clock.setTime('2026-08-21T10:00:00+07:00');
    await withdrawEvent();
    await putEvent({ startsAt: '2026-09-20T10:00:00+07:00', endsAt: '2026-09-20T12:00:00+07:00' });
    expect((await server.visitor.get('/events')).body.map((event) => event.id)).toContain(eventId);
  });
});
