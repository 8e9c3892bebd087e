import { formatWeekday } from '@tonkla/domain/dateFormat';
import { StyleSheet, View } from 'react-native';

import Caption from '@/components/ui/Caption';
import { useLanguage } from '@/hooks/useSettings';

export default function WeekdayHeader() {
  const language = useLanguage();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: 7 }, (_, weekday) => (
        <Caption key={weekday} align="center" maxFontSizeMultiplier={1.4} style={styles.weekday}>
          {formatWeekday(weekday, 'EEEEEE', language)}
        </Caption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
