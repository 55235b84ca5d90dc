import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { type FormBinding, useFormFieldProps } from './useFormFieldProps';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & Omit<TextFieldProps, 'value' | 'onChangeText'>) {
  return <TextField {...fieldProps} {...useFormFieldProps({ control, name })} />;
}
