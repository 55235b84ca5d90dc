import DateTimePicker from '@react-native-community/datetimepicker';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, sizes, spacing, typography, useTheme } from '@/theme';

import type { DateTimePickerProps } from '../views';

/** iOS has only an inline picker, so this supplies the sheet and its buttons. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The picker shows the nearest allowed date without reporting a change.
  const [selectedValue, setSelectedValue] = useState(() => {
    if (minimumDate && value < minimumDate) return minimumDate;
    return maximumDate && value > maximumDate ? maximumDate : value;
  });

  const renderButton = (label: string, onPress: () => void, isPrimary = false) => (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isPrimary && styles.primaryButton,
        pressed && styles.pressedButton,
      ]}
    >
      <Text style={[styles.label, isPrimary && styles.primaryLabel]}>{label}</Text>
    </Pressable>
  );

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.overlay} onAccessibilityEscape={onDismiss}>
        <Pressable accessible={false} style={styles.backdrop} onPress={onDismiss} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <DateTimePicker
            style={styles.picker}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedValue}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            locale={getPickerLocale(i18n.language)}
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={colors.primary}
            onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
          />
          <View style={styles.buttons}>
            {renderButton(t('common.cancel'), onDismiss)}
            {renderButton(t('common.done'), () => onConfirm(selectedValue), true)}
          </View>
        </View>
      </View>
    </Modal>
  );
}

/** `undefined` if the phone is in `language`, which keeps its first weekday and clock format. */
function getPickerLocale(language: string): string | undefined {
  return language.split('-')[0] === getLocales()[0].languageCode ? undefined : language;
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  sheet: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  picker: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  button: {
    flex: 1,
    minHeight: sizes.primaryAction,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  primaryButton: { backgroundColor: colors.primary },
  pressedButton: { opacity: 0.7 },
  label: { ...typography.cardTitle, color: colors.primary, textAlign: 'center' },
  primaryLabel: { color: colors.onPrimary },
}));
