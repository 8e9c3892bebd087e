import { ErrorResponseSchema } from '@tonkla/domain/schemas/common';
import { isAxiosError } from 'axios';

export class ApiError extends Error {
  constructor(
    /** Undefined if no response arrived. */
    readonly status: number | undefined,
    readonly code: string,
    /** The server's explanation in the user's language, if it sent one. */
    readonly displayMessage?: string,
  ) {
    super(`Request failed: status=${status} code=${code}`);
  }
}

export function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) return new ApiError(undefined, 'no_response');
  const { data: body } = ErrorResponseSchema.safeParse(response.data);
  return new ApiError(response.status, body?.code ?? 'unexpected_response', body?.message);
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== undefined && statuses.includes(error.status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
