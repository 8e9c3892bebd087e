import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/utils/themeContext';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: '800ms',
  animationIterationCount: 'infinite',
  animationDirection: 'alternate',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
}

export default function Skeleton({ width = '100%', height }: SkeletonProps) {
  const { colors, radius } = useTheme();
  return (
    <Animated.View
      style={{
        ...PULSE,
        width,
        height,
        borderRadius: Math.min(radius.card, height / 4),
        backgroundColor: colors.muted,
      }}
    />
  );
}
