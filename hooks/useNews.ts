import { MAX_SYMBOLS_PER_REQUEST, type Page } from '@tonkla/domain/schemas/common';
import type { NewsItem, NewsQuery } from '@tonkla/domain/schemas/news';

import { fetchNews, fetchNewsItem } from '@/api/news';

import { useQuotePolling } from './useMarket';
import { usePagedResource, type ListResource } from './usePagedResource';
import { mapResource, useResource, type Resource } from './useResource';
import { useWatchlist } from './useWatchlist';

const PAGE_SIZE = 20;
const CURRENT_ALERT_LIMIT = 3;
const CURRENT_ALERT_POLL_INTERVAL_MS = 60_000;

type NewsFilter = Partial<Pick<NewsQuery, 'kind' | 'symbols' | 'limit'>>;

export function useNews(filter: NewsFilter, enabled = true): ListResource<NewsItem> {
  return usePagedResource({
    key: ['news', filter],
    fetchPage: (http, cursor) => fetchNews(http, { ...filter, limit: filter.limit ?? PAGE_SIZE, cursor }),
    enabled,
  });
}

export function useFollowedNews(limit?: number): ListResource<NewsItem> {
  const watchlist = useWatchlist();
  const symbols = (watchlist.data ?? [])
    .map((security) => security.symbol)
    .slice(0, MAX_SYMBOLS_PER_REQUEST)
    .sort();
  const news = useNews({ symbols, limit }, symbols.length > 0);
  return symbols.length > 0 ? news : mapResource(watchlist, () => []);
}

export function useNewsItem(id: string): Resource<NewsItem> {
  return useResource({ key: ['newsItem', id], fetchData: (http) => fetchNewsItem(http, id) });
}

/** Returns the halts and warnings in force, for one security or for the whole market. */
export function useCurrentAlerts(symbol?: string): NewsItem[] {
  const query = { current: true, symbols: symbol ? [symbol] : undefined, limit: CURRENT_ALERT_LIMIT };
  const alerts = useResource({
    key: ['currentAlerts', query],
    fetchData: (http) => fetchNews(http, query),
    refetchInterval: useQuotePolling<Page<NewsItem>>(CURRENT_ALERT_POLL_INTERVAL_MS).refetchInterval,
  });
  return alerts.data?.items ?? [];
}
