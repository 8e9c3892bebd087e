import type { Security } from '@tonkla/domain/schemas/market';

import type { HttpClient } from '@/api/httpClient';
import { fetchWatchlist } from '@/api/watchlist';

import { useQueuedList, useSubmitFollow, type FollowToggle } from './useQueuedList';
import { mapResource, type Resource } from './useResource';

async function fetchWatchedSecurities(http: HttpClient): Promise<Security[]> {
  return (await fetchWatchlist(http)).map((item) => item.security);
}

/** The followed securities, most recently added first. */
export function useWatchlist(): Resource<Security[]> {
  return mapResource(useQueuedList('watchlist', fetchWatchedSecurities), (securities) => [...securities].reverse());
}

export function useSecurityFollow(security: Security): FollowToggle {
  const submitFollow = useSubmitFollow();
  const isFollowed = useWatchlist().data?.some(({ symbol }) => symbol === security.symbol) ?? false;
  return { isFollowed, toggleFollow: () => submitFollow({ list: 'watchlist', item: security, isRemoval: isFollowed }) };
}
