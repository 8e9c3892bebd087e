import { MAX_PRICE_ALERT_COUNT } from '@tonkla/domain/schemas/priceAlerts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import PriceAlertRow from '@/components/service/priceAlerts/PriceAlertRow';
import Button from '@/components/ui/Button';
import Caption from '@/components/ui/Caption';
import EmptyState from '@/components/ui/EmptyState';
import LongList from '@/components/ui/LongList';
import Screen from '@/components/ui/Screen';
import { usePriceAlerts } from '@/hooks/usePriceAlerts';

function openSearch(): void {
  router.push('/price-alerts/search');
}

export default function PriceAlertsScreen() {
  const { t } = useTranslation();
  const alerts = usePriceAlerts();
  const waitingCount = alerts.data?.filter((alert) => !alert.triggeredAt).length;
  return (
    <Screen title={t('services.priceAlerts.name')} isRefreshable isMemberOnly>
      <LongList
        query={alerts}
        getKey={(alert) => alert.id}
        renderItem={(alert) => <PriceAlertRow alert={alert} />}
        header={
          Boolean(alerts.data?.length) && (
            <>
              <Button icon="plus" label={t('priceAlerts.add')} onPress={openSearch} />
              <Caption>{t('priceAlerts.count', { waitingCount, limit: MAX_PRICE_ALERT_COUNT })}</Caption>
            </>
          )
        }
        empty={
          <EmptyState
            icon="target"
            message={t('priceAlerts.empty')}
            actionLabel={t('priceAlerts.add')}
            onAction={openSearch}
          />
        }
      />
    </Screen>
  );
}
