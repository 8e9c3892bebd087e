import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/EmptyState';

export default function EmptyRegistrations() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="ticket"
      message={t('me.emptyEvents')}
      actionLabel={t('me.findEvents')}
      onAction={() => router.push('/events')}
    />
  );
}
