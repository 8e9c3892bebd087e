import { formatAmount, formatMillions } from '@tonkla/domain/numberFormat';
import type { Market, MarketStat } from '@tonkla/domain/schemas/market';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import MarketToggle from '@/components/market/MarketToggle';
import CurrentAlerts from '@/components/market/news/CurrentAlerts';
import Column from '@/components/ui/Column';
import EmptyState from '@/components/ui/EmptyState';
import FigureCard from '@/components/ui/FigureCard';
import Grid from '@/components/ui/Grid';
import ListSkeleton from '@/components/ui/ListSkeleton';
import QueryView from '@/components/ui/QueryView';
import ScrollBody from '@/components/ui/ScrollBody';
import { useMarketStat } from '@/hooks/useMarket';

import BreadthCard from './BreadthCard';
import IndexHero from './IndexHero';

export default function OverviewSegment() {
  const { t } = useTranslation();
  const [market, setMarket] = useState<Market>('main');
  const marketStat = useMarketStat(market);

  function renderStat(stat: MarketStat): ReactNode {
    if (stat.level === null && stat.tradingDate === null)
      return <EmptyState icon="market" message={t('market.noPrices')} />;
    // With an index but no shares there is nothing to add up, which is not a value of 0.
    const tradedValue = stat.value || null;
    return (
      <>
        <IndexHero market={market} stat={stat} />
        <CurrentAlerts />
        <Grid>
          <FigureCard
            icon="coins"
            tone="accent"
            label={t(stat.valueEstimated ? 'market.estimatedValue' : 'market.value')}
            value={formatMillions(tradedValue)}
            unit={t('market.valueUnit')}
          />
          <FigureCard
            icon="volume"
            tone="info"
            label={t('market.volume')}
            value={formatMillions(stat.volume)}
            unit={t('market.volumeUnit')}
          />
          <FigureCard icon="rise" tone="up" label={t('market.high')} value={formatAmount(stat.high)} />
          <FigureCard icon="fall" tone="down" label={t('market.low')} value={formatAmount(stat.low)} />
        </Grid>
        <BreadthCard stat={stat} />
      </>
    );
  }

  return (
    <ScrollBody isRefreshable>
      <Column gap="md">
        <MarketToggle market={market} onSelect={setMarket} />
        <QueryView query={marketStat} skeleton={<ListSkeleton heroHeight={340} rowCount={2} />}>
          {renderStat}
        </QueryView>
      </Column>
    </ScrollBody>
  );
}
