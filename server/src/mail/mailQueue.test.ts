import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { startMailCatcher } from '../../../dev/server/mailCatcher';
import { setUpServerPerTest } from '../../test/setUpTestServer';

const server = setUpServerPerTest();

test('mail that is queued while SMTP is down goes out once, when it is back', async () => {
  const member = await server.signIn();
  await server.mailCatcher.stop();
  await member.post('/me/deletion-request');
  await server.runJobs();

  const mailbox = [];
  const mailCatcher = await startMailCatcher(
    (mail) => mailbox.push(mail),
    Number(new URL(server.mailCatcher.url).port),
  );
  onTestFinished(mailCatcher.stop);
  await sql`SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())`.execute(
    server.db,
  );
  await server.runJobs();
  await server.runJobs();

  expect(mailbox).toMatchObject([{ to: member.user.email }]);
});
