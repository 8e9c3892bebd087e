import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useScreenRefresh } from '@/hooks/useScreenQueries';
import { useTheme } from '@/utils/themeContext';

/** On Android the scroll view passes its own content and style through these props. */
export default function ScreenRefreshControl(props: Partial<RefreshControlProps>) {
  const { colors } = useTheme();
  const { isRefreshing, refreshScreen } = useScreenRefresh();
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
