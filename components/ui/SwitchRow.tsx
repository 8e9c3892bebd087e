import { Switch } from '@gluestack-ui/themed';

import type { IconName } from '@/constants/icons';
import { useTheme } from '@/utils/themeContext';

import ListRow from './ListRow';
import Touchable from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export default function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbColors = { thumbColor: colors.onHero, activeThumbColor: colors.onHero };
  // The whole row is the touch target, and the switch alone is what a screen reader reaches.
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={isDisabled ? undefined : () => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <Switch
            {...thumbColors}
            aria-label={rowProps.title}
            value={value}
            onToggle={onChange}
            isDisabled={isDisabled}
            trackColor={{ true: colors.accent, false: colors.border }}
          />
        }
      />
    </Touchable>
  );
}
