import { formatDateTime } from '@tonkla/domain/dateFormat';
import { formatInteger, formatMillions } from '@tonkla/domain/numberFormat';
import { RANK_CATEGORIES, type Market, type RankCategory, type TopRank } from '@tonkla/domain/schemas/market';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Caption from '@/components/ui/Caption';
import Column from '@/components/ui/Column';
import EmptyState from '@/components/ui/EmptyState';
import QueryView from '@/components/ui/QueryView';
import RowGroup from '@/components/ui/RowGroup';
import ScrollBody from '@/components/ui/ScrollBody';
import Segments from '@/components/ui/Segments';
import { useTopRanks } from '@/hooks/useMarket';
import { useLanguage } from '@/hooks/useSettings';
import { openSecurity } from '@/utils/navigation';

import MarketToggle from './MarketToggle';
import PriceRow from './PriceRow';

export default function RankingsSegment() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [market, setMarket] = useState<Market>('main');
  const [category, setCategory] = useState<RankCategory>('value');
  const ranks = useTopRanks(market, category);

  function describeMetric({ metric, valueEstimated }: TopRank): string | undefined {
    if (category === 'volume') return t('units.shares', { amount: formatInteger(metric) });
    if (category === 'value')
      return t('units.millionBaht', { amount: (valueEstimated ? '≈' : '') + formatMillions(metric) });
    return undefined;
  }

  return (
    <ScrollBody isRefreshable>
      <Column gap="sm">
        <MarketToggle market={market} onSelect={setMarket} />
        <Segments
          isSubtle
          label={t('market.segments.top')}
          values={RANK_CATEGORIES}
          selected={category}
          getLabel={(value) => t(`market.rankings.${value}`)}
          onSelect={setCategory}
        />
        <QueryView query={ranks} empty={<EmptyState icon="volume" message={t('market.noRankings')} />}>
          {(rows) => (
            <>
              <Caption>
                {t('common.asOf', {
                  time: formatDateTime(Math.max(...rows.map((row) => Date.parse(row.asOf))), language),
                })}
              </Caption>
              <RowGroup>
                {rows.map((row) => (
                  <PriceRow
                    key={row.symbol}
                    rank={row.rank}
                    security={row}
                    quote={row}
                    subtitle={describeMetric(row)}
                    onPress={openSecurity}
                  />
                ))}
              </RowGroup>
              {category === 'value' && rows.some((row) => row.valueEstimated) && (
                <Caption>{t('market.estimateNote')}</Caption>
              )}
            </>
          )}
        </QueryView>
      </Column>
    </ScrollBody>
  );
}
