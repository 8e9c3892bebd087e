import Big from 'big.js';
import { formatValue, readXlsx, serialToDate, type Sheet } from 'hucre';

import { FileError } from './fileError';
import type { Table } from './types';

/** Wider and longer than any valid file. Without it, one formatted cell far away makes a sheet too large to read. */
const READ_RANGE = 'A1:ZZ500000';

/** Formats such as `000000` or `000-000-0000`, which show the leading zeros of an identifier. */
const ZERO_PADDED_FORMAT_PATTERN = /^0[0\s"\\-]*0$/;
const PERCENT_FORMAT_PATTERN = /[0#]\s?%/;

/** Excel stores a time of day as a date in the days before its epoch. */
const FIRST_EXCEL_YEAR = 1900;

/** The years 1927 to 2719, which include dates that were entered with a Buddhist year. */
const DATE_SERIALS = { min: 10_000, max: 299_999 };

/** Excel stores wall-clock time, which arrives in a Date's UTC fields with a floating-point error. */
function formatExcelDate(date: Date): string {
  const roundedDate = new Date(Math.round(date.getTime() / 1000) * 1000);
  return roundedDate.toISOString().slice(roundedDate.getUTCFullYear() < FIRST_EXCEL_YEAR ? 11 : 0, 19);
}

/** Returns undefined unless `cell` is the serial number of a date, as which a cell in a built-in Thai format is read. */
export function formatDateSerial(cell: unknown): string | undefined {
  const isSerial = typeof cell === 'number' && cell >= DATE_SERIALS.min && cell <= DATE_SERIALS.max;
  return isSerial ? formatExcelDate(serialToDate(cell)) : undefined;
}

/** Applies `numberFormat` only where it changes the meaning of `value`, and never where it only rounds. */
function convertCell(value: unknown, numberFormat = ''): unknown {
  if (value instanceof Date) return formatExcelDate(value);
  if (typeof value !== 'number') return value;
  if (PERCENT_FORMAT_PATTERN.test(numberFormat)) return new Big(value).times(100).prec(15).toNumber();
  return Number.isInteger(value) && ZERO_PADDED_FORMAT_PATTERN.test(numberFormat)
    ? formatValue(value, numberFormat)
    : value;
}

function convertSheet(sheet: Sheet, locationPrefix: string): Table {
  const rows = sheet.rows.map((cells, rowIndex) => ({
    location: `${locationPrefix}line ${rowIndex + 1}`,
    cells: cells.map((value, columnIndex) =>
      convertCell(value, sheet.cells?.get(`${rowIndex},${columnIndex}`)?.style?.numFmt),
    ),
  }));
  return { sheetName: sheet.name, rows };
}

/** Reads each visible sheet of an .xlsx file. */
export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  const { sheets } = await readXlsx(bytes, { readStyles: true, range: READ_RANGE }).catch((error: Error) => {
    throw new FileError(`Cannot be read as an .xlsx workbook of worksheets (${error.message})`);
  });
  const shownSheets = sheets.filter((sheet) => !sheet.hidden && !sheet.veryHidden && sheet.rows.length > 0);
  return shownSheets.map((sheet) => convertSheet(sheet, shownSheets.length > 1 ? `${sheet.name}, ` : ''));
}
