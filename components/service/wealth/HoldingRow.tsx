import { formatBaht, formatExact } from '@tonkla/domain/numberFormat';
import type { AssetClass, Holding } from '@tonkla/domain/schemas/wealth';
import { shortenCompanyName } from '@tonkla/domain/securities';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import FigureRow from '@/components/ui/FigureRow';
import IconTile from '@/components/ui/IconTile';
import type { IconName } from '@/constants/icons';
import { useAmountMask } from '@/hooks/useSettings';

const CLASS_ICONS: Record<AssetClass, IconName> = {
  equity: 'market',
  bond: 'bank',
  debenture: 'company',
  taxFund: 'leaf',
};

interface HoldingRowProps {
  holding: Holding;
}

export default function HoldingRow({
  holding: { id, source, name, symbol, assetClass, units, marketValue },
}: HoldingRowProps) {
  const { t } = useTranslation();
  const maskAmount = useAmountMask();
  const quantity = t(assetClass === 'equity' ? 'units.shares' : 'units.units', {
    amount: maskAmount(formatExact(units)),
  });

  return (
    <FigureRow
      leading={<IconTile icon={CLASS_ICONS[assetClass]} />}
      title={symbol}
      value={maskAmount(formatBaht(marketValue))}
      lines={[name !== symbol && { label: shortenCompanyName(name) }, { label: source, value: quantity }]}
      onPress={() => router.push({ pathname: '/wealth/holding', params: { source, id } })}
    />
  );
}
