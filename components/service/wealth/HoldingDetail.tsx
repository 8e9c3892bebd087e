import { formatDateTime } from '@tonkla/domain/dateFormat';
import { formatBaht, formatDecimal, formatExact, formatPercent } from '@tonkla/domain/numberFormat';
import type { Holding } from '@tonkla/domain/schemas/wealth';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import RelatedSecurities from '@/components/market/RelatedSecurities';
import HideAmountsButton from '@/components/me/HideAmountsButton';
import AmountHero from '@/components/ui/AmountHero';
import DetailRow from '@/components/ui/DetailRow';
import HeroPill from '@/components/ui/HeroPill';
import RowGroup from '@/components/ui/RowGroup';
import { useAmountMask, useLanguage } from '@/hooks/useSettings';

import HoldingIncome from './HoldingIncome';

interface HoldingDetailProps {
  holding: Holding;
  portfolioTotal: number;
}

export default function HoldingDetail({ holding, portfolioTotal }: HoldingDetailProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const maskAmount = useAmountMask();
  const isEquity = holding.assetClass === 'equity';
  const marketValue = new Big(holding.marketValue);
  const portfolioShare = portfolioTotal > 0 ? marketValue.times(100).div(portfolioTotal) : null;

  return (
    <>
      <AmountHero label={holding.name} amount={maskAmount(formatBaht(marketValue))} actions={<HideAmountsButton />}>
        <HeroPill label={t('common.asOf', { time: formatDateTime(holding.asOf, language) })} />
      </AmountHero>
      <RowGroup>
        <DetailRow label={t('wealth.assetClass')} value={t(`wealth.assetClasses.${holding.assetClass}`)} />
        <DetailRow
          label={t(isEquity ? 'tools.shareCount' : 'wealth.units')}
          value={maskAmount(formatExact(holding.units))}
        />
        <DetailRow
          label={t(isEquity ? 'wealth.shareValue' : 'wealth.unitValue')}
          value={maskAmount(formatDecimal(marketValue.div(holding.units), holding.assetClass === 'taxFund' ? 4 : 2))}
        />
        <DetailRow label={t('wealth.portfolioShare')} value={formatPercent(portfolioShare)} />
        <DetailRow label={t('wealth.source')} value={holding.source} />
      </RowGroup>
      {holding.isListed && <RelatedSecurities symbols={[holding.symbol]} />}
      <HoldingIncome symbol={holding.symbol} />
    </>
  );
}
