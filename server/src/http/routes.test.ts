import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { populateMember } from '../../test/populateMember';
import { createRequestArbitrary } from '../../test/requestArbitraries';
import { setUpTestServer } from '../../test/setUpTestServer';

const server = setUpTestServer();

async function listOperations(pathPattern = /./) {
  const { paths } = (await server.visitor.get('/openapi.json')).body;
  return Object.entries(paths)
    .filter(([path]) => pathPattern.test(path))
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({ method, path, ...operation })),
    );
}

const MEMBER_PATH_PATTERN = /^\/(me\b|registrations|events\/.+\/registrations)/;
const OFFICE_PATH_PATTERN = /^\/office/;

describe('authentication', () => {
  /** Resolves to the operations that answer `token` with anything but 401. */
  async function listAcceptingOperations(pathPattern, token) {
    const operations = await listOperations(pathPattern);
    expect(operations.length).toBeGreaterThan(25);
    const client = server.createClient(token);
    const responses = await Promise.all(
      operations.map(({ method, path }) => client[method](path.replace(/{\w+}/g, '1'))),
    );
    return operations
      .filter((_operation, index) => responses[index].status !== 401)
      .map(({ method, path }) => `${method} ${path}`);
  }

  test('every member route refuses a missing token', async () => {
    expect(await listAcceptingOperations(MEMBER_PATH_PATTERN)).toEqual([]);
  });

  test('every member route refuses the office key', async () => {
    expect(await listAcceptingOperations(MEMBER_PATH_PATTERN, server.config.OFFICE_KEY)).toEqual([]);
  });

  test('every office route refuses a missing key', async () => {
    expect(await listAcceptingOperations(OFFICE_PATH_PATTERN)).toEqual([]);
  });

  test("every office route refuses a member's token", async () => {
    const { accessToken } = await server.signIn();
    expect(await listAcceptingOperations(OFFICE_PATH_PATTERN, accessToken)).toEqual([]);
  });
});

describe("another member's records", () => {
  test('appear in no response', async () => {
    const owner = await populateMember(server);
    const reader = await populateMember(server);
    const operations = (await listOperations(MEMBER_PATH_PATTERN)).filter(({ method }) => method === 'get');
    const responseText = JSON.stringify(await Promise.all(operations.map(({ path }) => reader.member.get(path))));

    expect(responseText).toContain(reader.marker);
    for (const value of [owner.marker, owner.member.user.id, owner.member.user.memberId, owner.deviceId]) {
      expect(responseText).not.toContain(value);
    }
  });

  test.each([
    ['/registrations', 'registrationId'],
    ['/me/price-alerts', 'priceAlertId'],
    ['/me/devices', 'deviceId'],
  ])('cannot be deleted through %s', async (path, idName) => {
    const owner = await populateMember(server);
    const otherMember = await server.signIn();
    expect((await otherMember.delete(`${path}/${owner[idName]}`)).status).toBe(404);
    expect((await owner.member.delete(`${path}/${owner[idName]}`)).status).toBe(204);
  });
});

describe('limits', () => {
  test('a body over 64 KB is a 413', async () => {
    const member = await server.signIn();
    const response = await member.post('/me/support', { subject: 'Subject', message: 'x'.repeat(70_000) });
    expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
  });

  test('more than 200,000 office records are a 422 that names the limit', async () => {
    const response = await server.office.put('/office/holidays', Array(200_001).fill({ date: '2026-01-01' }));
    expect(response).toMatchObject({ status: 422, body: { message: expect.stringContaining('200000') } });
  });

  test('a page size over 200 is a 422 that names the limit', async () => {
    const response = await server.visitor.get('/news?limit=201');
    expect(response).toMatchObject({ status: 422, body: { message: expect.stringContaining('200') } });
  });

  test('an address is refused after 30,000 requests in a minute', async () => {
    const sendRequest = (remoteAddress) => server.app.inject({ url: '/sectors', remoteAddress });
    let acceptedCount = 0;
    while (acceptedCount <= 30_000 && (await sendRequest('127.0.0.2')).statusCode === 200) acceptedCount += 1;

    expect(acceptedCount).toBe(30_000);
    expect((await sendRequest('127.0.0.2')).json()).toMatchObject({ code: 'rate_limited' });
    expect((await sendRequest('127.0.0.3')).statusCode).toBe(200);
  });
});

test('no route answers malformed input with a 5xx', { timeout: 600_000 }, async () => {
  const { member, eventId, registrationId } = await populateMember(server);
  const knownIds = ['AAA', 'AAA', 'article', 'USD', 'THB', '10:00', '1', member.user.memberId, eventId, registrationId];
  const failures = new Map();

  // Writes come first, so that the reads meet whatever the writes stored.
  const operations = (await listOperations()).sort((left, right) => (left.method === 'get') - (right.method === 'get'));
  for (const operation of operations) {
    const { accessToken } = await server.signIn({ email: member.user.email });
    const token = OFFICE_PATH_PATTERN.test(operation.path) ? server.config.OFFICE_KEY : accessToken;
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const numRuns = operation.parameters || operation.requestBody ? 150 : 1;
    for (const request of fc.sample(createRequestArbitrary(operation, knownIds), { seed: 1, numRuns })) {
      const { statusCode } = await server.app.inject({ ...request, headers });
      if (statusCode >= 500) failures.set(`${operation.method} ${operation.path}`, request);
    }
  }
  expect(Object.fromEntries(failures)).toEqual({});
});
