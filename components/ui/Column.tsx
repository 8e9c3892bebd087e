import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Theme } from '@/constants/theme';
import { useTheme } from '@/utils/themeContext';

interface ColumnProps {
  children: ReactNode;
  gap?: keyof Theme['space'];
  align?: 'flex-start' | 'center' | 'flex-end';
  /** Takes the remaining width of the enclosing row. */
  isFlexible?: boolean;
}

export default function Column({ children, gap, align, isFlexible }: ColumnProps) {
  const { space } = useTheme();
  return (
    <View style={{ gap: gap && space[gap], alignItems: align, flex: isFlexible ? 1 : undefined }}>{children}</View>
  );
}
