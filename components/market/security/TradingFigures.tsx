import { formatAmount, formatInteger } from '@tonkla/domain/numberFormat';
import { getPriorClose } from '@tonkla/domain/quotes';
import type { Quote } from '@tonkla/domain/schemas/market';
import { useTranslation } from 'react-i18next';

import DetailRow from '@/components/ui/DetailRow';
import RowGroup from '@/components/ui/RowGroup';

import DayRange from './DayRange';

interface TradingFiguresProps {
  quote: Quote;
}

export default function TradingFigures({ quote }: TradingFiguresProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <DayRange quote={quote} />
      <DetailRow label={t('security.priorClose')} value={formatAmount(getPriorClose(quote.last, quote.change))} />
      <DetailRow label={t('security.volume')} value={formatInteger(quote.volume)} />
      <DetailRow
        label={t(quote.valueEstimated ? 'security.estimatedValue' : 'security.value')}
        value={formatAmount(quote.value)}
      />
    </RowGroup>
  );
}
