import { SecureUrlSchema } from '@tonkla/domain/schemas/common';

export function readApiUrl(): string {
  const { data: apiUrl } = SecureUrlSchema.safeParse(process.env.EXPO_PUBLIC_API_URL);
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be an https URL, or an http URL of a loopback address');
  return apiUrl;
}
