import { View } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';

import type { ChoiceProps } from './choiceProps';
import Text from './Text';
import Touchable from './Touchable';

/** Two or three equal choices, side by side. */
export default function Toggle<Value extends string>({
  label,
  values,
  selected,
  getLabel,
  onSelect,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selected}
          onPress={() => onSelect(value)}
          style={[styles.option, value === selected && styles.selected]}
        >
          <Text
            variant="bodyStrong"
            color={value === selected ? 'accentText' : 'secondaryText'}
            align="center"
            maxFontSizeMultiplier={1.6}
          >
            {getLabel(value)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.hairline },
  option: {
    flex: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
}));
