import type { QueryKey } from '@tanstack/react-query';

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
