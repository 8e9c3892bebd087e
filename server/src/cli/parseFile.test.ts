import { addCalendarDays } from '@tonkla/domain/bangkokTime';
import fc from 'fast-check';
import { writeXlsx } from 'hucre';
import { describe, expect, test } from 'vitest';

import { IMPORT_KINDS } from './kinds';
import { parseFile } from './parseFile';
import { FileError } from './table/fileError';

const parseContent = (kind, content, { name = 'file.csv', ...options } = {}) =>
  parseFile(name, Buffer.from(content), IMPORT_KINDS[kind], options);

async function parseRecords(...parameters) {
  const { records, issues } = await parseContent(...parameters);
  expect(issues).toEqual([]);
  return records.map((record) => record.fields);
}

const encodeWindows874 = (text) =>
  [...text].map((character) => character.charCodeAt(0)).map((code) => (code >= 0x0e00 ? code - 0x0e00 + 0xa0 : code));

async function parseWorkbook(kind, ...sheets) {
  const workbook = await writeXlsx({ sheets: sheets.map((sheet, index) => ({ name: `Sheet${index + 1}`, ...sheet })) });
  const { records, ...report } = await parseContent(kind, workbook, { name: 'file.xlsx' });
  return { ...report, records: records.map((record) => record.fields) };
}

describe('a price file', () => {
  const HEADER = 'symbol,date,close,volume\n';
  const EXPECTED_BAR = { symbol: 'AAA', date: '2026-08-17', close: 1250.5, volume: 12_000 };

  test.each([
    ['a vendor layout', '<TICKER>,<DTYYYYMMDD>,<OPEN>,<CLOSE>,<VOL>\nAAA,20260817,1,1250.5,12000\n'],
    [
      'a BOM, CRLF, a title and blank rows',
      '\uFEFFPrices, daily\r\n\r\nVolume,Close,Date,Symbol\r\n,,,\r\n12000,1250.5,2026-08-17,AAA\r\n',
    ],
    ['Thai headers and a Buddhist year', 'หลักทรัพย์\tวันที่\tราคาปิด (บาท)\tปริมาณ (หุ้น)\nAAA\t17 ส.ค. 2569\t1,250.50\t12,000'],
    ['semicolons and decimal commas', 'symbol;date;close;volume\nAAA;17.08.2026;1.250,50;12.000'],
    ['quoted thousands separators', `${HEADER}AAA, "20,260,817", "1,250.50", "12,000"`],
    ['a closing total and note', `${HEADER}AAA,2026-08-17,1250.5,1.2E+04\nTotal,,,12000\nSource: the exchange`],
    ['a row for a day without trades', `${HEADER}AAA,2026-08-14,null,null\nAAA,17-Aug-26,1250.5,12000`],
  ])('with %s', async (_description, content) => {
    expect(await parseRecords('prices', content)).toEqual([EXPECTED_BAR]);
  });

  test('without a symbol column takes --symbol', async () => {
    const content = 'Date,Close,Adj Close,Volume\n2026-08-17,1250.500000,1100.1,12000';
    expect(await parseRecords('prices', content, { defaults: { symbol: 'AAA' } })).toEqual([EXPECTED_BAR]);
  });

  test('without a required column is refused by its name', async () => {
    await expect(parseContent('prices', 'symbol,date,volume\nAAA,2026-08-17,1')).rejects.toThrow('no column for close');
  });

  test.each([
    ['AAA,2026-08-17,1,250.50,12000', 'Has 5 cells but the header has 4'],
    ['AAA,2026-02-30,1,1', 'date: "2026-02-30" is not a date'],
    ['AAA,2026-08-17,1.2.3,1', 'close: "1.2.3" is not a number'],
    ['AAA,2026-08-17,1,', 'volume: The value is missing'],
    ['AAA,20260817', "Has 2 of the header's 4 cells"],
    ['AAA;20260817;1;1', "Has 1 of the header's 4 cells"],
  ])('reports the row %s', async (row, expectedCause) => {
    const { issues } = await parseContent('prices', HEADER + row);
    expect(issues).toEqual([{ location: 'line 2', message: expect.stringContaining(expectedCause) }]);
  });
});

