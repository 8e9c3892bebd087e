import { MARKETS, type Market } from '@tonkla/domain/schemas/market';
import { useTranslation } from 'react-i18next';

import Toggle from '@/components/ui/Toggle';

interface MarketToggleProps {
  market: Market;
  onSelect(market: Market): void;
}

export default function MarketToggle({ market, onSelect }: MarketToggleProps) {
  const { t } = useTranslation();
  return (
    <Toggle
      label={t('tabs.market')}
      values={MARKETS}
      selected={market}
      getLabel={(value) => t(`market.names.${value}`)}
      onSelect={onSelect}
    />
  );
}
