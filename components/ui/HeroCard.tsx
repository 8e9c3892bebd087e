import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

interface HeroCardProps {
  children: ReactNode;
}

export default function HeroCard({ children }: HeroCardProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={styles.card}
    >
      {children}
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { borderRadius: radius.card, padding: space.gutter, gap: space.sm, backgroundColor: colors.heroStart },
}));
