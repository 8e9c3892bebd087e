import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import { printToFileAsync } from 'expo-print';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createDevicePlatform } from '.';

jest.mock('expo-file-system', () => jest.requireActual('@/test/screens/support/fileSystem'));
jest.mock('expo-intent-launcher');
jest.mock('expo-linking');
jest.mock('expo-local-authentication');
jest.mock('expo-print');
jest.mock('expo-screen-capture');
jest.mock('expo-sharing');
jest.mock('expo-web-browser');

const isAndroid = Platform.OS === 'android';
const { secureStorage, authBrowser, links, notifications, sharing, deviceLock, push } = createDevicePlatform();

beforeEach(() => jest.clearAllMocks());

test('the production platform has no push gateway', () => {
  expect(push).toBeUndefined();
});

test('secure entries are bound to this device', async () => {
  await secureStorage.setItem('key', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
  });
});

test.each([
  [{ type: 'success', url: 'app.tonkla.investor://sign-in?code=1' }, 'app.tonkla.investor://sign-in?code=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('the auth session result %j gives %s', async (result, expected) => {
  openAuthSessionAsync.mockResolvedValue(result);
  expect(await authBrowser.openAuthSession('https://api.tonkla.example/identity')).toBe(expected);
});

describe('links', () => {
  test('a deep link rejects if its app is not installed', async () => {
    openURL.mockRejectedValue(new Error('Unable to open URL'));
    await expect(links.openUrl('partner://home')).rejects.toThrow('Unable to open URL');
  });

  test('Wi-Fi settings open directly on Android, and through Settings on iOS', async () => {
    await links.openWifiSettings();
    expect(startActivityAsync.mock.calls).toEqual(isAndroid ? [['android.settings.WIFI_SETTINGS']] : []);
    expect(openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });
});

describe('notifications', () => {
  const createReminder = (id) => ({
    id,
    title: 'Title',
    body: 'Body',
    path: '/market',
    deliverAt: new Date('2030-01-01'),
  });
  const listScheduledIds = async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);

  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('the permission %j is %s', async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(response);
    expect(await notifications.getPermission()).toBe(expected);
  });

  test('only Android gets a channel with the permission request', async () => {
    await notifications.requestPermission();
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  test('a new schedule replaces the old one', async () => {
    await Promise.all([
      notifications.replaceSchedule([createReminder('old')]),
      notifications.replaceSchedule([createReminder('new')]),
    ]);
    expect(await listScheduledIds()).toEqual(['new']);
  });

  test('the tap that launched the app is reported', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { identifier: '7', content: { data: { path: '/news/1' } } } },
    });
    const handleOpen = jest.fn();
    notifications.onOpen(handleOpen);
    expect(handleOpen).toHaveBeenCalledWith({ id: '7', path: '/news/1' });
  });
});

describe('sharing', () => {
  const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

  test('a second export replaces the first', async () => {
    await sharing.shareTextFile('report.csv', 'text/csv', 'first');
    await sharing.shareTextFile('report.csv', 'text/csv', 'second');
    expect(await getSharedFile().text()).toBe('second');
  });

  test('a PDF is shared under its own name', async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.create();
    printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
    await sharing.sharePdf('report.pdf', '<p>Report</p>');
    expect(getSharedFile()).toMatchObject({ uri: 'file:///cache/exports/report.pdf', exists: true });
  });

  test('shared files can be deleted', async () => {
    await sharing.shareTextFile('data.json', 'application/json', '{}');
    await sharing.deleteSharedFiles();
    expect(getSharedFile().exists).toBe(false);
  });
});

describe('the device lock', () => {
  test.each([
    [SecurityLevel.NONE, false],
    [SecurityLevel.SECRET, true],
  ])('at security level %s, availability is %s', async (level, expected) => {
    getEnrolledLevelAsync.mockResolvedValue(level);
    expect(await deviceLock.isAvailable()).toBe(expected);
  });

  test('a cancelled prompt does not authenticate', async () => {
    authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
    expect(await deviceLock.authenticateUser('Prompt')).toBe(false);
  });

  test("the app switcher is covered by the platform's own means", async () => {
    await deviceLock.setAppSwitcherCovered(true);
    expect(isAndroid ? preventScreenCaptureAsync : enableAppSwitcherProtectionAsync).toHaveBeenCalled();
  });
});
