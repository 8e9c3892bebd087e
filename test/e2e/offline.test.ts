import { expect } from '@playwright/test';

import {
  confirmDialog,
  disconnectApi,
  expectNoText,
  expectText,
  findButton,
  findPriceRow,
  tapButton,
} from './support/app';
import { test } from './support/fixtures';
import {
  followSymbol,
  getFollowedSymbols,
  grantConsent,
  seedFxRates,
  seedHoldings,
  seedMarket,
} from './support/records';

test.beforeEach(({ backend }) => seedMarket(backend));

test.describe('a cached Overview', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/market');
    await expectText(page, '1,612.00');
  });

  test('survives two offline restarts', async ({ page, backend }) => {
    await disconnectApi(page, backend);
    await page.reload();
    await expectText(page, /^Last updated/);
    await page.reload();
    await expectText(page, '1,612.00');
  });

  test('stays on screen after a server error, until a retry succeeds', async ({ page }) => {
    await page.route('**/market/stat*', (route) => route.fulfill({ status: 500 }), { times: 1 });
    await tapButton(page, 'Refresh');
    await expectText(page, /^Last updated/);
    await expectText(page, '1,612.00');
    await tapButton(page, 'Retry');
    await expectNoText(page, /^Last updated/);
  });

  test('gets its banner when the server does not answer within 10 seconds', async ({ page }) => {
    await page.route('**/market/stat*', () => undefined);
    await page.reload();
    await expectText(page, '1,612.00');
    await expectText(page, /^Last updated/);
  });

  test('is fetched again if its entry is damaged', async ({ page }) => {
    await page.evaluate(() => Object.keys(localStorage).forEach((key) => localStorage.setItem(key, '17:{"lev')));
    await page.reload();
    await expectText(page, '1,612.00');
  });
});

test('a screen that was never cached offers a retry', async ({ page, backend }) => {
  await disconnectApi(page, backend);
  await page.goto('/events');
  await expectText(page, /We could not reach the server/);
  await expect(findButton(page, 'Retry')).toBeVisible();
});

test('a star tapped offline survives a restart and reaches the server', async ({ page, backend, member }) => {
  await page.goto('/me');
  await expectText(page, 'Follow a security from Market');
  await page.goto('/security/AAA');
  await expectText(page, '50.00');
  const reconnect = await disconnectApi(page, backend);
  await tapButton(page, 'Follow AAA');
  await page.goto('/me');
  await expect(findPriceRow(page, 'AAA')).toBeVisible();

  await reconnect();
  await page.reload();
  await expect.poll(() => getFollowedSymbols(member)).toEqual(['AAA']);
});

test.describe('cached holdings', () => {
  test.beforeEach(async ({ page, backend, member }) => {
    await Promise.all([seedHoldings(backend, member), grantConsent(member)]);
    await page.goto('/wealth');
    await expectText(page, '฿15,000.00');
  });

  async function expectConsentScreenOffline(page, backend) {
    await expect(findButton(page, 'I consent')).toBeVisible();
    await disconnectApi(page, backend);
    await page.reload();
    await expect(findButton(page, 'I consent')).toBeDisabled();
  }

  test('open offline', async ({ page, backend }) => {
    await disconnectApi(page, backend);
    await page.reload();
    await tapButton(page, /Savings bond/);
    await expectText(page, '1,000.00');
  });

  test('are wiped when consent is revoked', async ({ page, backend }) => {
    await tapButton(page, 'Revoke consent');
    await confirmDialog(page, 'Revoke consent');
    await expectConsentScreenOffline(page, backend);
  });

  test('are wiped when consent was revoked on another device', async ({ page, backend, member }) => {
    await member.callApi('PUT', '/me/wealth-consent', { granted: false });
    await tapButton(page, 'Refresh');
    await expectConsentScreenOffline(page, backend);
  });
});

test('the currency tool does not convert with an earlier rate', async ({ page, backend }) => {
  await seedFxRates(backend);
  await page.goto('/tools/currency');
  await expectText(page, '3,160.00 THB');
  await disconnectApi(page, backend);
  await page.reload();
  await expectText(page, /We could not reach the server/);
  await expectNoText(page, '3,160.00 THB');
});

test('a profile edit in airplane mode is refused with a toast', async ({ page, context, member }) => {
  await page.goto('/more/profile');
  await expectText(page, member.email);
  await context.setOffline(true);
  await expect(page.getByLabel('Display name')).not.toBeEditable();
  await page.getByLabel('Display name').click({ force: true });
  await expectText(page, /You are offline/);
});

test.describe('a demo order at a cached price, while the market is open,', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/demo/order/AAA');
    await expect(findButton(page, 'Buy AAA')).toBeEnabled();
  });

  test('is refused offline', async ({ page, backend }) => {
    await disconnectApi(page, backend);
    await page.reload();
    await expectText(page, /^The price may have changed/);
    await expect(findButton(page, 'Buy AAA')).toBeDisabled();
  });

  for (const path of ['/quotes', '/news']) {
    test(`waits for ${path}`, async ({ page }) => {
      await page.route(`**${path}?*`, () => undefined);
      await page.reload();
      await expect(findButton(page, 'Buy AAA')).toBeDisabled();
    });
  }
});

test.describe('a price that was seen only on Me', () => {
  test.beforeEach(async ({ page, backend, member }) => {
    await followSymbol(member, 'AAA');
    await page.goto('/me');
    await expect(findPriceRow(page, 'AAA')).toContainText('50.00');
    await disconnectApi(page, backend);
  });

  test('shows offline in the whole watchlist', async ({ page }) => {
    await page.goto('/me/watchlist');
    await expectText(page, /^Last updated/);
    await expect(findPriceRow(page, 'AAA')).toContainText('50.00');
  });

  test('shows offline on its security, with the star', async ({ page }) => {
    await page.goto('/security/AAA');
    await expectText(page, '50.00');
    await expect(findButton(page, 'Unfollow AAA')).toBeVisible();
  });
});

test('a cached profile gets the banner', async ({ page, backend, member }) => {
  await page.goto('/more/profile');
  await expectText(page, member.email);
  await disconnectApi(page, backend);
  await page.reload();
  await expectText(page, /^Last updated/);
});

test('a listed security that was never opened shows its price and star offline', async ({ page, backend }) => {
  await page.goto('/market?segment=prices');
  await expect(findPriceRow(page, 'S&J')).toContainText('33.75');
  await disconnectApi(page, backend);
  await findPriceRow(page, 'S&J').click();
  await expect(findButton(page, 'Follow S&J')).toBeVisible();
  await expectText(page, '33.75');
});
