import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createStyles, fontFamilies, spacing, useTheme } from '@/theme';

import { FIELD_HEIGHT, FieldFrame, type FieldLabelProps } from './FieldFrame';

export interface TextFieldProps extends FieldLabelProps, TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The return key moves to the next field. Give the last field `returnKeyType="done"`. */
export function TextField(props: TextFieldProps) {
  const { label, hint, error, leading, trailing, style, onFocus, onBlur, ...inputProps } = props;
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const nextFieldProps: TextInputProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };

  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...(!inputProps.multiline && !inputProps.returnKeyType && nextFieldProps)}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
