import { formatDateTime } from '@tonkla/domain/dateFormat';
import { formatAmount } from '@tonkla/domain/numberFormat';
import { getPriorClose } from '@tonkla/domain/quotes';
import type { Market, MarketStat } from '@tonkla/domain/schemas/market';
import { useTranslation } from 'react-i18next';

import ChangePill from '@/components/market/ChangePill';
import PriceChart from '@/components/market/PriceChart';
import AmountHero from '@/components/ui/AmountHero';
import Caption from '@/components/ui/Caption';
import Row from '@/components/ui/Row';
import { useChartHistory } from '@/hooks/useMarket';
import { useLanguage } from '@/hooks/useSettings';

import MarketPhaseChip from './MarketPhaseChip';

interface IndexHeroProps {
  market: Market;
  stat: MarketStat;
}

export default function IndexHero({ market, stat }: IndexHeroProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { range, history } = useChartHistory(stat.indexName);
  return (
    <AmountHero
      label={t('market.index', { name: t(`market.names.${market}`) })}
      amount={formatAmount(stat.level)}
      actions={<MarketPhaseChip />}
    >
      <Row isWrapping isSpread>
        <ChangePill change={stat.change} changePct={stat.changePct} />
        {stat.asOf !== null && <Caption color="onHero">{formatDateTime(stat.asOf, language)}</Caption>}
      </Row>
      <PriceChart history={history} range={range} priorClose={getPriorClose(stat.level, stat.change)} isOnHero />
    </AmountHero>
  );
}
