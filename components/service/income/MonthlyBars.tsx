import { type CalendarDate, getMonthStart } from '@tonkla/domain/bangkokTime';
import { formatDatePattern } from '@tonkla/domain/dateFormat';
import { sumNetIncome } from '@tonkla/domain/income';
import { formatBaht } from '@tonkla/domain/numberFormat';
import type { IncomeEntry } from '@tonkla/domain/schemas/holder';
import { monthsInQuarter, monthsInYear } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Caption from '@/components/ui/Caption';
import Column from '@/components/ui/Column';
import Row from '@/components/ui/Row';
import { useAmountMask, useLanguage } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';

const CHART_HEIGHT = 72;

/** Keeps a small amount visible beside a large one. */
const MIN_BAR_HEIGHT = 4;

interface MonthlyBarsProps {
  year: number;
  /** Keyed by the month's first day. */
  entriesByMonth: Map<CalendarDate, IncomeEntry[]>;
}

/** A year's income on the hero: solid for what was paid, and outlined for what is expected. */
export default function MonthlyBars({ year, entriesByMonth }: MonthlyBarsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const maskAmount = useAmountMask();

  const bars = Array.from({ length: monthsInYear }, (_, monthIndex) => {
    const month = getMonthStart(`${year}-01-01`, monthIndex);
    const entries = entriesByMonth.get(month) ?? [];
    return {
      label: formatDatePattern(month, 'MMM', language),
      paid: sumNetIncome(entries, 'paid').toNumber(),
      total: sumNetIncome(entries, 'paid', 'estimate').toNumber(),
    };
  });
  const maxTotal = Math.max(...bars.map((bar) => bar.total));
  if (maxTotal === 0) return null;

  const amounts = bars
    .filter((bar) => bar.total > 0)
    .map(({ label, total }) => `${label} ${maskAmount(formatBaht(total))}`);

  return (
    <View accessible role="figure" aria-label={t('income.byMonth', { amounts: amounts.join(', ') })}>
      <View style={styles.bars}>
        {bars.map(({ label, paid, total }) => (
          <Column key={label} isFlexible>
            {total > 0 && (
              <View style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * total) / maxTotal) }]}>
                <View style={[styles.paid, { height: `${(100 * paid) / total}%` }]} />
              </View>
            )}
          </Column>
        ))}
      </View>
      <Row gap="xs">
        {bars
          .filter((_, monthIndex) => monthIndex % monthsInQuarter === 0)
          .map(({ label }) => (
            <Column key={label} isFlexible>
              <Caption color="onHero">{label}</Caption>
            </Column>
          ))}
      </Row>
      <Row gap="card" isWrapping style={styles.legend}>
        {(['paid', 'estimate'] as const).map((status) => (
          <Row key={status} gap="xs">
            <View style={[styles.swatch, status === 'paid' && styles.paid]} />
            <Caption color="onHero">{t(`income.statuses.${status}`)}</Caption>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    height: CHART_HEIGHT + space.sm,
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.onHero,
  },
  bar: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.onHero,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    backgroundColor: colors.heroEnd,
  },
  legend: { marginTop: space.xs },
  swatch: {
    width: space.md,
    height: space.md,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.onHero,
    backgroundColor: colors.heroEnd,
  },
  paid: { backgroundColor: colors.onHero },
}));
