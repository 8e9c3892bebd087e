import { expect } from '@playwright/test';

/** Inactive tabs stay mounted, so a plain text locator would find their content too. */
const findText = (page, text) =>
  page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)')).first();

export const findButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const findPriceRow = (page, symbol) =>
  page.getByRole('button').and(page.getByTestId('price-row')).filter({ hasText: symbol });

export const tapButton = (scope, name) => findButton(scope, name).click();
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
export const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();
export const fillField = (page, label, text) =>
  page.getByLabel(label, { exact: true }).and(page.locator(':visible')).fill(text);
export const confirmDialog = (page, name) => tapButton(page.locator('[aria-modal="true"]'), name);
export const expectText = (page, text) => expect(findText(page, text)).toBeVisible();
export const expectNoText = (page, text) => expect(findText(page, text)).toBeHidden();

export async function openIdentityPage(page) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), tapButton(page, /member account|บัญชีสมาชิก|^Retry$/)]);
  return popup;
}

export async function submitIdentityField(popup, name, text) {
  await popup.locator(`#${name}`).fill(text);
  await popup.locator('button[type="submit"]').click({ noWaitAfter: true });
}

/** Signs in from the Sign-in screen, with the code that arrives by SMTP. */
export async function signInByMail(page, backend, email) {
  const popup = await openIdentityPage(page);
  await submitIdentityField(popup, 'email', email);
  await popup.locator('#code').waitFor();
  const [code] = backend.mailbox
    .findLast((mail) => mail.to === email && /\b\d{8}\b/.test(mail.text))
    .text.match(/\b\d{8}\b/);
  await submitIdentityField(popup, 'code', code);
}

/** Cuts off the API but not the app's own files, which a phone has installed. Resolves to a function that reconnects. */
export async function disconnectApi(page, backend) {
  const urlPattern = `${backend.apiUrl}/**`;
  await page.route(urlPattern, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(urlPattern);
}

export function setAppVisibility(page, state) {
  return page.evaluate((visibilityState) => {
    Object.defineProperty(document, 'visibilityState', { value: visibilityState, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

export const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
