import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { makeStyles } from '@/utils/makeStyles';

import Text from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

export default function DetailRow({ label, value, tone }: DetailRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text color="secondaryText">{label}</Text>
      <Text variant="bodyStrong" tone={tone} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.card,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
  },
  value: { flexGrow: 1 },
}));
