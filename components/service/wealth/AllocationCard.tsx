import { formatBaht, formatInteger, formatPercent } from '@tonkla/domain/numberFormat';
import type { Palette } from '@tonkla/domain/palette';
import type { AssetClass, Holding } from '@tonkla/domain/schemas/wealth';
import { calculateAssetClassTotals } from '@tonkla/domain/wealth';
import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Caption from '@/components/ui/Caption';
import ChartLoader from '@/components/ui/charts/ChartLoader';
import FigureRow from '@/components/ui/FigureRow';
import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';
import { useAmountMask } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

const DonutCanvas = lazy(() => import('@/components/ui/charts/DonutCanvas'));

const DONUT_SIZE = 168;
const CLASS_COLORS: Record<AssetClass, keyof Palette> = {
  equity: 'series1',
  bond: 'series2',
  debenture: 'series3',
  taxFund: 'series4',
};

interface AllocationCardProps {
  holdings: Holding[];
}

export default function AllocationCard({ holdings }: AllocationCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const maskAmount = useAmountMask();
  const slices = calculateAssetClassTotals(holdings).map(({ assetClass, value, percentage }) => ({
    label: t(`wealth.assetClasses.${assetClass}`),
    color: colors[CLASS_COLORS[assetClass]],
    share: formatPercent(percentage),
    count: holdings.filter((holding) => holding.assetClass === assetClass).length,
    value,
  }));

  return (
    <RowGroup>
      <View style={styles.donut}>
        <ChartLoader height={DONUT_SIZE} summary={slices.map(({ label, share }) => `${label} ${share}`).join(', ')}>
          <DonutCanvas slices={slices.filter((slice) => slice.value > 0)} gapColor={colors.card} />
        </ChartLoader>
        <View aria-hidden style={styles.center}>
          <Text variant="headline" allowFontScaling={false}>
            {formatInteger(holdings.length)}
          </Text>
          <Caption allowFontScaling={false}>{t('wealth.holdingUnit', { count: holdings.length })}</Caption>
        </View>
      </View>
      {slices.map(({ label, color, share, count, value }) => (
        <FigureRow
          key={label}
          leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
          title={label}
          value={maskAmount(formatBaht(value))}
          lines={[{ label: `${formatInteger(count)} ${t('wealth.holdingUnit', { count })}`, value: share }]}
        />
      ))}
    </RowGroup>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  donut: { width: DONUT_SIZE, alignSelf: 'center', marginVertical: space.gutter },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  swatch: { marginTop: space.xs + 1, width: space.md, height: space.md, borderRadius: radius.circle },
}));
