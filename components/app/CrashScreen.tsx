import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import { useOwnerId } from '@/hooks/useSession';
import { useServices } from '@/services/context';

import BrandedMessage from './BrandedMessage';

export default function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { storage, queryClient } = useServices();
  const ownerId = useOwnerId();

  // Cached data that caused the crash would cause it again.
  async function recoverApp(): Promise<void> {
    await storage.findCache(ownerId)?.clearEntries();
    queryClient.clear();
    await retry();
  }

  return (
    <BrandedMessage title={t('common.crashTitle')} message={t('common.crashMessage')}>
      <Button label={t('common.retry')} onPress={recoverApp} />
    </BrandedMessage>
  );
}
