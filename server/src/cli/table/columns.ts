import { normalizeDigits } from '@tonkla/domain/numberInput';

import { extractTimeOfDay, parseDateCell, parseInstantCell, type DateOrder } from './dateCells';
import { FileError } from './fileError';
import { parseNumberCell, type DecimalSeparator } from './numberCells';
import { formatDateSerial } from './readWorkbook';

/** The conventions that a whole file follows. */
export interface FileConventions {
  dateOrder: DateOrder | undefined;
  decimalSeparator: DecimalSeparator;
}

export interface Column {
  /** `localizedText` also accepts the pair of columns `<name> th` and `<name> en`. */
  type: 'text' | 'localizedText' | 'number' | 'date' | 'instant' | 'time' | 'boolean' | 'list';
  /** Headers besides the field's own name, in order of precedence. */
  aliases?: string[];
  /** Maps each valid value to its other spellings. */
  choices?: Record<string, string[]>;
  required?: boolean;
}

export type Columns = Record<string, Column>;

const BOOLEAN_CHOICES = { true: ['yes', 'y', '1', 'ใช่'], false: ['no', 'n', '0', 'ไม่', 'ไม่ใช่'] };
const EMPTY_PATTERN = /^[-–—]?$/;

/** Only outside text columns, where such a word can be a symbol. */
const MISSING_VALUE_PATTERN = /^(#?n\/?a|null|nan|none)$/i;

/** How Excel saves a long identifier that it took for a number. */
const SHORTENED_NUMBER_PATTERN = /^\d(\.\d+)?E\+\d\d$/;

/** Reduces a header or a choice to its letters and digits, so that `<Ex-Date>` matches `exDate`. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKC')
    .replace(/[^\p{L}\p{M}\p{N}%]/gu, '')
    .toLowerCase();
}

export function parseChoice(text: string, choices: Record<string, string[]>): string {
  const label = normalizeLabel(text);
  for (const [value, spellings] of Object.entries(choices)) {
    if ([value, ...spellings].some((spelling) => normalizeLabel(spelling) === label)) return value;
  }
  throw new FileError(`"${text}" is not one of ${Object.keys(choices).join(', ')}`);
}

/** Returns the trimmed text of a cell. Excel turns the symbol TRUE into a boolean. */
export function getCellText(cell: unknown): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'object') return JSON.stringify(cell);
  return typeof cell === 'boolean' ? String(cell).toUpperCase() : String(cell).trim();
}

/** Converts `cell` to the value that the record's schema expects. An empty cell gives undefined. */
export function parseCell(cell: unknown, { type, choices }: Column, conventions: FileConventions): unknown {
  const isTypedValue = (typeof cell === 'object' && cell !== null) || (typeof cell === 'number' && type === 'number');
  if (isTypedValue) return cell;

  const text = getCellText(cell);
  if (EMPTY_PATTERN.test(text)) return undefined;
  if (type === 'text' && SHORTENED_NUMBER_PATTERN.test(text)) {
    throw new FileError(`"${text}" has lost digits in a spreadsheet. Format the column as text and enter it again`);
  }
  if (type === 'text' || type === 'localizedText') return choices ? parseChoice(text, choices) : text;
  if (MISSING_VALUE_PATTERN.test(text)) return undefined;

  switch (type) {
    case 'number':
      return parseNumberCell(text, conventions.decimalSeparator);
    case 'date':
      return parseDateCell(formatDateSerial(cell) ?? text, conventions.dateOrder);
    case 'instant':
      return parseInstantCell(formatDateSerial(cell) ?? text, conventions.dateOrder);
    case 'time':
      // Thai writes 09:55 as 9.55.
      return extractTimeOfDay(normalizeDigits(text).replace(/^(\d+)\./, '$1:')) ?? text;
    case 'boolean':
      return parseChoice(text, BOOLEAN_CHOICES) === 'true';
    case 'list':
      return text.split(/\s*[,;|]\s*/).filter(Boolean);
  }
}
