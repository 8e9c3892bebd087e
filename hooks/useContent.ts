import type {
  Content,
  ContentQuery,
  ContentSummary,
  Playlist,
  PlaylistDetail,
  Topic,
} from '@tonkla/domain/schemas/content';

import { fetchContent, fetchContentFeed, fetchPlaylist, fetchPlaylists, fetchTopics } from '@/api/content';

import { usePagedResource, type ListResource } from './usePagedResource';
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

export function usePlaylists(): Resource<Playlist[]> {
  return useResource({ key: ['playlists'], fetchData: fetchPlaylists });
}

export function usePlaylist(id: string): Resource<PlaylistDetail> {
  return useResource({ key: ['playlist', id], fetchData: (http) => fetchPlaylist(http, id) });
}

export function useTopics(): Resource<Topic[]> {
  return useResource({ key: ['topics'], fetchData: fetchTopics });
}
