/** Case and whitespace are not significant in a symbol: `s & j` is `S&J`. */
export function normalizeSymbol(symbol: string): string {
  return normalizeSearchText(symbol).toUpperCase();
}

/** Normalizes both sides of a substring search. Zero-width spaces are common in pasted Thai text. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200B]/g, '')
    .toLowerCase();
}
