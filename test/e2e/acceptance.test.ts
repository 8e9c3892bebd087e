import { expect } from '@playwright/test';

import {
  confirmDialog,
  disconnectApi,
  expectText,
  fillField,
  findButton,
  findPriceRow,
  openTab,
  signInByMail,
  tapButton,
} from './support/app';
import { test } from './support/fixtures';
import {
  createSecurity,
  followSymbol,
  getDateFromToday,
  getFollowedSymbols,
  pinShortcuts,
  seedEvent,
  seedFxRates,
  seedHoldings,
  seedMarket,
} from './support/records';

test.beforeEach(({ backend }) => seedMarket(backend));

test('1. Empty start', async ({ page, backend }) => {
  await page.goto('/');
  await signInByMail(page, backend, 'new.user@example.com');

  await expectText(page, 'Follow a security from Market');
  for (const label of ['Link holdings', 'Add shortcuts', 'Find something to learn', 'Find an event']) {
    await expect(findButton(page, label)).toBeVisible();
  }
});

test('2. Follow a security', async ({ page, member }) => {
  await page.goto('/');
  await openTab(page, 'Market');
  await openTab(page, 'Prices');
  await findPriceRow(page, 'S&J').click();
  await tapButton(page, 'Follow S&J');
  await tapButton(page, 'Back');
  await openTab(page, 'Me');

  await expect(findPriceRow(page, 'S&J')).toContainText('33.75');
  await expect.poll(() => getFollowedSymbols(member)).toEqual(['S&J']);
});

test('3. Visitor gate', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Continue as visitor');
  await openTab(page, 'Prices');
  await findPriceRow(page, 'AAA').click();
  await tapButton(page, 'Follow AAA');

  await expect(findButton(page, 'Sign in with member account')).toBeVisible();
});

test('4. Watchlist limit', async ({ page, backend, member }) => {
  const securities = Array.from({ length: 100 }, (_, index) => createSecurity(`S${index}`));
  await backend.putRecords('securities', securities);
  await Promise.all(securities.map(({ symbol }) => followSymbol(member, symbol)));
  await page.goto('/security/AAA');
  await tapButton(page, 'Follow AAA');

  await expectText(page, /Your watchlist is full/);
  await expect(findButton(page, 'Follow AAA')).toBeVisible();
  await tapButton(page, 'Back');
  await expectText(page, 'Watchlist (100)');
});

test('5. Shortcuts', async ({ page, member }) => {
  await test.step('a dragged order persists', async () => {
    await pinShortcuts(member, ['wealth', 'events', 'currency']);
    await page.goto('/me');
    await tapButton(page, 'Edit: Shortcuts');
    const firstHandle = await page.getByTestId('drag-wealth').boundingBox();
    await page.getByTestId('drag-currency').hover();
    await page.mouse.down();
    // The row is picked up after a short press.
    await page.waitForTimeout(500);
    await page.mouse.move(firstHandle.x + 20, firstHandle.y + 15, { steps: 25 });
    await page.mouse.up();
    await expect.poll(async () => (await member.callApi('GET', '/me/shortcuts'))[0].serviceKey).toBe('currency');

    await page.goto('/');
    await expect(page.getByTestId('shortcut')).toHaveText(['Currency converter', 'My Wealth', 'Events']);
  });

  await test.step('a ninth is blocked', async () => {
    await tapButton(page, 'Edit: Shortcuts');
    for (const name of [
      'Holder e-Service',
      'Income calendar',
      'Dividend tax',
      'Price alerts',
      'Demo Trading',
      'Partner apps',
    ]) {
      await tapButton(page, `Add ${name}`);
    }
    await expectText(page, /You can pin up to 8 shortcuts/);
    await expect.poll(() => member.callApi('GET', '/me/shortcuts')).toHaveLength(8);
  });
});

test('6. Event registration', async ({ page, backend, member }) => {
  await seedEvent(backend);
  for (let seatCount = 0; seatCount < 50; seatCount++)
    await (await backend.createMember()).callApi('POST', '/events/seminar/registrations');
  await page.goto('/events');
  await tapButton(page, 'Register');
  await confirmDialog(page, 'Join waitlist');

  await expectText(page, 'Waitlisted · no. 1');
  expect(await member.callApi('GET', '/me/registrations')).toMatchObject([{ state: 'waitlisted' }]);
});

test('7. Late cancellation', async ({ page, backend, member }) => {
  await seedEvent(backend, { hoursUntilStart: 12 });
  await member.callApi('POST', '/events/seminar/registrations');
  await page.goto('/me');
  await tapButton(page, /First steps/);
  await tapButton(page, 'Cancel registration');
  await confirmDialog(page, 'Cancel registration');

  await expectText(page, /It is too late to cancel/);
  await expectText(page, 'Registered');
});

test('8. Demo buy', async ({ page }) => {
  await page.goto('/demo');
  await tapButton(page, 'Find a share');
  await findPriceRow(page, 'AAA').click();
  await fillField(page, 'Number of shares', '150');
  await expectText(page, 'Buy in multiples of 100 shares.');
  await expect(findButton(page, 'Buy AAA')).toBeDisabled();

  await fillField(page, 'Number of shares', '100');
  await tapButton(page, 'Buy AAA');
  await expect(findButton(page, /^AAA ฿5,000.00 100 shares/)).toBeVisible();
  await expectText(page, '฿995,000.00');
});

test('9. Consolidated holdings', async ({ page, backend, member }) => {
  await seedHoldings(backend, member);
  await page.goto('/me');
  await tapButton(page, 'Link holdings');
  await tapButton(page, 'I consent');
  await expectText(page, '฿15,000.00');
  await expect(page.getByRole('img', { name: 'Equity 66.67%, Bond 33.33%' })).toBeVisible();

  await tapButton(page, 'Back');
  await expect(findButton(page, 'Open My Wealth')).toBeVisible();
  await expectText(page, '฿15,000.00');
});

test('10. Offline cache', async ({ page, backend, member }) => {
  await seedEvent(backend);
  await page.goto('/events');
  await expectText(page, '50 seats left');
  await page.goto('/market');
  await expectText(page, '1,612.00');

  await disconnectApi(page, backend);
  await page.reload();
  await expectText(page, '1,612.00');
  await expectText(page, /^Last updated/);
  await page.goto('/events');
  await expect(findButton(page, 'Register')).toBeDisabled();
  await findButton(page, 'Register').click({ force: true });
  await expectText(page, /You are offline/);
  expect(await member.callApi('GET', '/me/registrations')).toEqual([]);
});

test('11. Ex-date reminder', async ({ page, backend, member }) => {
  await followSymbol(member, 'AAA');
  await Promise.all([page.waitForResponse('**/me/push-token'), page.goto('/me')]);
  await backend.putRecords('actions', [
    { symbol: 'AAA', type: 'XD', exDate: getDateFromToday(1), amountPerShare: 0.1425 },
  ]);
  await backend.runTask('sendExDateReminders');

  await tapButton(page, /^Ex-date coming up AAA XD/);
  await expect(findButton(page, /AAA ฿0.1425 a share Dividend Last day to buy Today/)).toBeVisible();
});

test('12. Currency tool', async ({ page, backend }) => {
  await seedFxRates(backend);
  await page.goto('/service');
  await tapButton(page, /^Currency converter/);
  await fillField(page, 'Amount', '100');

  await expectText(page, '3,160.00 THB');
  await expectText(page, 'Rate of 6 February 2026');
});
