import { GluestackUIProvider } from '@gluestack-ui/themed';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { gluestackConfig } from '@/constants/gluestackConfig';
import { THEMES } from '@/constants/theme';
import { useSetting } from '@/hooks/useSettings';
import { useServices } from '@/services/context';
import { ThemeContext } from '@/utils/themeContext';

interface AppearanceProviderProps {
  children: ReactNode;
}

export default function AppearanceProvider({ children }: AppearanceProviderProps) {
  const { i18n } = useServices();
  const [preference] = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ThemeContext value={theme}>
          <GluestackUIProvider config={gluestackConfig} colorMode={theme.scheme}>
            {children}
            <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
          </GluestackUIProvider>
        </ThemeContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
