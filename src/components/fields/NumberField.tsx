import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toggleInputSign } from '@/domain/decimalInput';
import { createStyles, fontFamilies, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { TextField, type TextFieldProps } from './TextField';

const MAXIMUM_NUMBER_LENGTH = 16;

export interface NumberFieldProps extends Omit<TextFieldProps, 'leading' | 'trailing'> {
  /** The text as typed. Read it with `parseDecimalInput`. */
  value: string;
  onChangeText(text: string): void;
  unit?: string;
  /** Adds a ± key, which the iOS keypad lacks. */
  isSigned?: boolean;
}

export function NumberField({ unit, isSigned = false, style, ...fieldProps }: NumberFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const signButton = (
    <Touchable
      aria-label={t('common.toggleSign', { label: fieldProps.label })}
      onPress={() => fieldProps.onChangeText(toggleInputSign(fieldProps.value))}
      style={styles.signTarget}
    >
      <View style={styles.signKey}>
        <AppText variant="cardTitle" color="textSecondary" maxFontSizeMultiplier={1.3}>
          ±
        </AppText>
      </View>
    </Touchable>
  );
  return (
    <TextField
      keyboardType="decimal-pad"
      maxLength={MAXIMUM_NUMBER_LENGTH}
      accessibilityHint={unit}
      {...fieldProps}
      style={[styles.input, isSigned && styles.signedInput, style]}
      leading={isSigned && signButton}
      trailing={
        unit !== undefined && (
          <AppText variant="caption" color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        )
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    paddingRight: 2,
    fontFamily: fontFamilies.bold,
    fontSize: 19,
    fontVariant: ['tabular-nums'],
  },
  signedInput: { paddingLeft: 2 },
  signTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xs },
  signKey: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.surfaceMuted,
  },
  unit: { paddingRight: 10 },
}));
