import { afterEach, describe, expect, test, vi } from 'vitest';

import { formatDate, formatDateTime } from './dateFormat';

afterEach(() => vi.unstubAllEnvs());

describe.each(['America/Los_Angeles', 'Pacific/Kiritimati'])('on a phone in %s', (timeZone) => {
  test('a calendar date does not shift', () => {
    vi.stubEnv('TZ', timeZone);
    expect(formatDate('2027-03-01', 'en')).toBe('1 Mar 2027');
  });

  test('an instant shows Bangkok time', () => {
    vi.stubEnv('TZ', timeZone);
    expect(formatDateTime('2027-03-13T19:30:00Z', 'en')).toBe('14 Mar 2027, 02:30');
  });
});

test('Thai shows a leap day with the Buddhist year', () => {
  expect(formatDate('2028-02-29', 'th')).toBe('29 ก.พ. 2571');
});