test('a row truncated before its optional columns is reported', async () => {
  const { issues } = await parseContent('actions', 'symbol,type,exDate,paymentDate,amount\nAAA,XD,2026-08-20');
  expect(issues).toEqual([{ location: 'line 2', message: expect.stringContaining('truncated') }]);
});

test.each([
  ['\t', 'CEO says, "no merger" today'],
  [';', 'CEO says, "no merger" today'],
  [',', 'CEO speaks; "no merger" today'],
])('with the delimiter %j, the cell %s keeps its spaces', async (delimiter, title) => {
  const content = `id|title|publishedAt\n1|${title}|2026-08-17`.replaceAll('|', delimiter);
  expect(await parseRecords('news', content)).toMatchObject([{ title }]);
});

describe('dates', () => {
  const parseDates = async (rows, options) =>
    (await parseRecords('holidays', `date\n${rows}`, options)).map((holiday) => holiday.date);

  test.each([
    ['2026-01-01T00:00:00+07:00', '2026-01-01'],
    ['2025-12-31T17:00:00Z', '2026-01-01'],
    ['29/2/2571', '2028-02-29'],
    ['7 ส.ค. 69', '2026-08-07'],
    ['06 February 2026', '2026-02-06'],
    ['"Friday, August 7, 2026"', '2026-08-07'],
    ['วันจันทร์ที่ ๑๖ มีนาคม พ.ศ. ๒๕๖๙', '2026-03-16'],
  ])('%s is %s', async (text, expected) => {
    expect(await parseDates(text)).toEqual([expected]);
  });

  test('one day above 12 settles the order for the whole file', async () => {
    expect(await parseDates('3/9/2026\n19/8/2026')).toEqual(['2026-09-03', '2026-08-19']);
  });

  test('ambiguous dates are refused with the option to pass', async () => {
    expect((await parseContent('holidays', 'date\n3/9/2026')).issues[0].message).toContain('--date-format');
  });

  test('month first is never inferred', async () => {
    const { records, issues } = await parseContent('holidays', 'date\n03/04/2026\n05/06/2026\n01/13/2026');
    expect(records).toEqual([]);
    expect(issues[0].message).toContain('--date-format');
  });

  test.each(['7-Aug-69', '7 ส.ค. 26'])('the implausible year of %s is refused', async (text) => {
    expect((await parseContent('holidays', `date\n${text}`)).issues[0].message).toContain('four digits');
  });

  test('the date order option resolves ambiguous dates', async () => {
    expect(await parseDates('3/9/2026', { dateOrder: 'monthFirst' })).toEqual(['2026-03-09']);
  });

  test('a time without an offset is Bangkok time', async () => {
    const [news] = await parseRecords('news', 'id,title,publishedAt\n1,Title,17/8/2026 4:30 PM');
    expect(news.publishedAt).toBe('2026-08-17T16:30:00+07:00');
  });
});

