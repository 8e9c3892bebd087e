import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField, { type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Shown when the form's schema rejects the value. Defaults to a request to fill the field in. */
  invalidMessage?: string;
}

export default function FormField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: FormFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.invalid ? (invalidMessage ?? t('common.required')) : undefined}
    />
  );
}
