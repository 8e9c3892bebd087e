import { beforeEach } from 'vitest';

/** A push gateway that records each attempt, and rejects it while `isDown` is true. It is reset before each test. */
export function setUpPushRecorder() {
  const recorder = {
    async send(token, message) {
      recorder.attempts.push({ token, ...message });
      if (recorder.isDown) throw new Error('Gateway unavailable');
      recorder.delivered.push({ token, ...message });
    },
  };
  beforeEach(() => {
    Object.assign(recorder, { attempts: [], delivered: [], isDown: false });
  });
  return recorder;
}

export const getInbox = async (member) => (await member.get('/me/notifications')).body.items;
