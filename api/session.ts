import type { Session, SessionRequest } from '@tonkla/domain/schemas/session';

import type { HttpClient } from './httpClient';

export function createSession(http: HttpClient, data: SessionRequest): Promise<Session> {
  return http.sendPublic({ method: 'POST', url: '/session', data });
}

export function refreshSession(http: HttpClient, refreshToken: string): Promise<Session> {
  return http.sendPublic({ method: 'POST', url: '/session/refresh', data: { refreshToken } });
}

export function deleteSession(http: HttpClient, refreshToken: string): Promise<void> {
  return http.sendPublic({ method: 'DELETE', url: '/session', data: { refreshToken } });
}
