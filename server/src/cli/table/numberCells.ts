import { parseNumberInput } from '@tonkla/domain/numberInput';

import { FileError } from './fileError';

export type DecimalSeparator = 'point' | 'comma' | 'mixed';

const UNIT_PATTERN = /฿|THB|บาท|%/gi;
const PLAIN_NUMBER_PATTERN = /^\d+(\.\d+)?(e[+-]?\d{1,2})?$/i;

// A separator is certainly decimal unless exactly three digits follow a nonzero integer.
const DECIMAL_COMMA_PATTERN = /,(\d{1,2}|\d{4,})\D*$|(^|[^\d.,])0,|\.\d{3},/;
const DECIMAL_POINT_PATTERN = /\.(\d{1,2}|\d{4,})\D*$|(^|[^\d.,])0\.|,\d{3}\./;
const AMBIGUOUS_PATTERN = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;

/** Decides for a whole file, because `1,250` alone can be 1250 or 1.25. */
export function inferDecimalSeparator(texts: string[]): DecimalSeparator {
  if (!texts.some((text) => text.includes(',') && DECIMAL_COMMA_PATTERN.test(text))) return 'point';
  return texts.some((text) => DECIMAL_POINT_PATTERN.test(text)) ? 'mixed' : 'comma';
}

export function parseNumberCell(cellText: string, decimalSeparator: DecimalSeparator): number {
  if (decimalSeparator === 'point' && PLAIN_NUMBER_PATTERN.test(cellText)) return Number(cellText);
  if (decimalSeparator === 'mixed' && AMBIGUOUS_PATTERN.test(cellText)) {
    throw new FileError(`"${cellText}" is ambiguous, because the file uses both decimal points and decimal commas`);
  }

  let text = cellText.replace(UNIT_PATTERN, '').replace(/^\((.*)\)$/, '-$1');
  if (decimalSeparator === 'comma') text = text.replace(/[.,]/g, (separator) => (separator === ',' ? '.' : ','));
  const value = parseNumberInput(text);
  if (!value) throw new FileError(`"${cellText}" is not a number`);
  return value.toNumber();
}
