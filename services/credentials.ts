import { z } from 'zod';

import type { SecureStorage } from '@/platform/types';

const STORAGE_KEY = 'credentials';

const CredentialsSchema = z.object({
  userId: z.string(),
  refreshToken: z.string(),
  /** Encrypts everything that is stored for this sign-in. */
  storageSecret: z.string(),
  isLockEnabled: z.boolean(),
  /** Set before a deletion request is sent, because its reply can be lost. */
  isDeletionPending: z.boolean().optional(),
});
export type Credentials = z.infer<typeof CredentialsSchema>;

/** Rejects if secure storage fails or holds a damaged record. */
export async function loadCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  const json = await secureStorage.getItem(STORAGE_KEY);
  return json ? CredentialsSchema.parse(JSON.parse(json)) : null;
}

export function saveCredentials(secureStorage: SecureStorage, credentials: Credentials): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}
