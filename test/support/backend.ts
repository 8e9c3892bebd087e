import { randomBytes, randomUUID } from 'node:crypto';

import { findOrCreateUser } from '@tonkla/server/features/members/queries';
import { createSession } from '@tonkla/server/features/sessions/queries';
import { enqueueJob } from '@tonkla/server/jobs/queue';

import { createTemporaryDatabase } from '../../dev/server/databases';
import { startDevServer } from '../../dev/server/devServer';

/** Starts the real server, with its jobs, SMTP and the local push gateway, on a temporary database. */
export async function startBackend(appUrl) {
  const database = await createTemporaryDatabase();
  const mailbox = [];
  const server = await startDevServer({
    databaseUrl: database.url,
    appUrls: [appUrl],
    onMail: (mail) => mailbox.push(mail),
  });
  const { context, office } = server;

  /** Resolves to a back-office member whose `callApi` acts as a second device. */
  async function createMember(fields = {}) {
    const member = { memberId: randomUUID(), email: `${randomUUID()}@example.com`, name: 'Test Member', ...fields };
    await office.putRecords('members', [member]);
    const userId = await findOrCreateUser(context, member.email, 'en');
    const { accessToken } = await createSession(context, userId, 'Pixel 9');

    async function callApi(method, path, body) {
      const response = await fetch(server.apiUrl + path, {
        method,
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}`);
      return response.status === 204 ? undefined : response.json();
    }
    return { ...member, userId, callApi };
  }

  /** Points a browser context at this server. */
  async function connectBrowser(browserContext, { hasPush = true } = {}) {
    const serverUrls = { apiUrl: server.apiUrl, pushUrl: hasPush ? server.pushUrl : undefined };
    await browserContext.addInitScript((urls) => (window.serverUrls = urls), serverUrls);
  }

  /** Leaves the page's storage as a completed sign-in does, without the identity page. */
  async function storeSession(page, { userId }) {
    const { refreshToken } = await createSession(context, userId, 'Browser');
    const credentials = {
      userId,
      refreshToken,
      storageSecret: randomBytes(32).toString('base64url'),
      isLockEnabled: false,
    };
    await page.goto(`${appUrl}/metadata.json`);
    await page.evaluate((json) => localStorage.setItem('secure:credentials', json), JSON.stringify(credentials));
  }

  return {
    ...server,
    mailbox,
    putRecords: office.putRecords,
    runTask: (taskName) => enqueueJob(context.db, taskName),
    createMember,
    connectBrowser,
    storeSession,
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
