import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/utils/themeContext';

/** Returns the width between a screen's gutters. */
export function useContentWidth(): number {
  const { size, space } = useTheme();
  return Math.min(useWindowDimensions().width, size.maxContentWidth) - 2 * space.gutter;
}
