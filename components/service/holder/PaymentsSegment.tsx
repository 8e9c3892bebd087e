import { formatDate } from '@tonkla/domain/dateFormat';
import { formatBaht } from '@tonkla/domain/numberFormat';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/EmptyState';
import FigureRow from '@/components/ui/FigureRow';
import IconTile from '@/components/ui/IconTile';
import LongList from '@/components/ui/LongList';
import { usePayments } from '@/hooks/useHolder';
import { useAmountMask, useLanguage } from '@/hooks/useSettings';

export default function PaymentsSegment() {
  const { t } = useTranslation();
  const language = useLanguage();
  const maskAmount = useAmountMask();
  return (
    <LongList
      query={usePayments()}
      getKey={({ source, id }) => `${source}:${id}`}
      empty={<EmptyState icon="coins" message={t('holder.noPayments')} />}
      renderItem={({ symbol, type, payDate, gross, taxWithheld, net }) => (
        <FigureRow
          leading={type === 'dividend' ? <IconTile icon="coins" tone="up" /> : <IconTile icon="percent" tone="info" />}
          title={symbol}
          value={maskAmount(formatBaht(net))}
          lines={[
            { label: formatDate(payDate, language), value: t('holder.net') },
            { label: t(`holder.paymentTypes.${type}`), value: maskAmount(formatBaht(gross)) },
            { label: t('tax.withheld'), value: maskAmount(formatBaht(-taxWithheld)) },
          ]}
        />
      )}
    />
  );
}
