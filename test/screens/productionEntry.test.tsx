import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAllScheduledNotificationsAsync, getPermissionsAsync } from 'expo-notifications';
import { router } from 'expo-router';
import { deleteItemAsync, getItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { SCREEN_PATHS } from '../support/screenPaths';
import { launchApp } from './support/launchApp';

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => Promise.all([AsyncStorage.clear(), deleteItemAsync('credentials')]));

const tapButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function launchAndSignIn() {
  launchApp();
  await tapButton('Sign in with member account');
  await screen.findByText('฿1,288,301.84');
}

test.each(Object.entries(SCREEN_PATHS))('the %s screen mounts with its data', async (name, path) => {
  await launchAndSignIn();
  act(() => router.push(path));
  await waitFor(() => expect(screen.queryAllByLabelText('Loading…')).toHaveLength(0));

  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(screen.queryAllByText('Retry')).toHaveLength(0);
  expect(screen.queryAllByText('This page does not exist.')).toHaveLength(name === 'not-found' ? 1 : 0);
});

test('a restart resumes the sign-in', async () => {
  await launchAndSignIn();
  screen.unmount();
  launchApp();
  expect(await screen.findByText('฿1,288,301.84')).toBeOnTheScreen();
});

test('Sign-in is shown if secure storage throws at launch', async () => {
  await launchAndSignIn();
  screen.unmount();
  getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  launchApp();
  expect(await screen.findByText('Sign in with member account')).toBeOnTheScreen();
});

test('without a push gateway, the phone schedules ex-date reminders', async () => {
  await launchAndSignIn();
  await waitFor(async () => {
    const bodies = (await getAllScheduledNotificationsAsync()).map((request) => request.content.body);
    expect(bodies).toContainEqual(expect.stringMatching(/^NAVAB XD on/));
  });
});

test('signing out cancels the scheduled reminders', async () => {
  await launchAndSignIn();
  await waitFor(async () => expect(await getAllScheduledNotificationsAsync()).not.toEqual([]));
  act(() => router.push('/more'));
  await tapButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText('Continue as visitor');
  expect(await getAllScheduledNotificationsAsync()).toEqual([]);
});

test('the toggles show "Enable in settings" when permission is denied', async () => {
  await launchAndSignIn();
  getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  act(() => router.push('/more/notification-settings'));
  expect(await screen.findByRole('button', { name: 'Enable in settings' })).toBeOnTheScreen();
});

describe('a redirect that launches the app', () => {
  afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

  test('completes the sign-in that was under way', async () => {
    const completeIdentityPage = openAuthSessionAsync.getMockImplementation();
    openAuthSessionAsync.mockClear().mockResolvedValueOnce({ type: 'dismiss' });
    launchApp();
    await tapButton('Sign in with member account');
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
    screen.unmount();

    const { url } = await completeIdentityPage(openAuthSessionAsync.mock.lastCall[0]);
    Linking.getInitialURL.mockResolvedValue(url);
    launchApp();
    expect(await screen.findByText('฿1,288,301.84')).toBeOnTheScreen();
  });
});

test('a reinstall does not resume the sign-in that the Keychain kept', async () => {
  await launchAndSignIn();
  screen.unmount();
  await AsyncStorage.clear();
  launchApp();
  expect(await screen.findByText('Sign in with member account')).toBeOnTheScreen();
});

test('without a push gateway, a price alert points to the bell', async () => {
  await launchAndSignIn();
  act(() => router.push('/security/NAVAB/alert'));
  expect(await screen.findByText(/appears once under the bell/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back leads to Me from a screen with nothing behind it', async () => {
    await launchAndSignIn();
    act(() => router.replace('/trading-info'));
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(await screen.findByText('฿1,288,301.84')).toBeOnTheScreen();
  });
}

test('a target price with three decimals is refused', async () => {
  await launchAndSignIn();
  act(() => router.push('/security/NAVAB/alert'));
  fireEvent.changeText(await screen.findByLabelText('Target price'), '9936.124');
  expect(screen.getByText('Use at most 2 decimal places.')).toBeOnTheScreen();
});
