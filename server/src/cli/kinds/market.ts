import { CorporateActionRecordSchema, OtherMarkSchema } from '@tonkla/domain/schemas/corporateActions';
import { FxRateRecordSchema } from '@tonkla/domain/schemas/fx';
import { HolidayRecordSchema, PriceBarRecordSchema, QuoteRecordSchema } from '@tonkla/domain/schemas/marketRecords';

import { DATE_COLUMN, PAYMENT_DATE_ALIASES, SYMBOL_COLUMN, type ImportKind } from './importKind';
import type { Columns } from '../table/columns';
import { FileError } from '../table/fileError';

const TRADING_COLUMNS: Columns = {
  symbol: SYMBOL_COLUMN,
  high: { type: 'number', aliases: ['high price', 'สูงสุด', 'ราคาสูงสุด'] },
  low: { type: 'number', aliases: ['low price', 'ต่ำสุด', 'ราคาต่ำสุด'] },
  volume: { type: 'number', required: true, aliases: ['vol', 'total volume', 'ปริมาณ', 'ปริมาณการซื้อขาย', 'ปริมาณซื้อขาย'] },
  value: { type: 'number', aliases: ['total value', 'traded value', 'มูลค่า', 'มูลค่าการซื้อขาย', 'มูลค่าซื้อขาย'] },
};

export const pricesKind: ImportKind = {
  schema: PriceBarRecordSchema,
  columns: {
    ...TRADING_COLUMNS,
    date: DATE_COLUMN,
    close: { type: 'number', required: true, aliases: ['close price', 'closing price', 'last', 'ปิด', 'ราคาปิด'] },
  },
  // Some vendors write a row without figures for a day without trades.
  toRecords: (fields) => (fields.close || fields.volume ? [fields] : []),
};

export const quotesKind: ImportKind = {
  schema: QuoteRecordSchema,
  columns: {
    ...TRADING_COLUMNS,
    last: { type: 'number', required: true, aliases: ['last price', 'price', 'ล่าสุด', 'ราคาล่าสุด'] },
    change: { type: 'number', required: true, aliases: ['chg', 'เปลี่ยนแปลง'] },
    asOf: { type: 'instant', required: true, aliases: ['timestamp', 'datetime', 'time', 'ข้อมูล ณ วันที่', 'เวลา'] },
  },
};

export const holidaysKind: ImportKind = {
  schema: HolidayRecordSchema,
  columns: {
    date: DATE_COLUMN,
    description: { type: 'localizedText', aliases: ['name', 'title', 'holiday', 'วันหยุด', 'รายละเอียด', 'ชื่อ'] },
  },
};

/** A spreadsheet takes the ratio 5:1 for a time, and saves it as 5:01 or 05:01:00. */
const RATIO_AS_TIME_PATTERN = /^0?(\d+):0?(\d+)(:00)?$/;

function parseRatio(text: string): string {
  if (/^\d{4}-\d\d-\d\dT/.test(text))
    throw new FileError('ratio: The cell holds a date. Format the column as text and enter it again');
  return text.replace(RATIO_AS_TIME_PATTERN, '$1:$2');
}

export const actionsKind: ImportKind = {
  schema: CorporateActionRecordSchema,
  columns: {
    id: { type: 'text' },
    symbol: SYMBOL_COLUMN,
    type: {
      type: 'text',
      required: true,
      aliases: ['sign', 'เครื่องหมาย', 'ประเภท'],
      choices: {
        XD: ['dividend', 'เงินปันผล'],
        XR: ['rights'],
        XM: ['meeting'],
        XW: [],
        XN: [],
        other: ['split', 'อื่นๆ'],
      },
    },
    mark: { type: 'text' },
    exDate: {
      type: 'date',
      required: true,
      aliases: ['ex dividend date', 'x date', 'xd date', 'วันที่ขึ้นเครื่องหมาย', 'วันขึ้นเครื่องหมาย'],
    },
    paymentDate: { type: 'date', aliases: PAYMENT_DATE_ALIASES },
    amountPerShare: {
      type: 'number',
      aliases: ['dividend per share', 'dividend', 'amount', 'dps', 'เงินปันผลต่อหุ้น', 'เงินปันผล'],
    },
    ratio: { type: 'text', aliases: ['อัตราส่วน'] },
    splitFactor: { type: 'number' },
  },
  toRecords(fields) {
    if (typeof fields.ratio === 'string') fields.ratio = parseRatio(fields.ratio);
    const { data: mark } = OtherMarkSchema.safeParse(fields.type);
    return [mark ? { ...fields, type: 'other', mark } : fields];
  },
};

const CURRENCY_COLUMNS: Columns = Object.fromEntries(
  Intl.supportedValuesOf('currency').map((currency) => [currency, { type: 'number' }]),
);

/** The server answers with the latest rates only, and decades of them would exceed its record limit. */
const MAX_FX_DATE_COUNT = 90;

/** Reads one rate per row, or the European Central Bank's layout: a column per currency, in units per euro. */
export const fxKind: ImportKind = {
  schema: FxRateRecordSchema,
  columns: {
    date: DATE_COLUMN,
    base: { type: 'text', aliases: ['from', 'สกุลเงิน', 'จากสกุลเงิน', 'สกุลเงินหลัก'] },
    quote: { type: 'text', aliases: ['to', 'เป็นสกุลเงิน', 'สกุลเงินอ้างอิง'] },
    rate: { type: 'number', aliases: ['อัตราแลกเปลี่ยน', 'อัตรา'] },
    ...CURRENCY_COLUMNS,
  },
  toRecords({ date, base, quote, rate, ...ratesByCurrency }) {
    if (Object.keys(ratesByCurrency).length === 0) return [{ date, base, quote, rate }];
    return Object.entries(ratesByCurrency)
      .filter(([, currencyRate]) => currencyRate !== undefined)
      .map(([currency, currencyRate]) => ({ date, base: base ?? 'EUR', quote: currency, rate: currencyRate }));
  },
  createRecordFilter(records) {
    const dates = [...new Set(records.map((record) => record.date))].sort();
    const latestDates = new Set(dates.slice(-MAX_FX_DATE_COUNT));
    return (record) => latestDates.has(record.date);
  },
};
