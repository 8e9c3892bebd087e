import type { Page } from '@tonkla/domain/schemas/common';
import type { NewsItem, NewsQuery } from '@tonkla/domain/schemas/news';

import type { HttpClient } from './httpClient';

export function fetchNews(http: HttpClient, query: NewsQuery): Promise<Page<NewsItem>> {
  return http.sendPublic({ url: '/news', params: { ...query, symbols: query.symbols?.join(',') } });
}

export function fetchNewsItem(http: HttpClient, id: string): Promise<NewsItem> {
  return http.sendPublic({ url: `/news/${encodeURIComponent(id)}` });
}
