import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/EmptyState';
import { openMarketSegment } from '@/utils/navigation';

export default function EmptyWatchlist() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="star"
      message={t('me.emptyWatchlist')}
      actionLabel={t('me.browsePrices')}
      onAction={() => openMarketSegment('prices')}
    />
  );
}
