import { randomUUID } from 'node:crypto';

import { runOnce } from 'graphile-worker';

import { createTemporaryDatabase } from '../../dev/server/databases';
import { startMailCatcher } from '../../dev/server/mailCatcher';
import { buildApp } from '../src/app';
import { parseConfig } from '../src/config';
import { connectDatabase } from '../src/db/connection';
import { migrateDatabase } from '../src/db/migrate';
import { createFeatures } from '../src/features';
import { findOrCreateUser } from '../src/features/members/queries';
import { createSession } from '../src/features/sessions/queries';
import { enqueueJob } from '../src/jobs/queue';
import { createRunnerOptions } from '../src/jobs/runner';
import { createLogger } from '../src/logger';
import { createSmtpMailer } from '../src/mail/mailer';

export const TEST_SETTINGS = {
  PUBLIC_URL: 'http://127.0.0.1:3000',
  MAIL_FROM: 'Tonkla <no-reply@tonkla.example>',
  SESSION_SECRET: 'test-session-secret-test-session-secret',
  OFFICE_KEY: 'test-office-key-test-office-key-test',
  REDIRECT_URIS: 'app.tonkla.investor://sign-in',
  LOG_LEVEL: 'error',
};

/** A Wednesday, during the morning session. */
export const TEST_START_TIME = '2026-08-12T11:00:00+07:00';

function createTestClock() {
  let currentTime = new Date(TEST_START_TIME);
  return {
    now: () => currentTime,
    setTime(instant) {
      currentTime = new Date(instant);
    },
    advanceMinutes(minuteCount) {
      currentTime = new Date(currentTime.getTime() + minuteCount * 60_000);
    },
  };
}

/** Each method resolves to `{ status, headers, body }`, with a JSON body parsed. */
function createClient(app, token) {
  const createMethod = (method) => async (url, payload, headers) => {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const response = await app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
    const isJson = response.headers['content-type']?.includes('json') && response.body;
    return { status: response.statusCode, headers: response.headers, body: isJson ? response.json() : response.body };
  };
  return {
    get: (url, headers) => createMethod('GET')(url, undefined, headers),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

/**
 * Builds the real application on a temporary database and a real SMTP server. Jobs run only through `runJobs`.
 * `overrides` replaces members of the server context, such as `push`.
 */
export async function startTestServer(overrides = {}) {
  const database = await createTemporaryDatabase();
  const mailbox = [];
  const mailCatcher = await startMailCatcher((message) => mailbox.push(message));
  const config = parseConfig({ ...TEST_SETTINGS, DATABASE_URL: database.url, SMTP_URL: mailCatcher.url });
  const logger = createLogger(config.LOG_LEVEL);
  const context = {
    ...connectDatabase(database.url, logger),
    config,
    logger,
    mailer: createSmtpMailer(config),
    clock: createTestClock(),
    ...overrides,
  };
  await migrateDatabase(context);
  const features = await createFeatures(context);
  const app = await buildApp(context, features);
  const office = createClient(app, config.OFFICE_KEY);

  /** Writes `records` through the back office, and throws if they are refused. */
  async function putRecords(kind, records) {
    const { status, body } = await office.put(`/office/${kind}`, records);
    if (status !== 200) throw new Error(`PUT /office/${kind} returned ${status}: ${body.message}`);
    return body;
  }

  /** Resolves to a client with the session's fields, without going through the identity page. */
  async function signIn({ email = `${randomUUID()}@example.com`, language = 'en' } = {}) {
    const session = await createSession(context, await findOrCreateUser(context, email, language));
    return { ...createClient(app, session.accessToken), ...session };
  }

  /** Like `signIn`, for a user whom the back office knows. The id is `user.memberId`. */
  async function signInMember(memberFields = {}) {
    const member = { memberId: randomUUID(), email: `${randomUUID()}@example.com`, ...memberFields };
    await putRecords('members', [member]);
    return signIn({ email: member.email });
  }

  /** Moves the clock to `instant` without expiring the sessions that exist. */
  async function setTimeKeepingSessions(instant) {
    await context.db.updateTable('sessions').set({ accessExpiresAt: '2100-01-01', expiresAt: '2100-01-01' }).execute();
    context.clock.setTime(instant);
  }

  /** Runs every job that is due by the database's clock. */
  const runJobs = () => runOnce(createRunnerOptions(context, features));

  async function runTask(taskName) {
    await enqueueJob(context.db, taskName);
    await runJobs();
  }

  async function stop() {
    await app.close();
    await context.db.destroy();
    await Promise.all([mailCatcher.stop(), database.drop()]);
  }

  return {
    ...context,
    context,
    app,
    mailbox,
    mailCatcher,
    office,
    visitor: createClient(app),
    createClient: (token) => createClient(app, token),
    putRecords,
    signIn,
    signInMember,
    setTimeKeepingSessions,
    runJobs,
    runTask,
    stop,
  };
}
