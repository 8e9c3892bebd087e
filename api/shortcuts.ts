import type { Shortcut } from '@tonkla/domain/schemas/shortcuts';

import type { HttpClient } from './httpClient';

export function fetchShortcuts(http: HttpClient): Promise<Shortcut[]> {
  return http.sendAsMember({ url: '/me/shortcuts' });
}

export function saveShortcuts(http: HttpClient, data: Shortcut[]): Promise<Shortcut[]> {
  return http.sendAsMember({ method: 'PUT', url: '/me/shortcuts', data });
}
