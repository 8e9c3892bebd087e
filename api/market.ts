import type { Page } from '@tonkla/domain/schemas/common';
import type { CalendarQuery, CorporateAction } from '@tonkla/domain/schemas/corporateActions';
import type {
  HistoryRange,
  Market,
  MarketStat,
  PricePoint,
  Quote,
  RankCategory,
  Sector,
  Security,
  TopRank,
  TradingSchedule,
} from '@tonkla/domain/schemas/market';

import type { HttpClient } from './httpClient';

export function fetchQuotes(http: HttpClient, symbols: string[]): Promise<Quote[]> {
  return http.sendPoll({ url: '/quotes', params: { symbols: symbols.join(',') } });
}

export function fetchMarketStat(http: HttpClient, market: Market): Promise<MarketStat> {
  return http.sendPoll({ url: '/market/stat', params: { market } });
}

export function fetchTopRanks(http: HttpClient, market: Market, category: RankCategory): Promise<TopRank[]> {
  return http.sendPoll({ url: '/market/top', params: { market, category } });
}

export function fetchTradingSchedule(http: HttpClient): Promise<TradingSchedule> {
  return http.sendPublic({ url: '/market/schedule' });
}

export function fetchSecurities(
  http: HttpClient,
  params: { q?: string; sector?: string; cursor?: string; limit: number },
): Promise<Page<Security>> {
  return http.sendPublic({ url: '/securities', params });
}

export function fetchSecurity(http: HttpClient, symbol: string): Promise<Security> {
  return http.sendPublic({ url: `/securities/${encodeURIComponent(symbol)}` });
}

export function fetchSectors(http: HttpClient): Promise<Sector[]> {
  return http.sendPublic({ url: '/sectors' });
}

export function fetchHistory(http: HttpClient, symbol: string, range: HistoryRange): Promise<PricePoint[]> {
  return http.sendPublic({ url: '/history', params: { symbol, range } });
}

export function fetchCorporateActions(http: HttpClient, query: CalendarQuery): Promise<CorporateAction[]> {
  return http.sendPublic({ url: '/calendar', params: { ...query, symbols: query.symbols?.join(',') } });
}
