import type { WatchItem } from '@tonkla/domain/schemas/watchlist';

import type { HttpClient } from './httpClient';

export function fetchWatchlist(http: HttpClient): Promise<WatchItem[]> {
  return http.sendAsMember({ url: '/me/watchlist' });
}

export function addWatchItem(http: HttpClient, symbol: string): Promise<WatchItem> {
  return http.sendAsMember({ method: 'POST', url: '/me/watchlist', data: { symbol } });
}

export function removeWatchItem(http: HttpClient, symbol: string): Promise<void> {
  return http.sendAsMember({ method: 'DELETE', url: '/me/watchlist', params: { symbol } });
}
