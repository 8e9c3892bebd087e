import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';

interface CardProps {
  children: ReactNode;
  /** For rows that bring their own padding. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Card({ children, isFlush, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, !isFlush && styles.padded, style]}>{children}</View>;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  padded: { padding: space.card, gap: space.md },
}));
