import { Switch } from '@gluestack-ui/themed';

import type { IconName } from '@/constants/icons';
import { useTheme } from '@/utils/themeContext';

import ListRow from './ListRow';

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
  return (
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
  );
}
