import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import Icon from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  shape?: 'square' | 'circle';
}

export default function IconTile({ icon, tone = 'accent', shape = 'square' }: IconTileProps) {
  const { tones, size } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[shape], { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tones[tone].color} size={shape === 'circle' ? size.icon + 4 : size.icon} />
    </View>
  );
}

const useStyles = makeStyles(({ size, radius }) => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
  square: { width: size.tile, height: size.tile, borderRadius: radius.tile },
  circle: { width: size.control, height: size.control, borderRadius: radius.circle },
}));
