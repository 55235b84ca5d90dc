import { type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createStyles, fontFamilies, spacing, useTheme } from '@/theme';

import { AppTextInput, type AppTextInputProps } from '../AppTextInput';
import { SheetContext } from '../sheetContext';
import { FIELD_HEIGHT, FieldFrame, type FieldLabelProps } from './FieldFrame';

export interface TextFieldProps extends FieldLabelProps, AppTextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** On a screen, the return key moves to the next field. Give the last field `returnKeyType="done"`. */
export function TextField(props: TextFieldProps) {
  const { label, hint, error, leading, trailing, style, onFocus, onBlur, ...inputProps } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // On Android `setFocusTo` does not see a modal's inputs, and would focus one behind the sheet.
  const isInSheet = useContext(SheetContext) !== null;
  const movesToNextField = !isInSheet && !inputProps.multiline && !inputProps.returnKeyType;

  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      {leading}
      <AppTextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        // The button above iOS's number pads is otherwise always in English.
        inputAccessoryViewButtonLabel={t(movesToNextField ? 'common.next' : 'common.done')}
        {...(movesToNextField && NEXT_FIELD_PROPS)}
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
