import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import {
  chooseOption,
  confirmDialog,
  expectNoText,
  expectText,
  fillField,
  findButton,
  setAppVisibility,
  tapButton,
} from './support/app';
import { test } from './support/fixtures';
import { getDateFromToday, getInstantFromNow, grantConsent, seedHoldings } from './support/records';

const findSwitch = (page, name) => page.getByRole('switch', { name });

test("a visitor's language and theme survive a restart", async ({ page }) => {
  await page.goto('/more');
  await chooseOption(page, 'Dark');
  await page.getByLabel('Language').selectOption('ไทย');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'มืด', checked: true })).toBeVisible();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(21, 17, 14)');
});

test("a member's language reaches the server", async ({ page, member }) => {
  await page.goto('/me');
  await page.getByLabel('Language').selectOption('ไทย');
  await expect.poll(async () => (await member.callApi('GET', '/me')).language).toBe('th');
});

test('a new display name shows after going back', async ({ page, member }) => {
  await page.goto('/more/profile');
  await fillField(page, 'Display name', 'Nok');
  await tapButton(page, 'Save');
  await expectText(page, 'Your display name is saved.');
  await tapButton(page, 'Back');
  await expect(findButton(page, `Nok ${member.email}`)).toBeVisible();
});

test.describe('the support form', () => {
  test.beforeEach(async ({ page, member }) => {
    await page.goto('/support');
    await tapButton(page, 'Write to us');
    await fillField(page, 'Subject', 'Missing fund');
    await fillField(page, 'Message', `Please write to ${member.email}`);
  });

  test("gives a reference and later shows the back office's reply", async ({ page, backend }) => {
    await tapButton(page, 'Send');
    await expectText(page, /Its reference is TK-100001/);
    await backend.office.sendRequest('PUT', '/tickets/TK-100001/reply', { reply: 'It is listed now.' });
    await page.goto('/support');
    await expectText(page, 'It is listed now.');
  });

  test('a reply can be answered under its reference', async ({ page, backend }) => {
    await tapButton(page, 'Send');
    await expectText(page, /Its reference is TK-100001/);
    await backend.office.sendRequest('PUT', '/tickets/TK-100001/reply', { reply: 'Which fund?' });
    await page.goto('/support');
    await tapButton(page, 'Write to Support about this');
    await expect(page.getByLabel('Subject')).toHaveValue('About TK-100001');
  });

  test('keeps its text if sending fails', async ({ page }) => {
    await page.route('**/me/support', (route) => route.fulfill({ status: 500 }));
    await tapButton(page, 'Send');
    await expectText(page, /Something went wrong/);
    await expect(page.getByLabel('Subject')).toHaveValue('Missing fund');
  });

  test('asks before its text is discarded', async ({ page }) => {
    await tapButton(page, 'Back');
    await confirmDialog(page, 'Discard');
    await expect(findButton(page, 'Write to us')).toBeVisible();
  });
});

test.describe('notifications', () => {
  test('one that is opened from the inbox leads to its screen and becomes read', async ({ page, backend, member }) => {
    await backend.putRecords('news', [
      { id: 'a/1', kind: 'alert', title: 'Circuit breaker', body: 'Details', publishedAt: getInstantFromNow(0) },
    ]);
    await expect.poll(() => member.callApi('GET', '/me/notifications/unread')).toEqual({ unreadCount: 1 });
    await page.goto('/me');
    await tapButton(page, 'Notifications, 1 unread');
    await tapButton(page, /Circuit breaker/);
    await expectText(page, 'Details');
    await expect.poll(() => member.callApi('GET', '/me/notifications/unread')).toEqual({ unreadCount: 0 });
  });

  test('one that is opened from the system becomes read', async ({ page, backend, member }) => {
    await page.addInitScript(() => {
      window.Notification = class extends Notification {
        constructor(...parameters) {
          super(...parameters);
          window.shownNotification = this;
        }
      };
    });
    await Promise.all([page.waitForResponse('**/me/push-token'), page.goto('/me')]);
    await setAppVisibility(page, 'hidden');
    await backend.putRecords('news', [{ id: '1', kind: 'alert', title: 'Halt', publishedAt: getInstantFromNow(0) }]);
    await page.waitForFunction(() => window.shownNotification);
    await page.evaluate(() => window.shownNotification.onclick());
    await expect.poll(() => member.callApi('GET', '/me/notifications/unread')).toEqual({ unreadCount: 0 });
  });

  test('a toggle is saved', async ({ page, member }) => {
    await page.goto('/more/notification-settings');
    await findSwitch(page, 'Ex-date reminders').click();
    await expect
      .poll(() => member.callApi('GET', '/me/notification-prefs'))
      .toContainEqual({ category: 'xdReminder', enabled: false });
  });
});

test.describe('privacy', () => {
  test('hidden amounts reach neither the screen nor a screen reader', async ({ page, backend, member }) => {
    const record = { memberId: member.memberId, symbol: 'AAA' };
    await Promise.all([seedHoldings(backend, member), grantConsent(member)]);
    await backend.putRecords('payments', [
      { ...record, type: 'dividend', payDate: getDateFromToday(0), gross: 400, taxWithheld: 40 },
    ]);
    await backend.putRecords('holder-registrations', [{ ...record, units: 200 }]);
    await page.goto('/me');
    await tapButton(page, 'Hide amounts');

    for (const path of [
      '/me',
      '/wealth',
      '/wealth/holding?source=Depository&id=Depository:AAA',
      '/holder',
      '/holder?segment=payments',
      '/income',
      '/dividend-tax',
    ]) {
      await page.goto(path);
      await expectText(page, /^••••••/);
      expect(await page.locator('body').ariaSnapshot(), path).not.toMatch(/฿|\b200\b/);
    }
  });

  test('another device can be signed out', async ({ page, member }) => {
    await page.goto('/more/privacy');
    await tapButton(page, 'Sign out');
    await expectNoText(page, 'Pixel 9');
    await expect(member.callApi('GET', '/me')).rejects.toThrow('401');
  });

  test('"Download my data" gives JSON', async ({ page, member }) => {
    await page.goto('/more/privacy');
    const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Download my data')]);
    expect(JSON.parse(await readFile(await download.path(), 'utf8')).user.email).toBe(member.email);
  });
});

test.describe('the app lock', () => {
  test.beforeEach(async ({ page, member }) => {
    await page.goto('/more/privacy');
    page.once('dialog', (dialog) => dialog.accept());
    await findSwitch(page, 'App lock').click();
    await expect(findSwitch(page, 'App lock')).toBeChecked();
    await tapButton(page, 'Back');
    await expectText(page, member.email);
  });

  test('turning it off asks once', async ({ page }) => {
    const prompts = [];
    page.on('dialog', (dialog) => prompts.push(dialog.accept()));
    await tapButton(page, 'Privacy and security');
    await findSwitch(page, 'App lock').click();
    await expect(findSwitch(page, 'App lock')).not.toBeChecked();
    expect(prompts).toHaveLength(1);
  });

  test('hides the app after a restart', async ({ page, member }) => {
    await page.reload();
    await expectText(page, 'Tonkla is locked');
    await expectNoText(page, member.email);
  });

  test('locks in the background and returns to the same screen', async ({ page, member }) => {
    await setAppVisibility(page, 'hidden');
    await expectText(page, 'Tonkla is locked');
    page.once('dialog', (dialog) => dialog.accept());
    await setAppVisibility(page, 'visible');
    await expectText(page, member.email);
  });
});
