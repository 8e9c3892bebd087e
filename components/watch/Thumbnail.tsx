import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import Icon from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

export const VIDEO_ASPECT_RATIO = 16 / 9;

interface ThumbnailProps {
  url: string | null;
  /** Shown until the picture loads, and if there is none. */
  icon: IconName;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export default function Thumbnail({ url, icon, style, children }: ThumbnailProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} end={{ x: 1, y: 1 }} style={[styles.frame, style]}>
      <Icon name={icon} color={colors.onHero} size={28} />
      {url !== null && (
        <Image
          source={url}
          recyclingKey={url}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.heroStart,
  },
}));
