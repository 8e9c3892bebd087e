import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/setUpTestServer';

const server = setUpTestServer();

const refreshSession = (refreshToken) => server.visitor.post('/session/refresh', { refreshToken });
const getProfileStatus = async (accessToken) => (await server.createClient(accessToken).get('/me')).status;

test('an access token expires after 15 minutes', async () => {
  const { accessToken } = await server.signIn();
  server.clock.advanceMinutes(15);
  expect(await getProfileStatus(accessToken)).toBe(401);
});

test('a refresh gives a working access token and a new refresh token', async () => {
  const { refreshToken } = await server.signIn();
  server.clock.advanceMinutes(20);
  const { body } = await refreshSession(refreshToken);
  expect(body.refreshToken).not.toBe(refreshToken);
  expect(await getProfileStatus(body.accessToken)).toBe(200);
});

test('a repeated refresh gives the same successor while that is unused', async () => {
  const { refreshToken } = await server.signIn();
  const [first, second] = await Promise.all([refreshSession(refreshToken), refreshSession(refreshToken)]);
  expect(first.status).toBe(200);
  expect(second.body).toEqual(first.body);
});

test('reusing a token whose successor was used ends the session', async () => {
  const { refreshToken } = await server.signIn();
  const second = await refreshSession(refreshToken);
  const third = await refreshSession(second.body.refreshToken);
  expect((await refreshSession(refreshToken)).status).toBe(401);
  expect(await getProfileStatus(third.body.accessToken)).toBe(401);
});

test('a session ends 30 days after sign-in, although it was refreshed', async () => {
  const { refreshToken } = await server.signIn();
  server.clock.advanceMinutes(30 * 24 * 60 - 1);
  const { body } = await refreshSession(refreshToken);
  server.clock.advanceMinutes(1);
  expect(await getProfileStatus(body.accessToken)).toBe(401);
  expect((await refreshSession(body.refreshToken)).status).toBe(401);
});

test('signing out with the access token invalidates the refresh token', async () => {
  const member = await server.signIn();
  await member.delete('/session', undefined, { 'content-type': 'application/json' });
  expect((await refreshSession(member.refreshToken)).status).toBe(401);
});

test('signing out with the refresh token invalidates the access token', async () => {
  const { accessToken, refreshToken } = await server.signIn();
  await server.visitor.delete('/session', { refreshToken });
  expect(await getProfileStatus(accessToken)).toBe(401);
});

test('tokens are not stored in clear text', async () => {
  const { accessToken, refreshToken } = await server.signIn();
  const { rows } = await server.pool.query('SELECT * FROM sessions JOIN refresh_tokens ON session_id = id');
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${accessToken}|${refreshToken}`));
});
