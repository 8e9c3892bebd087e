import { expect } from '@playwright/test';

import {
  chooseOption,
  expectText,
  fillField,
  findButton,
  findPriceRow,
  openTab,
  setAppVisibility,
  tapButton,
} from './support/app';
import { test } from './support/fixtures';
import {
  createQuote,
  createSecurity,
  followSymbol,
  getDateFromToday,
  getInstantFromNow,
  seedMarket,
} from './support/records';

test.beforeEach(({ backend }) => seedMarket(backend));

const findPriceRows = (page) => findPriceRow(page, '');

test('Prices is searched by part of a Thai name', async ({ page }) => {
  await page.goto('/market?segment=prices');
  await fillField(page, 'Search symbol or name', 'กสิกร');
  await expect(findPriceRows(page)).toHaveText([/^BANK.*250\.00−2\.00 \(−0\.79%\)$/]);
});

test('Prices is filtered by sector', async ({ page }) => {
  await page.goto('/market?segment=prices');
  await page.getByLabel('Sector').selectOption('Fashion');
  await expect(findPriceRows(page)).toHaveText([/^S&J/]);
});

test('a long price list scrolls to its end with a bounded number of rows', async ({ page, backend }) => {
  const symbols = Array.from({ length: 400 }, (_, index) => `Z${1000 + index}`);
  await backend.putRecords(
    'securities',
    symbols.map((symbol) => createSecurity(symbol)),
  );
  await backend.putRecords('quotes', [createQuote('Z1399', 12.3)]);
  await page.goto('/market?segment=prices');
  await findPriceRow(page, 'AAA').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 9000);
    await expect(findPriceRow(page, 'Z1399')).toContainText('12.30', { timeout: 500 });
  }).toPass();
  expect(await page.getByTestId('price-row').count()).toBeLessThan(50);
});

test('Top 10 ranks gainers by percentage', async ({ page }) => {
  await page.goto('/market?segment=top');
  await openTab(page, 'Gainers');
  await expect(findPriceRows(page)).toHaveText([/^1S&J.*\+3\.05%/, /^2AAA.*\+1\.01%/]);
});

test('the chart shows the price under the finger', async ({ page, backend }) => {
  const bars = [41, 47.25].map((close, index) => ({
    symbol: 'AAA',
    date: getDateFromToday(index - 2),
    close,
    volume: 100,
  }));
  await backend.putRecords('prices', bars);
  await page.goto('/security/AAA');
  await chooseOption(page, '1Y');
  const chart = page.getByRole('img', { name: /^Past year chart: from 41.00 to 50.00/ });

  await expect(async () => {
    await page.mouse.up();
    await chart.hover();
    await page.mouse.down();
    await expect(page.getByText(/^47\.25 · /)).toBeVisible({ timeout: 1500 });
  }).toPass();
});

test.describe('polling', () => {
  const WEDNESDAY = '2026-08-12';
  let pollStatuses;

  async function openOverviewAt(page, time) {
    await page.clock.install({ time: `${WEDNESDAY}T${time}+07:00` });
    await page.goto('/market');
    await expectText(page, '1,612.00');
    await expectText(page, /^(Market open|Market closed|Opens later today)$/);
    pollStatuses = [];
    page.on('response', (response) => response.url().includes('/market/stat') && pollStatuses.push(response.status()));
  }

  /** A poll that was due would be answered before this later request is. */
  async function advanceOneMinute(page, backend) {
    await page.clock.fastForward('01:00');
    await page.evaluate((url) => fetch(url), `${backend.apiUrl}/ready`);
  }

  test.beforeEach(({ backend }) => backend.putRecords('trading-hours', []));

  test('shows a new level after 15 seconds while the market is open', async ({ page, backend }) => {
    await openOverviewAt(page, '11:00');
    await backend.putRecords('quotes', [createQuote('SET', 1620, 5.36)]);
    await page.clock.fastForward('00:15');
    await expect(page.getByText('1,620.00').first()).toBeVisible({ timeout: 5000 });
  });

  test('gets a 304 when nothing changed', async ({ page }) => {
    await openOverviewAt(page, '11:00');
    await page.clock.fastForward('00:15');
    await expect.poll(() => pollStatuses).toEqual([304]);
  });

  test('starts by itself at the opening', async ({ page }) => {
    await openOverviewAt(page, '09:50');
    await page.clock.fastForward('05:00');
    await expect.poll(() => pollStatuses).toHaveLength(1);
  });

  test('stops after the close', async ({ page, backend }) => {
    await openOverviewAt(page, '17:00');
    await advanceOneMinute(page, backend);
    expect(pollStatuses).toEqual([]);
  });

  test('stops in the background', async ({ page, backend }) => {
    await openOverviewAt(page, '11:00');
    await setAppVisibility(page, 'hidden');
    await advanceOneMinute(page, backend);
    expect(pollStatuses).toEqual([]);
  });

  test('stops on another tab', async ({ page, backend }) => {
    await openOverviewAt(page, '11:00');
    await openTab(page, 'More');
    await expectText(page, 'Appearance');
    await advanceOneMinute(page, backend);
    expect(pollStatuses).toEqual([]);
  });
});

