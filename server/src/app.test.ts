import { expect, test } from 'vitest';

import { redactEmailAddresses } from './logger';
import { setUpTestServer } from '../test/setUpTestServer';

const server = setUpTestServer();

test.each(['/health', '/ready'])('%s answers 204', async (url) => {
  expect((await server.visitor.get(url)).status).toBe(204);
});

test.each([
  ['th', 'ไม่พบข้อมูลที่ต้องการ'],
  ['en;q=0.5, th-TH', 'ไม่พบข้อมูลที่ต้องการ'],
  ['fr', 'We could not find that.'],
])('an error follows Accept-Language: %s', async (header, message) => {
  const { body } = await server.visitor.get('/unknown', { 'accept-language': header });
  expect(body).toEqual({ code: 'not_found', message });
});

test('personal responses are not cacheable', async () => {
  const member = await server.signIn();
  expect((await member.get('/me')).headers['cache-control']).toBe('no-store');
});

test('invalid input is a 422 that names the field', async () => {
  const member = await server.signIn();
  const response = await member.patch('/me', { displayName: '  ' });
  expect(response).toMatchObject({ status: 422, body: { message: expect.stringContaining('displayName') } });
});

test('the OpenAPI document marks member routes as authenticated', async () => {
  const { body } = await server.visitor.get('/openapi.json');
  expect(body.paths['/me'].get.security).toEqual([{ accessToken: [] }]);
});

test('log text holds no e-mail address', () => {
  expect(redactEmailAddresses('550 <som.chai+1@mail.example.com> rejected')).toBe('550 <[redacted]> rejected');
});
