import Feather from '@expo/vector-icons/Feather';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import IconButton from './IconButton';
import TextField, { type TextFieldProps } from './TextField';

type SearchFieldProps = Pick<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'autoFocus'>;

export default function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, size } = useTheme();
  const styles = useStyles();
  const clearButton = (
    <View style={styles.clear}>
      <IconButton icon="x" variant="plain" label={t('common.clear')} onPress={() => onChangeText('')} />
    </View>
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      maxLength={100}
      leading={<Feather name="search" size={size.icon - 2} color={colors.secondaryText} aria-hidden />}
      trailing={value !== '' && clearButton}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  clear: { marginRight: -space.md },
}));
