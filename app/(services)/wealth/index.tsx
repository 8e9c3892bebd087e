import { useTranslation } from 'react-i18next';

import ConsentRequest from '@/components/service/wealth/ConsentRequest';
import PortfolioOverview from '@/components/service/wealth/PortfolioOverview';
import ListSkeleton from '@/components/ui/ListSkeleton';
import QueryBody from '@/components/ui/QueryBody';
import Screen from '@/components/ui/Screen';
import { usePortfolio } from '@/hooks/useWealth';

export default function WealthScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('services.wealth.name')} isRefreshable isMemberOnly>
      <QueryBody query={usePortfolio()} skeleton={<ListSkeleton heroHeight={180} />}>
        {(portfolio) => (portfolio ? <PortfolioOverview portfolio={portfolio} /> : <ConsentRequest />)}
      </QueryBody>
    </Screen>
  );
}
