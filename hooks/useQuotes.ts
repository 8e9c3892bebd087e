import { useQueries } from '@tanstack/react-query';
import { MAX_SYMBOLS_PER_REQUEST } from '@tonkla/domain/schemas/common';
import type { Quote } from '@tonkla/domain/schemas/market';
import { useEffect, useState } from 'react';

import type { HttpClient } from '@/api/httpClient';
import { fetchQuotes } from '@/api/market';
import { useServices } from '@/services/context';
import { readQuotes, writeQuotes, type QuotesBySymbol } from '@/services/quoteCache';
import { splitIntoChunks } from '@/utils/chunks';

import { useQuotePolling } from './useMarket';
import { mapResource, useQueryOptionsBuilder, useResource, type Resource, type ResourceOptions } from './useResource';
import { useOwnerId } from './useSession';

/** A long list polls its quotes in fixed chunks, so that scrolling reuses the same requests and cache entries. */
const ROWS_PER_CHUNK = 12;

async function fetchQuotesBySymbol(http: HttpClient, symbols: string[]): Promise<QuotesBySymbol> {
  const responses = await Promise.all(
    splitIntoChunks(symbols, MAX_SYMBOLS_PER_REQUEST).map((chunk) => fetchQuotes(http, chunk)),
  );
  const quotes: QuotesBySymbol = Object.fromEntries(symbols.map((symbol) => [symbol, null]));
  for (const quote of responses.flat()) quotes[quote.symbol] = quote;
  return quotes;
}

/** Returns a function that gives the options to poll `symbols`, starting from their last known quotes. */
function useQuoteOptionsBuilder(): (symbols: string[]) => Omit<ResourceOptions<QuotesBySymbol>, 'key'> {
  const { storage } = useServices();
  const ownerId = useOwnerId();
  const polling = useQuotePolling<QuotesBySymbol>();

  return (symbols) => ({
    ...polling,
    async fetchData(http) {
      const quotes = await fetchQuotesBySymbol(http, symbols);
      writeQuotes(storage.findCache(ownerId), quotes);
      return quotes;
    },
    initialData: () => readQuotes(storage.findCache(ownerId), symbols)?.quotes,
    initialDataUpdatedAt: () => readQuotes(storage.findCache(ownerId), symbols)?.updatedAt,
    meta: { isTransient: true },
  });
}

/** The query is named by `listName`, so the known prices stay on screen when `symbols` changes. */
export function useQuotes(listName: string, symbols: string[]): Resource<QuotesBySymbol> {
  const cache = useServices().storage.findCache(useOwnerId());
  const buildQuoteOptions = useQuoteOptionsBuilder();
  const quotes = useResource({ ...buildQuoteOptions(symbols), key: ['quotes', listName], enabled: symbols.length > 0 });

  const { data, refetch } = quotes;
  const addedSymbols = data ? symbols.filter((symbol) => data[symbol] === undefined) : [];
  const addedSymbolsKey = addedSymbols.join();
  useEffect(() => {
    if (addedSymbolsKey) refetch();
  }, [addedSymbolsKey, refetch]);

  const addedQuotes = readQuotes(cache, addedSymbols)?.quotes;
  return addedQuotes ? { ...quotes, data: { ...data, ...addedQuotes } } : quotes;
}

export function useQuote(symbol: string): Resource<Quote | null> {
  return mapResource(useQuotes(`security:${symbol}`, [symbol]), (quotes) => quotes[symbol] ?? null);
}

type QuoteResults = Omit<Resource<QuotesBySymbol>, 'refetch'>;

/** Returns undefined while the quote of `symbol` is loading, and null if there is none or loading failed. */
export function selectQuote({ data, error }: QuoteResults, symbol: string): Quote | null | undefined {
  return error ? (data?.[symbol] ?? null) : data?.[symbol];
}

interface VisibleQuotes {
  quotes: QuoteResults;
  setVisibleRows(rowIndexes: number[]): void;
}

/** Polls the quotes of the rows in view. The neighbouring chunks show what is cached. */
export function useVisibleQuotes(symbols: string[]): VisibleQuotes {
  const buildQueryOptions = useQueryOptionsBuilder();
  const buildQuoteOptions = useQuoteOptionsBuilder();
  const [firstChunkIndex, setFirstChunkIndex] = useState(0);
  const [lastChunkIndex, setLastChunkIndex] = useState(0);

  const results = useQueries({
    queries: splitIntoChunks(symbols, ROWS_PER_CHUNK).flatMap((chunk, index) => {
      if (index < firstChunkIndex - 1 || index > lastChunkIndex + 1) return [];
      const isVisible = index >= firstChunkIndex && index <= lastChunkIndex;
      return buildQueryOptions({ ...buildQuoteOptions(chunk), key: ['quotes', chunk], enabled: isVisible });
    }),
  });

  return {
    quotes: {
      data: results.reduce<QuotesBySymbol>((quotes, result) => ({ ...quotes, ...result.data }), {}),
      error: results.find((result) => result.error)?.error ?? null,
    },
    setVisibleRows(rowIndexes) {
      if (rowIndexes.length === 0) return;
      setFirstChunkIndex(Math.floor(Math.min(...rowIndexes) / ROWS_PER_CHUNK));
      setLastChunkIndex(Math.floor(Math.max(...rowIndexes) / ROWS_PER_CHUNK));
    },
  };
}
