import { expect } from '@playwright/test';

import {
  chooseOption,
  confirmDialog,
  disconnectApi,
  expectNoText,
  expectText,
  fillField,
  findButton,
  openTab,
  tapButton,
} from './support/app';
import { test } from './support/fixtures';
import { createQuote, getDateFromToday, pinShortcuts, seedDividend, seedEvent, seedMarket } from './support/records';

test.beforeEach(({ backend }) => seedMarket(backend));

test('an event within 24 hours says that a seat cannot be cancelled', async ({ page, backend }) => {
  await seedEvent(backend, { hoursUntilStart: 12 });
  await page.goto('/events');
  await expectText(page, 'Cannot be cancelled');
});

test('a registration can be made and cancelled', async ({ page, backend, member }) => {
  await seedEvent(backend);
  await page.goto('/event/seminar');
  await tapButton(page, 'Register');
  await expectText(page, '49 seats left');
  await tapButton(page, 'Cancel registration');
  await confirmDialog(page, 'Cancel registration');
  await expectText(page, '50 seats left');
  expect(await member.callApi('GET', '/me/registrations')).toMatchObject([{ state: 'cancelled' }]);
});

test('a shortcut can be moved without dragging', async ({ page, member }) => {
  await pinShortcuts(member, ['wealth', 'events']);
  await page.goto('/me/shortcuts');
  await tapButton(page, 'Move Events up');
  await tapButton(page, 'Back');
  await expect(page.getByTestId('shortcut')).toHaveText(['Events', 'My Wealth']);
});

test.describe('holder e-service', () => {
  test('a 403 on the registrations also drops cached payments', async ({ page, backend, member }) => {
    await seedDividend(backend, member);
    await page.goto('/holder?segment=payments');
    await expectText(page, '฿90,000.00');
    await backend.putRecords('members', [
      { memberId: member.memberId, email: member.email, holderServicesEnabled: false },
    ]);
    await page.goto('/holder?segment=registrations');
    await expectText(page, 'Service unavailable for this account');
    await disconnectApi(page, backend);
    await page.goto('/dividend-tax');
    await expectText(page, /We could not reach the server/);
  });

  test('a 403 replaces cached payments', async ({ page, backend, member }) => {
    await seedDividend(backend, member);
    await page.goto('/holder?segment=payments');
    await expectText(page, '฿90,000.00');
    await backend.putRecords('members', [
      { memberId: member.memberId, email: member.email, holderServicesEnabled: false },
    ]);
    await tapButton(page, 'Refresh');
    await expectText(page, 'Service unavailable for this account');
    await expectNoText(page, '฿90,000.00');
  });

  test('a change of address is checked and sent', async ({ page, member }) => {
    await page.goto('/holder');
    await openTab(page, 'Requests');
    await tapButton(page, 'Change of address');
    await fillField(page, 'New address', '9 ถนนสุขุมวิท');
    await tapButton(page, 'Send');
    await expectText(page, 'Enter the 5 digits of the postcode.');
    await fillField(page, 'Postcode', '๑๐๑๑๐');
    await tapButton(page, 'Send');
    await tapButton(page, 'Done');
    await expectText(page, 'Received');
    expect(await member.callApi('GET', '/me/holder/requests')).toMatchObject([{ details: { postcode: '10110' } }]);
  });
});

test.describe('calculators', () => {
  test('the dividend yield appears as one types', async ({ page }) => {
    await page.goto('/tools/dividend-yield');
    await fillField(page, 'Dividend per share', '0,145');
    await fillField(page, 'Payments per year', '๒');
    await fillField(page, 'Share price', '8');
    await expectText(page, '3.63%');
  });

  for (const [text, message] of [
    ['0', 'Enter a number above zero.'],
    ['1.2.3', 'Enter a number, such as 12.50.'],
    [' ', 'Fill in this field.'],
  ]) {
    test(`the price "${text}" gets a message`, async ({ page }) => {
      await page.goto('/tools/dividend-yield');
      await fillField(page, 'Share price', text);
      await expectText(page, message);
    });
  }

  test('the average cost ignores a blank purchase', async ({ page }) => {
    await page.goto('/tools/average-cost');
    await tapButton(page, 'Add a purchase');
    for (const [index, text] of ['100', '50', '200', '51.25'].entries())
      await page.getByRole('textbox').nth(index).fill(text);
    await expectText(page, '฿50.83');
  });
});

