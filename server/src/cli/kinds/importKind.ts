import type { z } from 'zod';

import type { Column, Columns } from '../table/columns';

export type Fields = Record<string, unknown>;

export interface ImportKind {
  /** The schema that the server applies to the same records. */
  schema: z.ZodType;
  columns: Columns;
  /** Needed where a row is not exactly one record. Returning none skips the row. */
  toRecords?(fields: Fields): Fields[];
  /** Needed where the server has no use for some of a file's valid `records`. The filter accepts those to send. */
  createRecordFilter?(records: Fields[]): (fields: Fields) => boolean;
}

export const SYMBOL_COLUMN: Column = {
  type: 'text',
  required: true,
  aliases: ['ticker', 'stock symbol', 'security symbol', 'stock', 'security', 'หลักทรัพย์', 'ชื่อย่อหลักทรัพย์', 'ชื่อย่อ', 'หุ้น'],
};

export const DATE_COLUMN: Column = {
  type: 'date',
  required: true,
  aliases: ['DTYYYYMMDD', 'trade date', 'trading date', 'datetime', 'วันที่'],
};

export const PAYMENT_DATE_ALIASES = [
  'payment date',
  'pay date',
  'วันที่จ่าย',
  'วันจ่าย',
  'วันที่จ่ายเงินปันผล',
  'วันจ่ายปันผล',
  'วันที่จ่ายเงิน',
];
