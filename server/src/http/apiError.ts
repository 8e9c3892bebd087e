import type { Translations } from '@tonkla/domain/language';

import { commonMessages } from '../locales/common';

/** An expected refusal. The error handler sends it as `{ code, message }` in the request's language. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    readonly translations: Translations,
    /** Additional fields of the response body. */
    readonly details: object = {},
  ) {
    super(translations.en);
  }
}

export function createNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', commonMessages.notFound);
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', commonMessages.signInRequired);
}

export function createInvalidInputError(detail: string): ApiError {
  return new ApiError(422, 'invalid_input', commonMessages.invalidInput(detail));
}

export function createRateLimitError(retryAfterMs: number): ApiError {
  const minuteCount = Math.max(1, Math.ceil(retryAfterMs / 60_000));
  return new ApiError(429, 'rate_limited', commonMessages.rateLimited(minuteCount));
}
