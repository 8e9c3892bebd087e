import Feather from '@expo/vector-icons/Feather';
import { Button as GluestackButton } from '@gluestack-ui/themed';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import type { ControlIconName } from './IconButton';
import Text from './Text';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'accentText', danger: 'down', text: 'accentText' } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: ControlIconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
}: ButtonProps) {
  const { colors, size } = useTheme();
  const styles = useStyles();
  const labelColor = isDisabled ? 'secondaryText' : LABEL_COLORS[variant];
  return (
    <GluestackButton
      onPress={() => onPress()}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={StyleSheet.flatten([
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && variant !== 'text' && styles.disabled,
      ])}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isBusy && <Feather name={icon} size={size.icon - 2} color={colors[labelColor]} aria-hidden />}
      <Text variant={isCompact ? 'bodyStrong' : 'heading'} color={labelColor} align="center">
        {label}
      </Text>
    </GluestackButton>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.control,
    paddingHorizontal: space.card,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touchTarget },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.downTint },
  text: {},
  disabled: { backgroundColor: colors.muted },
}));
