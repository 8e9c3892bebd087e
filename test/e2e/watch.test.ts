import { expect } from '@playwright/test';

import { disconnectApi, expectText, fillField, findButton, findPriceRow, tapButton } from './support/app';
import { test } from './support/fixtures';
import { getInstantFromNow, seedMarket } from './support/records';

const DURATION_SEC = 24;

test.beforeEach(async ({ backend }) => {
  const video = { mediaUrl: `${backend.mediaUrl}/compounding.mp4`, durationSec: DURATION_SEC };
  const streamUrl = `${backend.mediaUrl}/stream/index.m3u8`;
  const records = [
    { id: 'clip', type: 'clip', topics: ['tax'], ...video },
    { id: 'live', type: 'live', mediaUrl: streamUrl, startsAt: getInstantFromNow(-1) },
    { id: 'upcoming', type: 'live', mediaUrl: streamUrl, startsAt: getInstantFromNow(5) },
    { id: 'article', type: 'article', body: '## Heading\n\nPlain <b>raw</b> text' },
    { id: 'call', type: 'earningsCall', symbol: 'AAA', ...video },
    { id: 'course', type: 'course', lessons: ['One', 'Two'].map((title) => ({ id: title, title, ...video })) },
  ];
  await backend.putRecords('topics', [{ id: 'tax', name: 'Tax' }]);
  await backend.putRecords(
    'content',
    records.map((record) => ({ ...record, title: `Sample ${record.id}`, publishedAt: getInstantFromNow(-48) })),
  );
});

const findCards = (page) => findButton(page, /Sample /);
const getVideoTime = (page) => page.locator('video').evaluate((video) => video.currentTime);
const expectPlaybackPast = (page, seconds) => expect.poll(() => getVideoTime(page)).toBeGreaterThan(seconds);

async function openContent(page, id) {
  await page.goto('/watch');
  await fillField(page, 'Search videos and articles', `Sample ${id}`);
  await expect(findCards(page)).toHaveCount(1);
  await findCards(page).click();
}

async function seekVideo(page, seconds) {
  await expectPlaybackPast(page, 0);
  await page.locator('video').evaluate((video, time) => (video.currentTime = time), seconds);
}

for (const [id, format] of [
  ['clip', 'An MP4 clip'],
  ['live', 'An HLS stream'],
]) {
  test(`${format} plays for a visitor`, async ({ page }) => {
    await openContent(page, id);
    await expectPlaybackPast(page, 1.5);
  });
}

test('a stream that has not begun shows its start time', async ({ page }) => {
  await page.goto('/content/upcoming');
  await expectText(page, /^Starts \d/);
  await expect(page.locator('video')).toHaveCount(0);
});

test('progress reaches Me', async ({ page, member }) => {
  await member.callApi('POST', '/me/follows', { targetType: 'content', targetId: 'clip' });
  await page.goto('/me');
  await findCards(page).click();
  await seekVideo(page, 6);
  await expectPlaybackPast(page, 8);
  await tapButton(page, 'Back');
  await expectText(page, /^[2-6]\d% watched$/);
});

test('a clip resumes where it stopped', async ({ page, member }) => {
  await member.callApi('PUT', '/me/progress', { contentId: 'clip', positionSec: 12, done: false });
  await openContent(page, 'clip');
  await expectPlaybackPast(page, 0.5);
  expect(await getVideoTime(page)).toBeGreaterThanOrEqual(12);
});

test('finishing a lesson moves the course on', async ({ page, member }) => {
  await openContent(page, 'course');
  await seekVideo(page, DURATION_SEC - 1);
  await expectText(page, '1 of 2 lessons');
  await expect
    .poll(() => member.callApi('GET', '/me/progress'))
    .toMatchObject([{ lessonId: 'Two', completedLessonIds: ['One'], done: false }]);
});

test('content can be marked as done', async ({ page, member }) => {
  await page.goto('/content/article');
  await tapButton(page, 'Mark as done');
  await expect.poll(() => member.callApi('GET', '/me/progress')).toMatchObject([{ contentId: 'article', done: true }]);
});

test('an article renders Markdown and leaves raw HTML as text', async ({ page }) => {
  await page.goto('/content/article');
  await expectText(page, 'Heading');
  await expect(page.getByText('Plain <b>raw</b> text')).toBeVisible();
});

test('an earnings call links to its security and back', async ({ page, backend }) => {
  await seedMarket(backend);
  await openContent(page, 'call');
  await findPriceRow(page, 'AAA').click();
  await findCards(page).click();
  await expect(page.getByRole('heading', { name: 'Sample call' })).toBeVisible();
});

