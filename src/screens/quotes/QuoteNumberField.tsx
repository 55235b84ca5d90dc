import { useEffect, useRef, useState } from 'react';
import type { ZodType } from 'zod';

import { NumberField, type NumberFieldProps } from '@/components/fields/NumberField';
import { useFormats } from '@/stores/profileStore';

interface QuoteNumberFieldProps<Value> extends Omit<
  NumberFieldProps,
  'value' | 'onChange' | 'onChangeText' | 'error'
> {
  value: Value;
  schema: ZodType<Value, string>;
  /** Called on each keystroke. Invalid text gives the value from before the edit. */
  onChange(value: Value): void;
  registerInvalidField(label: string): () => void;
}

/** Shows the text as typed while it is being edited or is invalid, and otherwise the saved value. */
export function QuoteNumberField<Value extends string | number | null>({
  value,
  schema,
  onChange,
  registerInvalidField,
  ...fieldProps
}: QuoteNumberFieldProps<Value>) {
  const { formatInput } = useFormats();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const valueBeforeEditRef = useRef(value);
  const { label } = fieldProps;

  useEffect(() => {
    if (error !== undefined) return registerInvalidField(label);
  }, [error, label, registerInvalidField]);

  function changeText(text: string) {
    const result = schema.safeParse(text);
    if (typedText === null) valueBeforeEditRef.current = value;
    setTypedText(text);
    setError(result.error?.issues[0]?.message);
    // Otherwise the valid prefix of invalid text, such as 1 for `1.000,50`, would stay saved.
    onChange(result.success ? result.data : valueBeforeEditRef.current);
  }

  return (
    <NumberField
      {...fieldProps}
      value={typedText ?? formatInput(value)}
      error={error}
      selectTextOnFocus
      onChangeText={changeText}
      onBlur={() => {
        if (error === undefined) setTypedText(null);
      }}
    />
  );
}
