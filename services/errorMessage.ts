import type { TFunction } from 'i18next';

import { ApiError } from '@/api/apiError';

export function describeError(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) return t('common.unexpectedError');
  if (error.status === undefined) return t('common.noConnection');
  return error.displayMessage ?? t('common.unexpectedError');
}