test('the feed is filtered by followed topics', async ({ page, member }) => {
  await page.goto('/watch');
  await tapButton(page, 'Choose topics');
  await page.getByRole('switch', { name: 'Tax' }).click();
  await tapButton(page, 'Back');
  await page.getByRole('checkbox', { name: 'My topics' }).click();
  await expect(findCards(page)).toHaveText([/Sample clip/]);
  await expect.poll(() => member.callApi('GET', '/me/follows')).toMatchObject([{ targetId: 'tax' }]);
});

test('a playlist opens from the carousel', async ({ page, backend }) => {
  await backend.putRecords('playlists', [{ id: 'start', title: 'Start here', contentIds: ['article', 'clip'] }]);
  await page.goto('/watch');
  await tapButton(page, /^Start here/);
  await expect(findCards(page)).toHaveText([/Sample article/, /Sample clip/]);
});

test('a follow made offline reaches the server after a restart', async ({ page, backend, member }) => {
  await page.goto('/content/article');
  await expectText(page, 'Heading');
  const reconnect = await disconnectApi(page, backend);
  await page.reload();
  await tapButton(page, 'Follow');
  await page.goto('/metadata.json');

  await reconnect();
  await page.goto('/');
  await expect.poll(() => member.callApi('GET', '/me/follows')).toMatchObject([{ targetId: 'article' }]);
});

test('offline, a video says that it needs a connection', async ({ page, backend }) => {
  await openContent(page, 'clip');
  await expectPlaybackPast(page, 0);
  await disconnectApi(page, backend);
  await page.reload();
  await expectText(page, 'Video needs a connection.');
});

test.describe('a course that was marked as done', () => {
  const progress = { contentId: 'course', done: true, completedLessonIds: ['One'] };
  const pollProgress = (member) => expect.poll(() => member.callApi('GET', '/me/progress'));

  test.beforeEach(({ member }) => member.callApi('PUT', '/me/progress', progress));

  test('keeps its progress on a phone that could not load it', async ({ page, member }) => {
    await page.route('**/me/progress', (route) =>
      route.request().method() === 'GET' ? route.abort() : route.continue(),
    );
    await page.goto('/content/course');
    await page.getByText(/Two$/).click();
    await pollProgress(member).toMatchObject([{ ...progress, lessonId: 'Two' }]);
  });

  test('can be unmarked', async ({ page, member }) => {
    await page.goto('/content/course');
    await tapButton(page, 'Completed');
    await pollProgress(member).toMatchObject([{ ...progress, done: false }]);
  });
});

test('a running video plays on when the connection drops', async ({ page, context }) => {
  await openContent(page, 'clip');
  await expectPlaybackPast(page, 0.5);
  await context.setOffline(true);
  await expectText(page, /^Last updated/);
  await expectPlaybackPast(page, (await getVideoTime(page)) + 1);
});

test('a lesson that ends in full screen moves on when full screen closes', async ({ page }) => {
  await openContent(page, 'course');
  const video = page.locator('video');
  await expectPlaybackPast(page, 0);
  await video.evaluate((element) => element.requestFullscreen());
  await seekVideo(page, DURATION_SEC - 1);
  await expect(video).toHaveJSProperty('ended', true);
  await page.evaluate(() => document.exitFullscreen());
  await expectText(page, '1 of 2 lessons');
});

test("tapping a topic's name follows it", async ({ page, member }) => {
  await page.goto('/watch/topics');
  await page.getByText('Tax', { exact: true }).click();
  await expect.poll(() => member.callApi('GET', '/me/follows')).toMatchObject([{ targetId: 'tax' }]);
});

test('an item of a playlist leads to the next one', async ({ page, backend }) => {
  await backend.putRecords('playlists', [
    { id: 'start', title: 'Start here', contentIds: ['course', 'article', 'clip'] },
  ]);
  await page.goto('/watch/playlist/start');
  await tapButton(page, /Sample article/);
  await expectText(page, 'Next in this playlist');
  await expect(findCards(page)).toHaveText([/Sample clip/]);
});

test('an item that was never opened can be followed offline', async ({ page, backend, member }) => {
  await Promise.all([page.waitForResponse('**/me/follows'), page.goto('/watch')]);
  await findCards(page).first().waitFor();
  const reconnect = await disconnectApi(page, backend);
  await findCards(page).first().click();
  await tapButton(page, 'Follow');
  await expect(findButton(page, 'Unfollow')).toBeVisible();
  await reconnect();
  await page.reload();
  await expect.poll(() => member.callApi('GET', '/me/follows')).toHaveLength(1);
});
