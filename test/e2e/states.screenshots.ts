// Pictures of what the samples do not show: extreme data, large text, waiting, failures and overlays.
import { disconnectApi, expectText, fillField, tapButton } from './support/app';
import { sampleTest, test } from './support/fixtures';
import {
  createQuote,
  followSymbol,
  getDateFromToday,
  getInstantFromNow,
  grantConsent,
  seedEvent,
  seedFxRates,
  seedMarket,
} from './support/records';
import { captureScreen, openScreen, prepareInvestor } from './support/tour';
import { SCREEN_PATHS } from '../support/screenPaths';

const LONG_NAME = 'ทรัสต์เพื่อการลงทุนในอสังหาริมทรัพย์และสิทธิการเช่าอสังหาริมทรัพย์เพื่ออุตสาหกรรมและโครงสร้างพื้นฐานแห่งประเทศไทย';
const SYMBOL = 'LONGNAME-W10';

test.describe.configure({ timeout: 900_000 });

test.describe(() => {
  test.use({ locale: 'th-TH', viewport: { width: 320, height: 844 } });

  test('extreme-data', async ({ page, backend, member }) => {
    const position = { memberId: member.memberId, symbol: SYMBOL, source: 'Thailand Securities Depository' };
    const asOf = getInstantFromNow(-24 * 60);
    await seedMarket(backend);
    await seedEvent(backend, { title: LONG_NAME, location: LONG_NAME, capacity: 1_000_000 });
    await backend.putRecords('securities', [
      { symbol: SYMBOL, nameTh: LONG_NAME, market: 'main', signs: ['NP', 'CB'] },
    ]);
    await backend.putRecords('quotes', [
      { ...createQuote(SYMBOL, 12_345.5, -98_765.25), volume: 98_765_432_100, value: 9e12, high: 111_110, low: 12_345 },
    ]);
    await backend.putRecords('holdings', [
      { ...position, assetClass: 'equity', units: 9_876_543_210.1234, marketValue: 987_654_321_098.76, asOf },
    ]);
    await backend.putRecords('payments', [
      {
        ...position,
        type: 'dividend',
        payDate: getDateFromToday(0),
        gross: 9_876_543_210.5,
        taxWithheld: 987_654_321.05,
      },
    ]);
    await backend.putRecords('actions', [
      {
        symbol: SYMBOL,
        type: 'XD',
        exDate: getDateFromToday(-50),
        paymentDate: getDateFromToday(-30),
        amountPerShare: 12.34567,
      },
      { symbol: SYMBOL, type: 'XD', exDate: getDateFromToday(-9), paymentDate: getDateFromToday(0), amountPerShare: 1 },
      { symbol: SYMBOL, type: 'XD', exDate: getDateFromToday(1), amountPerShare: 0.0000123 },
      { symbol: SYMBOL, type: 'XR', exDate: getDateFromToday(1), ratio: '3.14159 : 1', amountPerShare: 9876.5 },
      { symbol: SYMBOL, type: 'other', exDate: getDateFromToday(2), splitFactor: 0.1 },
    ]);
    await backend.putRecords('holder-registrations', [
      { ...position, units: 9_876_543_210, holderNumber: '4000218730' },
    ]);
    await backend.putRecords('news', [
      { id: 'long', title: LONG_NAME.repeat(2), body: 'x'.repeat(300), symbols: [SYMBOL], publishedAt: asOf },
    ]);
    await member.callApi('PATCH', '/me', { displayName: LONG_NAME.slice(0, 50) });
    await Promise.all([grantConsent(member), followSymbol(member, SYMBOL)]);

    const paths = {
      ...SCREEN_PATHS,
      security: `/security/${SYMBOL}`,
      holding: `/wealth/holding?source=${position.source}&id=${position.source}:${SYMBOL}`,
      'demo-order': `/demo/order/${SYMBOL}`,
      'news-detail': '/news/long',
      event: '/event/seminar',
    };
    for (const name of [
      'me',
      'watchlist',
      'overview',
      'top-ten',
      'security',
      'wealth',
      'holding',
      'holder',
      'calendar',
      'payments',
      'income',
      'dividend-tax',
      'demo-order',
      'news-detail',
      'events',
      'event',
      'more',
    ]) {
      await openScreen(page, paths[name]);
      await captureScreen(page, `extreme-data/${name}`);
    }
  });
});

sampleTest('large-text', async ({ page, backend }) => {
  await prepareInvestor(page, backend);
  // react-native-web always reports a font scale of 1.
  await page.route('**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({ contentType: 'text/javascript', body: script.replaceAll('fontScale:1,', 'fontScale:2,') });
  });
  for (const [name, path] of Object.entries(SCREEN_PATHS)) {
    await openScreen(page, path);
    // Unlike a phone, this also doubles the texts that set maxFontSizeMultiplier, such as the tab labels.
    await page.addStyleTag({ content: '[dir="auto"]:not([style*="feather" i]), input, textarea { zoom: 2 }' });
    await captureScreen(page, `large-text/${name}`);
  }
});

for (const [variantName, handleRoute] of [
  ['loading', () => undefined],
  ['failing', (route) => route.abort()],
]) {
  test(variantName, async ({ page, backend }) => {
    await backend.storeSession(page, await backend.createMember());
    await page.route(`${backend.apiUrl}/**`, handleRoute);
    for (const [name, path] of Object.entries(SCREEN_PATHS)) {
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
      await captureScreen(page, `${variantName}/${name}`);
    }
  });
}

test('overlays', async ({ page, backend, member }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await Promise.all([seedMarket(backend), seedEvent(backend, { capacity: 0 }), seedFxRates(backend)]);
  await followSymbol(member, 'AAA');

  await openScreen(page, '/wealth');
  await captureScreen(page, 'overlays/consent');
  await openScreen(page, SCREEN_PATHS.calendar);
  await page.getByRole('button', { name: /marks mean/ }).click();
  await captureScreen(page, 'overlays/sheet');
  await openScreen(page, '/tools/currency');
  await fillField(page, 'Amount', '1.2.3');
  await captureScreen(page, 'overlays/field-error');
  await openScreen(page, '/event/seminar');
  await tapButton(page, 'Register');
  await captureScreen(page, 'overlays/dialog');

  await disconnectApi(page, backend);
  await openScreen(page, '/event/seminar');
  await page.getByRole('button', { name: 'Register' }).click({ force: true });
  await captureScreen(page, 'overlays/offline-toast');
  await openScreen(page, '/holder');
  await expectText(page, 'Retry');
  await captureScreen(page, 'overlays/error');
});
