import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { AppText } from '../AppText';
import { Stack } from '../Stack';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  error?: string;
}

export const FIELD_HEIGHT = 50;

/** The label, box and message that every field shares. */
export function FieldFrame(props: FieldLabelProps & { isFocused?: boolean; children: ReactNode }) {
  const { label, hint, error, isFocused, children } = props;
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {children}
      </View>
      {error !== undefined && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
