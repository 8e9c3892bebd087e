import { LOGO } from '@tonkla/domain/logo';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '@/utils/themeContext';

interface LogoProps {
  size: number;
}

export default function Logo({ size }: LogoProps) {
  const { colors } = useTheme();
  const markSize = size * 0.7;
  return (
    <View style={{ padding: (size - markSize) / 2, borderRadius: size / 4, backgroundColor: colors.accent }}>
      <Svg width={markSize} height={markSize} viewBox={LOGO.viewBox}>
        <Path
          d={LOGO.stemPath}
          fill="none"
          stroke={colors.heroStart}
          strokeWidth={LOGO.stemWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {LOGO.leafPaths.map((leafPath) => (
          <Path key={leafPath} d={leafPath} fill={colors.heroStart} />
        ))}
      </Svg>
    </View>
  );
}
