import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import ScrollBody from '@/components/ui/ScrollBody';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <ScrollBody>
        <EmptyState
          icon="search"
          message={t('common.pageNotFound')}
          actionLabel={t('common.goHome')}
          onAction={() => router.replace('/')}
        />
      </ScrollBody>
    </Screen>
  );
}
