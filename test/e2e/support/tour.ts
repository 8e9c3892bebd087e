import { expect } from '@playwright/test';

import { getDateFromToday } from '../../../dev/samples/dates';
import { populateInvestor } from '../../support/sampleInvestor';

/** Lets pictures and charts finish drawing. */
const SETTLE_DELAY_MS = 400;

/** Ends the picture of a paginated list. */
const MAX_SCREENSHOT_HEIGHT = 2400;

export async function prepareInvestor(page, backend) {
  const member = await populateInvestor(backend);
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

/** Saves the whole screen. Screens scroll inside the page, so Playwright's `fullPage` would stop at the viewport. */
export async function captureScreen(page, fileName) {
  const viewport = page.viewportSize();
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({
    ...viewport,
    height: Math.min(viewport.height + overflowHeight, MAX_SCREENSHOT_HEIGHT),
  });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
  await page.setViewportSize(viewport);
}
