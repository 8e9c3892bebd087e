import path from 'node:path';

import { parse as parseHtml } from 'node-html-parser';
import Papa from 'papaparse';
import { z } from 'zod';

import { FileError } from './fileError';
import { readWorkbook } from './readWorkbook';
import type { Table, TableRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'];

/** How many title rows may precede the header. */
export const MAX_HEADER_ROW_INDEX = 30;

interface TableFile {
  name: string;
  bytes: Buffer;
  encoding?: string;
}

/** Tells how well `cells` match the expected header. A higher score is better. */
type HeaderScorer = (cells: unknown[]) => number;

function decodeText(bytes: Buffer, encoding: string): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new FileError(
      `Cannot be read as ${encoding}. Name its encoding with --encoding, such as windows-874 or utf-16le`,
    );
  }
}

/** Returns a function that maps ascending offsets in `text` to `line <number>`. Lines end at LF. */
function createLineLocator(text: string): (offset: number) => string {
  let lineNumber = 1;
  let nextLineFeed = text.indexOf('\n');
  return (offset) => {
    while (nextLineFeed !== -1 && nextLineFeed < offset) {
      lineNumber += 1;
      nextLineFeed = text.indexOf('\n', nextLineFeed + 1);
    }
    return `line ${lineNumber}`;
  };
}

/** Papa Parse recognizes an opening quote only directly after `delimiter`. */
function trimBeforeOpeningQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`[${delimiter}] +"(?=[^"${delimiter}\\n])`, 'g'), `${delimiter}"`);
}

function readDelimitedText(rawText: string, scoreHeader: HeaderScorer): TableRow[] {
  // Papa Parse accepts one kind of line ending per file.
  const untrimmedText = rawText.replaceAll(rawText.includes('\n') ? '\r\n' : '\r', '\n');

  // A title row misleads Papa Parse's own guess, so the delimiter is the one that reveals the header.
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(trimBeforeOpeningQuotes(untrimmedText, delimiter), {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_ROW_INDEX,
      fastMode: false,
    });
    return Math.max(0, ...data.map(scoreHeader));
  });
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
  const text = trimBeforeOpeningQuotes(untrimmedText, delimiter);

  const rows: TableRow[] = [];
  const getLocation = createLineLocator(text);
  let rowOffset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors: [error], meta }) {
      const location = getLocation(rowOffset);
      if (error) throw new FileError(`${location}: ${error.message}`);
      rows.push({ location, cells });
      rowOffset = meta.cursor;
    },
  });
  return rows;
}

function readHtmlTable(rawHtml: string): TableRow[] {
  // The exchange's file leaves a <strong> open, which makes the parser merge all following rows.
  const html = rawHtml.replace(/<\/?(strong|b|i|font|span|div)\b[^>]*>/gi, '');
  const getLocation = createLineLocator(html);
  const rowElements = parseHtml(html).querySelectorAll('tr');
  if (rowElements.length === 0) throw new FileError("Is not the exchange's HTML table. Save it as .xlsx or CSV");
  return rowElements.map((row) => ({
    location: getLocation(row.range[0]),
    cells: row.querySelectorAll('td, th').map((cell) => cell.text.replace(/\s+/g, ' ')),
  }));
}

function parseJsonRecords(text: string): Record<string, unknown>[] {
  try {
    return z.array(z.record(z.string(), z.unknown())).parse(JSON.parse(text));
  } catch (error) {
    throw new FileError(
      error instanceof SyntaxError ? `Invalid JSON: ${error.message}` : 'Expected a JSON array of objects',
    );
  }
}

function readJsonRecords(text: string): TableRow[] {
  const records = parseJsonRecords(text);
  const keys = [...new Set(records.flatMap(Object.keys))];
  const rows = records.map((record, index) => ({
    location: `record ${index + 1}`,
    cells: keys.map((key) => record[key]),
  }));
  return [{ location: 'keys', cells: keys }, ...rows];
}

/** Reads a file of any supported format as tables of cells. The keys of JSON records become a header row. */
export async function readTables({ name, bytes, encoding }: TableFile, scoreHeader: HeaderScorer): Promise<Table[]> {
  switch (path.extname(name).toLowerCase()) {
    case '.xlsx':
      return readWorkbook(bytes);
    case '.xls':
      return [{ rows: readHtmlTable(decodeText(bytes, encoding ?? 'windows-874')) }];
    case '.json':
      return [{ rows: readJsonRecords(decodeText(bytes, encoding ?? 'utf-8')) }];
    default:
      return [{ rows: readDelimitedText(decodeText(bytes, encoding ?? 'utf-8'), scoreHeader) }];
  }
}
