import { getMonthStart, type CalendarDate } from '@tonkla/domain/bangkokTime';
import { formatDatePattern } from '@tonkla/domain/dateFormat';
import type { CorporateAction } from '@tonkla/domain/schemas/corporateActions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from 'react-native-calendars';

import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import DayCell from './DayCell';
import WeekdayHeader from './WeekdayHeader';

interface MonthGridProps {
  /** The month's first day. */
  month: CalendarDate;
  today: CalendarDate;
  selectedDate: CalendarDate;
  actionsByDate: Map<CalendarDate, CorporateAction[]>;
  onSelectDate(date: CalendarDate): void;
  onChangeMonth(month: CalendarDate): void;
}

export default function MonthGrid({
  month,
  today,
  selectedDate,
  actionsByDate,
  onSelectDate,
  onChangeMonth,
}: MonthGridProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const language = useLanguage();

  function renderDay({ date }: { date?: { dateString: string } }): ReactNode {
    const day = date?.dateString ?? month;
    return (
      <DayCell
        date={day}
        actions={actionsByDate.get(day) ?? []}
        isSelected={day === selectedDate}
        isToday={day === today}
        onSelect={onSelectDate}
      />
    );
  }

  return (
    <Card isFlush style={styles.card}>
      <Row isSpread>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('calendar.previousMonth')}
          onPress={() => onChangeMonth(getMonthStart(month, -1))}
        />
        <Text role="heading" aria-level={2} variant="heading">
          {formatDatePattern(month, 'MMMM yyyy', language)}
        </Text>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('calendar.nextMonth')}
          onPress={() => onChangeMonth(getMonthStart(month, 1))}
        />
      </Row>
      {/* The calendar reads its month and theme only when it mounts. */}
      <Calendar
        key={`${month}:${scheme}`}
        current={month}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={renderDay}
        theme={{ calendarBackground: colors.card, weekVerticalMargin: 2 }}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { padding: space.xs },
}));
