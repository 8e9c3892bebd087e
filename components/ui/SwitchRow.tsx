import { Switch } from '@gluestack-ui/themed';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { makeStyles } from '@/utils/makeStyles';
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
  const styles = useStyles();
  const thumbColors = { thumbColor: colors.onHero, activeThumbColor: colors.onHero };
  return (
    <View style={styles.row}>
      {/* The label is a touch target too, but only the switch is a control for a screen reader. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={isDisabled ? undefined : () => onChange(!value)}
        style={styles.label}
      >
        <ListRow {...rowProps} />
      </Touchable>
      {/* On iOS a switch aligns itself to the top of its parent. */}
      <View>
        <Switch
          {...thumbColors}
          aria-label={rowProps.title}
          value={value}
          onToggle={onChange}
          isDisabled={isDisabled}
          trackColor={{ true: colors.accent, false: colors.border }}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.card },
  label: { flex: 1 },
}));
