import type { PriceAlert, PriceAlertRequest } from '@tonkla/domain/schemas/priceAlerts';

import type { HttpClient } from './httpClient';

export function fetchPriceAlerts(http: HttpClient): Promise<PriceAlert[]> {
  return http.sendAsMember({ url: '/me/price-alerts' });
}

export function createPriceAlert(http: HttpClient, data: PriceAlertRequest): Promise<PriceAlert> {
  return http.sendAsMember({ method: 'POST', url: '/me/price-alerts', data });
}

export function deletePriceAlert(http: HttpClient, id: string): Promise<void> {
  return http.sendAsMember({ method: 'DELETE', url: `/me/price-alerts/${id}` });
}
