import Big from 'big.js';

const THAI_DIGITS = '๐๑๒๓๔๕๖๗๘๙';

/** Accepted notations, in order of precedence: `1,250` is 1250 and `1.250` is 1.25, as written in Thailand. */
const NOTATIONS = [
  { pattern: /^(\d+\.?\d*|\.\d+)$/, groupSeparator: '' },
  { pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, groupSeparator: ',' },
  { pattern: /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/, groupSeparator: ' ' },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+,\d+$/, groupSeparator: '.' },
  { pattern: /^(\d+,\d{0,2}|0?,\d+)$/, groupSeparator: '' },
];

/** Converts Thai and full-width digits to ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[๐-๙]/g, (digit) => String(THAI_DIGITS.indexOf(digit)));
}

/** Parses a number as people type it. Returns null if `text` is blank or not a number. */
export function parseNumberInput(text: string): Big | null {
  const signedText = normalizeDigits(text).trim().replace('−', '-');
  const unsignedText = signedText.replace(/^[+-]/, '');
  const notation = NOTATIONS.find(({ pattern }) => pattern.test(unsignedText));
  if (!notation) return null;

  const magnitude = new Big(unsignedText.replaceAll(notation.groupSeparator, '').replace(',', '.'));
  return signedText.startsWith('-') ? magnitude.neg() : magnitude;
}
