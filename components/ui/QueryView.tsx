import type { ReactNode } from 'react';

import type { Resource } from '@/hooks/useResource';

import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';

export interface QueryViewProps<Data> {
  query: Resource<Data>;
  skeleton?: ReactNode;
  /** Replaces `children` when the data is an empty list. */
  empty?: ReactNode;
  children(data: Data): ReactNode;
}

/** The loading, error and empty states of a resource. Cached data wins over an error, which `StaleBanner` reports. */
export default function QueryView<Data>({ query, skeleton = <ListSkeleton />, empty, children }: QueryViewProps<Data>) {
  const { data, error, refetch } = query;
  if (data === undefined) return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  return empty !== undefined && Array.isArray(data) && data.length === 0 ? empty : children(data);
}
