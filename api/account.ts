import type { Device } from '@tonkla/domain/schemas/account';
import type { ProfileUpdate, User } from '@tonkla/domain/schemas/member';

import type { HttpClient } from './httpClient';

export function fetchUser(http: HttpClient): Promise<User> {
  return http.sendAsMember({ url: '/me' });
}

export function updateProfile(http: HttpClient, data: ProfileUpdate): Promise<User> {
  return http.sendAsMember({ method: 'PATCH', url: '/me', data });
}

export function fetchDevices(http: HttpClient): Promise<Device[]> {
  return http.sendAsMember({ url: '/me/devices' });
}

export function signOutDevice(http: HttpClient, id: string): Promise<void> {
  return http.sendAsMember({ method: 'DELETE', url: `/me/devices/${id}` });
}

export function fetchDataExport(http: HttpClient): Promise<object> {
  return http.sendAsMember({ url: '/me/export' });
}

export function requestDeletion(http: HttpClient): Promise<void> {
  return http.sendAsMember({ method: 'POST', url: '/me/deletion-request', data: {} });
}

export function withdrawDeletionRequest(http: HttpClient): Promise<void> {
  return http.sendAsMember({ method: 'DELETE', url: '/me/deletion-request' });
}
