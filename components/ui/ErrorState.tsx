import { useTranslation } from 'react-i18next';

import { hasErrorCode, hasStatus } from '@/api/apiError';
import { describeError } from '@/services/errorMessage';
import { goBack } from '@/utils/navigation';

import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export default function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const message = describeError(error, t);
  if (hasStatus(error, 403)) return <EmptyState icon="lock" tone="neutral" message={message} />;
  if (hasStatus(error, 404))
    return (
      <EmptyState icon="search" tone="neutral" message={message} actionLabel={t('common.goBack')} onAction={goBack} />
    );
  const icon = hasErrorCode(error, 'no_response') ? 'offline' : 'warning';
  return <EmptyState icon={icon} tone="warning" message={message} actionLabel={t('common.retry')} onAction={onRetry} />;
}
