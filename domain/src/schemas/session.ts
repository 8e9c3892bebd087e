import { z } from 'zod';

import { COLOR_SCHEMES } from '../palette';
import { createTextSchema, LanguageSchema } from './common';
import { UserSchema } from './member';

const TokenSchema = z.string().min(1).max(200);

export const AuthorizationRequestSchema = z.object({
  redirect_uri: z.string().max(500),
  state: createTextSchema(500),
  /** The base64url SHA-256 digest of the PKCE code verifier. */
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  lang: LanguageSchema.optional(),
  theme: z.enum(COLOR_SCHEMES).optional(),
});
export type AuthorizationRequest = z.infer<typeof AuthorizationRequestSchema>;

export const SessionRequestSchema = z.object({
  code: TokenSchema,
  codeVerifier: TokenSchema,
  deviceName: createTextSchema(100).optional(),
});
export type SessionRequest = z.infer<typeof SessionRequestSchema>;

export const RefreshRequestSchema = z.object({ refreshToken: TokenSchema });

export const SessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** The access token's lifetime in seconds. */
  expiresIn: z.int(),
  user: UserSchema,
});
export type Session = z.infer<typeof SessionSchema>;
