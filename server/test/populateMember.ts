import { randomUUID } from 'node:crypto';

import { createSecurities } from './marketRecords';
import { getInbox } from './pushRecorder';
import { TEST_START_TIME } from './testServer';

/** Signs in a member who has a row in every personal table, and resolves to the client and the ids of their records. */
export async function populateMember(server) {
  const marker = `marker-${randomUUID()}`;
  const eventId = randomUUID();
  const member = await server.signInMember({ name: marker });
  const ownRecord = { memberId: member.user.memberId, symbol: 'AAA' };

  await server.putRecords('securities', createSecurities('AAA'));
  await server.putRecords('actions', [{ symbol: 'AAA', type: 'XD', exDate: '2026-08-13' }]);
  await server.putRecords('content', [
    { id: 'article', type: 'article', title: 'Article', publishedAt: TEST_START_TIME },
  ]);
  await server.putRecords('events', [
    { id: eventId, title: 'Seminar', startsAt: '2026-09-01T10:00:00Z', endsAt: '2026-09-01T11:00:00Z', capacity: 1 },
  ]);
  await server.putRecords('holdings', [
    { ...ownRecord, assetClass: 'equity', units: 1, marketValue: 1, source: marker, asOf: TEST_START_TIME },
  ]);
  await server.putRecords('payments', [
    { ...ownRecord, type: 'dividend', payDate: '2026-04-01', gross: 10, taxWithheld: 1 },
  ]);
  await server.putRecords('holder-registrations', [{ ...ownRecord, units: 1 }]);

  await member.put('/me/wealth-consent', { granted: true });
  await member.put('/me/push-token', { token: marker });
  await member.put('/me/notification-prefs', [{ category: 'content', enabled: false }]);
  await member.put('/me/shortcuts', [{ serviceKey: 'events', sortOrder: 0 }]);
  await member.put('/me/progress', { contentId: 'article', positionSec: 0, done: true });
  await member.post('/me/watchlist', { symbol: 'AAA' });
  await member.post('/me/follows', { targetType: 'content', targetId: 'article' });
  await server.runTask('sendExDateReminders');
  await member.post('/me/holder/requests', { type: 'addressChange', address: marker, postcode: '10110' });
  await member.post('/me/support', { subject: marker, message: marker });

  return {
    member,
    marker,
    eventId,
    registrationId: (await member.post(`/events/${eventId}/registrations`)).body.id,
    priceAlertId: (await member.post('/me/price-alerts', { symbol: 'AAA', direction: 'above', price: 1 })).body.id,
    deviceId: (await member.get('/me/devices')).body[0].id,
    notificationId: (await getInbox(member))[0].id,
  };
}
