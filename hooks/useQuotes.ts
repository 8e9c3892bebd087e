import { useQueries } from '@tanstack/react-query';
import { MAX_SYMBOLS_PER_REQUEST } from '@tonkla/domain/schemas/common';
import type { Quote } from '@tonkla/domain/schemas/market';
import { useEffect, useState } from 'react';

import type { HttpClient } from '@/api/httpClient';
import { fetchQuotes } from '@/api/market';
import { splitIntoChunks } from '@/utils/chunks';

import { useQuotePolling } from './useMarket';
import { mapResource, useQueryOptionsBuilder, useResource, type Resource } from './useResource';

/** A long list polls its quotes in fixed chunks, so that scrolling reuses the same requests and cache entries. */
const ROWS_PER_CHUNK = 12;

/** Null marks a symbol that was requested but has no quote. */
export type QuotesBySymbol = Partial<Record<string, Quote | null>>;

async function fetchQuotesBySymbol(http: HttpClient, symbols: string[]): Promise<QuotesBySymbol> {
  const responses = await Promise.all(
    splitIntoChunks(symbols, MAX_SYMBOLS_PER_REQUEST).map((chunk) => fetchQuotes(http, chunk)),
  );
  const quotes: QuotesBySymbol = Object.fromEntries(symbols.map((symbol) => [symbol, null]));
  for (const quote of responses.flat()) quotes[quote.symbol] = quote;
  return quotes;
}

/** The cache entry is named by `listName`, so the known prices stay on screen when `symbols` changes offline. */
export function useQuotes(listName: string, symbols: string[]): Resource<QuotesBySymbol> {
  const quotes = useResource({
    key: ['quotes', listName],
    fetchData: (http) => fetchQuotesBySymbol(http, symbols),
    enabled: symbols.length > 0,
    ...useQuotePolling<QuotesBySymbol>(),
  });

  const { data, refetch } = quotes;
  const addedSymbols = data ? symbols.filter((symbol) => data[symbol] === undefined).join() : '';
  useEffect(() => {
    if (addedSymbols) refetch();
  }, [addedSymbols, refetch]);
  return quotes;
}

export function useQuote(symbol: string): Resource<Quote | null> {
  return mapResource(useQuotes(`security:${symbol}`, [symbol]), (quotes) => quotes[symbol] ?? null);
}

interface VisibleQuotes {
  quotes: QuotesBySymbol;
  setVisibleRows(rowIndexes: number[]): void;
}

/** Polls the quotes of the rows in view. The neighbouring chunks show what is cached. */
export function useVisibleQuotes(symbols: string[]): VisibleQuotes {
  const buildQueryOptions = useQueryOptionsBuilder();
  const polling = useQuotePolling<QuotesBySymbol>();
  const [firstChunkIndex, setFirstChunkIndex] = useState(0);
  const [lastChunkIndex, setLastChunkIndex] = useState(0);

  const results = useQueries({
    queries: splitIntoChunks(symbols, ROWS_PER_CHUNK).flatMap((chunk, index) => {
      if (index < firstChunkIndex - 1 || index > lastChunkIndex + 1) return [];
      const isVisible = index >= firstChunkIndex && index <= lastChunkIndex;
      return buildQueryOptions({
        key: ['quotes', chunk],
        fetchData: (http) => fetchQuotesBySymbol(http, chunk),
        enabled: isVisible,
        ...polling,
      });
    }),
  });

  return {
    quotes: results.reduce<QuotesBySymbol>((quotes, result) => ({ ...quotes, ...result.data }), {}),
    setVisibleRows(rowIndexes) {
      if (rowIndexes.length === 0) return;
      setFirstChunkIndex(Math.floor(Math.min(...rowIndexes) / ROWS_PER_CHUNK));
      setLastChunkIndex(Math.floor(Math.max(...rowIndexes) / ROWS_PER_CHUNK));
    },
  };
}
