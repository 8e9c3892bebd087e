import { LANGUAGES, type Language } from '@tonkla/domain/language';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

const DEFAULT_LANGUAGE: Language = 'en';

export function getRequestLanguage(request: FastifyRequest): Language {
  const header = request.headers['accept-language'];
  // The app sends a bare language code, which needs no negotiation.
  if (header === 'th' || header === 'en') return header;
  if (!header) return DEFAULT_LANGUAGE;
  return new Negotiator(request).language([DEFAULT_LANGUAGE, ...LANGUAGES]) === 'th' ? 'th' : 'en';
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
}
