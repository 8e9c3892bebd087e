import type { CalendarDate } from '@tonkla/domain/bangkokTime';
import { formatDate } from '@tonkla/domain/dateFormat';
import { CORPORATE_ACTION_TYPES, type CorporateAction } from '@tonkla/domain/schemas/corporateActions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { useLanguage } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import { ACTION_TONES } from './ActionMarkTile';

interface DayCellProps {
  date: CalendarDate;
  actions: CorporateAction[];
  isSelected: boolean;
  isToday: boolean;
  onSelect(date: CalendarDate): void;
}

export default function DayCell({ date, actions, isSelected, isToday, onSelect }: DayCellProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const language = useLanguage();
  const types = CORPORATE_ACTION_TYPES.filter((type) => actions.some((action) => action.type === type));
  const label = [formatDate(date, language), ...types.map((type) => t(`calendar.types.${type}`))].join(', ');

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={types.length > 0 ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {types.map((type) => (
          <View key={type} style={[styles.dot, { backgroundColor: tones[ACTION_TONES[type]].color }]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  cell: { alignItems: 'center', alignSelf: 'stretch', minWidth: 0, gap: 1 },
  day: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: radius.circle,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  dots: { flexDirection: 'row', gap: 2, height: 6 },
  dot: { width: 6, height: 6, borderRadius: radius.circle },
}));
