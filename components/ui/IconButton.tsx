import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import Touchable from './Touchable';

export type ControlIconName = ComponentProps<typeof Feather>['name'];

interface IconButtonProps {
  label: string;
  onPress(): void;
  /** A Feather icon's name, or any element. */
  icon: ControlIconName | ReactElement;
  variant?: 'card' | 'hero' | 'plain';
  isBusy?: boolean;
  isDisabled?: boolean;
}

export default function IconButton({ label, onPress, icon, variant = 'card', isBusy, isDisabled }: IconButtonProps) {
  const { colors, size } = useTheme();
  const styles = useStyles();
  const color = variant === 'hero' ? colors.onHero : colors.text;
  const iconElement =
    typeof icon === 'string' ? <Feather name={icon} size={size.icon - 2} color={color} aria-hidden /> : icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, styles[variant]]}>
        {isBusy ? <ActivityIndicator color={color} aria-hidden /> : iconElement}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, radius }) => ({
  target: { alignItems: 'center' },
  circle: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.circle,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  hero: { backgroundColor: colors.heroOverlay },
  plain: {},
}));
