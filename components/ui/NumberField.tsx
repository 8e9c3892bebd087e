import { parseNumberInput } from '@tonkla/domain/numberInput';
import type Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Caption from './Caption';
import TextField, { type TextFieldProps } from './TextField';

interface NumberFieldProps extends Pick<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'hint' | 'isMasked'> {
  unit?: string;
  allowsZero?: boolean;
  /** The caller's own refusal of an otherwise valid number. */
  error?: string;
}

/** Returns the number in `text` if a `NumberField` accepts it, and otherwise null. */
export function parseFieldNumber(text: string, allowsZero = false): Big | null {
  const value = parseNumberInput(text);
  return value && (allowsZero ? value.gte(0) : value.gt(0)) ? value : null;
}

export default function NumberField({ unit, allowsZero, error, onChangeText, ...fieldProps }: NumberFieldProps) {
  const { t } = useTranslation();
  const [isTouched, setIsTouched] = useState(false);
  const text = fieldProps.value;

  function getError(): string | undefined {
    if (text.trim() === '') return isTouched ? t('common.required') : undefined;
    if (!parseNumberInput(text)) return t('common.notANumber');
    if (parseFieldNumber(text, allowsZero)) return error;
    return t(allowsZero ? 'common.mustNotBeNegative' : 'common.mustBePositive');
  }

  function handleChange(newText: string): void {
    setIsTouched(true);
    onChangeText(newText);
  }

  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      maxLength={20}
      error={getError()}
      onChangeText={handleChange}
      onBlur={() => setIsTouched(true)}
      trailing={unit !== undefined && <Caption>{unit}</Caption>}
    />
  );
}
