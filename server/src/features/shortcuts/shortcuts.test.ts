import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/setUpTestServer';

const server = setUpTestServer();
const createShortcuts = (serviceKeys) => serviceKeys.map((serviceKey, sortOrder) => ({ serviceKey, sortOrder }));

test('shortcuts are stored by sortOrder', async () => {
  const member = await server.signIn();
  const shortcuts = createShortcuts(['events', 'wealth']);
  await member.put('/me/shortcuts', shortcuts.toReversed());
  expect((await member.get('/me/shortcuts')).body).toEqual(shortcuts);
});

test.each([
  ['too_many_shortcuts', [...'abcdefghi']],
  ['duplicate_shortcut', ['events', 'events']],
])('%s is a 422', async (code, serviceKeys) => {
  const member = await server.signIn();
  expect(await member.put('/me/shortcuts', createShortcuts(serviceKeys))).toMatchObject({
    status: 422,
    body: { code },
  });
});
