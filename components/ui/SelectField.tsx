import Feather from '@expo/vector-icons/Feather';

import { useTheme } from '@/utils/themeContext';

import type { ChoiceProps } from './choiceProps';
import Field from './Field';
import { useFieldStyles } from './fieldStyles';
import Row from './Row';
import Select from './Select';
import Text from './Text';

interface SelectFieldProps<Value> extends ChoiceProps<Value> {
  isLabelHidden?: boolean;
}

export default function SelectField<Value extends string>({ isLabelHidden, ...choiceProps }: SelectFieldProps<Value>) {
  const { colors, size } = useTheme();
  const styles = useFieldStyles();
  return (
    <Field label={isLabelHidden ? undefined : choiceProps.label}>
      <Select {...choiceProps}>
        <Row isSpread style={styles.frame}>
          <Text variant="paragraph" numberOfLines={1}>
            {choiceProps.getLabel(choiceProps.selected)}
          </Text>
          <Feather name="chevron-down" size={size.icon} color={colors.secondaryText} />
        </Row>
      </Select>
    </Field>
  );
}
