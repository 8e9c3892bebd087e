import { expect } from '@playwright/test';

import {
  confirmDialog,
  disconnectApi,
  expectNoText,
  expectText,
  fillField,
  findButton,
  findPriceRow,
  openIdentityPage,
  openTab,
  readStorage,
  signInByMail,
  tapButton,
} from './support/app';
import { test } from './support/fixtures';
import { followSymbol, getFollowedSymbols, grantConsent, seedEvent, seedHoldings, seedMarket } from './support/records';

test.beforeEach(({ backend }) => seedMarket(backend));

const listBrowserSessions = (backend) =>
  backend.context.db.selectFrom('sessions').select('id').where('deviceName', '=', 'Browser').execute();
const endBrowserSessions = (backend) =>
  backend.context.db.deleteFrom('sessions').where('deviceName', '=', 'Browser').execute();

async function signOut(page) {
  await openTab(page, 'More');
  await tapButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expect(findButton(page, 'Continue as visitor')).toBeVisible();
}

test('signing in finishes the follow that asked for it', async ({ page, backend }) => {
  await page.goto('/market?segment=prices');
  await findPriceRow(page, 'AAA').click();
  await tapButton(page, 'Follow AAA');
  await signInByMail(page, backend, 'follower@example.com');
  await expectText(page, 'Watchlist (1)');
});

test('closing the identity page leaves Sign-in ready for another try', async ({ page }) => {
  await page.goto('/');
  await (await openIdentityPage(page)).close();
  await expect(findButton(page, 'Sign in with member account')).toBeEnabled();
});

test('cancelling Sign-in leads back', async ({ page }) => {
  await page.goto('/service');
  await tapButton(page, /^My Wealth/);
  await tapButton(page, 'Cancel');
  await expect(findButton(page, /^My Wealth/)).toBeVisible();
});

test('a sign-in whose last request fails is retried without a new code', async ({ page, backend }) => {
  await page.goto('/');
  await page.route('**/session', (route) => route.abort(), { times: 1 });
  await signInByMail(page, backend, 'retry@example.com');
  await expectText(page, /We could not sign you in/);
  await tapButton(page, 'Retry');
  await expect(findButton(page, 'Link holdings')).toBeVisible();
});

test('a refused sign-in is retried on the identity page', async ({ page, backend }) => {
  await page.goto('/');
  await page.route('**/session', (route) => route.fulfill({ status: 401 }), { times: 1 });
  await signInByMail(page, backend, 'retry@example.com');
  await expectText(page, /We could not sign you in/);
  await signInByMail(page, backend, 'retry@example.com');
  await expect(findButton(page, 'Link holdings')).toBeVisible();
});

test('a visitor who tapped Register is led back to the event after signing in', async ({ page, backend }) => {
  await seedEvent(backend);
  await page.goto('/events');
  await tapButton(page, 'Register');
  await signInByMail(page, backend, 'visitor@example.com');
  await tapButton(page, /^Register for First steps/);
  await tapButton(page, 'Register');
  await expectText(page, 'Registered');
});

test('requests that meet a 401 together cause one refresh', async ({ page, backend, member }) => {
  await page.goto('/me');
  await expect(findButton(page, 'Link holdings')).toBeVisible();
  await followSymbol(member, 'AAA');
  await backend.context.db
    .updateTable('sessions')
    .set({ accessExpiresAt: new Date(0) })
    .execute();
  let refreshCount = 0;
  page.on('request', (request) => (refreshCount += request.url().endsWith('/session/refresh') ? 1 : 0));

  await tapButton(page, 'Refresh');
  await expect(findPriceRow(page, 'AAA')).toContainText('50.00');
  expect(refreshCount).toBe(1);
});

test('an expired sign-in leads back to the same tab', async ({ page, backend, member }) => {
  await page.goto('/watch');
  await expectText(page, 'Nothing has been published yet.');
  await endBrowserSessions(backend);
  await page.reload();
  await expectText(page, /Your session has ended/);
  await signInByMail(page, backend, member.email);
  await expect(page.getByRole('tab', { name: 'Watch', selected: true })).toBeVisible();
});

test('a server error from the refresh does not sign the member out', async ({ page, member }) => {
  await page.route('**/session/refresh', (route) => route.fulfill({ status: 503 }));
  await page.goto('/more/profile');
  await expect(findButton(page, 'Retry')).toBeVisible();
  await page.unroute('**/session/refresh');
  await tapButton(page, 'Retry');
  await expectText(page, member.email);
});

test('the next member on the phone finds nothing of the last', async ({ page, backend, member }) => {
  await Promise.all([seedHoldings(backend, member), grantConsent(member), followSymbol(member, 'S&J')]);
  await page.goto('/me');
  await expectText(page, '฿15,000.00');
  await openTab(page, 'Watch');
  await fillField(page, 'Search videos and articles', 'my own search');
  await signOut(page);
  expect(await readStorage(page)).not.toMatch(new RegExp(`member:|S&J|Savings bond|${member.email}|${member.userId}`));

  await signInByMail(page, backend, 'second@example.com');
  await expectText(page, 'Follow a security from Market');
  expect(await page.content()).not.toMatch(/15,000|S&amp;J|Test Member|my own search/);
});

test("a member's cache is unreadable in storage", async ({ page, backend, member }) => {
  await Promise.all([seedHoldings(backend, member), grantConsent(member), followSymbol(member, 'S&J')]);
  await page.goto('/me');
  await expectText(page, '฿15,000.00');
  expect(await readStorage(page)).toContain('member:cache:');
  expect(await readStorage(page)).not.toMatch(new RegExp(`S&J|Savings bond|marketValue|${member.email}`));
});

