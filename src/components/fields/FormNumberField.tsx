import type { FieldValues } from 'react-hook-form';

import { NumberField, type NumberFieldProps } from './NumberField';
import { type FormBinding, useFormFieldProps } from './useFormFieldProps';

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & Omit<NumberFieldProps, 'value' | 'onChangeText'>) {
  return <NumberField {...fieldProps} {...useFormFieldProps({ control, name })} />;
}
