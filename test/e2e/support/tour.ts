import { expect } from '@playwright/test';

import { getDateFromToday } from '../../../dev/samples/dates';
import { INVESTOR } from '../../../dev/samples/members';

/** Every screen, by its name and its address among the development samples. */
export const SCREEN_PATHS = {
  me: '/me',
  watchlist: '/me/watchlist',
  'followed-news': '/me/news',
  'my-learning': '/me/learning',
  'my-events': '/me/events',
  shortcuts: '/me/shortcuts',
  notifications: '/notifications',
  overview: '/market',
  prices: '/market?segment=prices',
  'top-ten': '/market?segment=top',
  news: '/market?segment=news',
  alerts: '/market?segment=alerts',
  calendar: '/market?segment=calendar',
  'ex-dates': `/ex-dates/${getDateFromToday(1)}`,
  'trading-info': '/trading-info',
  security: '/security/RUAME',
  'halted-security': '/security/MORAP',
  'company-news': '/security/RUAME/news',
  'new-price-alert': '/security/RUAME/alert',
  'news-detail': '/news/story-0',
  'alert-detail': '/news/halt',
  service: '/service',
  wealth: '/wealth',
  holding: '/wealth/holding?source=Depository&id=Depository:RUAME',
  holder: '/holder',
  payments: '/holder?segment=payments',
  'holder-requests': '/holder?segment=requests',
  'holder-request-form': '/holder/request?type=bankAccount',
  income: '/income',
  'dividend-tax': '/dividend-tax',
  'price-alerts': '/price-alerts',
  events: '/events',
  event: '/event/tax-planning',
  demo: '/demo',
  'demo-search': '/demo/search',
  'demo-order': '/demo/order/RUAME',
  partners: '/partners',
  'dividend-yield': '/tools/dividend-yield',
  'average-cost': '/tools/average-cost',
  currency: '/tools/currency',
  watch: '/watch',
  topics: '/watch/topics',
  playlist: '/watch/playlist/start',
  course: '/content/first-portfolio',
  article: '/content/ex-dates',
  'earnings-call': '/content/ruame-call',
  'upcoming-stream': '/content/ask-a-planner',
  more: '/more',
  profile: '/more/profile',
  'notification-settings': '/more/notification-settings',
  privacy: '/more/privacy',
  deletion: '/more/deletion',
  guide: '/more/guide',
  'privacy-notice': '/more/privacy-notice',
  wifi: '/more/wifi',
  channels: '/more/channels',
  support: '/support',
  'support-form': '/support/new',
  'not-found': '/no-such-page',
  'sign-in': '/sign-in',
};

const SHORTCUT_KEYS = ['wealth', 'income', 'demoTrading', 'events'];

/** Signs the sample investor in, with something in every list. */
export async function prepareInvestor(page, backend) {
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
  await backend.runTask('sendExDateReminders');
  await expect
    .poll(async () => (await callApi('GET', '/me/notifications')).items.some(({ kind }) => kind === 'xdReminder'))
    .toBe(true);

  await backend.storeSession(page, member);
  const order = {
    id: '1',
    symbol: 'RUAME',
    side: 'buy',
    qty: 2000,
    price: 33.5,
    priceDate: getDateFromToday(0),
    createdAt: new Date().toISOString(),
  };
  const demoAccounts = {
    version: 1,
    state: { accountsByOwnerId: { [member.userId]: { orders: [order], resetAt: null } } },
  };
  await page.evaluate((json) => localStorage.setItem('demoAccounts', json), JSON.stringify(demoAccounts));
}

/** Opens a screen by its deep link, and waits until nothing on it is loading. */
export async function openScreen(page, path) {
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByText(/^(Loading|กำลังโหลด)…$/)).toHaveCount(0);
  await expect(page.locator('div[role="img"]:not(:has(canvas))')).toHaveCount(0);
}
