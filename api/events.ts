import type { ExchangeEvent, Registration } from '@tonkla/domain/schemas/events';

import type { HttpClient } from './httpClient';

export function fetchEvents(http: HttpClient): Promise<ExchangeEvent[]> {
  return http.sendPublic({ url: '/events' });
}

export function fetchEvent(http: HttpClient, id: string): Promise<ExchangeEvent> {
  return http.sendPublic({ url: `/events/${encodeURIComponent(id)}` });
}

export function fetchRegistrations(http: HttpClient): Promise<Registration[]> {
  return http.sendAsMember({ url: '/me/registrations' });
}

export function registerForEvent(http: HttpClient, eventId: string, waitlist: boolean): Promise<Registration> {
  return http.sendAsMember({
    method: 'POST',
    url: `/events/${encodeURIComponent(eventId)}/registrations`,
    data: { waitlist },
  });
}

export function cancelRegistration(http: HttpClient, id: string): Promise<void> {
  return http.sendAsMember({ method: 'DELETE', url: `/registrations/${id}` });
}
