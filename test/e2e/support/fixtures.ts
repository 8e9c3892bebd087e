import { test as baseTest } from '@playwright/test';

import { loadSamples } from '../../../dev/samples/loadSamples';
import { serveWebBuild } from '../../../dev/server/loopbackServer';
import { startPriceSimulator } from '../../../dev/server/priceSimulator';
import { startBackend } from '../../support/backend';

/** Gives each test the web build and its own empty backend. */
export const test = baseTest.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const webServer = await serveWebBuild();
      await provide(webServer.url);
      await webServer.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, provide) => provide(appUrl),
  backend: async ({ appUrl }, provide) => {
    const backend = await startBackend(appUrl);
    await provide(backend);
    await backend.stop();
  },
  page: async ({ backend, context }, provide) => {
    await backend.connectBrowser(context);
    await provide(await context.newPage());
  },
  /** A member who is signed in on the page. */
  member: async ({ backend, page }, provide) => {
    const member = await backend.createMember();
    await backend.storeSession(page, member);
    await provide(member);
  },
});

/** Shares one backend with the development samples among a worker's tests. */
export const sampleTest = test.extend({
  sampleBackend: [
    async ({ appUrl }, provide) => {
      const backend = await startBackend(appUrl);
      await loadSamples(backend);
      const stopSimulator = await startPriceSimulator(backend);
      stopSimulator();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  backend: ({ sampleBackend }, provide) => provide(sampleBackend),
});
