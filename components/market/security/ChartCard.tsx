import { getPriorClose } from '@tonkla/domain/quotes';
import { HISTORY_RANGES, type HistoryRange, type Quote } from '@tonkla/domain/schemas/market';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PriceChart from '@/components/market/PriceChart';
import Card from '@/components/ui/Card';
import Toggle from '@/components/ui/Toggle';
import { useChartHistory } from '@/hooks/useMarket';

interface ChartCardProps {
  quote: Quote;
}

export default function ChartCard({ quote }: ChartCardProps) {
  const { t } = useTranslation();
  const [chosenRange, setChosenRange] = useState<HistoryRange>();
  const { range, history } = useChartHistory(quote.symbol, chosenRange);
  return (
    <Card>
      <PriceChart history={history} range={range} priorClose={getPriorClose(quote.last, quote.change)} />
      <Toggle
        label={t('chart.range')}
        values={HISTORY_RANGES}
        selected={range}
        getLabel={(value) => t(`chart.ranges.${value}`)}
        onSelect={setChosenRange}
      />
    </Card>
  );
}
