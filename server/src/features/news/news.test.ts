import { beforeEach, describe, expect, test } from 'vitest';

import { createSecurities } from '../../../test/marketRecords';
import { getInbox, setUpPushRecorder } from '../../../test/pushRecorder';
import { setUpServerPerTest } from '../../../test/setUpTestServer';
import { TEST_START_TIME } from '../../../test/testServer';

const push = setUpPushRecorder();
const server = setUpServerPerTest({ push });
const LATER = '2026-08-12T11:10:00+07:00';

const createNews = (overrides) => ({
  id: 'n1',
  title: { th: 'กำไรเพิ่มขึ้น', en: 'Profit rises' },
  symbols: ['AAA', 'S&J'],
  publishedAt: TEST_START_TIME,
  ...overrides,
});

async function publishNews(...overrides) {
  await server.putRecords('news', overrides.map(createNews));
  await server.runJobs();
}

describe('reading', () => {
  const getPage = async (query = '') => (await server.visitor.get(`/news?${query}`)).body;
  const getIds = async (query) => (await getPage(query)).items.map((item) => item.id);

  test('news dated in the future appears nowhere', async () => {
    await publishNews({ publishedAt: LATER });
    expect(await getIds()).toEqual([]);
    expect((await server.visitor.get('/news/n1')).status).toBe(404);
  });

  test('pages neither repeat nor omit items with the same time', async () => {
    await publishNews({ id: 'a' }, { id: 'b b' }, { id: 'c' });
    const { nextCursor } = await getPage('limit=2');
    expect(await getIds(`limit=2&cursor=${nextCursor}`)).toEqual(['a']);
  });

  test('news is filtered by symbol', async () => {
    await publishNews({ id: 'match' }, { id: 'other', symbols: ['BBB'] });
    expect(await getIds('symbols=s%26j')).toEqual(['match']);
  });

  test('current alerts are the halts and warnings that have not ended', async () => {
    await publishNews(
      { id: 'halt', kind: 'alert', severity: 'halt', endsAt: LATER },
      { id: 'ended', kind: 'alert', severity: 'halt', endsAt: TEST_START_TIME },
      { id: 'info', kind: 'alert' },
    );
    expect(await getIds('current=true')).toEqual(['halt']);
  });

  test('a text falls back to the other language', async () => {
    await publishNews({ title: { th: 'ภาษาไทยเท่านั้น' } });
    expect((await server.visitor.get('/news/n1', { 'accept-language': 'en' })).body.title).toBe('ภาษาไทยเท่านั้น');
  });
});

describe('notifying', () => {
  let member;

  beforeEach(async () => {
    await server.putRecords('securities', createSecurities('AAA', 'S&J'));
    member = await server.signIn({ language: 'th' });
    await member.put('/me/push-token', { token: 'phone' });
    for (const symbol of ['AAA', 'S&J']) await member.post('/me/watchlist', { symbol });
  });

  test("news on two followed symbols is pushed once, in the member's language", async () => {
    await publishNews({});
    expect(push.delivered).toMatchObject([{ token: 'phone', body: 'กำไรเพิ่มขึ้น', path: '/news/n1' }]);
  });

  test('an alert reaches a member who follows nothing', async () => {
    const otherMember = await server.signIn();
    await publishNews({ kind: 'alert', severity: 'halt' });
    expect(await getInbox(otherMember)).toMatchObject([{ kind: 'alerts', title: 'Trading halt' }]);
  });

  test.each([
    ['news on other symbols', { symbols: ['BBB'] }],
    ['news over a day old', { publishedAt: '2026-08-11T10:59:00+07:00' }],
    ['news before its time', { publishedAt: LATER }],
  ])('%s notifies nobody', async (_description, overrides) => {
    await publishNews(overrides);
    expect(await getInbox(member)).toEqual([]);
  });

  test('two workers announce scheduled news once, at its time', async () => {
    await publishNews({ publishedAt: LATER });
    server.clock.setTime(LATER);
    await Promise.all([server.runTask('announceNews'), server.runTask('announceNews')]);
    expect(push.delivered).toHaveLength(1);
  });

  test('a disabled category notifies nobody', async () => {
    await member.put('/me/notification-prefs', [{ category: 'watchlistNews', enabled: false }]);
    await publishNews({});
    expect(await getInbox(member)).toEqual([]);
  });

  test('a correction updates the inbox without a second push', async () => {
    await publishNews({});
    await publishNews({ title: 'Profit falls' });
    expect(await getInbox(member)).toMatchObject([{ body: 'Profit falls' }]);
    expect(push.delivered).toHaveLength(1);
  });

  test('withdrawn news leaves the inbox', async () => {
    await publishNews({});
    await server.office.delete('/office/news/n1');
    expect(await getInbox(member)).toEqual([]);
  });
});

describe.each([
  '2199-12-31T23:59:59Z',
  '1900-01-01T00:00:00+14:00',
  '2026-08-12T11:00:00+17:00',
  '2026-08-12T11:00:00.0000000001Z',
])('the instant %s', (instant) => {
  test('is refused in a record', async () => {
    expect((await server.office.put('/office/news', [createNews({ publishedAt: instant })])).status).toBe(422);
  });

  test('is refused in a cursor', async () => {
    const cursor = Buffer.from(`${instant} n1`).toString('base64url');
    expect((await server.visitor.get(`/news?cursor=${cursor}`)).status).toBe(422);
  });
});

describe('corrections of the audience', () => {
  const HALT = { kind: 'alert', severity: 'halt' };
  let follower;
  const getHeadings = async () => (await getInbox(follower)).map((item) => item.title);

  beforeEach(async () => {
    await server.putRecords('securities', createSecurities('AAA', 'GGG'));
    follower = await server.signIn();
    await follower.post('/me/watchlist', { symbol: 'GGG' });
  });

  test.each([
    [{}, { symbols: ['GGG'] }, ['News on your watchlist']],
    [{}, HALT, ['Trading halt']],
    [{ symbols: ['GGG'] }, HALT, ['Trading halt']],
    [HALT, { ...HALT, severity: 'info' }, ['Market alert']],
    [HALT, {}, []],
    [{ ...HALT, publishedAt: '2025-08-12T11:00:00+07:00' }, HALT, ['Trading halt']],
  ])('%j corrected to %j leaves the headings %j', async (original, correction, expected) => {
    await publishNews(original);
    await publishNews(correction);
    expect(await getHeadings()).toEqual(expected);
  });

  test('a correction after a day notifies nobody', async () => {
    await publishNews({});
    await server.setTimeKeepingSessions('2026-08-13T11:01:00+07:00');
    await publishNews(HALT);
    expect(await getHeadings()).toEqual([]);
  });

  test('an identical record does not notify a later follower', async () => {
    await publishNews({});
    await follower.post('/me/watchlist', { symbol: 'AAA' });
    await publishNews({});
    expect(await getHeadings()).toEqual([]);
  });
});
