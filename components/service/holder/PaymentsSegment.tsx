import { formatDate } from '@tonkla/domain/dateFormat';
import { formatBaht } from '@tonkla/domain/numberFormat';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import LongList from '@/components/ui/LongList';
import TrailingFigure from '@/components/ui/TrailingFigure';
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
        <ListRow
          title={`${symbol} · ${t(`holder.paymentTypes.${type}`)}`}
          subtitle={`${formatDate(payDate, language)}\n${t('holder.gross', { amount: maskAmount(formatBaht(gross)) })}\n${t('holder.taxWithheld', { amount: maskAmount(formatBaht(taxWithheld)) })}`}
          icon={type === 'dividend' ? 'coins' : 'percent'}
          tone={type === 'dividend' ? 'up' : 'info'}
          trailing={<TrailingFigure value={maskAmount(formatBaht(net))} caption={t('holder.net')} />}
        />
      )}
    />
  );
}
