import type { CalendarDate } from '@tonkla/domain/bangkokTime';
import { formatDatePattern } from '@tonkla/domain/dateFormat';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';

import Text from './Text';

interface DateTileProps {
  date: CalendarDate;
}

export default function DateTile({ date }: DateTileProps) {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="title" color="accentText">
        {formatDatePattern(date, 'd', language)}
      </Text>
      <Text variant="captionStrong" color="accentText" style={styles.month}>
        {formatDatePattern(date, 'MMM', language)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  tile: {
    minWidth: size.control,
    padding: space.xs,
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  month: { marginTop: -space.xs },
}));
