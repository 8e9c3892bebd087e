import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type { Page } from '@tonkla/domain/schemas/common';
import { useMemo } from 'react';

import type { HttpClient } from '@/api/httpClient';
import { useServices } from '@/services/context';
import { createCachedQueryOptions } from '@/services/queryCache';

import type { Resource } from './useResource';
import { useOwnerId } from './useSession';

/** A list that may have further pages. */
export interface ListResource<Item> extends Resource<Item[]> {
  isLoadingMore?: boolean;
  loadMore?(): void;
}

interface PagedResourceOptions<Item> {
  key: QueryKey;
  fetchPage(http: HttpClient, cursor: string | undefined): Promise<Page<Item>>;
  enabled?: boolean;
  isTransient?: boolean;
}

export function usePagedResource<Item>({
  key,
  fetchPage,
  enabled = true,
  isTransient,
}: PagedResourceOptions<Item>): ListResource<Item> {
  const { http, storage } = useServices();
  const ownerId = useOwnerId();
  const isFocused = useIsFocused();

  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    ...createCachedQueryOptions<InfiniteData<Page<Item>, string>>(storage, ownerId, key),
    queryFn: ({ pageParam }) => fetchPage(http, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    enabled: enabled && isFocused,
    meta: { isPaged: true, isTransient },
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  async function loadMore(): Promise<void> {
    if (!hasNextPage || isFetchingNextPage) return;
    // While a refresh is running, the first call only waits for it. Cancelling it would leave the old pages on screen.
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.isSuccess && result.hasNextPage && result.data.pages.length === data?.pages.length) {
      await fetchNextPage({ cancelRefetch: false });
    }
  }

  return { data: items, error, refetch, isLoadingMore: isFetchingNextPage, loadMore };
}

/** Finds an item in the loaded pages of `resourceName`, so that its own screen can show it before a response. */
export function useListedItem<Item>(resourceName: string, isMatch: (item: Item) => boolean): Item | undefined {
  const { queryClient } = useServices();
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: [useOwnerId(), resourceName] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find(isMatch);
}
