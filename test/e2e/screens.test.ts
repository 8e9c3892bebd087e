import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { findButton, openIdentityPage, submitIdentityField } from './support/app';
import { sampleTest as test } from './support/fixtures';
import { openScreen, prepareInvestor } from './support/tour';
import { SCREEN_PATHS } from '../support/screenPaths';

// In one worker, the samples are loaded once.
test.describe.configure({ mode: 'default', timeout: 900_000 });

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

test.beforeEach(({ page, backend }) => prepareInvestor(page, backend));

for (const appearance of [
  { locale: 'en-GB', colorScheme: 'light' },
  { locale: 'th-TH', colorScheme: 'dark' },
]) {
  test.describe(`${appearance.locale}, ${appearance.colorScheme}`, () => {
    test.use(appearance);

    test('axe finds nothing serious on any screen or on the identity page', async ({ page }) => {
      for (const path of Object.values(SCREEN_PATHS)) {
        await openScreen(page, path);
        expect.soft(await listSeriousViolations(page), path).toEqual([]);
      }

      const popup = await openIdentityPage(page);
      await popup.locator('#email').waitFor();
      expect.soft(await listSeriousViolations(popup), 'e-mail form').toEqual([]);
      await submitIdentityField(popup, 'email', 'access@example.com');
      await submitIdentityField(popup, 'code', '1');
      await popup.getByRole('alert').waitFor();
      expect.soft(await listSeriousViolations(popup), 'code form').toEqual([]);
    });
  });
}

test('no screen logs an error or calls a host that is not ours', async ({ page, backend, appUrl }) => {
  const ownOrigins = [appUrl, backend.apiUrl, backend.mediaUrl];
  const problems = [];
  page.on('console', (message) => message.type() === 'error' && problems.push(`${page.url()}: ${message.text()}`));
  page.on('pageerror', (error) => problems.push(`${page.url()}: ${error.message}`));
  page.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol !== 'data:' && !ownOrigins.includes(origin)) problems.push(request.url());
  });

  for (const path of Object.values(SCREEN_PATHS)) await openScreen(page, path);
  expect(problems).toEqual([]);
});

test('Back leads to a tab from every deep link', async ({ page }) => {
  for (const path of Object.values(SCREEN_PATHS).filter((screenPath) => screenPath !== '/sign-in')) {
    await openScreen(page, path);
    if (await findButton(page, 'Back').isVisible()) await findButton(page, 'Back').click();
    await expect(page.getByRole('tab', { name: 'Service' }), path).toBeVisible();
  }
});

test.describe('in Thai', () => {
  test.use({ locale: 'th-TH' });

  test('stacked marks in a title are not clipped', async ({ page }) => {
    await openScreen(page, SCREEN_PATHS.demo);
    const captureTitleBar = () => page.screenshot({ clip: { x: 100, y: 0, width: 190, height: 60 } });
    const clippedPicture = await captureTitleBar();
    await page.addStyleTag({ content: '[role="heading"] { overflow: visible !important }' });
    expect((await captureTitleBar()).equals(clippedPicture)).toBe(true);
  });
});
