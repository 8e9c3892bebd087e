import type { Portfolio, WealthConsent } from '@tonkla/domain/schemas/wealth';

import type { HttpClient } from './httpClient';

export function fetchWealthConsent(http: HttpClient): Promise<WealthConsent> {
  return http.sendAsMember({ url: '/me/wealth-consent' });
}

export function saveWealthConsent(http: HttpClient, granted: boolean): Promise<WealthConsent> {
  return http.sendAsMember({ method: 'PUT', url: '/me/wealth-consent', data: { granted } });
}

export function fetchPortfolio(http: HttpClient): Promise<Portfolio> {
  return http.sendAsMember({ url: '/me/holdings' });
}
