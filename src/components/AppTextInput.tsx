import { type Ref, useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { SheetContext } from './sheetContext';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A `TextInput` that also works inside a `Sheet`. */
export function AppTextInput({ ref, autoFocus, onFocus, ...inputProps }: AppTextInputProps) {
  const sheet = useContext(SheetContext);
  const inputRef = useRef<TextInput>(null);
  const isSheetOpening = sheet?.isShown === false;
  // Android opens no keyboard for an input that takes the focus before its modal is on screen.
  const [isFocusDeferred] = useState(Platform.OS === 'android' && isSheetOpening && autoFocus);

  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  useEffect(() => {
    if (isFocusDeferred && !isSheetOpening) inputRef.current?.focus();
  }, [isFocusDeferred, isSheetOpening]);

  return (
    <TextInput
      {...inputProps}
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDeferred}
      onFocus={(event) => {
        sheet?.onInputFocus?.(inputRef.current);
        onFocus?.(event);
      }}
    />
  );
}