test('signing out offline tells the server later', async ({ page, backend, member }) => {
  await page.goto('/me');
  await expectText(page, member.name);
  const reconnect = await disconnectApi(page, backend);
  await signOut(page);
  expect(await listBrowserSessions(backend)).toHaveLength(1);

  await reconnect();
  await page.reload();
  await expect.poll(() => listBrowserSessions(backend)).toEqual([]);
});

test('a queued follow is never sent as another member', async ({ page, backend, member }) => {
  await page.goto('/security/AAA');
  await page.route('**/me/watchlist', (route) => route.abort());
  await tapButton(page, 'Follow AAA');
  await tapButton(page, 'Back');
  await signOut(page);
  await page.unroute('**/me/watchlist');

  const nextMember = await backend.createMember();
  await signInByMail(page, backend, nextMember.email);
  await expectText(page, 'Follow a security from Market');
  expect([await getFollowedSymbols(member), await getFollowedSymbols(nextMember)]).toEqual([[], []]);
});

test.describe('a deletion request', () => {
  test.beforeEach(async ({ page, member }) => {
    await page.goto('/demo/order/AAA');
    await tapButton(page, 'Buy AAA');
    await expect.poll(() => page.evaluate(() => localStorage.demoAccounts)).toContain(member.userId);
    await page.goto('/more/deletion');
    await tapButton(page, 'Request data deletion');
    await confirmDialog(page, 'Request deletion');
    await expect(findButton(page, 'Continue as visitor')).toBeVisible();
  });

  test('clears the cache and the demo account', async ({ page, member }) => {
    expect(await readStorage(page)).not.toMatch(new RegExp(`member:|${member.userId}`));
  });

  test('can be withdrawn after signing in again', async ({ page, backend, member }) => {
    await signInByMail(page, backend, member.email);
    await tapButton(page, 'Withdraw the request');
    await expectNoText(page, 'Your data is due to be deleted');
    expect(await backend.office.sendRequest('GET', '/deletions')).toEqual([]);
  });
});

test.describe('after a sign-in expired on a pushed screen', () => {
  test.beforeEach(async ({ page, backend, member }) => {
    await page.goto('/more/profile');
    await expectText(page, member.email);
    await endBrowserSessions(backend);
    await page.reload();
    await expectText(page, /Your session has ended/);
  });

  test('another member starts on Me, with that screen closed', async ({ page, backend }) => {
    await signInByMail(page, backend, 'second@example.com');
    await expectText(page, 'Follow a security from Market');
    await openTab(page, 'More');
    await expect(findButton(page, 'Sign out')).toBeVisible();
  });

  test('a visitor starts on Market', async ({ page }) => {
    await tapButton(page, 'Continue as visitor');
    await expect(page.getByRole('tab', { name: 'Market', selected: true })).toBeVisible();
  });

  test('a member with a pending deletion is offered to withdraw it', async ({ page, backend, member }) => {
    await member.callApi('POST', '/me/deletion-request', {});
    await signInByMail(page, backend, member.email);
    await expect(findButton(page, 'Withdraw the request')).toBeVisible();
  });
});

test('continuing as a visitor after an expiry keeps a public tab', async ({ page, backend, member }) => {
  await page.goto('/more');
  await expectText(page, member.name);
  await endBrowserSessions(backend);
  await page.reload();
  await tapButton(page, 'Continue as visitor');
  await expect(page.getByRole('tab', { name: 'More', selected: true })).toBeVisible();
});

test('signing out warns of an unsent follow', async ({ page, member }) => {
  await page.goto('/security/AAA');
  await page.route('**/me/watchlist', (route) => route.abort());
  await tapButton(page, 'Follow AAA');
  await tapButton(page, 'Back');
  await expectText(page, member.name);
  await openTab(page, 'More');
  await tapButton(page, 'Sign out');
  await expectText(page, /have not reached your account yet/);
});

test('a deletion request whose reply is lost still clears the demo account', async ({ page, member }) => {
  await page.goto('/demo/order/AAA');
  await tapButton(page, 'Buy AAA');
  await expect.poll(() => page.evaluate(() => localStorage.demoAccounts)).toContain(member.userId);
  await page.route('**/me/deletion-request', (route) => route.fetch().then(() => route.abort()));
  await page.goto('/more/deletion');
  await tapButton(page, 'Request data deletion');
  await confirmDialog(page, 'Request deletion');
  await expectText(page, /The server did not answer/);
  await page.reload();
  await expect.poll(() => readStorage(page)).not.toContain(member.userId);
});

test('a support message survives an expiry', async ({ page, backend, member }) => {
  await page.goto('/support');
  await tapButton(page, 'Write to us');
  await fillField(page, 'Subject', 'Missing fund');
  await fillField(page, 'Message', 'My fund is not listed');
  await endBrowserSessions(backend);
  await tapButton(page, 'Send');
  await signInByMail(page, backend, member.email);
  await expect(findButton(page, 'Send')).toBeVisible();
  await expect(page.getByLabel('Message', { exact: true })).toHaveValue('My fund is not listed');
});

test("another member does not see a form's text from before an expiry", async ({ page, backend, member }) => {
  await page.goto('/support/new');
  await fillField(page, 'Subject', 'Private matter');
  await fillField(page, 'Message', member.email);
  await endBrowserSessions(backend);
  await tapButton(page, 'Send');
  await signInByMail(page, backend, 'second@example.com');
  await openTab(page, 'More');
  await tapButton(page, 'Support');
  await tapButton(page, 'Write to us');
  await expect(page.getByLabel('Subject')).toHaveValue('');
});
