import { beforeAll, describe, expect, test } from 'vitest';

import { getInbox } from '../../../test/pushRecorder';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { TEST_START_TIME } from '../../../test/testServer';

const server = setUpTestServer();

const createContent = (id, publishedOn, overrides) => ({
  id,
  type: 'clip',
  title: id,
  mediaUrl: 'https://media.tonkla.example/video.mp4',
  publishedAt: `${publishedOn}T09:00:00+07:00`,
  ...overrides,
});

beforeAll(async () => {
  await server.putRecords('topics', [{ id: 'tax', name: 'Tax' }]);
  await server.putRecords('content', [
    createContent('newest', '2026-08-10', { topics: ['tax'], title: { th: 'เครดิตภาษีเงินปันผล', en: 'Tax credit' } }),
    createContent('next-week', '2026-08-05', { type: 'live', startsAt: '2026-08-19T10:00:00+07:00' }),
    createContent('soon', '2026-08-02', { type: 'live', startsAt: '2026-08-12T15:00:00+07:00' }),
    createContent('live', '2026-08-01', { type: 'live', startsAt: '2026-08-12T10:30:00+07:00' }),
    createContent('unpublished', '2026-08-13'),
  ]);
  await server.putRecords('playlists', [{ id: 'basics', title: 'Basics', contentIds: ['unpublished', 'newest'] }]);
});

const getIds = async (query = '') => (await server.visitor.get(`/content?${query}`)).body.items.map((item) => item.id);

describe('the feed', () => {
  test('starts with what is live or starts soon, and omits unpublished content', async () => {
    expect(await getIds()).toEqual(['live', 'soon', 'newest', 'next-week']);
  });

  test('continues across the end of the featured streams', async () => {
    expect(await getIds('limit=2&cursor=1')).toEqual(['soon', 'newest']);
  });

  test.each(['type=clip', 'topics=tax,other', `q=${encodeURIComponent('ภาษี')}`, 'q=TAXcredit'])(
    'is filtered by %s',
    async (query) => {
      expect(await getIds(query)).toEqual(['newest']);
    },
  );
});

test('a playlist omits unpublished content', async () => {
  expect((await server.visitor.get('/playlists')).body).toMatchObject([{ contentIds: ['newest'] }]);
});

describe('follows and progress', () => {
  test('following twice counts once', async () => {
    const member = await server.signIn();
    await member.post('/me/follows', { targetType: 'content', targetId: 'newest' });
    await member.post('/me/follows', { targetType: 'content', targetId: 'newest' });
    expect((await member.get('/me/follows')).body).toMatchObject([{ content: { title: 'Tax credit' } }]);
  });

  test('unpublished content cannot be followed', async () => {
    const member = await server.signIn();
    expect((await member.post('/me/follows', { targetType: 'content', targetId: 'unpublished' })).status).toBe(404);
  });

  test('the latest progress replaces the earlier one', async () => {
    const member = await server.signIn();
    await member.put('/me/progress', { contentId: 'newest', positionSec: 40, done: true });
    await member.put('/me/progress', { contentId: 'newest', positionSec: 12, done: false });
    expect((await member.get('/me/progress')).body).toMatchObject([{ positionSec: 12, done: false }]);
  });

  test('new content in a followed topic notifies the follower', async ({ onTestFinished }) => {
    onTestFinished(() => server.office.delete('/office/content/new'));
    const member = await server.signIn();
    await member.post('/me/follows', { targetType: 'topic', targetId: 'tax' });
    await server.putRecords('content', [createContent('new', '', { topics: ['tax'], publishedAt: TEST_START_TIME })]);
    await server.runJobs();
    expect(await getInbox(member)).toMatchObject([{ kind: 'content', path: '/content/new' }]);
  });
});
