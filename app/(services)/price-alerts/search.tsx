import { useTranslation } from 'react-i18next';

import SecurityFinder from '@/components/market/prices/SecurityFinder';
import Screen from '@/components/ui/Screen';
import { openPriceAlertForm } from '@/utils/navigation';

export default function PriceAlertSearchScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('priceAlerts.add')} isRefreshable isMemberOnly>
      <SecurityFinder autoFocus onSelect={openPriceAlertForm} />
    </Screen>
  );
}
