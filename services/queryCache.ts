import { hashKey, QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import { hasErrorCode, hasStatus } from '@/api/apiError';

import type { DeviceStorage } from './deviceStorage';

const DEFAULT_STALE_TIME_MS = 10_000;

/** The resources that hold the depository's records. */
const HOLDER_RESOURCES = ['holderRegistrations', 'payments', 'holderRequests', 'income'];

interface QueryMeta extends Record<string, unknown> {
  /** The data is never written to disk. */
  isTransient?: boolean;
  /** The data is not a screen's content, so it does not affect the "Last updated" banner. */
  isBackground?: boolean;
  /** The data is paged. Only its first page is written to disk. */
  isPaged?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

export interface CachedQueryOptions<Data> {
  queryKey: QueryKey;
  initialData(): Data | undefined;
  initialDataUpdatedAt(): number | undefined;
}

/** Every query key starts with its owner's id, so one person's data can never be shown to another. */
export function createCachedQueryOptions<Data>(
  storage: DeviceStorage,
  ownerId: string,
  key: QueryKey,
): CachedQueryOptions<Data> {
  const queryKey = [ownerId, ...key];
  let updatedAt: number | undefined;
  return {
    queryKey,
    initialData() {
      const entry = storage.findCache(ownerId)?.readEntry(hashKey(queryKey));
      updatedAt = entry?.updatedAt;
      return entry?.data as Data | undefined;
    },
    initialDataUpdatedAt: () => updatedAt,
  };
}

function selectFirstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Creates the client through which every read passes, and mirrors its results to disk. */
export function createQueryClient(storage: DeviceStorage): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Data restored from disk has no update yet, and is refreshed on first use.
        staleTime: (query) => (query.state.dataUpdateCount === 0 ? 0 : DEFAULT_STALE_TIME_MS),
        // Retries would multiply the 10 s timeout before the cache's banner appears.
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always' },
    },
  });

  /** Refused or withdrawn data must not come back from the cache. */
  function dropData(queryKey: QueryKey, error: Error): void {
    storage.findCache(queryKey[0])?.deleteEntry(hashKey(queryKey));
    queryClient.getQueryCache().find({ queryKey })?.setState({ data: undefined, status: 'error', error });
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { query, action } = event;
    const cache = storage.findCache(query.queryKey[0]);

    if (action.type === 'success' && !query.meta?.isTransient) {
      const data: unknown = query.meta?.isPaged ? selectFirstPage(action.data) : action.data;
      cache?.writeEntry(query.queryHash, { data, updatedAt: query.state.dataUpdatedAt });
    } else if (action.type === 'error' && hasStatus(action.error, 401, 403, 404)) {
      dropData(query.queryKey, action.error);
      if (hasErrorCode(action.error, 'holder_service_unavailable')) {
        for (const name of HOLDER_RESOURCES) dropData([query.queryKey[0], name], action.error);
      }
    }
  });
  return queryClient;
}
