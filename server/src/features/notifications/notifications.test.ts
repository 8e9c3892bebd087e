import { beforeEach, describe, expect, test, vi } from 'vitest';

import { getInbox, setUpPushRecorder } from '../../../test/pushRecorder';
import { setUpServerPerTest } from '../../../test/setUpTestServer';
import { TEST_START_TIME } from '../../../test/testServer';

async function publishAlert(server, id = 'alert') {
  await server.putRecords('news', [{ id, kind: 'alert', title: id, publishedAt: TEST_START_TIME }]);
  await server.runJobs();
}

describe('with a push gateway', () => {
  const push = setUpPushRecorder();
  const server = setUpServerPerTest({ push });
  let member;

  beforeEach(async () => {
    member = await server.signIn();
    await member.put('/me/push-token', { token: 'phone' });
  });

  async function recoverGateway() {
    push.isDown = false;
    server.clock.advanceMinutes(1);
    await Promise.all([server.runTask('deliverPushes'), server.runTask('deliverPushes')]);
  }

  test('a failed push is retried under the same id and delivered once', async () => {
    push.isDown = true;
    await publishAlert(server);
    await recoverGateway();
    expect(push.delivered).toEqual([push.attempts[0]]);
  });

  describe('while a send does not settle', () => {
    let expireTimeout;

    beforeEach(async () => {
      const timeout = new AbortController();
      vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
      const send = vi.spyOn(push, 'send').mockReturnValueOnce(new Promise(() => {}));
      const publication = publishAlert(server);
      await vi.waitFor(() => expect(send).toHaveBeenCalled(), { timeout: 10_000 });
      vi.restoreAllMocks();
      expireTimeout = () => {
        timeout.abort();
        return publication;
      };
      return expireTimeout;
    });

    test('the member can sign out', async () => {
      expect((await member.delete('/session')).status).toBe(204);
    });

    test('no other worker sends it', async () => {
      await server.runTask('deliverPushes');
      expect(push.attempts).toEqual([]);
    });

    test('it is retried after the timeout', async () => {
      await expireTimeout();
      await recoverGateway();
      expect(push.delivered).toHaveLength(1);
    });
  });

  test('a token belongs to the latest sign-in only', async () => {
    const nextMember = await server.signIn();
    await nextMember.put('/me/push-token', { token: 'phone' });
    await publishAlert(server);
    expect(push.delivered.map(({ id }) => id)).toEqual([(await getInbox(nextMember))[0].id]);
  });

  test("a queued push does not reach the phone's next member", async () => {
    push.isDown = true;
    await publishAlert(server);
    await (await server.signIn()).put('/me/push-token', { token: 'phone' });
    await recoverGateway();
    expect(push.delivered).toEqual([]);
  });

  test('a signed-out phone gets no push', async () => {
    await member.delete('/session');
    await publishAlert(server);
    expect(push.attempts).toEqual([]);
  });
});

describe('without a push gateway', () => {
  const server = setUpServerPerTest();
  let member;

  beforeEach(async () => {
    member = await server.signIn();
    await publishAlert(server, 'first');
    await publishAlert(server, 'second');
  });

  test('the inbox lists the newest first', async () => {
    expect((await getInbox(member)).map((item) => item.body)).toEqual(['second', 'first']);
  });

  test('marking all as read leaves later notifications unread', async () => {
    const [newestSeen] = await getInbox(member);
    await publishAlert(server, 'third');
    await member.post('/me/notifications/read', { throughId: newestSeen.id });
    expect((await member.get('/me/notifications/unread')).body).toEqual({ unreadCount: 1 });
  });

  test('all five categories start enabled', async () => {
    expect((await member.get('/me/notification-prefs')).body.map((pref) => pref.enabled)).toEqual(Array(5).fill(true));
  });
});
