import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

import { ApiError, createInvalidInputError } from './apiError';
import { getRequestLanguage } from './request';
import { commonMessages } from '../locales/common';

/** SQLSTATEs for text that PostgreSQL cannot store or cast: NUL characters, lone surrogates, malformed literals. */
const INVALID_TEXT_CODES = ['22021', '22P02', '22P05'];

function describeValidationError({ validation = [], validationContext }: FastifyError): string {
  const [issue] = validation;
  const field = issue?.instancePath.slice(1).replaceAll('/', '.') || validationContext;
  return `${field}: ${issue?.message}`;
}

/** Maps any thrown error to the refusal that the client receives, and logs the unexpected ones. */
export function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return createInvalidInputError(describeValidationError(error));
  if (error instanceof pg.DatabaseError && INVALID_TEXT_CODES.includes(error.code)) {
    return createInvalidInputError('unsupported character');
  }

  const statusCode = error.statusCode ?? 500;
  if (statusCode === 413) return new ApiError(413, 'body_too_large', commonMessages.bodyTooLarge);
  if (statusCode < 500) return new ApiError(statusCode, 'bad_request', commonMessages.invalidInput(error.message));

  // The route pattern, unlike the URL, holds no query string or id.
  request.log.error({ err: error, method: request.method, route: request.routeOptions.url }, 'Request failed');
  return new ApiError(statusCode, 'server_error', commonMessages.serverError);
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { statusCode, code, translations, details } = toApiError(error, request);
  return reply.code(statusCode).send({ code, message: translations[getRequestLanguage(request)], ...details });
}
