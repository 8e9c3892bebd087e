import Feather from '@expo/vector-icons/Feather';
import { View, type LayoutChangeEvent } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import Text from './Text';
import Touchable from './Touchable';

interface PillProps {
  label: string;
  role?: 'tab' | 'checkbox' | 'button';
  isSelected?: boolean;
  /** For a filter that sits under a row of segments. */
  isSubtle?: boolean;
  onPress(): void;
  onLayout?(event: LayoutChangeEvent): void;
}

export default function Pill({ label, role = 'button', isSelected = false, isSubtle, onPress, onLayout }: PillProps) {
  const { colors, type } = useTheme();
  const styles = useStyles();
  const selectedColor = isSubtle ? 'accentText' : 'onAccent';
  const color = isSelected ? selectedColor : 'secondaryText';
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      onPress={() => onPress()}
      onLayout={onLayout}
    >
      <View style={[styles.pill, isSelected && (isSubtle ? styles.selectedSubtle : styles.selected)]}>
        {role === 'checkbox' && (
          <Feather
            name={isSelected ? 'check-square' : 'square'}
            size={type.heading.fontSize}
            color={colors[color]}
            aria-hidden
          />
        )}
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm - 2,
    paddingHorizontal: space.md - 1,
    paddingVertical: space.sm - 2,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  selectedSubtle: { backgroundColor: colors.accentTint, borderColor: colors.accent },
}));
