import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

interface NavigationFrameProps {
  children: ReactNode;
}

/** Themes the navigators, and makes the app a centred column on a wide screen. */
export default function NavigationFrame({ children }: NavigationFrameProps) {
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accentText,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.hairline,
        notification: colors.accent,
      },
    }),
    [scheme, colors],
  );
  return (
    <ThemeProvider value={navigationTheme}>
      <View style={styles.column}>{children}</View>
    </ThemeProvider>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  column: { flex: 1, width: '100%', maxWidth: size.maxContentWidth, alignSelf: 'center', backgroundColor: colors.page },
}));
