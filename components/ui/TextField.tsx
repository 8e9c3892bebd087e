import { Input, InputField } from '@gluestack-ui/themed';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { useTheme } from '@/utils/themeContext';

import Field from './Field';
import { useFieldStyles } from './fieldStyles';

type InputOptions = Pick<
  TextInputProps,
  | 'placeholder'
  | 'inputMode'
  | 'maxLength'
  | 'multiline'
  | 'autoComplete'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
>;

export interface TextFieldProps extends InputOptions {
  label: string;
  isLabelHidden?: boolean;
  value: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  error?: string;
  hint?: string;
  isDisabled?: boolean;
  isMasked?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export default function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  isDisabled,
  isMasked,
  leading,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = error !== undefined;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint}>
      <Input
        isInvalid={isInvalid}
        isDisabled={isDisabled}
        style={StyleSheet.flatten([
          styles.frame,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
          isDisabled && styles.disabled,
        ])}
      >
        {leading}
        <InputField
          {...inputProps}
          aria-label={label}
          type={isMasked ? 'password' : 'text'}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={StyleSheet.flatten([styles.input, inputProps.multiline && styles.multiline])}
        />
        {trailing}
      </Input>
    </Field>
  );
}
