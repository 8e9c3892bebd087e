import AsyncStorage from '@react-native-async-storage/async-storage';

import { authorizeMember, completeAuthorization } from './authorization';

const openAuthSession = jest.fn(async () => null);
const platform = { secureStorage: AsyncStorage, authBrowser: { openAuthSession } };
const http = { getUrl: ({ params }) => `https://app.example/sign-in?code=1&state=${params.state}` };

jest.mock('@/api/session', () => ({ createSession: async () => 'session' }));

async function dismissIdentityPage() {
  await authorizeMember(platform, http, {});
  return openAuthSession.mock.lastCall[0];
}

afterEach(() => jest.useRealTimers());

test('a redirect after a dismissal is accepted once', async () => {
  const redirectUrl = await dismissIdentityPage();
  expect(await completeAuthorization(platform, http, redirectUrl)).toBe('session');
  expect(await completeAuthorization(platform, http, redirectUrl)).toBeNull();
});

test('a redirect with another state is ignored', async () => {
  const redirectUrl = await dismissIdentityPage();
  expect(await completeAuthorization(platform, http, `${redirectUrl}x`)).toBeNull();
});

test('a redirect is refused after 30 minutes', async () => {
  const redirectUrl = await dismissIdentityPage();
  jest.useFakeTimers({ now: Date.now() + 31 * 60_000 });
  await expect(completeAuthorization(platform, http, redirectUrl)).rejects.toThrow('expired');
});