test('a current halt leads from Overview to its security', async ({ page, backend }) => {
  await backend.putRecords('news', [
    {
      id: '2027/001',
      kind: 'alert',
      severity: 'halt',
      title: 'S&J is halted',
      symbols: ['S&J'],
      publishedAt: getInstantFromNow(-1),
    },
  ]);
  await page.goto('/market');
  await tapButton(page, /^S&J is halted/);
  await findPriceRow(page, 'S&J').click();
  await expectText(page, 'S&J Company');
  await expect(findButton(page, /^S&J is halted Halt ·/)).toBeVisible();
});

test('Me shows the news of followed securities only', async ({ page, backend, member }) => {
  await followSymbol(member, 'AAA');
  const news = ['AAA', 'BANK'].map((symbol) => ({
    id: symbol,
    title: `Story of ${symbol}`,
    symbols: [symbol],
    publishedAt: getInstantFromNow(-30),
  }));
  await backend.putRecords('news', news);
  await page.goto('/me');
  await expect(findButton(page, /^Story of/)).toHaveText([/^Story of AAA/]);
});

test.describe('the calendar', () => {
  const findActionRows = (page) => findButton(page, /^X[DM] /);

  test.beforeEach(({ backend }) => {
    const exDate = getDateFromToday(0);
    return backend.putRecords('actions', [
      { symbol: 'AAA', type: 'XD', exDate },
      { symbol: 'BANK', type: 'XM', exDate },
    ]);
  });

  test('is filtered by type', async ({ page }) => {
    await page.goto('/market?segment=calendar');
    await openTab(page, 'XM');
    await expect(findActionRows(page)).toHaveText([/BANK/]);
  });

  test('is filtered by the watchlist', async ({ page, member }) => {
    await followSymbol(member, 'AAA');
    await page.goto('/market?segment=calendar');
    await page.getByRole('checkbox', { name: 'My watchlist only' }).click();
    await expect(findActionRows(page)).toHaveText([/AAA/]);
  });

  test('explains the marks', async ({ page }) => {
    await page.goto('/market?segment=calendar');
    await tapButton(page, 'What the marks mean');
    await expect(page.getByText('you do not get the dividend')).toBeInViewport();
  });
});

test('a security shows its trailing dividend yield', async ({ page, backend }) => {
  await backend.putRecords('quotes', [createQuote('AAA', 32)]);
  const dividends = [0.8, 1.3].map((amountPerShare, index) => ({
    symbol: 'AAA',
    type: 'XD',
    amountPerShare,
    exDate: getDateFromToday(-100 * (index + 1)),
  }));
  await backend.putRecords('actions', dividends);
  await page.goto('/security/aaa');
  await expectText(page, '6.56%');
});

test('a price is a dash only once loading it has failed', async ({ page }) => {
  const heldRoute = new Promise((resolve) => page.route('**/quotes?*', resolve));
  await page.goto('/market?segment=prices');
  await expect(findPriceRow(page, 'S&J')).toHaveText('S&JS&J Company');
  await (await heldRoute).abort();
  await expect(findPriceRow(page, 'S&J')).toContainText('–');
});

test('a search that matches only a sector offers that sector', async ({ page }) => {
  await page.goto('/market?segment=prices');
  await fillField(page, 'Search symbol or name', 'fashion');
  await tapButton(page, 'Show Fashion');
  await expect(findPriceRows(page)).toHaveText([/^S&J/]);
});
