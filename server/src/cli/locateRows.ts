import { IMPORT_KINDS } from './kinds';
import type { ImportKind } from './kinds/importKind';
import { type Column, getCellText } from './table/columns';
import { FileError } from './table/fileError';
import { bindColumns, type ColumnBinding } from './table/header';
import { MAX_HEADER_ROW_INDEX } from './table/readTables';
import type { Table, TableRow } from './table/types';

const TOTAL_LABEL_PATTERN = /^(Total|Grand [Tt]otal|รวม|รวมทั้งสิ้น)$/;
const NOTE_PATTERN = /^[*#]|^\D+:\s|^หมายเหตุ/;

/** A header belongs to another kind if that kind matches at least this many times more of its columns. */
const WRONG_KIND_RATIO = 3;

/** Values for fields that the file has no column for. Each key is also a command-line option. */
export type FieldDefaults = Record<string, string | undefined>;

export interface Header {
  row: TableRow;
  bindings: ColumnBinding[];
}

export interface LocatedRows {
  header: Header;
  dataRows: TableRow[];
}

export function countFilledCells(cells: unknown[]): number {
  return cells.filter((cell) => getCellText(cell) !== '').length;
}

/** Finds the row that matches the most columns. */
function findHeader(rows: TableRow[], { columns }: ImportKind): Header | undefined {
  return rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .map((row) => ({ row, bindings: bindColumns(row.cells, columns) }))
    .sort((left, right) => right.bindings.length - left.bindings.length)[0];
}

function listMissingColumns({ columns }: ImportKind, bindings: ColumnBinding[]): [string, Column][] {
  return Object.entries(columns).filter(
    ([field, column]) => column.required && !bindings.some((binding) => binding.field === field),
  );
}

/** Without this check, any file with a date column would pass as holidays. */
function findLikelierKind(header: Header, defaults: FieldDefaults): string | undefined {
  const likelierEntry = Object.entries(IMPORT_KINDS).find(([, kind]) => {
    const bindings = bindColumns(header.row.cells, kind.columns);
    const isComplete = listMissingColumns(kind, bindings).every(([field]) => field in defaults);
    return isComplete && bindings.length >= header.bindings.length * WRONG_KIND_RATIO;
  });
  return likelierEntry?.[0];
}

function assertHeaderValid(header: Header, kind: ImportKind, defaults: FieldDefaults): void {
  const { location } = header.row;
  const missingColumns = listMissingColumns(kind, header.bindings).filter(([field]) => !defaults[field]);
  if (missingColumns.length > 0) {
    const names = missingColumns.map(([field]) => (field in defaults ? `${field} (or pass --${field})` : field));
    const hints = missingColumns.flatMap(([field, { aliases }]) =>
      aliases ? [`${field} may also be headed: ${aliases.join(', ')}`] : [],
    );
    throw new FileError([`${location}: The header has no column for ${names.join(', ')}`, ...hints].join('\n'));
  }

  const ambiguousBinding = header.bindings.find((binding) => binding.isAmbiguous);
  if (ambiguousBinding) throw new FileError(`${location}: Two columns are named ${ambiguousBinding.field}`);

  const likelierKind = findLikelierKind(header, defaults);
  if (likelierKind)
    throw new FileError(`${location}: The header is that of ${likelierKind}. Import the file as that kind`);
}

/** Drops the title rows, repeats of the header from joined files, and a closing total or note such as "Source: …". */
function selectDataRows(rows: TableRow[], header: Header): TableRow[] {
  const headerTexts = header.row.cells.map(getCellText);
  const isHeader = ({ cells }: TableRow): boolean =>
    headerTexts.every((text, index) => getCellText(cells[index]) === text);
  const isFooter = ({ cells }: TableRow): boolean =>
    TOTAL_LABEL_PATTERN.test(getCellText(cells[0])) ||
    (countFilledCells(cells) === 1 && NOTE_PATTERN.test(getCellText(cells[0])));

  const dataRows = rows.slice(rows.indexOf(header.row) + 1).filter((row) => !isHeader(row));
  return dataRows.slice(0, dataRows.findLastIndex((row) => !isFooter(row)) + 1);
}

/** Finds the header and the data rows of each of `tables` that holds `kind`, and names the sheets that do not. */
export function locateRows(
  tables: Table[],
  kind: ImportKind,
  defaults: FieldDefaults = {},
): { locatedTables: LocatedRows[]; ignoredSheetNames: string[] } {
  const candidates = tables.flatMap(({ sheetName = '', rows }) => {
    const filledRows = rows.filter((row) => row.cells.some((cell) => getCellText(cell) !== ''));
    const header = findHeader(filledRows, kind);
    return header ? [{ sheetName, header, dataRows: selectDataRows(filledRows, header) }] : [];
  });
  if (candidates.length === 0) throw new FileError('The file is empty');

  // A sheet with most of the columns is data with a mistake, which must be refused and not ignored.
  const maxBindingCount = Math.max(...candidates.map(({ header }) => header.bindings.length));
  const holdsKind = ({ header }: LocatedRows): boolean =>
    header.bindings.length * 2 > maxBindingCount || maxBindingCount === 0;
  const locatedTables = candidates.filter(holdsKind);
  for (const { header } of locatedTables) assertHeaderValid(header, kind, defaults);

  const ignoredSheetNames = candidates.filter((table) => !holdsKind(table)).map((table) => table.sheetName);
  return { locatedTables, ignoredSheetNames };
}
