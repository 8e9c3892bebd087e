import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/EmptyState';

export default function EmptyLearning() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="course"
      message={t('me.emptyLearning')}
      actionLabel={t('me.exploreWatch')}
      onAction={() => router.navigate('/watch')}
    />
  );
}