test.describe('demo trading', () => {
  test('two taps at once place one order', async ({ page }) => {
    await page.goto('/demo/order/AAA');
    await findButton(page, 'Buy AAA').evaluate((button) => [button.click(), button.click()]);
    await expect(findButton(page, /^AAA \S+ 100 shares/)).toBeVisible();
  });

  test('a sale after a restart realises the profit', async ({ page, backend }) => {
    await page.goto('/security/AAA');
    await tapButton(page, 'Demo trade');
    await tapButton(page, 'Buy AAA');
    await backend.putRecords('quotes', [createQuote('AAA', 60, 10)]);
    await page.goto('/demo');
    await tapButton(page, /^AAA \S+ 100 shares/);
    await expectText(page, '60.00');
    await chooseOption(page, 'Sell');
    await tapButton(page, 'Sell AAA');
    await expect(page.getByText('Realised P/L+1,000.00', { exact: true })).toBeVisible();
  });

  test('a position follows a split', async ({ page, backend }) => {
    await backend.putRecords('securities', [{ symbol: 'SPLIT', nameEn: 'Split Company', market: 'main' }]);
    await backend.putRecords('prices', [{ symbol: 'SPLIT', date: getDateFromToday(-1), close: 480, volume: 100 }]);
    await page.goto('/demo/order/SPLIT');
    await tapButton(page, 'Buy SPLIT');
    await backend.putRecords('actions', [
      { symbol: 'SPLIT', type: 'other', exDate: getDateFromToday(0), splitFactor: 10 },
    ]);
    await backend.putRecords('quotes', [createQuote('SPLIT', 49, 1)]);
    await page.goto('/demo');
    await expect(findButton(page, /^SPLIT \S+ 1,000 shares \+1,000\.00/)).toBeVisible();
  });

  test('a reset asks first and restores the cash', async ({ page }) => {
    await page.goto('/demo/order/AAA');
    await tapButton(page, 'Buy AAA');
    await tapButton(page, 'Reset account');
    await confirmDialog(page, 'Reset account');
    await expect(page.getByText('Cash฿1,000,000.00')).toBeVisible();
  });
});

test('a partner app that is not installed opens its store page', async ({ page, backend }) => {
  const storeUrl = `${backend.mediaUrl}/bars.webp`;
  await backend.putRecords('directory', [
    {
      id: 'trade',
      kind: 'partnerApp',
      name: 'Trade App',
      url: 'trade-app://home',
      appStoreUrl: storeUrl,
      playStoreUrl: storeUrl,
    },
  ]);
  await page.goto('/partners');
  const [storePage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Trade App' }).click(),
  ]);
  await expect(storePage).toHaveURL(storeUrl);
});

test.describe('when the refresh after a write fails', () => {
  const failReads = (page, urlPattern) =>
    page.route(urlPattern, (route) => (route.request().method() === 'GET' ? route.abort() : route.continue()));

  // Requesting the fixture signs the member in.
  test.beforeEach(({ member }) => void member);

  test('a registration still shows', async ({ page, backend }) => {
    await seedEvent(backend);
    await Promise.all([page.waitForResponse('**/me/registrations'), page.goto('/event/seminar')]);
    await failReads(page, '**/me/registrations');
    await tapButton(page, 'Register');
    await expectText(page, 'Registered');
  });

  test('consent is not asked for again', async ({ page }) => {
    await page.goto('/wealth');
    await failReads(page, '**/me/holdings');
    await tapButton(page, 'I consent');
    await expectText(page, /We could not reach the server/);
    await expect(findButton(page, 'I consent')).toBeHidden();
  });
});

test("a price alert's row opens its security", async ({ page, member }) => {
  await member.callApi('POST', '/me/price-alerts', { symbol: 'AAA', direction: 'above', price: 55 });
  await page.goto('/price-alerts');
  await tapButton(page, /^AAA at or above/);
  await expect(findButton(page, 'Follow AAA')).toBeVisible();
});

test('a waitlisted member takes a seat that is added in the last 24 hours', async ({ page, backend, member }) => {
  await seedEvent(backend, { hoursUntilStart: 12, capacity: 0 });
  await member.callApi('POST', '/events/seminar/registrations', { waitlist: true });
  await seedEvent(backend, { hoursUntilStart: 12, capacity: 1 });
  await page.goto('/event/seminar');
  await findButton(page, 'Leave waitlist').waitFor();
  await tapButton(page, 'Register');
  await expectText(page, 'Registered');
});

test('a registrant can still open a withdrawn event', async ({ page, backend, member }) => {
  await seedEvent(backend);
  await member.callApi('POST', '/events/seminar/registrations');
  await backend.office.sendRequest('DELETE', '/events/seminar');
  await page.goto('/event/seminar');
  await expectText(page, 'First steps');
});

test('a request form names an earlier request that is still open', async ({ page, member }) => {
  await member.callApi('POST', '/me/holder/requests', { type: 'paymentReissue', payment: 'AAA', reason: 'Lost' });
  await page.goto('/holder/request?type=paymentReissue');
  await expectText(page, 'Your earlier request TK-100001 is still open.');
});

test('a demo position can be sold whole without typing its size', async ({ page }) => {
  await page.goto('/demo/order/AAA');
  await fillField(page, 'Number of shares', '1,200');
  await tapButton(page, 'Buy AAA');
  await tapButton(page, /^AAA \S+ 1,200 shares/);
  await chooseOption(page, 'Sell');
  await tapButton(page, 'All my shares');
  await tapButton(page, 'Sell AAA');
  await expectText(page, 'Sold 1,200 AAA at 50.00');
});
