import { hash, randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/setUpTestServer';
import { TEST_SETTINGS } from '../../../test/testServer';
import { createLogger } from '../../logger';

const CODE_VERIFIER = 'v'.repeat(43);
const AUTHORIZATION = {
  redirect_uri: TEST_SETTINGS.REDIRECT_URIS,
  state: 'state-1',
  code_challenge: hash('sha256', CODE_VERIFIER, 'base64url'),
  lang: 'en',
};

const createEmail = () => `${randomUUID()}@example.com`;

function submitForm(server, step, fields) {
  const payload = new URLSearchParams({ ...AUTHORIZATION, ...fields }).toString();
  return server.visitor.post(`/identity/${step}`, payload, { 'content-type': 'application/x-www-form-urlencoded' });
}

describe('with a working mail server', () => {
  const server = setUpTestServer();

  async function requestCode(email) {
    await submitForm(server, 'email', { email });
    return server.mailbox.at(-1).text.match(/\b\d{8}\b/)[0];
  }

  const submitCode = (email, code) => submitForm(server, 'code', { email, code });

  async function getRedirectParams(email) {
    const { headers } = await submitCode(email, await requestCode(email));
    return Object.fromEntries(new URL(headers.location).searchParams);
  }

  const exchangeCode = (code, codeVerifier = CODE_VERIFIER) => server.visitor.post('/session', { code, codeVerifier });

  test('the mailed code signs a new user in', async () => {
    const { code } = await getRedirectParams(' New.User@Example.com ');
    const { body } = await exchangeCode(code);
    expect(body).toMatchObject({ expiresIn: 900, user: { email: 'new.user@example.com', memberId: null } });
  });

  test('the redirect returns the state', async () => {
    expect((await getRedirectParams(createEmail())).state).toBe('state-1');
  });

  test('an authorization code needs its PKCE verifier', async () => {
    const { code } = await getRedirectParams(createEmail());
    expect((await exchangeCode(code, 'w'.repeat(43))).status).toBe(401);
  });

  test('an authorization code works once', async () => {
    const { code } = await getRedirectParams(createEmail());
    await exchangeCode(code);
    expect((await exchangeCode(code)).status).toBe(401);
  });

  test('an unregistered redirect URI gets no form', async () => {
    const query = new URLSearchParams({ ...AUTHORIZATION, redirect_uri: `${AUTHORIZATION.redirect_uri}/other` });
    const { status, body } = await server.visitor.get(`/identity?${query}`);
    expect(status).toBe(400);
    expect(body).not.toContain('<form');
  });

  test('typed text is escaped when the form is shown again', async () => {
    const { body } = await submitForm(server, 'email', { email: '"><b>text' });
    expect(body).toContain('value="&quot;&gt;&lt;b&gt;text"');
  });

  test('a sign-in code works once', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await submitCode(email, code);
    expect((await submitCode(email, code)).status).toBe(422);
  });

  test('a sign-in code expires after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    server.clock.advanceMinutes(10);
    expect((await submitCode(email, code)).status).toBe(422);
  });

  test('a sign-in code does not work for another address', async () => {
    expect((await submitCode(createEmail(), await requestCode(createEmail()))).status).toBe(422);
  });

  test('a second request leaves the first code valid', async () => {
    const email = createEmail();
    const firstCode = await requestCode(email);
    await requestCode(email);
    expect((await submitCode(email, firstCode)).status).toBe(303);
  });

  test('a code typed in Thai digits with spaces is accepted', async () => {
    const email = createEmail();
    const thaiDigits = [...(await requestCode(email))].map((digit) => '๐๑๒๓๔๕๖๗๘๙'[digit]);
    expect((await submitCode(email, thaiDigits.join(' '))).status).toBe(303);
  });

  test('a sign-in code is not stored in clear text', async () => {
    const code = await requestCode(createEmail());
    expect(JSON.stringify(await server.db.selectFrom('signInCodes').selectAll().execute())).not.toContain(code);
  });

  test('the sixth code in an hour is refused with the time to retry', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count++) await requestCode(email);
    const response = await submitForm(server, 'email', { email });
    expect(response).toMatchObject({ status: 429, body: expect.stringContaining('Try again in 60 minutes') });
  });

  test('after 10 incorrect attempts even the correct code is refused', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await Promise.all(Array.from({ length: 10 }, () => submitCode(email, 'incorrect')));
    expect((await submitCode(email, code)).status).toBe(429);
  });

  test('known and unknown addresses get the same page', async () => {
    const { user } = await server.signInMember();
    const unknownEmail = createEmail();
    const knownPage = await submitForm(server, 'email', { email: user.email });
    const unknownPage = await submitForm(server, 'email', { email: unknownEmail });
    expect(knownPage.body.replaceAll(user.email, unknownEmail)).toBe(unknownPage.body);
  });
});

describe('with the mail server down', () => {
  const server = setUpTestServer({ logger: createLogger('silent') });

  test('the page says that mail cannot be sent', async () => {
    await server.mailCatcher.stop();
    const response = await submitForm(server, 'email', { email: createEmail() });
    expect(response).toMatchObject({ status: 503, body: expect.stringContaining('cannot send e-mail') });
  });
});
