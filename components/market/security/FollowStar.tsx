import type { Security } from '@tonkla/domain/schemas/market';
import { useTranslation } from 'react-i18next';

import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import { useSecurityFollow } from '@/hooks/useWatchlist';
import { useTheme } from '@/utils/themeContext';

interface FollowStarProps {
  security: Security;
}

export default function FollowStar({ security }: FollowStarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isFollowed, toggleFollow } = useSecurityFollow(security);
  return (
    <IconButton
      label={t(isFollowed ? 'security.unfollow' : 'security.follow', { symbol: security.symbol })}
      icon={<Icon name="star" isFilled={isFollowed} color={isFollowed ? colors.accent : colors.text} />}
      onPress={toggleFollow}
    />
  );
}