describe('workbooks', () => {
  const createFormattedSheet = (record, formatsByKey) => ({
    columns: Object.keys(record).map((key) => ({ key, header: key, numFmt: formatsByKey[key] })),
    data: [record],
  });

  test('a boolean cell is the symbol TRUE', async () => {
    const rows = [['Listed companies'], ['Symbol', 'Company', 'Market'], [true, 'Truth Telecom', 'SET']];
    const { records } = await parseWorkbook('securities', { rows });
    expect(records).toEqual([{ symbol: 'TRUE', nameEn: 'Truth Telecom', market: 'main' }]);
  });

  test('an identifier keeps the leading zeros that its format shows', async () => {
    const member = { memberId: 126, email: 'a@example.com', phone: 812345679 };
    const sheet = createFormattedSheet(member, { memberId: '000000', phone: '000\\-000\\-0000' });
    expect((await parseWorkbook('members', sheet)).records).toMatchObject([
      { memberId: '000126', phone: '081-234-5679' },
    ]);
  });

  test('a percent cell is its percentage, and a format rounds no amount', async () => {
    const payment = {
      memberId: 'M',
      symbol: 'A',
      type: 'dividend',
      payDate: new Date('2026-04-25'),
      gross: 1357.95,
      taxWithheld: 135.8,
      corporateTaxRate: 0.23,
    };
    const sheet = createFormattedSheet(payment, { payDate: 'd mmm yy', gross: '#,##0', corporateTaxRate: '0%' });
    expect((await parseWorkbook('payments', sheet)).records).toMatchObject([
      { payDate: '2026-04-25', gross: 1357.95, corporateTaxRate: 23 },
    ]);
  });

  test('time cells are times of day', async () => {
    const sheet = createFormattedSheet(
      { weekday: 'Mon', opensAt: 595 / 1440, closesAt: 750 / 1440 },
      { opensAt: 'h:mm', closesAt: 'h:mm' },
    );
    expect((await parseWorkbook('trading-hours', sheet)).records).toEqual([
      { weekday: 1, opensAt: '09:55', closesAt: '12:30' },
    ]);
  });

  test('every sheet of records is read, and any other is named', async () => {
    const { records, ignoredSheetNames } = await parseWorkbook(
      'members',
      { rows: [['Exported on Monday']] },
      {
        rows: [
          ['memberId', 'email'],
          ['M1', 'a@example.com'],
        ],
      },
      { rows: [['New members'], ['email', 'memberId'], ['b@example.com', 'M2']] },
    );
    expect(records).toMatchObject([{ memberId: 'M1' }, { memberId: 'M2' }]);
    expect(ignoredSheetNames).toEqual(['Sheet1']);
  });

  test('a sheet of records that lacks a column refuses the workbook', async () => {
    const createSheet = (header) => ({ rows: [header.split(','), ['AAA', '2026-08-07', 50, 100]] });
    const parsing = parseWorkbook(
      'prices',
      createSheet('symbol,date,close,volume'),
      createSheet('symbol,date,clsoe,volume'),
    );
    await expect(parsing).rejects.toThrow('Sheet2, line 1: The header has no column for close');
  });

  test('a date without a known date format is read from its serial number', async () => {
    expect((await parseWorkbook('holidays', { rows: [['date'], [46251]] })).records).toEqual([{ date: '2026-08-17' }]);
  });
});

describe('mistakes', () => {
  test('a missing column is reported with the headers that it may have', async () => {
    await expect(parseContent('members', 'ลำดับ,อีเมล\n1,a@example.com')).rejects.toThrow(
      /memberId may also be headed: .*รหัสสมาชิก/,
    );
  });

  test('a price file is refused as holidays', async () => {
    await expect(parseContent('holidays', 'symbol,date,close,volume\nA,2026-08-07,1,1')).rejects.toThrow(
      'The header is that of prices',
    );
  });

  test('an identifier that a spreadsheet shortened is refused', async () => {
    const { issues } = await parseContent('members', 'memberId,email\n4.56789E+11,a@example.com');
    expect(issues).toEqual([{ location: 'line 2', message: expect.stringContaining('has lost digits') }]);
  });

  test('a two-digit Buddhist year that a spreadsheet moved to the 1900s is refused', async () => {
    const { issues } = await parseContent('holidays', 'date\n25/04/1969');
    expect(issues).toEqual([{ location: 'line 2', message: expect.stringContaining('four digits') }]);
  });

  test.each(['5:1', '5:01', '05:01:00'])('the ratio %s is 5:1', async (ratio) => {
    const [action] = await parseRecords('actions', `symbol,type,exDate,ratio\nA,XR,2026-08-07,${ratio}`);
    expect(action.ratio).toBe('5:1');
  });

  test('a unit per share in a header changes nothing', async () => {
    const [action] = await parseRecords('actions', 'symbol,type,exDate,เงินปันผล (บาท/หุ้น)\nA,XD,2026-08-07,1.3');
    expect(action.amountPerShare).toBe(1.3);
  });
});

describe('company lists', () => {
  test("the exchange's .xls is an HTML table in windows-874", async () => {
    const html = `<table><tr><td><strong>รายชื่อบริษัท<strong></td></tr>
      <tr><td><strong>หลักทรัพย์</strong></td><td>บริษัท</td><td>ตลาด</td><td>กลุ่มอุตสาหกรรม</td><td>หมวดธุรกิจ</td></tr>
      <tr><td>A&B</td><td>บริษัท เอ จำกัด</td><td>mai</td><td>บริการ</td><td><div align="center">-</div></td></tr></table>`;
    expect(await parseRecords('securities', encodeWindows874(html), { name: 'list.xls' })).toEqual([
      { symbol: 'A&B', nameTh: 'บริษัท เอ จำกัด', market: 'alt', sector: 'บริการ' },
    ]);
  });

  test('bytes that are not UTF-8 are refused with the option to pass', async () => {
    await expect(parseContent('securities', encodeWindows874('หลักทรัพย์\nAAA'))).rejects.toThrow('--encoding');
  });

  test('an empty signs cell lifts the signs', async () => {
    const records = await parseRecords('securities', 'symbol,signs\nAAA,sp NC\nBBB,');
    expect(records.map((record) => record.signs)).toEqual([['SP', 'NC'], []]);
  });
});

