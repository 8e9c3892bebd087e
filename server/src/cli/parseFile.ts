import { MAX_OFFICE_RECORD_COUNT } from '@tonkla/domain/schemas/office';

import type { Fields, ImportKind } from './kinds/importKind';
import { countFilledCells, type FieldDefaults, type Header, type LocatedRows, locateRows } from './locateRows';
import { getCellText, parseCell, type Column, type FileConventions } from './table/columns';
import { inferDateOrder, type DateOrder } from './table/dateCells';
import { FileError, type RowIssue } from './table/fileError';
import { bindColumns, type ColumnBinding } from './table/header';
import { inferDecimalSeparator } from './table/numberCells';
import { readTables } from './table/readTables';
import type { TableRow } from './table/types';

export interface ParseOptions {
  encoding?: string;
  dateOrder?: DateOrder;
  defaults?: FieldDefaults;
}

export interface ParsedFile {
  records: { location: string; fields: Fields }[];
  issues: RowIssue[];
  skippedRowCount: number;
  ignoredHeaders: string[];
  ignoredSheetNames: string[];
}

interface ColumnReader extends ColumnBinding {
  readCell(cell: unknown): unknown;
}

function inferConventions(tables: LocatedRows[], { dateOrder }: ParseOptions): FileConventions {
  const collectTexts = (...types: Column['type'][]): string[] =>
    tables
      .flatMap(({ header, dataRows }) =>
        header.bindings
          .filter((binding) => types.includes(binding.column.type))
          .flatMap((binding) => [...new Set(dataRows.map((row) => row.cells[binding.cellIndex]))]),
      )
      .filter((cell) => typeof cell === 'string')
      .map(getCellText);
  return {
    dateOrder: dateOrder ?? inferDateOrder(collectTexts('date', 'instant')),
    decimalSeparator: inferDecimalSeparator(collectTexts('number')),
  };
}

function parseField(field: string, cell: unknown, column: Column, conventions: FileConventions): unknown {
  try {
    return parseCell(cell, column, conventions);
  } catch (error) {
    throw error instanceof FileError ? new FileError(`${field}: ${error.message}`) : error;
  }
}

/** Dates and choices are slow to parse and repeat from row to row, so each distinct cell is parsed once. */
function createColumnReader(binding: ColumnBinding, conventions: FileConventions): ColumnReader {
  const { field, column } = binding;
  const isMemoized = column.type === 'date' || column.type === 'instant' || column.choices !== undefined;
  const valuesByCell = new Map<unknown, unknown>();
  return {
    ...binding,
    readCell(cell) {
      if (!isMemoized) return parseField(field, cell, column, conventions);
      if (!valuesByCell.has(cell)) valuesByCell.set(cell, parseField(field, cell, column, conventions));
      return valuesByCell.get(cell);
    },
  };
}

function parseRow({ cells }: TableRow, header: Header, readers: ColumnReader[]): Fields {
  const headerWidth = header.row.cells.length;
  if (cells.length > headerWidth && countFilledCells(cells.slice(headerWidth)) > 0) {
    throw new FileError(
      `Has ${cells.length} cells but the header has ${headerWidth}; quote values that contain the delimiter`,
    );
  }
  if (countFilledCells(header.row.cells.slice(cells.length)) > 0) {
    throw new FileError(
      `Has ${cells.length} of the header's ${headerWidth} cells; the row is truncated or uses another delimiter`,
    );
  }

  const fields: Fields = {};
  for (const { field, cellIndex, language, readCell } of readers) {
    if (cells[cellIndex] === undefined) continue;
    const value = readCell(cells[cellIndex]);
    if (!language) {
      fields[field] = value;
    } else if (value !== undefined) {
      const text = fields[field];
      fields[field] = { ...(typeof text === 'object' ? text : { th: text, en: text }), [language]: value };
    }
  }
  return fields;
}

function parseDefaults(
  { columns }: ImportKind,
  { defaults = {} }: ParseOptions,
  conventions: FileConventions,
): [string, unknown][] {
  return Object.entries(defaults).flatMap(([field, text]) => {
    const column = columns[field];
    return column && text ? [[field, parseField(`--${field}`, text, column, conventions)]] : [];
  });
}

function validateRecord({ schema }: ImportKind, fields: Fields): void {
  const { error } = schema.safeParse(fields);
  if (!error) return;
  const causes = error.issues.map(({ path, message, code }) => {
    const isMissing = code !== 'custom' && fields[String(path[0])] === undefined;
    return `${path.join('.')}: ${isMissing ? 'The value is missing' : message}`;
  });
  throw new FileError(causes.join('; '));
}

/** Drops the records that `kind` does not send, and counts their rows as skipped. */
function applyRecordFilter(kind: ImportKind, parsedFile: ParsedFile): ParsedFile {
  const isNeeded = kind.createRecordFilter?.(parsedFile.records.map((record) => record.fields));
  if (!isNeeded) return parsedFile;
  const droppedRecords = parsedFile.records.filter((record) => !isNeeded(record.fields));
  return {
    ...parsedFile,
    records: parsedFile.records.filter((record) => isNeeded(record.fields)),
    skippedRowCount: parsedFile.skippedRowCount + new Set(droppedRecords.map((record) => record.location)).size,
  };
}

function listIgnoredHeaders({ header }: LocatedRows): string[] {
  return header.row.cells
    .map(getCellText)
    .filter((text, index) => text && !header.bindings.some((binding) => binding.cellIndex === index));
}

/** Turns a file into records of `kind`. A bad row becomes an issue; a problem with the whole file throws a FileError. */
export async function parseFile(
  name: string,
  bytes: Buffer,
  kind: ImportKind,
  options: ParseOptions = {},
): Promise<ParsedFile> {
  const tables = await readTables(
    { name, bytes, encoding: options.encoding },
    (cells) => bindColumns(cells, kind.columns).length,
  );
  const { locatedTables, ignoredSheetNames } = locateRows(tables, kind, options.defaults);
  const rowCount = locatedTables.reduce((sum, table) => sum + table.dataRows.length, 0);
  if (rowCount === 0) throw new FileError('The file has no rows below its header');
  if (rowCount > MAX_OFFICE_RECORD_COUNT) {
    throw new FileError(`Holds ${rowCount} rows; the limit is ${MAX_OFFICE_RECORD_COUNT}. Split the file`);
  }

  const conventions = inferConventions(locatedTables, options);
  const defaultValues = parseDefaults(kind, options, conventions);
  const ignoredHeaders = [...new Set(locatedTables.flatMap(listIgnoredHeaders))];
  const parsedFile: ParsedFile = { records: [], issues: [], skippedRowCount: 0, ignoredHeaders, ignoredSheetNames };

  for (const { header, dataRows } of locatedTables) {
    const readers = header.bindings.map((binding) => createColumnReader(binding, conventions));
    for (const row of dataRows) {
      try {
        const rowFields = parseRow(row, header, readers);
        for (const [field, value] of defaultValues) rowFields[field] ??= value;
        const records = kind.toRecords?.(rowFields) ?? [rowFields];
        if (records.length === 0) parsedFile.skippedRowCount += 1;
        for (const fields of records) {
          validateRecord(kind, fields);
          parsedFile.records.push({ location: row.location, fields });
        }
      } catch (error) {
        if (!(error instanceof FileError)) throw error;
        parsedFile.issues.push({ location: row.location, message: error.message });
      }
    }
  }
  return applyRecordFilter(kind, parsedFile);
}
