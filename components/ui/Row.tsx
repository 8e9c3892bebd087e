import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Theme } from '@/constants/theme';
import { useTheme } from '@/utils/themeContext';

interface RowProps {
  children: ReactNode;
  gap?: keyof Theme['space'];
  /** Pushes the first and last child to opposite ends. */
  isSpread?: boolean;
  isWrapping?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Row({ children, gap = 'sm', isSpread, isWrapping, style }: RowProps) {
  const { space } = useTheme();
  return (
    <View style={[styles.row, isSpread && styles.spread, isWrapping && styles.wrapping, { gap: space[gap] }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
