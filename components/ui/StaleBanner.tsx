import { useIsFocused } from '@react-navigation/native';
import { formatDateTime } from '@tonkla/domain/dateFormat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useScreenRefresh, useStaleSince } from '@/hooks/useScreenQueries';
import { useLanguage } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import Column from './Column';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function StaleBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const staleSince = useStaleSince();
  const { isRefreshing, refreshScreen } = useScreenRefresh();
  if (staleSince === null || !isFocused) return null;

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name={isOnline ? 'warning' : 'offline'} color={colors.warning} />
      <Column isFlexible>
        <Text variant="captionStrong" color="warning">
          {t('common.lastUpdated', { time: formatDateTime(staleSince, language) })}
        </Text>
      </Column>
      <Touchable disabled={isRefreshing} onPress={refreshScreen}>
        <Text variant="bodyStrong" color="warning" align="right">
          {t('common.retry')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    marginBottom: space.xs,
    backgroundColor: colors.warningTint,
  },
}));
