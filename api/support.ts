import type { SupportRequest, Ticket } from '@tonkla/domain/schemas/tickets';

import type { HttpClient } from './httpClient';

export function fetchSupportRequests(http: HttpClient): Promise<Ticket[]> {
  return http.sendAsMember({ url: '/me/support' });
}

export function createSupportRequest(http: HttpClient, data: SupportRequest): Promise<Ticket> {
  return http.sendAsMember({ method: 'POST', url: '/me/support', data });
}
