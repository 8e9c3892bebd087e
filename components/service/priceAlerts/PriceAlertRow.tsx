import { formatDateTime } from '@tonkla/domain/dateFormat';
import { formatAmount } from '@tonkla/domain/numberFormat';
import type { PriceAlert } from '@tonkla/domain/schemas/priceAlerts';
import { useTranslation } from 'react-i18next';

import IconButton from '@/components/ui/IconButton';
import ListRow from '@/components/ui/ListRow';
import OfflineGuard from '@/components/ui/OfflineGuard';
import { useDeletePriceAlert } from '@/hooks/usePriceAlerts';
import { useLanguage } from '@/hooks/useSettings';
import { openSecurity } from '@/utils/navigation';

interface PriceAlertRowProps {
  alert: PriceAlert;
}

export default function PriceAlertRow({ alert: { id, symbol, direction, price, triggeredAt } }: PriceAlertRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const deletion = useDeletePriceAlert();
  const title = t(`priceAlerts.descriptions.${direction}`, { symbol, price: formatAmount(price) });
  const directionTone = direction === 'above' ? 'up' : 'down';
  return (
    <ListRow
      icon={direction === 'above' ? 'rise' : 'fall'}
      tone={triggeredAt ? 'neutral' : directionTone}
      title={title}
      subtitle={
        triggeredAt
          ? t('priceAlerts.reachedAt', { time: formatDateTime(triggeredAt, language) })
          : t('priceAlerts.waiting')
      }
      onPress={() => openSecurity(symbol)}
      action={
        <OfflineGuard>
          {(isOffline) => (
            <IconButton
              icon="trash-2"
              variant="plain"
              label={`${t('common.remove')}: ${title}`}
              isBusy={deletion.isPending}
              isDisabled={isOffline}
              onPress={() => deletion.run(id)}
            />
          )}
        </OfflineGuard>
      }
    />
  );
}
