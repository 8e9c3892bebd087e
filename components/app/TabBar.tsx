import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { useIsMember } from '@/hooks/useSession';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

export const TAB_NAMES = ['me', 'market', 'service', 'watch', 'more'] as const;

export default function TabBar({ state, navigation, descriptors, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors, size } = useTheme();
  const styles = useStyles();
  const isMember = useIsMember();
  const selectedTab = descriptors[state.routes[state.index]?.key ?? '']?.route;
  const screenName = selectedTab && getFocusedRouteNameFromRoute(selectedTab);
  if (screenName && screenName !== 'index') return null;

  function openTab(name: (typeof TAB_NAMES)[number]): void {
    if (name === 'me' && !isMember) router.push('/sign-in');
    else navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TAB_NAMES.map((name) => {
        const isSelected = selectedTab?.name === name;
        return (
          <Touchable key={name} role="tab" aria-selected={isSelected} onPress={() => openTab(name)} style={styles.tab}>
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={name} size={size.icon + 2} color={isSelected ? colors.onAccent : colors.secondaryText} />
            </View>
            <Text
              variant="captionStrong"
              color={isSelected ? 'accentText' : 'secondaryText'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.accentTint,
    borderTopLeftRadius: radius.chip,
    borderTopRightRadius: radius.chip,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: space.xs },
  indicator: {
    paddingHorizontal: space.card - 2,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.accentTint,
  },
  selectedIndicator: { backgroundColor: colors.accent },
}));
