import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { expectNoText, expectText, fillField, findButton, findPriceRow, tapButton } from './support/app';
import { test } from './support/fixtures';
import {
  createQuote,
  getDateFromToday,
  getFollowedSymbols,
  getInstantFromNow,
  grantConsent,
  seedDividend,
  seedHoldings,
  seedMarket,
} from './support/records';

test.beforeEach(({ backend }) => seedMarket(backend));

test('an estimated dividend becomes a paid one without being counted twice', async ({ page, backend, member }) => {
  const today = getDateFromToday(0);
  await Promise.all([seedHoldings(backend, member), grantConsent(member)]);
  await backend.putRecords('actions', [
    { symbol: 'AAA', type: 'XD', exDate: getDateFromToday(-10), paymentDate: today, amountPerShare: 2 },
  ]);
  await page.goto('/income');
  await expectText(page, 'Still to come: about ฿360.00');

  await seedDividend(backend, member, { payDate: today, gross: 400, taxWithheld: 40 });
  await tapButton(page, 'Refresh');
  await expectText(page, 'Paid');
  await expectNoText(page, /^Still to come/);
});

test('a dividend that was never paid leads to a request that names it', async ({ page, backend, member }) => {
  const holding = { symbol: 'AAA', assetClass: 'equity', units: 200, marketValue: 10_000, source: 'Depository' };
  await grantConsent(member);
  await backend.putRecords('holdings', [{ ...holding, memberId: member.memberId, asOf: getInstantFromNow(-24 * 60) }]);
  await backend.putRecords('actions', [
    { symbol: 'AAA', type: 'XD', exDate: getDateFromToday(-50), paymentDate: getDateFromToday(-30), amountPerShare: 2 },
  ]);
  await page.goto('/wealth');
  await tapButton(page, /^AAA ฿10,000.00/);
  await tapButton(page, /^AAA ฿360.00 .* Not on record/);
  await expect(page.getByRole('textbox').first()).toHaveValue(/^AAA \d+ \w+ \d{4}$/);
});

test('one tap follows every listed holding', async ({ page, backend, member }) => {
  await Promise.all([seedHoldings(backend, member), grantConsent(member)]);
  await page.goto('/wealth');
  await tapButton(page, 'Follow 1 security you hold');
  await expectText(page, 'Added to your watchlist.');
  expect(await getFollowedSymbols(member)).toEqual(['AAA']);
});

test.describe('the dividend tax summary', () => {
  test.beforeEach(({ backend, member }) => seedDividend(backend, member));

  test('tells what declaring brings back, without sending the income', async ({ page }) => {
    const requestTexts = [];
    page.on('request', (request) => requestTexts.push(`${request.url()} ${request.postData()}`));
    await page.goto('/dividend-tax');
    await fillField(page, 'Your other net income that year', '400,000');
    await expectText(page, 'Including the dividends in your return brings back about ฿21,250.00.');
    expect(requestTexts.join()).not.toMatch(/400,?000/);
  });

  test('opens on the year that is being filed', async ({ page, backend, member }) => {
    await seedDividend(backend, member, { payDate: '2025-09-01' });
    await page.clock.setFixedTime('2026-02-28T10:00:00+07:00');
    await page.goto('/dividend-tax');
    await expectText(page, 'Gross dividends in 2025');
  });

  test('counts unused allowances when there is no other income', async ({ page, backend, member }) => {
    await seedDividend(backend, member, { payDate: '2026-09-01' });
    await page.goto('/dividend-tax');
    await fillField(page, 'Your other net income that year', '0');
    await fillField(page, 'Allowances not yet used', '60,000');
    await expectText(page, /brings back about ฿68,000.00/);
  });

  test('exports a report for printing', async ({ page }) => {
    await page.goto('/dividend-tax');
    const [report] = await Promise.all([page.waitForEvent('popup'), tapButton(page, 'Export PDF')]);
    await expect(report.getByRole('row')).toContainText([
      'Total100,000.0010,000.0025,000.00',
      'AAA100,000.0010,000.0025,000.0020%20 Apr 2026',
    ]);
  });

  test.describe('in Thai', () => {
    test.use({ locale: 'th-TH' });

    test('exports CSV with a byte order mark and no formula', async ({ page, backend, member }) => {
      await seedDividend(backend, member, { symbol: '=1+1', corporateTaxRate: null });
      await page.goto('/dividend-tax');
      const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'ส่งออก CSV')]);
      const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
      expect(lines[0]).toMatch(/^\uFEFFหลักทรัพย์,/);
      expect(lines[1]).toBe(`"'=1+1",100000.00,10000.00,0.00,ไม่ทราบอัตราภาษี จึงไม่นับเครดิต`);
    });
  });
});

test('a price alert is pushed when the price gets there', async ({ page, backend, member }) => {
  await Promise.all([page.waitForResponse('**/me/push-token'), page.goto('/security/AAA')]);
  await tapButton(page, 'Price alert');
  await fillField(page, 'Target price', '55');
  await tapButton(page, 'Set alert');
  await expectText(page, 'AAA at or above 55.00');

  await backend.putRecords('quotes', [createQuote('AAA', 55.25, 5.75)]);
  await expectText(page, 'AAA rose to your target of 55.00. Last price: 55.25');
  expect(await member.callApi('GET', '/me/price-alerts')).toMatchObject([{ triggeredAt: expect.any(String) }]);
});

test('a price alert that is saved after its form closed opens nothing', async ({ page, member }) => {
  await page.goto('/security/AAA');
  await tapButton(page, 'Price alert');
  await fillField(page, 'Target price', '55');
  const heldRoute = new Promise((resolve) => page.route('**/me/price-alerts', resolve, { times: 1 }));
  await tapButton(page, 'Set alert');
  await tapButton(page, 'Back');
  await expect(findButton(page, 'Follow AAA')).toBeVisible();
  await Promise.all([page.waitForResponse('**/me/price-alerts'), (await heldRoute).continue()]);
  expect(await member.callApi('GET', '/me/price-alerts')).toHaveLength(1);
  await tapButton(page, 'Follow AAA');
  await expect(page).toHaveURL(/security\/AAA/);
});

test('a price alert from the list takes its direction from the target', async ({ page, member }) => {
  await page.goto('/price-alerts');
  await tapButton(page, 'New alert');
  await findPriceRow(page, 'AAA').click();
  await fillField(page, 'Target price', '45');
  await tapButton(page, 'Set alert');
  await expectText(page, 'AAA at or below 45.00');
  expect(await member.callApi('GET', '/me/price-alerts')).toMatchObject([{ direction: 'below' }]);
});
