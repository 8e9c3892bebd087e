import { formatDate } from '@tonkla/domain/dateFormat';
import { formatInteger } from '@tonkla/domain/numberFormat';
import type { MarketStat } from '@tonkla/domain/schemas/market';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Caption from '@/components/ui/Caption';
import Card from '@/components/ui/Card';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';

const GROUPS = [
  { key: 'advances', tone: 'up', align: 'flex-start' },
  { key: 'unchanged', tone: 'neutral', align: 'center' },
  { key: 'declines', tone: 'down', align: 'flex-end' },
] as const;

interface BreadthCardProps {
  stat: MarketStat;
}

export default function BreadthCard({ stat }: BreadthCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  if (stat.tradingDate === null) return null;

  return (
    <Card>
      <Row isSpread isWrapping>
        <Text variant="bodyStrong">{t('market.breadth')}</Text>
        <Caption>{formatDate(stat.tradingDate, language)}</Caption>
      </Row>
      <View style={styles.bar}>
        {GROUPS.map(({ key, tone }) => stat[key] > 0 && <View key={key} style={[styles[tone], { flex: stat[key] }]} />)}
      </View>
      <Row isSpread isWrapping>
        {GROUPS.map(({ key, tone, align }) => (
          <View key={key} accessible style={{ alignItems: align }}>
            <Text variant="title" tone={tone}>
              {formatInteger(stat[key])}
            </Text>
            <Caption maxFontSizeMultiplier={1.5}>{t(`market.${key}`)}</Caption>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: radius.circle, overflow: 'hidden' },
  up: { backgroundColor: colors.up },
  neutral: { backgroundColor: colors.border },
  down: { backgroundColor: colors.down },
}));
