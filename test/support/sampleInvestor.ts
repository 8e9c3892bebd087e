import { sendExDateReminders } from '@tonkla/server/features/corporateActions/reminders';

import { INVESTOR } from '../../dev/samples/members';

const SHORTCUT_KEYS = ['wealth', 'income', 'demoTrading', 'events'];

/** Puts something in each of the sample investor's lists. */
export async function populateInvestor(backend) {
  const member = await backend.createMember(INVESTOR);
  const { callApi } = member;
  await callApi('PUT', '/me/wealth-consent', { granted: true });
  await callApi(
    'PUT',
    '/me/shortcuts',
    SHORTCUT_KEYS.map((serviceKey, sortOrder) => ({ serviceKey, sortOrder })),
  );
  for (const symbol of ['THART', 'NAVAB', 'RUAME']) await callApi('POST', '/me/watchlist', { symbol });
  for (const id of ['tax-planning', 'statements'])
    await callApi('POST', `/events/${id}/registrations`, { waitlist: true });
  await callApi('POST', '/me/follows', { targetType: 'content', targetId: 'first-portfolio' });
  await callApi('POST', '/me/follows', { targetType: 'topic', targetId: 'dividends' });
  await callApi('PUT', '/me/progress', {
    contentId: 'first-portfolio',
    positionSec: 0,
    done: false,
    lessonId: 'risk',
    completedLessonIds: ['time'],
  });
  await callApi('POST', '/me/price-alerts', { symbol: 'NAVAB', direction: 'below', price: 120 });
  const { reference } = await callApi('POST', '/me/support', {
    subject: 'Missing fund',
    message: 'My RMF is not listed.',
  });
  await backend.office.sendRequest('PUT', `/tickets/${reference}/reply`, {
    reply: { th: 'นายทะเบียนส่งข้อมูลแล้ว', en: 'The registrar has now reported it.' },
  });
  await sendExDateReminders(backend.context);
  return member;
}
