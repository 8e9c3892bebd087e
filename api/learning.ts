import type { ContentProgress, Follow, FollowTarget, ProgressUpdate } from '@tonkla/domain/schemas/learning';

import type { HttpClient } from './httpClient';

export function fetchFollows(http: HttpClient): Promise<Follow[]> {
  return http.sendAsMember({ url: '/me/follows' });
}

export function addFollow(http: HttpClient, data: FollowTarget): Promise<void> {
  return http.sendAsMember({ method: 'POST', url: '/me/follows', data });
}

export function removeFollow(http: HttpClient, params: FollowTarget): Promise<void> {
  return http.sendAsMember({ method: 'DELETE', url: '/me/follows', params });
}

export function fetchProgress(http: HttpClient): Promise<ContentProgress[]> {
  return http.sendAsMember({ url: '/me/progress' });
}

export function saveProgress(http: HttpClient, data: ProgressUpdate): Promise<void> {
  return http.sendAsMember({ method: 'PUT', url: '/me/progress', data });
}
