import { hashKey, type QueryKey } from '@tanstack/react-query';

import { useServices } from '@/services/context';

import { useOwnerId } from './useSession';

/** Returns a function that replaces a resource's data, in memory and on disk. */
export function useCacheWriter(): (key: QueryKey, data: unknown) => Promise<void> {
  const { queryClient } = useServices();
  const ownerId = useOwnerId();
  return async (key, data) => {
    const queryKey = [ownerId, ...key];
    // A read that is still under way would overwrite `data` with an older value.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, data);
  };
}

/** Returns a function that applies an accepted write to a loaded resource, so it shows even if the refresh fails. */
export function useCacheUpdater<Data>(key: QueryKey): (getNext: (data: Data) => Data) => void {
  const { queryClient } = useServices();
  const ownerId = useOwnerId();
  return (getNext) => void queryClient.setQueryData<Data>([ownerId, ...key], (data) => data && getNext(data));
}

/** Returns a function that discards a resource's data, in memory and on disk. */
export function useCacheEraser(): (key: QueryKey) => Promise<void> {
  const { queryClient, storage } = useServices();
  const ownerId = useOwnerId();
  return async (key) => {
    const queryKey = [ownerId, ...key];
    await queryClient.cancelQueries({ queryKey });
    storage.findCache(ownerId)?.deleteEntry(hashKey(queryKey));
    queryClient.getQueryCache().find({ queryKey })?.setState({ data: undefined, status: 'pending' });
  };
}
