import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** Binds a text input to react-hook-form, which then focuses it when it is invalid. */
export function useFormFieldProps<Values extends FieldValues, Output>({
  control,
  name,
}: FormBinding<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value as string,
    onChangeText: (text: string) => field.onChange(text),
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}
