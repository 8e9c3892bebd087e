import type { CurrencyPair, FxRate } from '@tonkla/domain/schemas/fx';

import type { HttpClient } from './httpClient';

export function fetchFxRate(http: HttpClient, params: CurrencyPair): Promise<FxRate> {
  return http.sendPublic({ url: '/fx', params });
}

export function fetchCurrencies(http: HttpClient): Promise<string[]> {
  return http.sendPublic({ url: '/fx/currencies' });
}
