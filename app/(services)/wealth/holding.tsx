import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import HoldingDetail from '@/components/service/wealth/HoldingDetail';
import EmptyState from '@/components/ui/EmptyState';
import ListSkeleton from '@/components/ui/ListSkeleton';
import QueryScreen from '@/components/ui/QueryScreen';
import { usePortfolio } from '@/hooks/useWealth';

export default function HoldingScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ source: string; id: string }>();
  const portfolio = usePortfolio();
  const holding = portfolio.data?.holdings.find(({ source, id }) => source === params.source && id === params.id);
  return (
    <QueryScreen
      title={holding?.symbol ?? t('wealth.holdings')}
      query={portfolio}
      isMemberOnly
      skeleton={<ListSkeleton heroHeight={180} />}
    >
      {(data) =>
        data && holding ? (
          <HoldingDetail holding={holding} portfolioTotal={data.total} />
        ) : (
          <EmptyState
            icon="wallet"
            message={t('wealth.holdingMissing')}
            actionLabel={t('wealth.open')}
            onAction={() => router.dismissTo('/wealth')}
          />
        )
      }
    </QueryScreen>
  );
}
