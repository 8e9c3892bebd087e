// Writes screenshots/<variant>/<screen>.png. Select variants with `npm run screenshots -- --grep th-dark`.
import { openIdentityPage, submitIdentityField } from './support/app';
import { sampleTest, test } from './support/fixtures';
import { captureScreen, openScreen, prepareInvestor } from './support/tour';
import { SCREEN_PATHS } from '../support/screenPaths';

const TOUR_TIMEOUT_MS = 900_000;

const LOCALES = { th: 'th-TH', en: 'en-GB' };
const VIEWPORTS = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 640 },
  desktop: { width: 1280, height: 800 },
};

async function captureScreens(page, variantName) {
  for (const [name, path] of Object.entries(SCREEN_PATHS)) {
    await openScreen(page, path);
    await captureScreen(page, `${variantName}/${name}`);
  }

  const popup = await openIdentityPage(page);
  await popup.setViewportSize(page.viewportSize());
  await popup.locator('#email').waitFor();
  await popup.screenshot({ path: `screenshots/${variantName}/identity-email.png` });
  await submitIdentityField(popup, 'email', `${variantName}@example.com`);
  await popup.locator('#code').waitFor();
  await popup.screenshot({ path: `screenshots/${variantName}/identity-code.png` });
}

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  for (const [language, locale] of Object.entries(LOCALES)) {
    for (const colorScheme of ['light', 'dark']) {
      const variantName = `${language}-${colorScheme}-${sizeName}`;
      sampleTest.describe(() => {
        sampleTest.use({ viewport, locale, colorScheme });
        sampleTest(variantName, async ({ page, backend }) => {
          sampleTest.setTimeout(TOUR_TIMEOUT_MS);
          await prepareInvestor(page, backend);
          await captureScreens(page, variantName);
        });
      });
    }
  }
}

test('no-data', async ({ page, backend }) => {
  test.setTimeout(TOUR_TIMEOUT_MS);
  await backend.storeSession(page, await backend.createMember());
  await captureScreens(page, 'no-data');
});
