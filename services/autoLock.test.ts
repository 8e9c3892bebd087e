import { Platform } from 'react-native';

import { createAutoLock, LOCK_DEFERRAL_MS } from './autoLock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('leaving the app locks it', () => {
  expect(createAutoLock().recordAppState('background')).toBe(true);
});

test('iOS never defers the lock', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const autoLock = createAutoLock();
  autoLock.deferLock();
  expect(autoLock.recordAppState('background')).toBe(true);
});

describe('under an Android activity that the app opened', () => {
  let autoLock;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    autoLock = createAutoLock();
    autoLock.deferLock();
    expect(autoLock.recordAppState('background')).toBe(false);
  });

  test('a prompt return does not lock', () => {
    expect(autoLock.recordAppState('active')).toBe(false);
  });

  test('a renewed deferral does not lock', () => {
    jest.advanceTimersByTime(LOCK_DEFERRAL_MS - 1);
    autoLock.deferLock();
    jest.advanceTimersByTime(LOCK_DEFERRAL_MS - 1);
    expect(autoLock.recordAppState('active')).toBe(false);
  });

  test('a lapsed deferral locks, even if it is renewed afterwards', () => {
    jest.advanceTimersByTime(LOCK_DEFERRAL_MS);
    autoLock.deferLock();
    expect(autoLock.recordAppState('active')).toBe(true);
  });

  test('leaving after the return locks', () => {
    autoLock.recordAppState('active');
    expect(autoLock.recordAppState('background')).toBe(true);
  });
});
