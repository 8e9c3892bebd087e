import type {
  Content,
  ContentQuery,
  ContentSummary,
  Playlist,
  PlaylistDetail,
  Topic,
} from '@tonkla/domain/schemas/content';

import { hasStatus } from '@/api/apiError';
import { fetchContent, fetchContentFeed, fetchPlaylist, fetchPlaylists, fetchTopics } from '@/api/content';

import { type ListResource, useListedItem, usePagedResource } from './usePagedResource';
import { useResource, type Resource } from './useResource';

const PAGE_SIZE = 20;

type FeedFilter = Omit<ContentQuery, 'limit' | 'cursor'>;

export function useContentFeed(filter: FeedFilter): ListResource<ContentSummary> {
  return usePagedResource({
    key: ['contentFeed', filter],
    fetchPage: (http, cursor) => fetchContentFeed(http, { ...filter, limit: PAGE_SIZE, cursor }),
    isTransient: Boolean(filter.q),
  });
}

export function useContent(id: string): Resource<Content> {
  return useResource({ key: ['content', id], fetchData: (http) => fetchContent(http, id) });
}

/** Known from the feed until the whole item has loaded. */
export function useContentSummary(id: string): Resource<ContentSummary> {
  const content = useContent(id);
  const listedContent = useListedItem<ContentSummary>('contentFeed', (item) => item.id === id);
  return content.data || hasStatus(content.error, 404) ? content : { ...content, data: listedContent };
}

export function usePlaylists(): Resource<Playlist[]> {
  return useResource({ key: ['playlists'], fetchData: fetchPlaylists });
}

/** Stays without data if there is no `id`. */
export function usePlaylist(id = ''): Resource<PlaylistDetail> {
  return useResource({ key: ['playlist', id], fetchData: (http) => fetchPlaylist(http, id), enabled: id !== '' });
}

export function useTopics(): Resource<Topic[]> {
  return useResource({ key: ['topics'], fetchData: fetchTopics });
}
