import { expect, test } from 'vitest';

import { parseConfig } from './config';
import { TEST_SETTINGS } from '../test/testServer';

const validSettings = { ...TEST_SETTINGS, DATABASE_URL: 'postgres://localhost/tonkla', SMTP_URL: 'smtp://localhost' };

test.each([
  ['SESSION_SECRET', undefined],
  ['SESSION_SECRET', 'too-short'],
  ['OFFICE_KEY', ''],
  ['PUBLIC_URL', 'http://api.tonkla.example'],
  ['PUBLIC_URL', 'not a url'],
  ['DATABASE_URL', 'mysql://localhost/tonkla'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseConfig({ ...validSettings, [name]: value })).toThrow(name);
});

test('list settings tolerate spaces after commas', () => {
  const config = parseConfig({ ...validSettings, TRUST_PROXY: '127.0.0.1, ::1' });
  expect(config.TRUST_PROXY).toEqual(['127.0.0.1', '::1']);
});
