import { getBangkokDate } from '@tonkla/domain/bangkokTime';
import { formatDate, formatTime } from '@tonkla/domain/dateFormat';
import { formatAmount, getDirection } from '@tonkla/domain/numberFormat';
import type { HistoryRange, PricePoint } from '@tonkla/domain/schemas/market';
import { lazy, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Caption from '@/components/ui/Caption';
import ChartLoader from '@/components/ui/charts/ChartLoader';
import Column from '@/components/ui/Column';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import type { Resource } from '@/hooks/useResource';
import { useLanguage } from '@/hooks/useSettings';
import { describeError } from '@/services/errorMessage';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

const LineCanvas = lazy(() => import('@/components/ui/charts/LineCanvas'));

const CANVAS_HEIGHT = 140;

interface PriceChartProps {
  history: Resource<PricePoint[]>;
  range: HistoryRange;
  /** Drawn on the day's chart, and decides its colour. */
  priorClose: number | undefined;
  isOnHero?: boolean;
}

export default function PriceChart({ history, range, priorClose, isOnHero }: PriceChartProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const language = useLanguage();
  const [scrubbedIndex, setScrubbedIndex] = useState(-1);
  const closes = useMemo(() => history.data?.map((point) => point.close) ?? [], [history.data]);
  const textColor = isOnHero ? 'onHero' : 'secondaryText';

  const [first, last] = [history.data?.[0], history.data?.at(-1)];
  if (!first || !last || first === last) {
    const emptyMessage = t(range === '1D' ? 'chart.noIntraday' : 'chart.noHistory');
    const pendingMessage = history.error ? describeError(history.error, t) : t('common.loading');
    return (
      <View style={styles.placeholder}>
        <Caption color={textColor} align="center">
          {history.data ? emptyMessage : pendingMessage}
        </Caption>
      </View>
    );
  }

  const formatPointTime = ({ at }: PricePoint): string =>
    range === '1D' ? formatTime(at, language) : formatDate(getBangkokDate(at), language);
  const baseline = range === '1D' ? priorClose : undefined;
  const direction = getDirection(last.close - (baseline ?? first.close));
  const extremes = { low: formatAmount(Math.min(...closes)), high: formatAmount(Math.max(...closes)) };
  const rangeName = t(`chart.rangeNames.${range}`);
  const scrubbedPoint = history.data?.[scrubbedIndex];

  return (
    <Column gap="xs">
      {scrubbedPoint ? (
        <Text variant="captionStrong" color={isOnHero ? 'onHero' : 'text'} align="center">
          {formatAmount(scrubbedPoint.close)} · {formatPointTime(scrubbedPoint)}
        </Text>
      ) : (
        <Row isSpread isWrapping>
          <Caption color={textColor}>{rangeName}</Caption>
          <Caption color={textColor}>
            {extremes.low} – {extremes.high}
          </Caption>
        </Row>
      )}
      <ChartLoader
        height={CANVAS_HEIGHT}
        summary={t('chart.summary', {
          ...extremes,
          range: rangeName,
          first: formatAmount(first.close),
          last: formatAmount(last.close),
        })}
      >
        <LineCanvas
          values={closes}
          baseline={baseline}
          color={isOnHero ? colors.onHero : tones[direction].color}
          ruleColor={colors[textColor]}
          onScrub={setScrubbedIndex}
        />
      </ChartLoader>
      <Row isSpread>
        <Caption color={textColor}>{formatPointTime(first)}</Caption>
        <Caption color={textColor}>{formatPointTime(last)}</Caption>
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ space, type }) => ({
  placeholder: { height: CANVAS_HEIGHT + 2 * (type.caption.lineHeight + space.xs), justifyContent: 'center' },
}));
