import type { UseQueryOptions } from '@tanstack/react-query';
import type {
  HistoryRange,
  Market,
  MarketStat,
  PricePoint,
  RankCategory,
  Sector,
  Security,
  TopRank,
  TradingSchedule,
} from '@tonkla/domain/schemas/market';
import {
  DEFAULT_TRADING_SESSIONS,
  QUOTE_POLL_INTERVAL_MS,
  canQuotesHaveChanged,
  getMarketStatus,
  shouldPollQuotes,
  type TradingCalendar,
} from '@tonkla/domain/tradingCalendar';
import { millisecondsInDay } from 'date-fns/constants';

import { hasStatus } from '@/api/apiError';
import {
  fetchHistory,
  fetchMarketStat,
  fetchSectors,
  fetchSecurities,
  fetchSecurity,
  fetchTopRanks,
  fetchTradingSchedule,
} from '@/api/market';

import { type ListResource, useListedItem, usePagedResource } from './usePagedResource';
import { useResource, type Resource, type ResourceUsage } from './useResource';
import { useWatchlist } from './useWatchlist';

/** The server keeps one intraday point a minute. */
const CHART_POLL_INTERVAL_MS = 60_000;
const MIN_QUOTE_AGE_MS = 2000;
const SECURITIES_PAGE_SIZE = 120;
const DEFAULT_CALENDAR: TradingCalendar = { sessions: DEFAULT_TRADING_SESSIONS, holidays: [] };

export function useTradingSchedule({ isBackground = true }: ResourceUsage = {}): Resource<TradingSchedule> {
  return useResource({ key: ['tradingSchedule'], fetchData: fetchTradingSchedule, meta: { isBackground } });
}

export function useTradingCalendar(): TradingCalendar {
  return useTradingSchedule().data ?? DEFAULT_CALENDAR;
}

/** Returns the options that poll while the market is open and, once the closing prices are in, leave it to a pull. */
export function useQuotePolling<Data>(
  intervalMs = QUOTE_POLL_INTERVAL_MS,
): Pick<UseQueryOptions<Data>, 'staleTime' | 'refetchInterval'> {
  const calendar = useTradingCalendar();
  return {
    staleTime({ state }) {
      const isFromDisk = state.dataUpdateCount === 0;
      if (isFromDisk) return 0;
      return canQuotesHaveChanged(calendar, new Date(state.dataUpdatedAt), new Date()) ? MIN_QUOTE_AGE_MS : Infinity;
    },
    refetchInterval() {
      const now = new Date();
      if (shouldPollQuotes(calendar, now)) return intervalMs;
      const { nextChangeAt } = getMarketStatus(calendar, now);
      return nextChangeAt ? Math.min(Date.parse(nextChangeAt) - now.getTime(), millisecondsInDay) : false;
    },
  };
}

export function useMarketStat(market: Market): Resource<MarketStat> {
  return useResource({
    key: ['marketStat', market],
    fetchData: (http) => fetchMarketStat(http, market),
    ...useQuotePolling<MarketStat>(),
  });
}

export function useTopRanks(market: Market, category: RankCategory): Resource<TopRank[]> {
  return useResource({
    key: ['topRanks', market, category],
    fetchData: (http) => fetchTopRanks(http, market, category),
    ...useQuotePolling<TopRank[]>(),
  });
}

function useHistory(symbol: string, range: HistoryRange, enabled = true): Resource<PricePoint[]> {
  const polling = useQuotePolling<PricePoint[]>(CHART_POLL_INTERVAL_MS);
  return useResource({
    key: ['history', symbol, range],
    fetchData: (http) => fetchHistory(http, symbol, range),
    enabled,
    ...polling,
  });
}

/** Without `chosenRange`, gives the day's prices, or the month's when there are only closing prices. */
export function useChartHistory(
  symbol: string,
  chosenRange?: HistoryRange,
): { range: HistoryRange; history: Resource<PricePoint[]> } {
  const intradayPoints = useHistory(symbol, '1D', !chosenRange).data;
  const range = chosenRange ?? (intradayPoints && intradayPoints.length < 2 ? '1M' : '1D');
  return { range, history: useHistory(symbol, range) };
}

/** A security that was never opened may be known from the watchlist or a price list. */
export function useSecurity(symbol: string): Resource<Security> {
  const security = useResource({ key: ['security', symbol], fetchData: (http) => fetchSecurity(http, symbol) });
  const followedSecurity = useWatchlist().data?.find((item) => item.symbol === symbol);
  const listedSecurity = useListedItem<Security>('securities', (item) => item.symbol === symbol);
  return security.data || hasStatus(security.error, 404)
    ? security
    : { ...security, data: followedSecurity ?? listedSecurity };
}

export function useSectors(): Resource<Sector[]> {
  return useResource({ key: ['sectors'], fetchData: fetchSectors, meta: { isBackground: true } });
}

export function useSecuritySearch(q: string, sector: string): ListResource<Security> {
  return usePagedResource({
    key: ['securities', q, sector],
    fetchPage: (http, cursor) => fetchSecurities(http, { q, sector, cursor, limit: SECURITIES_PAGE_SIZE }),
    isTransient: q !== '',
  });
}
