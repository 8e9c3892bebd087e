import type { Quote } from '@tonkla/domain/schemas/market';

import type { DiskCache } from './diskCache';

// Quotes are stored by symbol, not by list, so that a price seen on one screen is known offline on every other.

/** Null marks a symbol that was requested but has no quote. */
export type QuotesBySymbol = Partial<Record<string, Quote | null>>;

interface StoredQuotes {
  quotes: QuotesBySymbol;
  /** When the oldest of them was fetched. */
  updatedAt: number;
}

const KEY_PREFIX = 'quote:';

export function writeQuotes(cache: DiskCache | undefined, quotes: QuotesBySymbol): void {
  const updatedAt = Date.now();
  for (const [symbol, data] of Object.entries(quotes)) cache?.writeEntry(KEY_PREFIX + symbol, { data, updatedAt });
}

/** Returns undefined if none of `symbols` is stored. */
export function readQuotes(cache: DiskCache | undefined, symbols: string[]): StoredQuotes | undefined {
  const entries = symbols.flatMap((symbol) => {
    const entry = cache?.readEntry(KEY_PREFIX + symbol);
    return entry ? [{ symbol, ...entry }] : [];
  });
  if (entries.length === 0) return undefined;
  return {
    quotes: Object.fromEntries(entries.map(({ symbol, data }) => [symbol, data as Quote | null])),
    updatedAt: Math.min(...entries.map((entry) => entry.updatedAt)),
  };
}
