import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import type { HttpClient } from '@/api/httpClient';
import { useServices } from '@/services/context';
import { createCachedQueryOptions } from '@/services/queryCache';

import { useIsMember, useOwnerId } from './useSession';

/** Server data as a screen sees it. `data` can be a cached value while `error` reports the latest refresh. */
export interface Resource<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** For a resource that usually serves in the background. The screen whose content it is passes false. */
export interface ResourceUsage {
  isBackground?: boolean;
}

export interface ResourceOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'staleTime' | 'gcTime' | 'refetchInterval' | 'meta' | 'initialData' | 'initialDataUpdatedAt'
> {
  key: QueryKey;
  fetchData(http: HttpClient): Promise<Data>;
  enabled?: boolean;
}

/** Returns a function that turns resource options into query options for the current owner and screen. */
export function useQueryOptionsBuilder(): <Data>(options: ResourceOptions<Data>) => UseQueryOptions<Data> {
  const { http, storage } = useServices();
  const ownerId = useOwnerId();
  // Tabs stay mounted. Enabling on focus refreshes stale data and keeps hidden screens from polling.
  const isFocused = useIsFocused();

  return ({ key, fetchData, enabled = true, ...queryOptions }) => ({
    ...createCachedQueryOptions(storage, ownerId, key),
    ...queryOptions,
    queryFn: () => fetchData(http),
    enabled: enabled && isFocused,
  });
}

export function useResource<Data>(options: ResourceOptions<Data>): Resource<Data> {
  const buildQueryOptions = useQueryOptionsBuilder();
  const { data, error, refetch } = useQuery(buildQueryOptions(options));
  return { data, error, refetch };
}

/** A resource that stays without data for a visitor. */
export function useMemberResource<Data>({ enabled = true, ...options }: ResourceOptions<Data>): Resource<Data> {
  return useResource({ ...options, enabled: useIsMember() && enabled });
}

export function mapResource<Data, Mapped>(resource: Resource<Data>, mapData: (data: Data) => Mapped): Resource<Mapped> {
  return { ...resource, data: resource.data === undefined ? undefined : mapData(resource.data) };
}

/** Wraps data that is already at hand, for a component that takes a resource. */
export function createLoadedResource<Data>(data: Data): Resource<Data> {
  return { data, error: null, refetch: () => undefined };
}
