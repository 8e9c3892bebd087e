import type { CurrencyPair, FxRate } from '@tonkla/domain/schemas/fx';

import { fetchCurrencies, fetchFxRate } from '@/api/fx';

import { useResource, type Resource } from './useResource';

/** A conversion never uses a remembered rate: it is fetched for each use, and a failed refresh withdraws it. */
export function useFxRate(pair: CurrencyPair): Resource<FxRate> {
  const rate = useResource({
    key: ['fxRate', pair],
    fetchData: (http) => fetchFxRate(http, pair),
    staleTime: 0,
    gcTime: 0,
    meta: { isTransient: true, isBackground: true },
  });
  return rate.error ? { ...rate, data: undefined } : rate;
}

export function useCurrencies(): string[] {
  return useResource({ key: ['currencies'], fetchData: fetchCurrencies, meta: { isBackground: true } }).data ?? [];
}
