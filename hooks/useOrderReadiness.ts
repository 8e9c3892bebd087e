import type { Query } from '@tanstack/react-query';
import { canQuotesHaveChanged } from '@tonkla/domain/tradingCalendar';

import { useIsOnline } from './useIsOnline';
import { useTradingCalendar } from './useMarket';
import { useScreenQueries } from './useScreenQueries';

export type OrderReadiness = 'ready' | 'refreshing' | 'outdated';

/** The resources that an order depends on. Each age exceeds its poll interval, so that a poll blocks no order. */
const MAX_AGE_MS_BY_RESOURCE = { quotes: 30_000, currentAlerts: 120_000, security: 120_000 };

/** Tells whether the price and the halt checks on screen are current enough to fill a demo order. */
export function useOrderReadiness(): OrderReadiness {
  const calendar = useTradingCalendar();
  const isOnline = useIsOnline();

  function getReadiness(query: Query | undefined, maxAgeMs: number): OrderReadiness {
    if (!query) return 'refreshing';
    const { data, dataUpdatedAt, dataUpdateCount, error, fetchStatus } = query.state;
    const now = new Date();
    if (data !== undefined && !canQuotesHaveChanged(calendar, new Date(dataUpdatedAt), now)) return 'ready';
    if (!isOnline || error) return 'outdated';
    const isAwaitingRefresh = fetchStatus === 'fetching' && now.getTime() - dataUpdatedAt > maxAgeMs;
    return dataUpdateCount === 0 || isAwaitingRefresh ? 'refreshing' : 'ready';
  }

  return useScreenQueries((queries) => {
    const states = Object.entries(MAX_AGE_MS_BY_RESOURCE).map(([name, maxAgeMs]) => {
      const query = queries.find(({ queryKey }) => queryKey[1] === name);
      return getReadiness(query, maxAgeMs);
    });
    if (states.includes('outdated')) return 'outdated';
    return states.includes('refreshing') ? 'refreshing' : 'ready';
  });
}
