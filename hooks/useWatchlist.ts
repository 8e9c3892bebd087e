import type { Security } from '@tonkla/domain/schemas/market';
import { useTranslation } from 'react-i18next';

import type { HttpClient } from '@/api/httpClient';
import { addWatchItem, fetchWatchlist } from '@/api/watchlist';
import { useServices } from '@/services/context';

import { type Action, useAction } from './useAction';
import { useNotificationPrompt } from './useNotificationPermission';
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

/** Follows `symbols` so that the first of them leads the watchlist. */
export function useFollowSymbols(): Action<string[]> {
  const { t } = useTranslation();
  const { showToast } = useServices();
  const askForNotifications = useNotificationPrompt();

  return useAction({
    async send(http, symbols) {
      for (const symbol of [...symbols].reverse()) await addWatchItem(http, symbol);
    },
    invalidates: [['watchlist']],
    onSuccess() {
      showToast({ kind: 'success', title: t('me.addedToWatchlist') });
      askForNotifications();
    },
  });
}
