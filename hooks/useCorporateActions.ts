import type { CalendarQuery, CorporateAction } from '@tonkla/domain/schemas/corporateActions';

import { fetchCorporateActions } from '@/api/market';

import { useResource, type Resource } from './useResource';

const ALL_DATES = { from: '1900-01-01', to: '2199-12-31' };

export function useCorporateActions(query: CalendarQuery, enabled = true): Resource<CorporateAction[]> {
  return useResource({
    key: ['corporateActions', query],
    fetchData: (http) => fetchCorporateActions(http, query),
    enabled,
  });
}

export function useSecurityActions(symbol: string): Resource<CorporateAction[]> {
  return useCorporateActions({ ...ALL_DATES, symbols: [symbol] });
}

/** The whole market's splits, which are few. */
export function useSplits(): Resource<CorporateAction[]> {
  return useCorporateActions({ ...ALL_DATES, splitsOnly: true });
}
