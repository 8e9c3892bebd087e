import { MISSING_FIGURE, formatAmount } from '@tonkla/domain/numberFormat';
import type { Quote } from '@tonkla/domain/schemas/market';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import DetailRow from '@/components/ui/DetailRow';
import { makeStyles } from '@/utils/makeStyles';

const MARKER_SIZE = 14;

interface DayRangeProps {
  quote: Quote;
}

export default function DayRange({ quote: { low, high, last } }: DayRangeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (low === null || high === null) return <DetailRow label={t('security.dayRange')} value={MISSING_FIGURE} />;

  const fraction = high === low ? 0.5 : Math.min(1, Math.max(0, (last - low) / (high - low)));
  return (
    <View>
      <DetailRow label={t('security.dayRange')} value={`${formatAmount(low)} – ${formatAmount(high)}`} />
      <View style={styles.track}>
        <View style={{ flex: fraction }} />
        <View style={styles.marker} />
        <View style={{ flex: 1 - fraction }} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 6,
    marginHorizontal: space.card,
    marginBottom: space.card,
    borderRadius: radius.circle,
    backgroundColor: colors.accentTint,
  },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radius.circle, backgroundColor: colors.accent },
}));