test('lines are counted by LF, inside quoted cells too', async () => {
  const content =
    'symbol,note,exDate,paymentDate\nAAA,"two\nlines\rhere",19/8/2026,3/9/2026\nBBB,,7/9/2026,19/5/2026\n';
  expect((await parseContent('actions', content, { defaults: { type: 'XD' } })).issues).toEqual([
    { location: 'line 4', message: 'paymentDate: The payment date is before the ex-date' },
  ]);
});

test("the European Central Bank's layout gives a rate per currency", async () => {
  expect(await parseRecords('fx', 'Date, USD, RUB, THB, \n06 February 2026, 1.1794, N/A, 37.269, \n')).toEqual([
    { date: '2026-02-06', base: 'EUR', quote: 'THB', rate: 37.269 },
    { date: '2026-02-06', base: 'EUR', quote: 'USD', rate: 1.1794 },
  ]);
});

test('a history of 7,000 dates and 30 currencies gives the rates of its latest 90 dates', async () => {
  const currencies = Intl.supportedValuesOf('currency').slice(0, 30);
  const rows = Array.from({ length: 7000 }, (_, index) => addCalendarDays('2026-08-07', -index) + ',1.5'.repeat(30));
  const { records, skippedRowCount } = await parseContent('fx', [`Date,${currencies.join()}`, ...rows].join('\n'));
  expect([records.length, records[0].fields.date, skippedRowCount]).toEqual([2700, '2026-08-07', 6910]);
});

test('a range of weekdays gives a session per day', async () => {
  expect(await parseRecords('trading-hours', 'day,open,close\nSat-Sun,9.55,12:30')).toEqual([
    { weekday: 6, opensAt: '09:55', closesAt: '12:30' },
    { weekday: 7, opensAt: '09:55', closesAt: '12:30' },
  ]);
});

test.each([
  ['file.csv', 'id,name_th,name_en\ntax,ภาษี,Tax'],
  ['file.json', '[{ "id": "tax", "name": { "th": "ภาษี", "en": "Tax" } }]'],
])('%s can hold a text in both languages', async (name, content) => {
  expect(await parseRecords('topics', content, { name })).toEqual([{ id: 'tax', name: { th: 'ภาษี', en: 'Tax' } }]);
});

test('a malformed file gives a result or a FileError, never another exception', async () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('"', '1,5', '-', '31/2/2569', '1e999', '25:61', 'Sun-Mon', '<tr><td>'),
  );
  const createFileArbitrary = (kind) => {
    const fields = Object.keys(IMPORT_KINDS[kind].columns).slice(0, 12);
    const table = fc.array(fc.array(cell)).map((rows) => [fields, ...rows].join('\n'));
    const json = fc
      .array(fc.record(Object.fromEntries(fields.map((field) => [field, fc.jsonValue()]))))
      .map(JSON.stringify);
    const anyName = fc.constantFrom('a.csv', 'a.json', 'a.xls', 'a.xlsx');
    const file = fc.oneof(
      fc.tuple(fc.constant('a.csv'), table),
      fc.tuple(fc.constant('a.json'), json),
      fc.tuple(anyName, fc.oneof(table, fc.uint8Array())),
    );
    return fc.tuple(fc.constant(kind), file);
  };

  const files = fc.constantFrom(...Object.keys(IMPORT_KINDS)).chain(createFileArbitrary);
  const property = fc.asyncProperty(files, async ([kind, [name, content]]) => {
    await parseContent(kind, content, { name }).catch((error) => expect(error).toBeInstanceOf(FileError));
  });
  await fc.assert(property, { seed: 1, numRuns: 600 });
});
