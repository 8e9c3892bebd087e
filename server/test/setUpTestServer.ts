import { afterAll, beforeAll, beforeEach } from 'vitest';

import { startTestServer, TEST_START_TIME } from './testServer';

/** Gives the enclosing file or `describe` block one server and database. The clock is reset before each test. */
export function setUpTestServer(overrides) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
  });
  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(() => server.stop?.());
  return server;
}

/** Gives each test its own server and database, for data that all members share. */
export function setUpServerPerTest(overrides) {
  const server = {};
  beforeEach(async () => {
    Object.assign(server, await startTestServer(overrides));
    return server.stop;
  });
  return server;
}
