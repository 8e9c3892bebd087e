import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { useUnreadCount } from '@/hooks/useNotifications';
import { useMemberGuard } from '@/hooks/useSession';
import { makeStyles } from '@/utils/makeStyles';

const MAX_BADGE_COUNT = 99;

export default function BellButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const guardMember = useMemberGuard();
  const unreadCount = useUnreadCount();
  const label = unreadCount > 0 ? t('notifications.bellWithUnread', { unreadCount }) : t('notifications.title');
  return (
    <View>
      <IconButton icon="bell" label={label} onPress={() => guardMember(() => router.push('/notifications'))} />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="captionStrong" color="onAccent" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, type }) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: type.caption.lineHeight,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    borderRadius: radius.circle,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
