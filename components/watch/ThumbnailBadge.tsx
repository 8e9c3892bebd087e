import { View } from 'react-native';

import Text from '@/components/ui/Text';
import { makeStyles } from '@/utils/makeStyles';

interface ThumbnailBadgeProps {
  label: string;
  isLive?: boolean;
}

export default function ThumbnailBadge({ label, isLive }: ThumbnailBadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isLive && styles.live]}>
      <Text variant="captionStrong" color="onHero">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  badge: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.chip, backgroundColor: colors.scrim },
  live: { backgroundColor: colors.live },
}));
