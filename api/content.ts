import type { Page } from '@tonkla/domain/schemas/common';
import type {
  Content,
  ContentQuery,
  ContentSummary,
  Playlist,
  PlaylistDetail,
  Topic,
} from '@tonkla/domain/schemas/content';

import type { HttpClient } from './httpClient';

export function fetchContentFeed(http: HttpClient, query: ContentQuery): Promise<Page<ContentSummary>> {
  return http.sendPublic({ url: '/content', params: { ...query, topics: query.topics?.join(',') } });
}

export function fetchContent(http: HttpClient, id: string): Promise<Content> {
  return http.sendPublic({ url: `/content/${encodeURIComponent(id)}` });
}

export function fetchPlaylists(http: HttpClient): Promise<Playlist[]> {
  return http.sendPublic({ url: '/playlists' });
}

export function fetchPlaylist(http: HttpClient, id: string): Promise<PlaylistDetail> {
  return http.sendPublic({ url: `/playlists/${encodeURIComponent(id)}` });
}

export function fetchTopics(http: HttpClient): Promise<Topic[]> {
  return http.sendPublic({ url: '/topics' });
}
